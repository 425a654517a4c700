import { getShiftEndDate, isOvernight, type ShiftHours, type ShiftInput } from '@fuel-fleet/domain/shifts';
import { addReferenceDate, type TimeOfDay } from '@fuel-fleet/domain/time-of-day';
import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../../../data/queries/reference-data.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';

/** "5:00 a.m.", "5 am" or "5a" */
type TimeWidth = 'full' | 'short' | 'narrow';

interface ShiftFormat {
  formatTime: (time: TimeOfDay, width: TimeWidth) => string;
  formatHours: (hours: ShiftHours, width?: TimeWidth) => string;
  /** The hours of each shift, or "No shift". */
  formatDayShifts: (shifts: ShiftHours[]) => string;
  /** "Today" or "Monday, Jan 11 into Tuesday" */
  formatShiftDays: (shift: ShiftInput) => string;
  formatTruck: (truckId: string | null) => string | undefined;
}

export function useShiftFormat(): ShiftFormat {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { trucks } = useReferenceData();

  function formatTime(time: TimeOfDay, width: TimeWidth): string {
    if (width === 'full') {
      return formatter.formatTime(addReferenceDate(time));
    }
    const period = time < '12:00' ? 'am' : 'pm';
    const precision = time.endsWith(':00') ? '' : 'Minutes';
    return formatter.formatPattern(addReferenceDate(time), t(`schedule.patterns.${width}.${period}${precision}`));
  }

  function formatHours({ start, end }: ShiftHours, width: TimeWidth = 'full'): string {
    return t('schedule.hours', { start: formatTime(start, width), end: formatTime(end, width) });
  }

  function formatDayShifts(shifts: ShiftHours[]): string {
    return shifts.length === 0
      ? t('schedule.noShift')
      : formatter.formatList(shifts.map((shift) => formatHours(shift)));
  }

  function formatShiftDays(shift: ShiftInput): string {
    const startDay = formatter.formatRelativeDay(shift.date);
    const endDay = formatter.formatPattern(getShiftEndDate(shift), 'cccc');
    return isOvernight(shift) ? t('schedule.overnightDays', { startDay, endDay }) : startDay;
  }

  function formatTruck(truckId: string | null): string | undefined {
    const truck = truckId === null ? undefined : trucks.get(truckId);
    // The no-break space keeps the unit number from wrapping onto a line of its own.
    return truck && t('common.unit', { unitNumber: truck.unitNumber }).replace(' ', '\u00a0');
  }

  return { formatTime, formatHours, formatDayShifts, formatShiftDays, formatTruck };
}
