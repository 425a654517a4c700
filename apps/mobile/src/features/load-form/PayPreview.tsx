import { getLocalDate } from '@fuel-fleet/domain/calendar';
import { findEffectiveVersion } from '@fuel-fleet/domain/effective-dates';
import { isNegativeAmount } from '@fuel-fleet/domain/money';
import { calculateLoadPay } from '@fuel-fleet/domain/pay';
import { buildRouteKey } from '@fuel-fleet/domain/rates';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../data/queries/records.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { sumTypedLitres, type LoadFormHandle } from './load-form-schema.ts';

function EstimatedAmount({ form }: { form: LoadFormHandle }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useReferenceData().organisation;
  const [terminalId, stationId, loadedAt, productLines] = useWatch({
    control: form.control,
    name: ['terminalId', 'stationId', 'loadedAt', 'productLines'],
  });
  const rates = useRecords('rate', buildRouteKey({ terminalId, stationId }));
  const rate = rates && findEffectiveVersion(rates, getLocalDate(loadedAt, timeZone));
  const litres = sumTypedLitres(productLines);

  if (terminalId !== '' && stationId !== '' && rates !== undefined && rate === undefined) {
    return (
      <Text variant="section" color="warning">
        {t('loads.rateNotSet')}
      </Text>
    );
  }
  if (rate === undefined || (rate.basis === 'per_litre' && litres === 0)) {
    return (
      <Text variant="figure" color="textSecondary">
        —
      </Text>
    );
  }
  const { payAmount } = calculateLoadPay(rate, litres);
  return (
    <Text variant="figure" color={isNegativeAmount(payAmount) ? 'danger' : 'text'}>
      {formatter.formatMoney(payAmount)}
    </Text>
  );
}

export function PayPreview({ form }: { form: LoadFormHandle }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible>
      <Text variant="secondary" color="textSecondary">
        {t('loads.estimatedPay')}
      </Text>
      <EstimatedAmount form={form} />
    </Column>
  );
}
