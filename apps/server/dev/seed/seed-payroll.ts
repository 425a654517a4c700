import { addDays, addWeeks, getWeekStart, type Instant, type LocalDate } from '@fuel-fleet/domain/calendar';
import type { PayAdjustmentTerms } from '@fuel-fleet/domain/pay-adjustments';
import { createAdjustment } from '../../src/modules/payroll/adjustments.service.ts';
import { closeOpenWeeks, markWeekPaid } from '../../src/modules/payroll/pay-weeks.service.ts';
import { FakeClock } from '../fakes/fake-clock.ts';
import { pickItem, type SeedContext } from './seed-context.ts';

/** Offsets count weeks from the current one. */
interface DemoAdjustment extends PayAdjustmentTerms {
  driverIndex: number;
  firstOffset: number;
  lastOffset?: number;
}

const FIRST_WEEK_OFFSET = -12;
/** The previous week stays open, so that the demo has a week to close. */
const LAST_PAID_WEEK_OFFSET = -2;

const DEMO_ADJUSTMENTS: DemoAdjustment[] = [
  { driverIndex: 0, kind: 'deduction', label: 'Fuel card', amount: '75.00', firstOffset: -12, lastOffset: 13 },
  { driverIndex: 1, kind: 'deduction', label: 'Insurance', amount: '185.00', firstOffset: -12, lastOffset: 13 },
  { driverIndex: 3, kind: 'deduction', label: 'Truck lease', amount: '420.00', firstOffset: -8, lastOffset: 17 },
  { driverIndex: 0, kind: 'bonus', label: 'Safety bonus', amount: '250.00', firstOffset: -3 },
  { driverIndex: 4, kind: 'deduction', label: 'Cash advance', amount: '300.00', firstOffset: -1 },
  { driverIndex: 8, kind: 'bonus', label: 'Holiday shift', amount: '200.00', firstOffset: -1 },
  { driverIndex: 0, kind: 'bonus', label: 'Weekend bonus', amount: '150.00', firstOffset: 0 },
  { driverIndex: 1, kind: 'bonus', label: 'Clean inspection', amount: '100.00', firstOffset: 0 },
  { driverIndex: 2, kind: 'bonus', label: 'Referral bonus', amount: '750.00', firstOffset: 0 },
];

/** Mid-morning in Toronto. */
function getMorningInstant(date: LocalDate): Instant {
  return `${date}T14:30:00.000Z`;
}

/** Closes the week on the next Monday and pays it on that Friday. */
async function closeAndPayWeek({ dependencies, broker }: SeedContext, weekStart: LocalDate): Promise<void> {
  const closedOn = addWeeks(weekStart, 1);
  const paidOn = addDays(closedOn, 4);
  await dependencies.database.runTenantTransaction(broker.orgId, (scope) =>
    closeOpenWeeks(scope, broker, weekStart, getMorningInstant(closedOn)),
  );
  await markWeekPaid({ ...dependencies, clock: new FakeClock(getMorningInstant(paidOn)) }, broker, weekStart, {
    paidOn,
  });
}

export async function seedPayroll(context: SeedContext): Promise<void> {
  const currentWeekStart = getWeekStart(context.today);
  for (const { driverIndex, firstOffset, lastOffset = firstOffset, ...terms } of DEMO_ADJUSTMENTS) {
    const weekStart = addWeeks(currentWeekStart, firstOffset);
    const clock = new FakeClock(firstOffset < 0 ? getMorningInstant(weekStart) : context.now);
    await createAdjustment({ ...context.dependencies, clock }, context.broker, {
      ...terms,
      driverId: pickItem(context.drivers, driverIndex).userId,
      weekStart,
      repeatUntil: addWeeks(currentWeekStart, lastOffset),
    });
  }
  for (let offset = FIRST_WEEK_OFFSET; offset <= LAST_PAID_WEEK_OFFSET; offset += 1) {
    await closeAndPayWeek(context, addWeeks(currentWeekStart, offset));
  }
}
