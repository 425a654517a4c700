import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner.tsx';
import { useMechanicsFlag } from './use-mechanics-flag.ts';

/** Tells the broker that mechanics cannot see requests yet. Renders nothing once they can. */
export function MechanicAppBanner(): ReactNode {
  const { t } = useTranslation();
  if (useMechanicsFlag() !== false) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={Info}
      title={t('chat.repairs.comingSoon')}
      message={t('chat.repairs.comingSoonMessage')}
    />
  );
}
