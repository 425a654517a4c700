import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { useIsCompactLayout } from '../../ui/theme.ts';
import type { AlertFormHandle } from './alert-form.ts';
import { AlertTypePicker } from './AlertTypePicker.tsx';

export function AlertContentFields({ form }: { form: AlertFormHandle }): ReactNode {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const alertType = useWatch({ control: form.control, name: 'alertType' });
  const titlePrompt = t(`alerts.editor.titlePrompt.${alertType}`);
  return (
    <>
      <AlertTypePicker form={form} />
      <FormTextField
        form={form}
        name="title"
        nextName="body"
        label={t('alerts.editor.title')}
        // A single-line input clips its placeholder, whereas a hint wraps.
        {...(isCompactLayout ? { hint: titlePrompt } : { placeholder: titlePrompt })}
      />
      <FormTextField
        form={form}
        name="body"
        label={t('alerts.editor.body')}
        placeholder={t('alerts.editor.bodyPlaceholder')}
        multiline
      />
    </>
  );
}
