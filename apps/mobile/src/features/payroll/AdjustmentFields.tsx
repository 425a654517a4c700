import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { sumMoney, ZERO_MONEY } from '@fuel-fleet/domain/money';
import { listWeekStarts, payAdjustmentTermsSchema } from '@fuel-fleet/domain/pay-adjustments';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField, FormTextField } from '../../components/forms/FormFields.tsx';
import { WeekPicker } from '../../components/WeekPicker.tsx';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { ListCard } from '../../ui/Card.tsx';
import { SwitchRow } from '../../ui/ListRow.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { amountInputSchema, type AdjustmentForm } from './adjustment-form-schema.ts';

export function KindField({ form }: { form: AdjustmentForm }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'kind' });
  const options = payAdjustmentTermsSchema.shape.kind.options.map((value) => ({
    value,
    label: t(`payroll.adjustment.kind.${value}`),
  }));
  return (
    <SegmentedControl
      label={t('payroll.adjustment.kindLabel')}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function TermFields({ form }: { form: AdjustmentForm }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <>
      <FormTextField
        form={form}
        name="label"
        nextName="amount"
        label={t('payroll.adjustment.label')}
        placeholder={t(`payroll.adjustment.labelPlaceholder.${kind}`)}
        hint={t('payroll.adjustment.labelHint')}
      />
      <FormTextField
        form={form}
        name="amount"
        label={t('payroll.adjustment.amount')}
        placeholder={formatter.formatMoney(ZERO_MONEY)}
        inputMode="decimal"
        isFigure
      />
    </>
  );
}

interface WeekFieldProps {
  form: AdjustmentForm;
  title: string;
  firstWeekStart?: LocalDate;
  lastWeekStart?: LocalDate;
}

export function WeekField({ form, title, ...bounds }: WeekFieldProps): ReactNode {
  const { field } = useController({ control: form.control, name: 'weekStart' });
  return (
    <>
      <SectionHeader title={title} />
      <WeekPicker {...bounds} weekStart={field.value} onChange={field.onChange} />
    </>
  );
}

/** A saved series shows no total, because some of its weeks may have been deleted. */
export function RepeatFields({ form, isSavedSeries }: { form: AdjustmentForm; isSavedSeries?: boolean }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { field } = useController({ control: form.control, name: 'isRecurring' });
  const [weekStart, repeatUntil, amountText] = useWatch({
    control: form.control,
    name: ['weekStart', 'repeatUntil', 'amount'],
  });
  const oneOffHint = t(isSavedSeries ? 'payroll.adjustment.endsSeries' : 'payroll.adjustment.repeatHint');

  function describeSeries(): string | undefined {
    const amount = amountInputSchema.safeParse(amountText).data;
    if (isSavedSeries || amount === undefined || repeatUntil < weekStart) {
      return undefined;
    }
    const amounts = listWeekStarts(weekStart, repeatUntil).map(() => amount);
    return t('payroll.adjustment.seriesTotal', {
      count: amounts.length,
      total: formatter.formatMoney(sumMoney(amounts)),
    });
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          icon={Repeat}
          title={t('payroll.adjustment.repeat')}
          subtitle={field.value ? undefined : oneOffHint}
          value={field.value}
          onChange={field.onChange}
        />
      </ListCard>
      {field.value && (
        <FormDateField
          form={form}
          name="repeatUntil"
          mode="date"
          label={t('payroll.adjustment.repeatUntil')}
          minimumValue={weekStart}
          hint={describeSeries()}
        />
      )}
    </>
  );
}
