import type { BillingStatus } from '@fuel-fleet/domain/billing';
import Banknote from 'lucide-react-native/icons/banknote';
import Layers from 'lucide-react-native/icons/layers';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

export function PlanCard({ status: { plan, trialDaysLeft } }: { status: BillingStatus }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { organisation } = useReferenceData();
  const planName = plan?.name ?? t(trialDaysLeft > 0 ? 'billing.trial' : 'billing.noPlan');
  return (
    <ListCard>
      <ListRow icon={Truck} title={t('billing.account')} subtitle={organisation.name} />
      <ListRow icon={Layers} title={t('billing.plan')} value={planName} />
      {plan && (
        <ListRow
          icon={Banknote}
          title={t('billing.price')}
          value={t('billing.priceWithTax', { price: formatter.formatMoney(plan.monthlyPrice) })}
        />
      )}
    </ListCard>
  );
}
