import { linkPasswordResetSchema, magicLinkQuerySchema, type LinkSignInInput } from '@fuel-fleet/domain/auth';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ErrorState } from '../../components/ErrorState.tsx';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { useSubmittableForm } from '../../components/forms/use-submittable-form.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { useColors } from '../../ui/theme.ts';
import { AuthFormScreen } from './AuthFormScreen.tsx';
import { AuthHeader } from './AuthHeader.tsx';
import { usePasswordFieldProps } from '../../components/forms/credential-fields.tsx';
import { isLinkRefusal, MagicLinkFailure } from './MagicLinkFailure.tsx';
import { useAuthentication } from './use-authentication.ts';

function LinkSignIn({ link }: { link: LinkSignInInput }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { requestSession } = useAuthentication();
  const [error, setError] = useState<unknown>();

  function signIn(): void {
    setError(undefined);
    requestSession('/auth/link/sign-in', link).catch(setError);
  }
  const signInOnMount = useEffectEvent(signIn);
  useEffect(() => signInOnMount(), []);

  if (isLinkRefusal(error)) {
    return <MagicLinkFailure error={error} purpose="sign_in" />;
  }
  return (
    <Screen header={<AuthHeader />}>
      <ScrollContent>
        {error === undefined ? (
          <EmptyState icon={KeyRound} title={t('accounts.magicLink.signingIn')}>
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          </EmptyState>
        ) : (
          <ErrorState error={error} onRetry={signIn} />
        )}
      </ScrollContent>
    </Screen>
  );
}

function LinkPasswordReset({ link }: { link: LinkSignInInput }): ReactNode {
  const { t } = useTranslation();
  const { requestSession } = useAuthentication();
  const { form, submission } = useSubmittableForm({
    schema: linkPasswordResetSchema,
    defaultValues: { ...link, newPassword: '' },
    submitValues: (values) => requestSession('/auth/link/password-reset', values),
    guardsUnsavedChanges: false,
  });
  const passwordProps = usePasswordFieldProps('new-password', submission.submitForm);

  if (isLinkRefusal(submission.submitError)) {
    return <MagicLinkFailure error={submission.submitError} purpose="password_reset" />;
  }
  return (
    <AuthFormScreen
      title={t('accounts.newPassword.title')}
      message={t('accounts.newPassword.message')}
      submitLabel={t('accounts.newPassword.submit')}
      submission={submission}
    >
      <FormTextField
        form={form}
        name="newPassword"
        {...passwordProps}
        label={t('accounts.fields.newPassword')}
        autoFocus
      />
    </AuthFormScreen>
  );
}

export function MagicLinkScreen({ route }: RouteProps<'MagicLink'>): ReactNode {
  const { token, purpose } = magicLinkQuerySchema.parse(route.params ?? {});
  const link = { linkToken: token, expectedEmail: useAuthentication().signedInUser?.email };
  // A second link changes the parameters of this screen, and the key then restarts it.
  return purpose === 'sign_in' ? <LinkSignIn key={token} link={link} /> : <LinkPasswordReset key={token} link={link} />;
}
