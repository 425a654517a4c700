import { getWeekStart } from '@fuel-fleet/domain/calendar';
import { weekStartSchema } from '@fuel-fleet/domain/fields';
import { taxKindSchema } from '@fuel-fleet/domain/provinces';
import { getTaxRate, taxPercentageInputSchema, type TaxRateRecord } from '@fuel-fleet/domain/tax';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../../components/forms/FormFields.tsx';
import { FormScreen } from '../../../components/forms/FormScreen.tsx';
import { useCommandForm } from '../../../components/forms/use-command-form.ts';
import { SkeletonScreen } from '../../../components/SkeletonScreen.tsx';
import { useToday } from '../../../data/queries/current-time.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import { SegmentedControl } from '../../../ui/SegmentedControl.tsx';
import { EffectiveWeekField } from './EffectiveWeekField.tsx';
import { useTaxHistory } from './use-tax-history.ts';

const taxRateFormSchema = z.object({
  hstRate: taxPercentageInputSchema,
  taxKind: taxKindSchema,
  effectiveFrom: weekStartSchema,
});

function TaxRateForm({ taxRates }: { taxRates: readonly TaxRateRecord[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentWeekStart = getWeekStart(useToday());
  const { hstRate, taxKind } = getTaxRate(taxRates, currentWeekStart);
  const { form, submission } = useCommandForm({
    schema: taxRateFormSchema,
    defaultValues: { hstRate: formatter.formatPercentageInput(hstRate), taxKind, effectiveFrom: currentWeekStart },
    sendCommand: (api, body) => api.sendRequest('PUT', '/organisation/tax-rate', { body }),
    successMessage: t('fleet.tax.rateSaved'),
  });
  const { field: kindField } = useController({ control: form.control, name: 'taxKind' });
  const { field: weekField } = useController({ control: form.control, name: 'effectiveFrom' });

  return (
    <FormScreen title={t('fleet.tax.changeRate')} submitLabel={t('common.save')} submission={submission}>
      <SegmentedControl
        label={t('fleet.tax.kind')}
        options={taxKindSchema.options.map((value) => ({ value, label: t(`common.taxKind.${value}`) }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <FormTextField
        form={form}
        name="hstRate"
        label={t('fleet.tax.rate')}
        hint={t('fleet.tax.currentRateNote')}
        inputMode="decimal"
        isFigure
      />
      <EffectiveWeekField weekStart={weekField.value} versions={taxRates} onChange={weekField.onChange} />
    </FormScreen>
  );
}

export function TaxRateFormScreen(): ReactNode {
  const { t } = useTranslation();
  const history = useTaxHistory();
  return history ? (
    <TaxRateForm taxRates={history.taxRates} />
  ) : (
    <SkeletonScreen title={t('fleet.tax.changeRate')} isForm />
  );
}
