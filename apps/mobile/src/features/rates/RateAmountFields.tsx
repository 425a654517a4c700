import type { RateType } from '@fuel-fleet/domain/customer-prices';
import { rateBasisSchema } from '@fuel-fleet/domain/rates';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { formatCents } from '../../components/format-cents.ts';
import { typedRateAmountSchema, type RateFormHandle } from './rate-form-schema.ts';

export function RateAmountFields({ form, type }: { form: RateFormHandle; type: RateType }): ReactNode {
  const { t } = useTranslation();
  const { field: basisField } = useController({ control: form.control, name: 'basis' });
  const amount = typedRateAmountSchema.safeParse(useWatch({ control: form.control, name: 'amount' })).data;
  // The matrix shows cents and this field takes dollars, so the hint exposes an entry that is 100 times too large.
  const centsHint =
    basisField.value === 'per_litre' && amount !== undefined
      ? t('fleet.rates.centsHint', { cents: formatCents(t, amount) })
      : undefined;
  return (
    <>
      <SegmentedControl
        label={t(`fleet.rates.${type}.basisLabel`)}
        options={rateBasisSchema.options.map((value) => ({ value, label: t(`fleet.rates.basis.${value}`) }))}
        value={basisField.value}
        onChange={basisField.onChange}
      />
      <FormTextField
        form={form}
        name="amount"
        label={t(`fleet.rates.amount.${basisField.value}`)}
        hint={centsHint}
        inputMode="decimal"
        isFigure
      />
    </>
  );
}
