import type { SubscriptionStatus } from '@fuel-fleet/domain/organisation';
import type { TFunction } from 'i18next';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsReadOnly } from '../data/queries/current-time.ts';
import { useReferenceData } from '../data/queries/reference-data.ts';
import { useAppNavigation } from '../routes/routes.ts';
import { Banner } from '../ui/Banner.tsx';

function getBrokerTexts(t: TFunction, subscriptionStatus: SubscriptionStatus): { title: string; message: string } {
  switch (subscriptionStatus) {
    case 'trial':
      return { title: t('billing.banner.trialEnded'), message: t('billing.banner.trialEndedMessage') };
    case 'past_due':
      return { title: t('billing.banner.pastDue'), message: t('billing.banner.pastDueMessage') };
    default:
      return { title: t('status.readOnlyBroker'), message: t('status.readOnlyBrokerMessage') };
  }
}

interface ReadOnlyBannerProps {
  /** False on a screen that saves to the server instead of the outbox, so that nothing sends after renewal. */
  queuesChanges?: boolean;
}

/** Says why changes are paused, and leads a broker to Billing. Renders nothing while the organisation can write. */
export function ReadOnlyBanner({ queuesChanges = true }: ReadOnlyBannerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { organisation, currentUser } = useReferenceData();
  if (!useIsReadOnly()) {
    return null;
  }
  if (currentUser.role !== 'broker') {
    const message = t(queuesChanges ? 'status.readOnlyMemberMessage' : 'billing.banner.memberPausedMessage');
    return <Banner tone="warning" icon={Lock} title={t('status.readOnlyMember')} message={message} />;
  }
  return (
    <Banner
      tone="warning"
      icon={Lock}
      {...getBrokerTexts(t, organisation.subscriptionStatus)}
      actionLabel={t('billing.title')}
      onPress={() => navigation.navigate('Billing')}
    />
  );
}
