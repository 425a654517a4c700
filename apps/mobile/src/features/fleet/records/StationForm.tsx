import { stationInputSchema, type StationInput, type StationRecord } from '@fuel-fleet/domain/fleet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormFields.tsx';
import { RecordFormLayout } from './RecordFormLayout.tsx';
import { ReferenceField } from './ReferenceField.tsx';
import { useRecordForm } from './use-record-form.ts';
import { referenceChoiceSchema, useReferenceChoice } from './use-reference-choice.ts';

const stationFormSchema = stationInputSchema
  .omit({ zoneId: true, companyId: true })
  .extend({ zone: referenceChoiceSchema, company: referenceChoiceSchema });

interface StationFormProps {
  record?: StationRecord;
  /** The station that "Save and add another" saved before this form opened. */
  previousRecord?: StationRecord;
}

export function StationForm({ record, previousRecord }: StationFormProps): ReactNode {
  const { t } = useTranslation();
  const { companyId, zoneId } = record ?? previousRecord ?? {};
  const companyChoice = useReferenceChoice('company', companyId);
  const zoneChoice = useReferenceChoice('zone', zoneId);
  const { form, editor } = useRecordForm({
    type: 'station',
    record,
    schema: stationFormSchema,
    defaultValues: {
      name: record?.name ?? '',
      address: record?.address ?? '',
      city: record?.city ?? '',
      company: companyChoice.defaultValue,
      zone: zoneChoice.defaultValue,
    },
    buildBody: async ({ company, zone, ...fields }): Promise<StationInput> => ({
      ...fields,
      companyId: await companyChoice.resolveId(company),
      zoneId: await zoneChoice.resolveId(zone),
    }),
  });
  return (
    <RecordFormLayout editor={editor}>
      <FormTextField
        form={form}
        name="name"
        nextName="address"
        label={t('fleet.record.name')}
        autoCapitalize="words"
        autoFocus={!record}
      />
      <FormTextField
        form={form}
        name="address"
        nextName="city"
        label={t('fleet.record.address')}
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="city"
        label={t('fleet.record.city')}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <ReferenceField form={form} choice={companyChoice} />
      <ReferenceField form={form} choice={zoneChoice} />
    </RecordFormLayout>
  );
}
