import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { formatEmailAddress } from '../../i18n/format-email-address.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { AuthFormScreen } from './AuthFormScreen.tsx';
import { usePasswordFieldProps } from '../../components/forms/credential-fields.tsx';
import { PasswordAlternatives } from './PasswordAlternatives.tsx';
import { usePasswordSignInForm } from './use-password-sign-in-form.ts';

/** Renews an expired session. The address is fixed, because the queued work belongs to this user. */
export function ReauthenticateScreen(): ReactNode {
  const { t } = useTranslation();
  const { fullName, email } = useReferenceData().currentUser;
  const { form, submission } = usePasswordSignInForm(email);
  const passwordProps = usePasswordFieldProps('current-password', submission.submitForm);
  return (
    <AuthFormScreen
      title={t('accounts.reauthenticate.title')}
      message={t('accounts.reauthenticate.message')}
      submitLabel={t('accounts.signIn.submit')}
      submission={submission}
    >
      <ListCard>
        <ListRow leading={<Avatar fullName={fullName} />} title={fullName} subtitle={formatEmailAddress(email)} />
      </ListCard>
      <FormTextField form={form} name="password" {...passwordProps} />
      <PasswordAlternatives email={email} />
    </AuthFormScreen>
  );
}
