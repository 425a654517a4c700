import { getLocalDate, type Instant } from '@fuel-fleet/domain/calendar';
import { getShiftInterval } from '@fuel-fleet/domain/shifts';
import type { TenantScope } from '../../database/database.ts';
import type { Caller } from '../../http/caller.ts';
import { getTimeZone } from '../organisations/organisations.repository.ts';
import { enqueuePush } from '../push/enqueue-push.ts';
import { denyPendingRequests } from './requests.repository.ts';
import { deleteShifts, listDriverShifts } from './shifts.repository.ts';

/** Deletes the driver's shifts that have not started, and denies the pending requests that involve the driver. */
export async function deleteFutureSchedule(
  scope: TenantScope,
  _caller: Caller,
  driverId: string,
  now: Instant,
): Promise<void> {
  const timeZone = await getTimeZone(scope);
  const shifts = await listDriverShifts(scope, [driverId], getLocalDate(now, timeZone));
  const futureIds = shifts.filter((shift) => getShiftInterval(shift, timeZone).startsAt > now).map((shift) => shift.id);
  await deleteShifts(scope, futureIds);

  for (const request of await denyPendingRequests(scope, driverId)) {
    if (request.driverId !== driverId) {
      await enqueuePush(scope, { event: 'request_decided', id: request.id, userIds: [request.driverId] });
    }
  }
}
