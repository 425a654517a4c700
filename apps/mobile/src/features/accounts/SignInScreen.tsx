import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { AuthFormScreen } from './AuthFormScreen.tsx';
import { useEmailFieldProps, usePasswordFieldProps } from '../../components/forms/credential-fields.tsx';
import { PasswordAlternatives } from './PasswordAlternatives.tsx';
import { usePasswordSignInForm } from './use-password-sign-in-form.ts';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { form, submission } = usePasswordSignInForm();
  const emailProps = useEmailFieldProps();
  const passwordProps = usePasswordFieldProps('current-password', submission.submitForm);
  return (
    <AuthFormScreen
      title={t('accounts.signIn.title')}
      message={t('accounts.signIn.message')}
      submitLabel={t('accounts.signIn.submit')}
      submission={submission}
    >
      <FormTextField form={form} name="email" nextName="password" {...emailProps} />
      <FormTextField form={form} name="password" {...passwordProps} />
      <PasswordAlternatives email={form.watch('email')} />
    </AuthFormScreen>
  );
}
