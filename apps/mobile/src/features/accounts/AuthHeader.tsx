import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Logo } from './Logo.tsx';

export function AuthHeader(): ReactNode {
  const { t } = useTranslation();
  return <ScreenHeader title={t('common.appName')} action={<Logo size={32} />} />;
}
