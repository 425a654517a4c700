import type { RateType, RateVersion } from '@fuel-fleet/domain/customer-prices';
import type { LoadRecord } from '@fuel-fleet/domain/loads';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../components/forms/FormFields.tsx';
import { NextVersionBanner } from '../../components/VersionHistory.tsx';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Banner } from '../../ui/Banner.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { SwitchRow } from '../../ui/ListRow.tsx';
import type { RateFormHandle } from './rate-form-schema.ts';

interface RateStartFieldsProps {
  form: RateFormHandle;
  type: RateType;
  /** The route's rate versions and submitted loads. */
  rates: RateVersion[];
  submittedLoads: LoadRecord[];
}

export function RateStartFields({ form, type, rates, submittedLoads }: RateStartFieldsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const effectiveFrom = useWatch({ control: form.control, name: 'effectiveFrom' });
  const { field: inclusionField } = useController({ control: form.control, name: 'includesEarlierLoads' });
  if (rates.length === 0) {
    return (
      <Banner
        tone="info"
        icon={Info}
        title={t(`fleet.rates.${type}.firstRateTitle`)}
        message={t('fleet.rates.firstRateMessage')}
      />
    );
  }

  const earlierDates = submittedLoads.map((load) => load.localDate).filter((date) => date < effectiveFrom);
  const [earliestDate] = earlierDates.sort();
  const count = earlierDates.length;
  return (
    <>
      <FormDateField
        form={form}
        name="effectiveFrom"
        mode="date"
        label={t('fleet.rates.effectiveFrom')}
        hint={t(`fleet.rates.${type}.startHint`)}
      />
      {earliestDate !== undefined && (
        <ListCard>
          <SwitchRow
            title={t('fleet.rates.earlierLoads', { count })}
            subtitle={t(`fleet.rates.${type}.includeEarlierLoads`, { count, date: formatter.formatDate(earliestDate) })}
            value={inclusionField.value}
            onChange={inclusionField.onChange}
          />
        </ListCard>
      )}
      <NextVersionBanner versions={rates} effectiveFrom={effectiveFrom} />
    </>
  );
}
