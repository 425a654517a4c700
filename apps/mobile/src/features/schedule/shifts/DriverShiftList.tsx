import { addDays, getWeekStart, type LocalDate } from '@fuel-fleet/domain/calendar';
import { getShiftInterval, sortShifts, type Shift } from '@fuel-fleet/domain/shifts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow, useToday } from '../../../data/queries/current-time.ts';
import { useDatedRecords } from '../../../data/queries/dated-records.ts';
import { useReferenceData } from '../../../data/queries/reference-data.ts';
import { ListCard } from '../../../ui/Card.tsx';
import { IconTile } from '../../../ui/Icon.tsx';
import { Column } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { SectionHeader } from '../../../ui/SectionHeader.tsx';
import { ListSkeleton } from '../../../ui/Skeleton.tsx';
import { ShiftRow } from './ShiftRow.tsx';

const NEXT_SHIFT_COUNT = 2;

/** The next shifts while the current week is shown, otherwise all of `weekShifts`. */
export function DriverShiftList({ weekStart, weekShifts }: { weekStart: LocalDate; weekShifts: Shift[] }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const today = useToday();
  const { timeZone } = useReferenceData().organisation;
  // Yesterday's overnight shift may still be in progress.
  const candidateShifts = useDatedRecords('shift', addDays(today, -1));
  if (candidateShifts === undefined) {
    return <ListSkeleton rowCount={NEXT_SHIFT_COUNT} />;
  }

  const isCurrentWeek = weekStart === getWeekStart(today);
  const remainingShifts = sortShifts(candidateShifts).filter(
    (shift) => shift.date > today || getShiftInterval(shift, timeZone).endsAt > now,
  );
  const shifts = isCurrentWeek ? remainingShifts.slice(0, NEXT_SHIFT_COUNT) : weekShifts;
  return (
    <Column gap="sm">
      <SectionHeader title={t(isCurrentWeek ? 'schedule.driver.upNext' : 'schedule.driver.weekShifts')} />
      <ListCard>
        {shifts.map((shift) => (
          <ShiftRow
            key={shift.id}
            shift={shift}
            isInProgress={isCurrentWeek && getShiftInterval(shift, timeZone).startsAt <= now}
          />
        ))}
        {shifts.length === 0 && (
          <ListRow
            leading={<IconTile icon={CalendarDays} tone="neutral" />}
            title={t(isCurrentWeek ? 'schedule.driver.noUpcomingTitle' : 'schedule.driver.noShiftsTitle')}
            subtitle={t('schedule.driver.noShiftsMessage')}
          />
        )}
      </ListCard>
    </Column>
  );
}
