import { getDocumentState } from '@fuel-fleet/domain/compliance';
import {
  documentDetailsSchema,
  documentTypeSchema,
  type DocumentDetails,
  type DocumentType,
} from '@fuel-fleet/domain/documents';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormDateField, FormSelectField, FormTextField } from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useSubmittableForm } from '../../components/forms/use-submittable-form.ts';
import { useToday } from '../../data/queries/current-time.ts';
import { getValidationMessage } from '../../i18n/error-messages.ts';
import { useToast } from '../../ui/Toast.tsx';
import { DocumentFile, type AttachedFile } from './DocumentFile.tsx';
import { DocumentFileField } from './DocumentFileField.tsx';

const formSchema = documentDetailsSchema.extend({
  documentType: documentTypeSchema,
  file: z.custom<AttachedFile | null>().refine((file) => file !== null, 'DOCUMENT_FILE_REQUIRED'),
});

export type DocumentFormOutput = DocumentDetails & AttachedFile & { documentType: DocumentType };

interface DocumentFormProps {
  title: string;
  /** A `file` given here is shown and cannot be changed. */
  defaultValues: z.input<typeof formSchema>;
  /** Omit to fix the type. */
  selectableTypes?: DocumentType[];
  saveDocument: (output: DocumentFormOutput) => Promise<void>;
  onSaved: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** The file comes first: Android can kill the app while the camera is open, and then nothing has been typed yet. */
export function DocumentForm({
  title,
  defaultValues,
  selectableTypes,
  saveDocument,
  onSaved,
  children,
}: DocumentFormProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const today = useToday();
  const { form, submission } = useSubmittableForm({
    schema: formSchema,
    defaultValues,
    submitValues: ({ file, ...values }) => saveDocument({ ...values, ...file }),
    onSuccess() {
      showToast(t('documents.form.saved'));
      onSaved();
    },
  });
  const [documentType, expiresOn] = useWatch({ control: form.control, name: ['documentType', 'expiresOn'] });
  const { field: fileField, fieldState: fileState } = useController({ control: form.control, name: 'file' });
  const isExpired = getDocumentState(expiresOn || null, today) === 'expired';

  return (
    <FormScreen title={title} submitLabel={t('documents.form.save')} submission={submission} worksOffline>
      {children}
      {defaultValues.file === null ? (
        <DocumentFileField
          file={fileField.value}
          error={getValidationMessage(t, fileState.error?.message)}
          onChange={fileField.onChange}
        />
      ) : (
        <DocumentFile file={defaultValues.file} title={t('documents.detail.title')} />
      )}
      {selectableTypes && (
        <FormSelectField
          form={form}
          name="documentType"
          label={t('documents.form.type')}
          options={selectableTypes.map((value) => ({ value, label: t(`documents.type.${value}`) }))}
        />
      )}
      {documentType === 'other' && (
        <FormTextField
          form={form}
          name="name"
          nextName="number"
          label={t('documents.form.name')}
          placeholder={t('documents.form.namePlaceholder')}
        />
      )}
      <FormDateField
        form={form}
        name="expiresOn"
        mode="date"
        label={t('documents.form.expiresOn')}
        hint={isExpired ? t('documents.form.alreadyExpired') : undefined}
      />
      <FormTextField
        form={form}
        name="number"
        label={t('documents.form.number')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </FormScreen>
  );
}
