import { PAYMENT_TERM_DAYS } from '@fuel-fleet/domain/billing';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';

const TERMS = [
  { name: 'invoice', icon: Mail },
  { name: 'contract', icon: CalendarCheck },
  { name: 'records', icon: ShieldCheck },
] as const;

export function BillingTerms(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('billing.terms.title')} />
      <ListCard>
        {TERMS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`billing.terms.${name}.title`)}
            subtitle={t(`billing.terms.${name}.message`, { dayCount: PAYMENT_TERM_DAYS })}
          />
        ))}
      </ListCard>
    </>
  );
}
