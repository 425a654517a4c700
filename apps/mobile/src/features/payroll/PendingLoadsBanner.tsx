import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';

/** Renders nothing for zero. */
export function PendingLoadsBanner({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={Clock}
      title={t('payroll.fleet.pending', { count })}
      actionLabel={t('status.review')}
      onPress={() => navigation.navigate('Approvals')}
    />
  );
}
