import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { AuthFormScreen } from './AuthFormScreen.tsx';
import { ConsentLink } from './ConsentLink.tsx';
import { useEmailFieldProps, usePasswordFieldProps } from '../../components/forms/credential-fields.tsx';
import type { SignUpForm } from './use-sign-up-form.ts';

interface SignUpLayoutProps {
  title: string;
  message: string;
  submitLabel: string;
  signUpForm: SignUpForm;
  /** The fields that name the fleet. They precede those about the user. */
  children: ReactNode;
}

export function SignUpLayout({ title, message, submitLabel, signUpForm, children }: SignUpLayoutProps): ReactNode {
  const { form, submission, method, setMethod } = signUpForm;
  const { t } = useTranslation();
  const emailProps = useEmailFieldProps();
  const passwordProps = usePasswordFieldProps('new-password', submission.submitForm);
  const hasPassword = method === 'password';
  const emailReturnKeyProps = hasPassword
    ? ({ nextName: 'password' } as const)
    : ({ enterKeyHint: 'send', onSubmitEditing: submission.submitForm } as const);
  return (
    <AuthFormScreen
      title={title}
      message={message}
      submitLabel={hasPassword ? submitLabel : t('accounts.requestCode.submit')}
      submission={submission}
      submitNote={<ConsentLink />}
    >
      {children}
      <FormTextField
        form={form}
        name="fullName"
        nextName="email"
        label={t('accounts.fields.fullName')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField form={form} name="email" {...emailProps} {...emailReturnKeyProps} />
      <SegmentedControl
        label={t('accounts.signUp.method')}
        options={[
          { value: 'password', label: t('accounts.signUp.withPassword') },
          { value: 'email_code', label: t('accounts.signUp.withoutPassword') },
        ]}
        value={method}
        onChange={setMethod}
      />
      {hasPassword ? (
        <FormTextField form={form} name="password" {...passwordProps} />
      ) : (
        <Banner
          tone="primary"
          icon={Mail}
          title={t('accounts.signUp.withoutPasswordTitle')}
          message={t('accounts.signUp.withoutPasswordMessage')}
        />
      )}
    </AuthFormScreen>
  );
}
