import { isOvernight, type Shift } from '@fuel-fleet/domain/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../i18n/formatter.ts';
import { Badge } from '../../../ui/Badge.tsx';
import { IconTile } from '../../../ui/Icon.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { useIsNarrowLayout } from '../../../ui/theme.ts';
import { getShiftIcon } from './shift-icon.ts';
import { useShiftFormat } from './use-shift-format.ts';

export function ShiftRow({ shift, isInProgress }: { shift: Shift; isInProgress?: boolean }): ReactNode {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  const { formatHours, formatShiftDays, formatTruck } = useShiftFormat();
  return (
    <ListRow
      leading={<IconTile icon={getShiftIcon(shift)} tone={isOvernight(shift) ? 'neutral' : 'primary'} />}
      title={formatHours(shift)}
      subtitle={joinDetails(formatShiftDays(shift), formatTruck(shift.truckId))}
      isStacked={isNarrowLayout}
      trailing={isInProgress && <Badge tone="success" label={t('schedule.driver.now')} />}
    />
  );
}
