import { countTrialDaysLeft } from '@fuel-fleet/domain/organisation';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../data/queries/current-time.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { ListRow } from '../../ui/ListRow.tsx';

export function BillingRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { organisation } = useReferenceData();
  const { subscriptionStatus } = organisation;
  const trialDaysLeft = countTrialDaysLeft(organisation, useNow());
  const isInTrial = subscriptionStatus === 'trial' && trialDaysLeft > 0;
  return (
    <ListRow
      icon={CreditCard}
      title={t('billing.title')}
      subtitle={
        isInTrial ? t('billing.trialSummary', { count: trialDaysLeft }) : t(`billing.statuses.${subscriptionStatus}`)
      }
      onPress={() => navigation.navigate('Billing')}
    />
  );
}
