import { zoneInputSchema, type ZoneRecord } from '@fuel-fleet/domain/fleet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormFields.tsx';
import { RecordFormLayout } from './RecordFormLayout.tsx';
import { useRecordForm } from './use-record-form.ts';

export function ZoneForm({ record }: { record?: ZoneRecord }): ReactNode {
  const { t } = useTranslation();
  const { form, editor } = useRecordForm({
    type: 'zone',
    record,
    schema: zoneInputSchema,
    defaultValues: { name: record?.name ?? '' },
  });
  return (
    <RecordFormLayout editor={editor}>
      <FormTextField
        form={form}
        name="name"
        label={t('fleet.record.name')}
        hint={t('fleet.record.zone.hint')}
        autoCapitalize="words"
        autoFocus={!record}
        enterKeyHint="done"
        onSubmitEditing={editor.submission.submitForm}
      />
    </RecordFormLayout>
  );
}
