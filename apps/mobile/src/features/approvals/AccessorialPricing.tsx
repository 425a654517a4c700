import { findDefaultAmount, NO_ACCESSORIAL_PRICES, type Accessorial } from '@fuel-fleet/domain/accessorials';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getAccessorialLabel } from '../../components/accessorial-label.ts';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { useAccessorialPrices } from '../../data/queries/load-reports.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { TextButton } from '../../ui/Button.tsx';
import { FieldFrame } from '../../ui/FieldFrame.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import type { ApprovalFormHandle } from './use-approval-form.ts';

interface PriceFieldProps {
  form: ApprovalFormHandle;
  index: number;
  claim: string;
  /** Empty when the claim has no default price. */
  defaultAmount: string;
}

function PriceField({ form, index, claim, defaultAmount }: PriceFieldProps): ReactNode {
  const { t } = useTranslation();
  const { control, getFieldState, resetField, setValue } = form;
  const name = `accessorialAmounts.${index}` as const;
  const isDeclined = useWatch({ control, name }) === null;
  const setAmount = (amount: string | null): void => setValue(name, amount, { shouldDirty: true });

  // The default arrives from the server after the form is shown, and must not replace what the broker has entered.
  useEffect(() => {
    if (!getFieldState(name).isDirty) {
      resetField(name, { defaultValue: defaultAmount });
    }
  }, [defaultAmount, getFieldState, name, resetField]);

  if (isDeclined) {
    return (
      <FieldFrame
        label={claim}
        trailing={
          <TextButton
            isCompact
            label={t('approvals.pricing.undo')}
            accessibilityLabel={t('approvals.pricing.undoDecline', { claim })}
            onPress={() => setAmount(defaultAmount)}
          />
        }
      >
        <Text variant="section" color="danger">
          {t('loads.extras.declined')}
        </Text>
      </FieldFrame>
    );
  }
  return (
    <FormTextField
      form={form}
      name={name}
      label={t('approvals.pricing.price', { claim })}
      inputMode="decimal"
      enterKeyHint="done"
      trailing={
        <TextButton
          isCompact
          color="danger"
          label={t('approvals.pricing.decline')}
          accessibilityLabel={t('approvals.pricing.declineClaim', { claim })}
          onPress={() => setAmount(null)}
        />
      }
    />
  );
}

export function AccessorialPricing({
  form,
  accessorials,
}: {
  form: ApprovalFormHandle;
  accessorials: Accessorial[];
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const prices = useAccessorialPrices().data?.result ?? NO_ACCESSORIAL_PRICES;
  return (
    <>
      <SectionHeader
        title={t('loads.accessorials')}
        action={
          <TextButton
            isCompact
            label={t('approvals.pricing.defaults')}
            onPress={() => navigation.navigate('AccessorialPrices')}
          />
        }
      />
      {accessorials.map((accessorial, index) => (
        <PriceField
          key={index}
          form={form}
          index={index}
          claim={getAccessorialLabel(t, accessorial)}
          defaultAmount={formatter.formatNumberInput(findDefaultAmount(accessorial, prices))}
        />
      ))}
    </>
  );
}
