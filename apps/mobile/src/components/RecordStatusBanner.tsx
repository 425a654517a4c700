import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '../data/sync/outbox-entry.ts';
import { useAppNavigation } from '../routes/routes.ts';
import { Banner } from '../ui/Banner.tsx';
import { StatusBanner } from './StatusBanner.tsx';

interface RecordStatusBannerProps {
  refusal: Refusal | null;
  offlineMessage?: string;
}

/** `StatusBanner` for a screen about one record. That record's `refusal` takes precedence. */
export function RecordStatusBanner({ refusal, offlineMessage }: RecordStatusBannerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (refusal === null) {
    return <StatusBanner offlineMessage={offlineMessage} />;
  }
  return (
    <Banner
      tone="danger"
      icon={CloudAlert}
      title={t(`errors.${refusal.code}`)}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
