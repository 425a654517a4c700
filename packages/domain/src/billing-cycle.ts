import { DateTime } from 'luxon';
import { addDays, type LocalDate } from './calendar.ts';

/** Monthly periods, each invoiced on its first day. */
export interface BillingCycle {
  /** The start of the first period. Every period is counted from it, so the 31st stays the 31st after February. */
  anchorDate: LocalDate;
  invoicedPeriodCount: number;
  /** False once the broker has cancelled. */
  isRenewing: boolean;
}

/** Both dates are inclusive. */
export interface BillingPeriod {
  periodStart: LocalDate;
  periodEnd: LocalDate;
}

function getPeriodStart({ anchorDate }: BillingCycle, periodIndex: number): LocalDate {
  return DateTime.fromISO(anchorDate, { zone: 'utc' }).plus({ months: periodIndex }).toFormat('yyyy-MM-dd');
}

/** The first day that no invoice covers. */
export function getNextPeriodStart(cycle: BillingCycle): LocalDate {
  return getPeriodStart(cycle, cycle.invoicedPeriodCount);
}

export function hasCycleEnded(cycle: BillingCycle, today: LocalDate): boolean {
  return !cycle.isRenewing && today >= getNextPeriodStart(cycle);
}

/** The periods that have started and have no invoice. There are several after a long downtime. */
export function listDuePeriods(cycle: BillingCycle, today: LocalDate): BillingPeriod[] {
  if (!cycle.isRenewing) {
    return [];
  }
  const periods: BillingPeriod[] = [];
  for (let index = cycle.invoicedPeriodCount; getPeriodStart(cycle, index) <= today; index++) {
    periods.push({
      periodStart: getPeriodStart(cycle, index),
      periodEnd: addDays(getPeriodStart(cycle, index + 1), -1),
    });
  }
  return periods;
}
