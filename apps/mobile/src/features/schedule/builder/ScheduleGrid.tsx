import { listWeekDates, type LocalDate } from '@fuel-fleet/domain/calendar';
import { groupItems } from '@fuel-fleet/domain/collections';
import { buildDriverDayKey, sortShifts } from '@fuel-fleet/domain/shifts';
import type { UserRecord } from '@fuel-fleet/domain/users';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useToday } from '../../../data/queries/current-time.ts';
import { useAccount } from '../../../data/session/session-context.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import { Column } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStyles } from '../../../ui/theme.ts';
import { RADIUS, SPACING } from '../../../ui/tokens.ts';
import { useRefreshControl } from '../../../ui/use-refresh-control.tsx';
import { useStableHandler } from '../../../ui/use-stable-handler.ts';
import { DayHeading, GRID_MAX_FONT_SCALE } from '../shifts/DayHeading.tsx';
import { MIN_WEEK_WIDTH, useWeekLayout } from '../shifts/use-week-layout.ts';
import { GridRow } from './GridRow.tsx';
import { CELL_TOP_PADDING, ShiftCell, type CellHandlers } from './ShiftCell.tsx';
import type { WeekSchedule } from './use-week-builder.ts';

type ListItem = 'header' | 'dates' | UserRecord;

/**
 * FlashList pins an item at offset 0 at once, and keeps it over a `ListHeaderComponent` that grows later. So the
 * header is an item, and is never empty.
 */
const LEADING_ITEMS: ListItem[] = ['header', 'dates'];
const STICKY_ROW_INDICES = [LEADING_ITEMS.indexOf('dates')];

interface ScheduleGridProps extends CellHandlers {
  weekStart: LocalDate;
  schedule: WeekSchedule;
  drivers: UserRecord[];
  header: ReactNode;
}

/** The virtualized week × driver grid. The row of dates stays in view. In a narrow window it also scrolls sideways. */
export function ScheduleGrid({ weekStart, schedule, drivers, header, ...handlers }: ScheduleGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  const { width: windowWidth } = useWindowDimensions();
  const { fitsWindow } = useWeekLayout();
  const { syncEngine } = useAccount();
  const refreshControl = useRefreshControl(() => syncEngine.synchronize());
  const onPressDay = useStableHandler(handlers.onPressDay);
  const onEditDay = useStableHandler(handlers.onEditDay);

  const dates = listWeekDates(weekStart);
  const shiftsByDayKey = groupItems(schedule.weekShifts, buildDriverDayKey);
  const warnedDayKeys = new Set(schedule.warnings.flatMap((warning) => warning.shifts.map(buildDriverDayKey)));

  function renderCell(driver: UserRecord, date: LocalDate): ReactNode {
    const dayKey = buildDriverDayKey({ driverId: driver.id, date });
    return (
      <ShiftCell
        driverId={driver.id}
        driverName={driver.fullName}
        date={date}
        shifts={sortShifts(shiftsByDayKey.get(dayKey) ?? [])}
        isDayOff={schedule.dayOffKeys.has(dayKey)}
        hasWarning={warnedDayKeys.has(dayKey)}
        onPressDay={onPressDay}
        onEditDay={onEditDay}
      />
    );
  }

  function renderDriverCount(date: LocalDate): ReactNode {
    const total = new Set(schedule.weekShifts.filter((shift) => shift.date === date).map((shift) => shift.driverId))
      .size;
    return (
      <Text
        variant="secondary"
        weight="semibold"
        align="center"
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        aria-label={t('schedule.builder.onShiftLabel', { date: formatter.formatWeekdayAndDate(date), total })}
      >
        {total}
      </Text>
    );
  }

  function renderRow(row: ListItem): ReactElement {
    if (row === 'header') {
      return (
        // The empty view turns the column's gap into a bottom margin, which an empty header does not get.
        <Column gap="md" style={[styles.header, { width: windowWidth }]}>
          {header}
          <View />
        </Column>
      );
    }
    if (row === 'dates') {
      const renderHeading = (date: LocalDate): ReactNode => <DayHeading date={date} isToday={date === today} />;
      return (
        <View style={styles.stickyBackground}>
          <GridRow dates={dates} renderDay={renderHeading} style={styles.firstRow} />
        </View>
      );
    }
    return (
      <GridRow
        label={row.fullName}
        labelOverlap={CELL_TOP_PADDING}
        dates={dates}
        renderDay={(date) => renderCell(row, date)}
      />
    );
  }

  return (
    <ScrollView
      horizontal
      scrollEnabled={!fitsWindow}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ width: Math.max(windowWidth, MIN_WEEK_WIDTH) }}
    >
      <FlashList
        data={[...LEADING_ITEMS, ...drivers]}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => (typeof row === 'string' ? row : 'driver')}
        renderItem={({ item }) => renderRow(item)}
        stickyHeaderIndices={STICKY_ROW_INDICES}
        ListFooterComponent={
          <>
            <GridRow
              label={t('schedule.builder.onShift')}
              labelColor="textSecondary"
              dates={dates}
              renderDay={renderDriverCount}
              style={styles.lastRow}
            />
            <Text variant="secondary" color="textSecondary" style={styles.help}>
              {t('schedule.builder.help')}
            </Text>
          </>
        }
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  header: { minHeight: 1, paddingHorizontal: SPACING.lg },
  stickyBackground: { backgroundColor: colors.background },
  firstRow: { paddingTop: SPACING.xs, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: {
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  help: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg },
}));
