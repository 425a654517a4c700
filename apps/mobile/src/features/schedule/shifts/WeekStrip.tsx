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
import { useIsCompactLayout } from '../../../ui/theme.ts';
import { SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { DayHeading } from './DayHeading.tsx';
import { ShiftTile, TileText } from './ShiftTile.tsx';
import { useShiftFormat } from './use-shift-format.ts';
import { useWeekLayout } from './use-week-layout.ts';

/** The largest text that fits one of four columns. */
const WRAPPED_MAX_FONT_SCALE = 1.5;

interface DayColumnProps {
  date: LocalDate;
  today: LocalDate;
  shifts: Shift[];
  isWrapped: boolean;
}

function DayColumn({ date, today, shifts, isWrapped }: DayColumnProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { formatTime, formatDayShifts } = useShiftFormat();
  const label = t('schedule.driver.dayLabel', {
    date: formatter.formatWeekdayAndDate(date),
    shifts: formatDayShifts(shifts),
  });
  const maxFontScale = isWrapped ? WRAPPED_MAX_FONT_SCALE : undefined;
  const style = [styles.day, isWrapped ? styles.oneOfFourColumns : styles.oneOfSevenColumns];
  const content = (
    <>
      <DayHeading date={date} isToday={date === today} maxFontScale={maxFontScale} />
      {shifts.map((shift) => (
        <ShiftTile
          key={shift.id}
          hours={shift}
          maxFontScale={maxFontScale}
          lines={[formatTime(shift.start, 'short'), formatTime(shift.end, 'short')]}
        />
      ))}
      {shifts.length === 0 && (
        <Column align="center" justify="center" style={styles.dayOff}>
          <TileText lines={[t('schedule.off')]} color="textSecondary" maxFontScale={maxFontScale} />
        </Column>
      )}
    </>
  );

  if (date < today) {
    return (
      <Column accessible aria-label={label} style={style}>
        {content}
      </Column>
    );
  }
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('schedule.driver.dayHint')}
      onPress={() => navigation.navigate('NewScheduleRequest', { date })}
      style={style}
    >
      {content}
    </Touchable>
  );
}

/** One driver's week, in two rows on a narrow phone or at a large font scale. A day that has not passed starts a request. */
export function WeekStrip({ weekStart, shifts }: { weekStart: LocalDate; shifts: Shift[] }): ReactNode {
  const today = useToday();
  const { fitsWindow, hasMargins, paddingHorizontal } = useWeekLayout();
  const isWrapped = useIsCompactLayout() || !fitsWindow;
  const singleRowStyle = [{ paddingHorizontal }, !hasMargins && styles.fullWidth];
  return (
    <Card gap="none" style={[styles.card, isWrapped ? styles.wrapped : singleRowStyle]}>
      {listWeekDates(weekStart).map((date) => (
        <DayColumn
          key={date}
          date={date}
          today={today}
          isWrapped={isWrapped}
          shifts={shifts.filter((shift) => shift.date === date)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACING.sm },
  fullWidth: { marginHorizontal: -SPACING.lg },
  wrapped: { flexWrap: 'wrap', rowGap: SPACING.sm },
  day: { gap: SPACING.xs, paddingHorizontal: 1.5 },
  oneOfSevenColumns: { flex: 1 },
  oneOfFourColumns: { width: '25%' },
  dayOff: { flexGrow: 1, minHeight: 64 },
});
