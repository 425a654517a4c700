import { randomUUID } from 'node:crypto';
import { addDays, addWeeks, getWeekStart, type LocalDate } from '@fuel-fleet/domain/calendar';
import type { ScheduleRequestInput } from '@fuel-fleet/domain/schedule-requests';
import { DEFAULT_SHIFT_TEMPLATES, type ShiftInput } from '@fuel-fleet/domain/shifts';
import { answerSwap, approveRequest, denyRequest } from '../../src/modules/schedule/requests.service.ts';
import { saveShiftEdits } from '../../src/modules/schedule/shifts.service.ts';
import { pushRecords } from '../../src/modules/sync/push.service.ts';
import { pickItem, type SeedContext } from './seed-context.ts';

/**
 * Monday to Sunday, in the order of DEMO_DRIVER_NAMES: D is a day shift and N a night shift. The last six drivers
 * share the trucks of the first six, at other hours.
 */
const WEEK_PATTERNS = [
  ...['DDDDDN-', 'DDDD--N', 'NNN--DD', 'DDDDD--', '--NNNN-', 'D-DDDD-'],
  ...['NN--NNN', '-DDDDD-', 'DDD--DD', 'NNNN---', '-DDDDD-', 'DD-DDD-'],
  ...['NNNN--D', '-NNNNN-', 'DDDDD--', 'NN--NNN', 'DDD-DD-', '--NNNNN'],
];

function listWeekShifts({ drivers, trucks }: SeedContext, weekStart: LocalDate): ShiftInput[] {
  return drivers.flatMap((driver, driverIndex) =>
    [...pickItem(WEEK_PATTERNS, driverIndex)].flatMap((symbol, dayIndex) => {
      const hours = DEFAULT_SHIFT_TEMPLATES['DN'.indexOf(symbol)];
      const truckId = pickItem(trucks, driverIndex).id;
      return hours === undefined
        ? []
        : { driverId: driver.userId, date: addDays(weekStart, dayIndex), truckId, ...hours };
    }),
  );
}

async function seedRequests({ dependencies, now, broker, drivers }: SeedContext, weekStart: LocalDate): Promise<void> {
  async function submitRequest(
    driverIndex: number,
    dayIndex: number,
    input: Partial<ScheduleRequestInput>,
  ): Promise<string> {
    const record = {
      type: 'schedule_request',
      id: randomUUID(),
      updatedAt: now,
      date: addDays(weekStart, dayIndex),
      ...input,
    };
    await pushRecords(dependencies, pickItem(drivers, driverIndex), { records: [record] });
    return record.id;
  }

  await approveRequest(
    dependencies,
    broker,
    await submitRequest(0, 5, { kind: 'day_off', reason: 'Family visit' }),
    {},
  );
  await approveRequest(dependencies, broker, await submitRequest(10, 4, { kind: 'day_off', reason: 'Moving day' }), {});
  await denyRequest(
    dependencies,
    broker,
    await submitRequest(6, 0, { kind: 'change', reason: 'Days, if possible' }),
    {},
  );

  const colleague = pickItem(drivers, 2);
  const swapId = await submitRequest(0, 1, { kind: 'swap', swapWithId: colleague.userId, reason: 'Dentist' });
  await answerSwap(dependencies, colleague, swapId, { swapAnswer: 'accepted' });
  await submitRequest(3, 3, { kind: 'change', reason: 'School drop-off that morning. Can I start at 9?' });
  await submitRequest(1, 6, { kind: 'swap', swapWithId: pickItem(drivers, 0).userId, reason: 'My sister’s wedding' });
}

/** Schedules last week, this week and next week, which has the requests and one truck booked twice. */
export async function seedSchedule(context: SeedContext): Promise<void> {
  const { dependencies, today, broker, drivers, trucks } = context;
  const nextWeekStart = addWeeks(getWeekStart(today), 1);
  const regularShifts = [-2, -1, 0].flatMap((weekOffset) =>
    listWeekShifts(context, addWeeks(nextWeekStart, weekOffset)),
  );
  const overlappingShift = {
    driverId: pickItem(drivers, 11).userId,
    date: addDays(nextWeekStart, 2),
    truckId: pickItem(trucks, 8).id,
    ...DEFAULT_SHIFT_TEMPLATES[0],
  };
  const edits = [...regularShifts, overlappingShift].map((shift) => ({ id: randomUUID(), shift }));
  await saveShiftEdits(dependencies, broker, edits);
  await seedRequests(context, nextWeekStart);
}
