import { RATE_PATHS, type RateVersion } from '@fuel-fleet/domain/customer-prices';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAdjustment } from '../../components/format-adjustment.ts';
import { useCommandButton } from '../../components/use-command-button.ts';
import { VersionHistory } from '../../components/VersionHistory.tsx';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';

interface RemoveRateButtonProps {
  rate: RateVersion;
  terms: string;
  isOnlyRate: boolean;
}

function RemoveRateButton({ rate: { type, id }, terms, isOnlyRate }: RemoveRateButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { onPress, isBusy } = useCommandButton({
    confirmation: {
      title: t(`fleet.rates.${type}.removeTitle`, { terms }),
      message: t(isOnlyRate ? `fleet.rates.${type}.removeOnlyRateMessage` : `fleet.rates.${type}.removeMessage`),
      confirmLabel: t(`fleet.rates.${type}.removeConfirm`),
      isDestructive: true,
    },
    sendCommand: (api) => api.sendRequest('DELETE', `${RATE_PATHS[type]}/${id}`),
    successMessage: t(`fleet.rates.${type}.removed`),
    // The form's fields may still hold the removed rate.
    onSuccess: () => navigation.goBack(),
  });
  return (
    <IconButton
      icon={Trash}
      color="textSecondary"
      label={t(`fleet.rates.${type}.remove`, { terms })}
      isDisabled={isBusy}
      onPress={onPress}
    />
  );
}

export function RateHistory({ rates }: { rates: RateVersion[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function formatTerms({ basis, amount }: RateVersion): string {
    return t(`fleet.rates.terms.${basis}`, { amount: formatter.formatMoney(amount) });
  }

  function formatAdjustments({ adjustments }: RateVersion): string {
    return joinDetails(...adjustments.map((adjustment) => formatAdjustment(formatter, adjustment)));
  }

  return (
    <>
      <SectionHeader title={t('fleet.rates.history')} />
      <VersionHistory
        versions={rates}
        describeVersion={(rate) => ({ title: formatTerms(rate), detail: formatAdjustments(rate) })}
        renderAction={(rate) => (
          <RemoveRateButton rate={rate} terms={formatTerms(rate)} isOnlyRate={rates.length === 1} />
        )}
      />
    </>
  );
}
