import type { ReactNode } from 'react';
import { useWatch, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField, FormTextField } from '../../../components/forms/FormFields.tsx';
import { NEW_RECORD_ID, type ReferenceChoice } from './use-reference-choice.ts';

interface ReferenceFieldProps<Values extends FieldValues> {
  /** Has a `referenceChoiceSchema` field that is named after `choice.type`. */
  form: Pick<UseFormReturn<Values, unknown, FieldValues>, 'control' | 'setFocus'>;
  choice: ReferenceChoice;
}

export function ReferenceField<Values extends FieldValues>({ form, choice }: ReferenceFieldProps<Values>): ReactNode {
  const { type, options } = choice;
  const { t } = useTranslation();
  const idPath = `${type}.id` as Path<Values>;
  const isNew = useWatch({ control: form.control, name: idPath }) === NEW_RECORD_ID;
  return (
    <>
      {(options.length > 0 || !isNew) && (
        <FormSelectField
          form={form}
          name={idPath}
          label={t(`fleet.record.${type}.label`)}
          options={[
            ...options.map((record) => ({ value: record.id, label: record.name })),
            { value: NEW_RECORD_ID, label: t(`fleet.record.${type}.create`) },
          ]}
        />
      )}
      {isNew && (
        <FormTextField
          form={form}
          name={`${type}.newName` as Path<Values>}
          label={t(`fleet.record.${type}.newName`)}
          hint={t(`fleet.record.${type}.hint`)}
          autoCapitalize="words"
          enterKeyHint="done"
        />
      )}
    </>
  );
}
