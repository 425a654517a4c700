import { EMAIL_CODE_VALIDITY_MINUTES, passwordResetSchema } from '@fuel-fleet/domain/auth';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { useSubmittableForm } from '../../components/forms/use-submittable-form.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { AuthFormScreen } from './AuthFormScreen.tsx';
import { usePasswordFieldProps } from '../../components/forms/credential-fields.tsx';
import { EmailCodeField } from './EmailCodeField.tsx';
import { ResendCode } from './ResendCode.tsx';
import { useAuthentication } from './use-authentication.ts';

export function ResetPasswordScreen({ route }: RouteProps<'ResetPassword'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const { requestSession } = useAuthentication();
  const { form, submission } = useSubmittableForm({
    schema: passwordResetSchema,
    defaultValues: { email, emailCode: '', newPassword: '' },
    submitValues: (values) => requestSession('/auth/password-reset', values),
    guardsUnsavedChanges: false,
  });
  const passwordProps = usePasswordFieldProps('new-password', submission.submitForm);
  return (
    <AuthFormScreen
      title={t('accounts.emailCode.title')}
      message={t('accounts.emailCode.message', { minuteCount: EMAIL_CODE_VALIDITY_MINUTES })}
      email={email}
      submitLabel={t('accounts.newPassword.submit')}
      submission={submission}
    >
      <EmailCodeField control={form.control} name="emailCode" onComplete={() => form.setFocus('newPassword')} />
      <FormTextField form={form} name="newPassword" {...passwordProps} label={t('accounts.fields.newPassword')} />
      <Banner icon={ShieldCheck} title={t('accounts.newPassword.message')} />
      <ResendCode email={email} purpose="password_reset" />
    </AuthFormScreen>
  );
}
