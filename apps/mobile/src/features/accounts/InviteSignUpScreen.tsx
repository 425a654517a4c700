import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import type { RouteProps } from '../../routes/routes.ts';
import { SignUpLayout } from './SignUpLayout.tsx';
import { useSignUpForm } from './use-sign-up-form.ts';

export function InviteSignUpScreen({ route }: RouteProps<'InviteSignUp'>): ReactNode {
  const linkedCode = route.params?.code;
  const { t } = useTranslation();
  const signUpForm = useSignUpForm('invite', linkedCode);
  const { setValue } = signUpForm.form;

  // The user can open an invite link while this form is already on screen.
  useEffect(() => {
    if (linkedCode !== undefined) {
      setValue('inviteCode', linkedCode, { shouldValidate: true });
    }
  }, [linkedCode, setValue]);

  return (
    <SignUpLayout
      title={t('accounts.signUp.inviteTitle')}
      message={t('accounts.signUp.inviteMessage')}
      submitLabel={t('accounts.signUp.inviteSubmit')}
      signUpForm={signUpForm}
    >
      <FormTextField
        form={signUpForm.form}
        name="inviteCode"
        nextName="fullName"
        label={t('accounts.fields.inviteCode')}
        isFigure
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </SignUpLayout>
  );
}
