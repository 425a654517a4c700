import type { BulkRateChangePreview } from '@fuel-fleet/domain/bulk-rate-change';
import { RATE_PATHS, RATE_TYPES } from '@fuel-fleet/domain/customer-prices';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField, FormSelectField, FormTextField } from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useSubmittableForm } from '../../components/forms/use-submittable-form.ts';
import { useRecordOptions } from '../../components/use-record-options.ts';
import { useToday } from '../../data/queries/current-time.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAccount } from '../../data/session/session-context.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { bulkChangeFormSchema, CHANGE_UNITS, DIRECTIONS } from './bulk-change-form-schema.ts';

export function BulkRateChangeScreen({ navigation, route: { params } }: RouteProps<'BulkRateChange'>): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { terminals, zones } = useReferenceData();
  const terminalOptions = useRecordOptions(terminals);
  const zoneOptions = useRecordOptions(zones);
  const effectiveFrom = useToday();
  const [type, setType] = useState(params?.type ?? 'rate');
  const { form, submission } = useSubmittableForm({
    schema: bulkChangeFormSchema,
    defaultValues: { terminalId: '', zoneId: '', direction: 'raise', unit: 'percentage', value: '', effectiveFrom },
    async submitValues(change) {
      const path = `${RATE_PATHS[type]}/bulk-change/preview`;
      return { type, change, preview: await api.sendRequest<BulkRateChangePreview>('POST', path, { body: change }) };
    },
    onSuccess: (previewParams) => navigation.navigate('BulkRateChangePreview', previewParams),
  });
  const { field: direction } = useController({ control: form.control, name: 'direction' });
  const { field: unit } = useController({ control: form.control, name: 'unit' });

  return (
    <FormScreen title={t('imports.bulk.title')} submitLabel={t('imports.bulk.preview')} submission={submission}>
      <SegmentedControl
        label={t('imports.bulk.typeLabel')}
        options={RATE_TYPES.map((value) => ({ value, label: t(`fleet.rates.${value}.name`) }))}
        value={type}
        onChange={setType}
      />
      <FormSelectField
        form={form}
        name="terminalId"
        label={t('imports.bulk.terminal')}
        options={[{ value: '', label: t('imports.bulk.allTerminals') }, ...terminalOptions]}
      />
      <FormSelectField
        form={form}
        name="zoneId"
        label={t('imports.bulk.zone')}
        options={[{ value: '', label: t('imports.bulk.allZones') }, ...zoneOptions]}
      />
      <SectionHeader title={t('imports.bulk.change')} />
      <SegmentedControl
        label={t('imports.bulk.directionLabel')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`imports.bulk.direction.${value}`) }))}
        value={direction.value}
        onChange={direction.onChange}
      />
      <SegmentedControl
        label={t('imports.bulk.unitLabel')}
        options={CHANGE_UNITS.map((value) => ({ value, label: t(`imports.bulk.unit.${value}`) }))}
        value={unit.value}
        onChange={unit.onChange}
      />
      <FormTextField
        form={form}
        name="value"
        label={t(`imports.bulk.value.${unit.value}`)}
        hint={t(`imports.bulk.valueHint.${unit.value}`)}
        inputMode="decimal"
        isFigure
      />
      <FormDateField
        form={form}
        name="effectiveFrom"
        mode="date"
        label={t('fleet.rates.effectiveFrom')}
        hint={t(`fleet.rates.${type}.startHint`)}
      />
    </FormScreen>
  );
}
