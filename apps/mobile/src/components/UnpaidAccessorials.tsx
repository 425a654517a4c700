import type { LoadRecord } from '@fuel-fleet/domain/loads';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge.tsx';
import { ListCard } from '../ui/Card.tsx';
import { ListRow } from '../ui/ListRow.tsx';
import { getAccessorialLabel } from './accessorial-label.ts';

/** The claims that are declined or not yet priced. A priced claim is a line of the pay breakdown. */
export function UnpaidAccessorials({ load }: { load: LoadRecord }): ReactNode {
  const { t } = useTranslation();
  const unpaidAccessorials = load.accessorials.filter((_, index) => (load.accessorialAmounts[index] ?? null) === null);
  if (unpaidAccessorials.length === 0) {
    return null;
  }
  const badge =
    load.status === 'approved' ? (
      <Badge tone="danger" label={t('loads.extras.declined')} />
    ) : (
      <Badge label={t('loads.extras.unpriced')} />
    );
  return (
    <ListCard>
      {unpaidAccessorials.map((accessorial, index) => (
        <ListRow key={index} icon={HandCoins} title={getAccessorialLabel(t, accessorial)} trailing={badge} />
      ))}
    </ListCard>
  );
}
