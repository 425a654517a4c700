import { companyInputSchema, type CompanyRecord } from '@fuel-fleet/domain/fleet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormFields.tsx';
import { RecordFormLayout } from './RecordFormLayout.tsx';
import { useRecordForm } from './use-record-form.ts';

export function CompanyForm({ record }: { record?: CompanyRecord }): ReactNode {
  const { t } = useTranslation();
  const { form, editor } = useRecordForm({
    type: 'company',
    record,
    schema: companyInputSchema,
    defaultValues: { name: record?.name ?? '', contactEmail: record?.contactEmail ?? '' },
  });
  return (
    <RecordFormLayout editor={editor}>
      <FormTextField
        form={form}
        name="name"
        nextName="contactEmail"
        label={t('fleet.record.name')}
        autoCapitalize="words"
        autoFocus={!record}
      />
      <FormTextField
        form={form}
        name="contactEmail"
        label={t('fleet.record.contactEmail')}
        hint={t('fleet.record.contactEmailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={editor.submission.submitForm}
      />
    </RecordFormLayout>
  );
}
