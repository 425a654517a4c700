import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Logo } from './Logo.tsx';

export function AuthHeader(): ReactNode {
  const { t } = useTranslation();
  // The title already gives screen readers the app's name.
  const logo = (
    <View aria-hidden>
      <Logo size={32} />
    </View>
  );
  return <ScreenHeader title={t('common.appName')} action={logo} />;
}
