import { countTrialDaysLeft, isTrialEnding } from '@fuel-fleet/domain/organisation';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../data/queries/current-time.ts';
import { useReferenceData } from '../data/queries/reference-data.ts';
import { useAppNavigation } from '../routes/routes.ts';
import { Banner } from '../ui/Banner.tsx';

/** Warns a broker in the trial's last days. It stays on the tabs, out of the way of forms and reviews. */
export function TrialEndingBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { organisation, currentUser } = useReferenceData();
  const now = useNow();
  if (!isOnTab || currentUser.role !== 'broker' || !isTrialEnding(organisation, now)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Hourglass}
      title={t('billing.banner.trialEnding', { count: countTrialDaysLeft(organisation, now) })}
      message={t('billing.banner.trialEndingMessage')}
      actionLabel={t('billing.title')}
      onPress={() => navigation.navigate('Billing')}
    />
  );
}
