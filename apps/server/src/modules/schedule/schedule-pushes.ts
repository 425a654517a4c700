import { getLocalDate, getWeekStart, MINUTE_MS, type Instant, type LocalDate } from '@fuel-fleet/domain/calendar';
import { getShiftEndDate, pickShiftInput, type Shift } from '@fuel-fleet/domain/shifts';
import type { TenantScope } from '../../database/database.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import { getTimeZone } from '../organisations/organisations.repository.ts';
import { enqueuePush, type PushEvent } from '../push/enqueue-push.ts';
import { listUsers } from '../users/users.repository.ts';

export const NOTIFY_SHIFT_CHANGE_JOB = 'notify_shift_change';

export interface ShiftChangePayload {
  orgId: string;
  driverId: string;
  weekStart: LocalDate;
}

function subtractShifts(shifts: Shift[], excludedShifts: Shift[]): Shift[] {
  const serializeShift = (shift: Shift): string => JSON.stringify(pickShiftInput(shift));
  const excludedValues = new Set(excludedShifts.map(serializeShift));
  return shifts.filter((shift) => !excludedValues.has(serializeShift(shift)));
}

/** Sends one push per driver and week, a minute after the last edit. Unchanged and past shifts send none. */
export async function enqueueShiftPushes(
  scope: TenantScope,
  previousShifts: Shift[],
  nextShifts: Shift[],
  now: Instant,
): Promise<void> {
  const today = getLocalDate(now, await getTimeZone(scope));
  const changedShifts = [...subtractShifts(previousShifts, nextShifts), ...subtractShifts(nextShifts, previousShifts)];

  const payloadsByKey = new Map<string, ShiftChangePayload>();
  for (const { driverId, date } of changedShifts.filter((shift) => getShiftEndDate(shift) >= today)) {
    const weekStart = getWeekStart(date);
    payloadsByKey.set(`${NOTIFY_SHIFT_CHANGE_JOB}:${driverId}:${weekStart}`, {
      orgId: scope.orgId,
      driverId,
      weekStart,
    });
  }
  for (const [key, payload] of payloadsByKey) {
    await enqueueJob(scope, NOTIFY_SHIFT_CHANGE_JOB, payload, { key, delayMs: MINUTE_MS });
  }
}

export async function enqueueBrokerPush(scope: TenantScope, event: PushEvent, requestId: string): Promise<void> {
  const brokers = (await listUsers(scope)).filter((user) => user.active && user.role === 'broker');
  await enqueuePush(scope, { event, id: requestId, userIds: brokers.map((broker) => broker.id) });
}
