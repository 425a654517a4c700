import { getLocalDate, getWeekStart, MINUTE_MS, type Instant } from '@fuel-fleet/domain/calendar';
import { getShiftEndDate, pickShiftInput, type Shift } from '@fuel-fleet/domain/shifts';
import type { TenantScope } from '../../database/database.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import { getOrganisation } from '../organisations/organisations.repository.ts';
import { enqueuePush, SEND_PUSH_JOB, type PushEvent, type PushRequest } from '../push/enqueue-push.ts';
import { listUsers } from '../users/users.repository.ts';

const SHIFT_PUSH_DELAY_MS = MINUTE_MS;

function subtractShifts(shifts: Shift[], excludedShifts: Shift[]): Shift[] {
  const serializeShift = (shift: Shift): string => JSON.stringify(pickShiftInput(shift));
  const excludedValues = new Set(excludedShifts.map(serializeShift));
  return shifts.filter((shift) => !excludedValues.has(serializeShift(shift)));
}

/** Sends one debounced push per driver and week. Unchanged and past shifts send none. */
export async function enqueueShiftPushes(
  scope: TenantScope,
  previousShifts: Shift[],
  nextShifts: Shift[],
  now: Instant,
): Promise<void> {
  const today = getLocalDate(now, (await getOrganisation(scope)).timeZone);
  const changedShifts = [...subtractShifts(previousShifts, nextShifts), ...subtractShifts(nextShifts, previousShifts)];

  const pushesByKey = new Map<string, PushRequest>();
  for (const { driverId, date } of changedShifts.filter((shift) => getShiftEndDate(shift) >= today)) {
    const push: PushRequest = { event: 'schedule_changed', id: getWeekStart(date), userIds: [driverId] };
    pushesByKey.set(`${push.event}:${driverId}:${push.id}`, push);
  }
  for (const [key, push] of pushesByKey) {
    await enqueueJob(scope, SEND_PUSH_JOB, { ...push, orgId: scope.orgId }, { key, delayMs: SHIFT_PUSH_DELAY_MS });
  }
}

export async function enqueueBrokerPush(scope: TenantScope, event: PushEvent, requestId: string): Promise<void> {
  const brokers = (await listUsers(scope)).filter((user) => user.active && user.role === 'broker');
  await enqueuePush(scope, { event, id: requestId, userIds: brokers.map((broker) => broker.id) });
}
