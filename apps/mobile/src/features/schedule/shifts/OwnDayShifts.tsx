import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { sortShifts } from '@fuel-fleet/domain/shifts';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../data/queries/records.ts';
import { ListCard } from '../../../ui/Card.tsx';
import { Column } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { SectionHeader } from '../../../ui/SectionHeader.tsx';
import { ListSkeleton } from '../../../ui/Skeleton.tsx';
import { ShiftRow } from './ShiftRow.tsx';

/** The signed-in driver's shifts that start on `date`. */
export function OwnDayShifts({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const shifts = useRecords('shift', date);
  return (
    <Column gap="sm">
      <SectionHeader title={t('schedule.request.ownShifts')} />
      {shifts === undefined ? (
        <ListSkeleton rowCount={1} />
      ) : (
        <ListCard>
          {sortShifts(shifts).map((shift) => (
            <ShiftRow key={shift.id} shift={shift} />
          ))}
          {shifts.length === 0 && <ListRow icon={CalendarOff} title={t('schedule.noShift')} />}
        </ListCard>
      )}
    </Column>
  );
}
