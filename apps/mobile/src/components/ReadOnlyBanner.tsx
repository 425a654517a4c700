import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../data/session/session-context.ts';
import { Banner } from '../ui/Banner.tsx';

export function ReadOnlyBanner(): ReactNode {
  const { t } = useTranslation();
  if (useAccount().role === 'broker') {
    return (
      <Banner
        tone="warning"
        icon={Lock}
        title={t('status.readOnlyBroker')}
        message={t('status.readOnlyBrokerMessage')}
      />
    );
  }
  return (
    <Banner tone="warning" icon={Lock} title={t('status.readOnlyMember')} message={t('status.readOnlyMemberMessage')} />
  );
}
