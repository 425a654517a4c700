import { addDays, addWeeks, getWeekStart, type LocalDate } from '@fuel-fleet/domain/calendar';
import { listUniqueValues } from '@fuel-fleet/domain/collections';
import { listPeriodWeeks, type Period } from '@fuel-fleet/domain/insights';

// A pay week belongs to the month of its Monday.

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function listMonthWeeks(monthStart: LocalDate): LocalDate[] {
  const period = { firstWeekStart: getWeekStart(monthStart), lastWeekStart: getWeekStart(addDays(monthStart, 31)) };
  return listPeriodWeeks(period).filter((weekStart) => getMonthStart(weekStart) === monthStart);
}

/** Lists the months whose pay weeks are all in `period`. */
export function listWholeMonths(period: Period): LocalDate[] {
  const adjacentWeeks = [addWeeks(period.firstWeekStart, -1), addWeeks(period.lastWeekStart, 1)];
  const partialMonths = adjacentWeeks.map(getMonthStart);
  const months = listUniqueValues(listPeriodWeeks(period).map(getMonthStart));
  return months.filter((monthStart) => !partialMonths.includes(monthStart));
}
