import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { rangeExportQuerySchema, type RangeExportQuery } from '@fuel-fleet/domain/payroll';
import Info from 'lucide-react-native/icons/info';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useSubmittableForm } from '../../components/forms/use-submittable-form.ts';
import { useDocumentExport } from '../../components/use-document-export.ts';
import { useToday } from '../../data/queries/current-time.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Chip, ChipRow } from '../../ui/Chip.tsx';

const PRESETS = [
  { name: 'lastMonth', unit: 'month', offset: -1 },
  { name: 'thisMonth', unit: 'month', offset: 0 },
  { name: 'lastYear', unit: 'year', offset: -1 },
  { name: 'thisYear', unit: 'year', offset: 0 },
] as const;

function getPresetRange({ unit, offset }: (typeof PRESETS)[number], today: LocalDate): RangeExportQuery {
  const date = DateTime.fromISO(today, { zone: 'UTC' }).plus({ [unit]: offset });
  return { from: date.startOf(unit).toISODate() ?? today, to: date.endOf(unit).toISODate() ?? today };
}

export function RangeExportScreen({ route }: RouteProps<'RangeExport'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const documentExport = useDocumentExport();
  const { form, submission } = useSubmittableForm({
    schema: rangeExportQuerySchema,
    defaultValues: getPresetRange(PRESETS[0], today),
    guardsUnsavedChanges: false,
    submitValues: ({ from, to }) =>
      documentExport.mutateAsync({
        path: '/payroll/export/range',
        query: { from, to, driverId: route.params.driverId },
        name: t('payroll.fileName.range', { from, to }),
        extension: 'csv',
        destination: 'share_sheet',
      }),
  });
  const selectedRange = useWatch({ control: form.control });

  return (
    <FormScreen
      title={t('payroll.export.range')}
      submitLabel={t('payroll.export.exportCsv')}
      submission={submission}
      worksReadOnly
    >
      <ChipRow>
        {PRESETS.map((preset) => {
          const range = getPresetRange(preset, today);
          const isSelected = range.from === selectedRange.from && range.to === selectedRange.to;
          return (
            <Chip
              key={preset.name}
              label={t(`payroll.export.preset.${preset.name}`)}
              isSelected={isSelected}
              onPress={() => form.reset(range)}
            />
          );
        })}
      </ChipRow>
      <FormDateField form={form} name="from" mode="date" label={t('payroll.export.from')} />
      <FormDateField form={form} name="to" mode="date" label={t('payroll.export.to')} />
      <Banner icon={Info} title={t('payroll.export.csvDetail')} message={t('payroll.export.rangeNote')} />
    </FormScreen>
  );
}
