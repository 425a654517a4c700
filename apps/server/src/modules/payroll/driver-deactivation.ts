import { getLocalDate, getWeekStart, type Instant } from '@fuel-fleet/domain/calendar';
import { groupItems } from '@fuel-fleet/domain/collections';
import type { TenantScope } from '../../database/database.ts';
import type { Caller } from '../../http/caller.ts';
import { getTimeZone } from '../organisations/organisations.repository.ts';
import { listAdjustmentsAfterWeek } from './adjustments.repository.ts';
import { deleteSeriesRows } from './adjustments.service.ts';

/** Deletes the driver's bonuses and deductions in the weeks after the current one. */
export async function deleteLaterAdjustments(
  scope: TenantScope,
  caller: Caller,
  driverId: string,
  now: Instant,
): Promise<void> {
  const timeZone = await getTimeZone(scope);
  const adjustments = await listAdjustmentsAfterWeek(scope, driverId, getWeekStart(getLocalDate(now, timeZone)));
  for (const seriesRows of groupItems(adjustments, (adjustment) => adjustment.seriesId).values()) {
    await deleteSeriesRows(scope, caller, seriesRows, now);
  }
}
