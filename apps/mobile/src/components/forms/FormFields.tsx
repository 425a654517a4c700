import type { ReactNode } from 'react';
import { useController, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getValidationMessage } from '../../i18n/error-messages.ts';
import { SelectField, type SelectFieldProps } from '../../ui/SelectField.tsx';
import { TextField, type TextFieldProps } from '../../ui/TextField.tsx';
import { DateField, type DateFieldProps } from './DateField.tsx';

interface FieldBinding<Values extends FieldValues> {
  form: Pick<UseFormReturn<Values, unknown, FieldValues>, 'control' | 'setFocus'>;
  name: Path<Values>;
}

interface FormTextFieldProps<Values extends FieldValues> extends FieldBinding<Values>, TextFieldProps {
  /** The field that the keyboard's Next key focuses. */
  nextName?: Path<Values>;
}

export function FormTextField<Values extends FieldValues>({
  form,
  name,
  nextName,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  // A blur validates the field, which must not flag one that was only focused.
  const hasInput = fieldState.isDirty || field.value !== '';
  const nextKeyProps =
    nextName &&
    ({ enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName) } as const);
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={hasInput ? field.onBlur : undefined}
      error={getValidationMessage(t, fieldState.error?.message)}
      {...nextKeyProps}
      {...props}
    />
  );
}

export function FormSelectField<Values extends FieldValues>({
  form,
  name,
  ...props
}: FieldBinding<Values> & Omit<SelectFieldProps<string>, 'value' | 'onChange'>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <SelectField
      value={field.value}
      onChange={field.onChange}
      error={getValidationMessage(t, fieldState.error?.message)}
      {...props}
    />
  );
}

export function FormDateField<Values extends FieldValues>({
  form,
  name,
  ...props
}: FieldBinding<Values> & Omit<DateFieldProps, 'value' | 'onChange'>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      error={getValidationMessage(t, fieldState.error?.message)}
      {...props}
    />
  );
}
