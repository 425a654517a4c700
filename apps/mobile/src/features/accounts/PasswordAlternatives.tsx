import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button, TextButton } from '../../ui/Button.tsx';

export function PasswordAlternatives({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <TextButton
        label={t('accounts.signIn.forgotPassword')}
        onPress={() => navigation.navigate('RequestCode', { email, purpose: 'password_reset' })}
      />
      <Button
        variant="secondary"
        icon={Mail}
        label={t('accounts.signIn.useCode')}
        onPress={() => navigation.navigate('RequestCode', { email, purpose: 'sign_in' })}
      />
    </>
  );
}
