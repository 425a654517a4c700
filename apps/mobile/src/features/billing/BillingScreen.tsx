import { isSubscribed, type BillingStatus } from '@fuel-fleet/domain/billing';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useRemoteConfig } from '../../data/api/use-remote-config.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { BillingHero } from './BillingHero.tsx';
import { BillingTerms } from './BillingTerms.tsx';
import { PlanCard } from './PlanCard.tsx';
import { RecentInvoices } from './RecentInvoices.tsx';
import { SubscriptionButton } from './SubscriptionButton.tsx';
import { useBillingStatus } from './use-billing.ts';

function BillingDetails({
  status,
  isPurchaseLinkHidden,
}: {
  status: BillingStatus;
  isPurchaseLinkHidden: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const hasInvoices = status.recentInvoices.length > 0;
  return (
    <>
      <BillingHero status={status} />
      {status.subscriptionStatus === 'past_due' && (
        <Banner tone="info" icon={Mail} title={t('billing.howToPay')} message={t('billing.howToPayMessage')} />
      )}
      <PlanCard status={status} />
      {hasInvoices && <RecentInvoices invoices={status.recentInvoices} />}
      {!hasInvoices && !isPurchaseLinkHidden && <BillingTerms />}
    </>
  );
}

export function BillingScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBillingStatus();
  const isPurchaseLinkHidden = useRemoteConfig().purchase_link_hidden_on.includes(Platform.OS);
  useAnnouncement([t('billing.unavailable'), t('billing.unavailableMessage')], query.isError);
  return (
    <Screen
      header={<ScreenHeader title={t('billing.title')} />}
      footer={
        query.isSuccess && (
          <SubscriptionButton
            isSubscribed={isSubscribed(query.data.subscriptionStatus)}
            isHidden={isPurchaseLinkHidden}
          />
        )
      }
    >
      <ScrollContent onRefresh={() => query.refetch()}>
        <StatusBanner offlineMessage={t('billing.offline')} worksReadOnly />
        {query.isPending && <ListSkeleton heroHeight={150} rowCount={3} />}
        {query.isSuccess && <BillingDetails status={query.data} isPurchaseLinkHidden={isPurchaseLinkHidden} />}
        {query.isError && (
          <EmptyState
            icon={CloudAlert}
            tone="neutral"
            title={t('billing.unavailable')}
            message={t('billing.unavailableMessage')}
          >
            <Button
              variant="secondary"
              label={t('common.retry')}
              isBusy={query.isFetching}
              onPress={() => void query.refetch()}
            />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
