import { listWeekDates, type LocalDate } from '@fuel-fleet/domain/calendar';
import type { Shift } from '@fuel-fleet/domain/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../data/queries/current-time.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../../routes/routes.ts';
import { Card } from '../../../ui/Card.tsx';
import { Column } from '../../../ui/layout.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { DayHeading } from './DayHeading.tsx';
import { ShiftTile, TileText } from './ShiftTile.tsx';
import { useShiftFormat } from './use-shift-format.ts';

function DayColumn({ date, today, shifts }: { date: LocalDate; today: LocalDate; shifts: Shift[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { formatTime, formatDayShifts } = useShiftFormat();
  const label = t('schedule.driver.dayLabel', {
    date: formatter.formatWeekdayAndDate(date),
    shifts: formatDayShifts(shifts),
  });
  const content = (
    <>
      <DayHeading date={date} isToday={date === today} />
      {shifts.map((shift) => (
        <ShiftTile
          key={shift.id}
          hours={shift}
          lines={[formatTime(shift.start, 'short'), formatTime(shift.end, 'short')]}
        />
      ))}
      {shifts.length === 0 && (
        <Column align="center" justify="center" style={styles.dayOff}>
          <TileText lines={[t('schedule.off')]} color="textSecondary" />
        </Column>
      )}
    </>
  );

  if (date < today) {
    return (
      <Column accessible aria-label={label} style={styles.day}>
        {content}
      </Column>
    );
  }
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('schedule.driver.dayHint')}
      onPress={() => navigation.navigate('NewScheduleRequest', { date })}
      style={styles.day}
    >
      {content}
    </Touchable>
  );
}

/** One driver's week. A day that has not passed starts a request. */
export function WeekStrip({ weekStart, shifts }: { weekStart: LocalDate; shifts: Shift[] }): ReactNode {
  const today = useToday();
  return (
    <Card gap="none" style={styles.card}>
      {listWeekDates(weekStart).map((date) => (
        <DayColumn key={date} date={date} today={today} shifts={shifts.filter((shift) => shift.date === date)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACING.sm },
  day: { flex: 1, gap: SPACING.xs, paddingHorizontal: 1.5 },
  dayOff: { minHeight: 64 },
});
