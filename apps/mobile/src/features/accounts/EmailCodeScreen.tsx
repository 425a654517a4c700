import { EMAIL_CODE_VALIDITY_MINUTES, emailCodeSchema } from '@fuel-fleet/domain/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSubmittableForm } from '../../components/forms/use-submittable-form.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { AuthFormScreen } from './AuthFormScreen.tsx';
import { EmailCodeField } from './EmailCodeField.tsx';
import { ResendCode } from './ResendCode.tsx';
import { useAuthentication } from './use-authentication.ts';

const formSchema = z.object({ emailCode: emailCodeSchema });

export function EmailCodeScreen({ route }: RouteProps<'EmailCode'>): ReactNode {
  const { email, signUpDetails } = route.params;
  const { t } = useTranslation();
  const { requestSession } = useAuthentication();
  const { form, submission } = useSubmittableForm({
    schema: formSchema,
    defaultValues: { emailCode: '' },
    submitValues: ({ emailCode }) =>
      requestSession(signUpDetails ? '/auth/sign-up' : '/auth/sign-in', { ...signUpDetails, email, emailCode }),
    guardsUnsavedChanges: false,
  });
  return (
    <AuthFormScreen
      title={t('accounts.emailCode.title')}
      message={t('accounts.emailCode.message', { minuteCount: EMAIL_CODE_VALIDITY_MINUTES })}
      email={email}
      submitLabel={t(signUpDetails ? 'accounts.emailCode.createAccount' : 'accounts.signIn.submit')}
      submission={submission}
    >
      <EmailCodeField control={form.control} name="emailCode" onComplete={submission.submitForm} />
      <ResendCode email={email} purpose="sign_in" />
    </AuthFormScreen>
  );
}
