import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';

export function PrivacyHero(): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard gap="sm" accessible>
      <Icon icon={ShieldCheck} color="onHeroSecondary" size={28} />
      <Text variant="figure" color="onHero">
        {t('privacy.notice.headline')}
      </Text>
      <Text variant="secondary" color="onHeroSecondary">
        {t('privacy.notice.summary')}
      </Text>
    </HeroCard>
  );
}
