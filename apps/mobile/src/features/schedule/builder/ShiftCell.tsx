import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { DriverDay, ShiftHours } from '@fuel-fleet/domain/shifts';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { deepEqual } from 'rxdb/plugins/core';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import { joinDetails } from '../../../i18n/formatter.ts';
import { createStyles } from '../../../ui/theme.ts';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { ShiftTile, TileText, TILE_RADIUS } from '../shifts/ShiftTile.tsx';
import { useShiftFormat } from '../shifts/use-shift-format.ts';

/** The transparent top of a cell's touch target. The driver's name shows through it, so a row needs no extra height. */
export const CELL_TOP_PADDING = 18;

export interface CellHandlers {
  onPressDay: (day: DriverDay) => void;
  onEditDay: (day: DriverDay) => void;
}

interface ShiftCellProps extends CellHandlers {
  driverId: string;
  driverName: string;
  date: LocalDate;
  /** In start order. */
  shifts: ShiftHours[];
  isDayOff: boolean;
  hasWarning: boolean;
}

function Cell(props: ShiftCellProps): ReactNode {
  const { driverId, driverName, date, shifts, isDayOff, hasWarning, onPressDay, onEditDay } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const { formatTime, formatDayShifts } = useShiftFormat();
  const [firstShift] = shifts;
  const content = isDayOff && firstShift === undefined ? t('schedule.request.kind.day_off') : formatDayShifts(shifts);
  return (
    <Touchable
      aria-label={t('schedule.builder.cellLabel', {
        name: driverName,
        date: formatter.formatWeekdayAndDate(date),
        shifts: joinDetails(content, hasWarning && t('schedule.builder.cellWarning')),
      })}
      onPress={() => onPressDay({ driverId, date })}
      onLongPress={() => onEditDay({ driverId, date })}
      style={styles.cell}
    >
      {firstShift === undefined ? (
        <View style={[styles.emptyTile, isDayOff ? styles.dayOff : styles.unassigned]}>
          {isDayOff && <TileText lines={[t('schedule.off')]} color="textSecondary" />}
        </View>
      ) : (
        <ShiftTile
          hours={firstShift}
          hasWarning={hasWarning}
          lines={[shifts.length > 1 ? `×${shifts.length}` : formatTime(firstShift.start, 'narrow')]}
        />
      )}
    </Touchable>
  );
}

/** Compares its props by value, so that a tap renders only the cells that it changed. */
export const ShiftCell = memo(Cell, deepEqual);

const useStyles = createStyles((colors) => ({
  cell: { flexGrow: 1, minHeight: TOUCH_TARGET_SIZE, paddingTop: CELL_TOP_PADDING, paddingHorizontal: SPACING.xxs },
  emptyTile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: TILE_RADIUS },
  dayOff: { backgroundColor: colors.surfaceMuted },
  unassigned: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.placeholder, opacity: 0.45 },
}));
