import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner.tsx';

/** Says how many loads an income figure counts at their driver pay. Renders nothing for none. */
export function UnpricedLoadsBanner({ count, onPress }: { count: number; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    count > 0 && (
      <Banner
        tone="info"
        icon={Tag}
        title={t('insights.unpriced', { count })}
        message={t('insights.unpricedMessage', { count })}
        onPress={onPress}
      />
    )
  );
}
