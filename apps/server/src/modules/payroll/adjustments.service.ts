import { randomUUID } from 'node:crypto';
import { addWeeks, type Instant, type LocalDate } from '@fuel-fleet/domain/calendar';
import { isWeekClosed } from '@fuel-fleet/domain/pay';
import {
  findRepeatUntilError,
  listWeekStarts,
  type PayAdjustmentDeletion,
  type PayAdjustmentEdit,
  type PayAdjustmentInput,
  type PayAdjustmentRecord,
} from '@fuel-fleet/domain/pay-adjustments';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ConflictError, NotFoundError, ValidationError } from '../../http/errors.ts';
import { insertAuditEntries } from '../audit/audit.repository.ts';
import { getOrganisation } from '../organisations/organisations.repository.ts';
import { listUsers } from '../users/users.repository.ts';
import {
  deleteAdjustments,
  insertAdjustments,
  listAdjustments,
  listSeriesAdjustments,
  refreshRepeatUntil,
  updateAdjustments,
  type SeriesValues,
} from './adjustments.repository.ts';

function getFirstAdjustment([adjustment]: PayAdjustmentRecord[]): PayAdjustmentRecord {
  if (adjustment === undefined) {
    throw new NotFoundError('No pay adjustment matches the id and week of the request');
  }
  return adjustment;
}

async function assertWeekIsOpen(scope: TenantScope, weekStart: LocalDate): Promise<void> {
  const { firstOpenWeekStart } = await getOrganisation(scope);
  if (isWeekClosed(weekStart, firstOpenWeekStart)) {
    throw new ConflictError('WEEK_CLOSED', `weekStart=${weekStart} is before firstOpenWeekStart=${firstOpenWeekStart}`);
  }
}

function assertValidSeriesEnd(weekStart: LocalDate, lastDate: LocalDate): void {
  const errorCode = findRepeatUntilError(weekStart, lastDate);
  if (errorCode !== undefined) {
    throw new ValidationError({ repeatUntil: errorCode });
  }
}

/** A deactivated driver can still get a single row, to correct their final pay. */
async function addSeriesWeeks(scope: TenantScope, values: SeriesValues, weekStarts: LocalDate[]): Promise<void> {
  const [driver] = await listUsers(scope, [values.driverId]);
  if (driver?.role !== 'driver') {
    throw new ValidationError({ driverId: 'REFERENCE_NOT_FOUND' });
  }
  if (!driver.active && weekStarts.length > 1) {
    throw new ValidationError({ repeatUntil: 'REPEAT_DRIVER_DEACTIVATED' });
  }
  if (weekStarts.length > 0) {
    await insertAdjustments(scope, values, weekStarts);
  }
  await refreshRepeatUntil(scope, values.seriesId);
}

/** A change to a series is one entry, which names the first changed row. */
function auditAdjustment(
  scope: TenantScope,
  caller: Caller,
  action: 'created' | 'edited' | 'deleted',
  { type, id, orgId, ...details }: PayAdjustmentRecord & { weekCount: number },
  now: Instant,
): Promise<void> {
  return insertAuditEntries(scope, [
    { actorId: caller.userId, recordType: type, recordId: id, action, details, createdAt: now },
  ]);
}

/** Returns the row of the first week. */
export function createAdjustment(
  { database, clock }: Dependencies,
  caller: Caller,
  { weekStart, repeatUntil, seriesId = randomUUID(), ...values }: PayAdjustmentInput,
): Promise<PayAdjustmentRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const lastDate = repeatUntil ?? weekStart;
    assertValidSeriesEnd(weekStart, lastDate);
    await assertWeekIsOpen(scope, weekStart);

    // A request that is repeated after a lost response replaces the rows of its earlier attempt.
    const previousRows = await listSeriesAdjustments(scope, seriesId);
    if (previousRows.length > 0) {
      await deleteSeriesRows(scope, caller, previousRows, clock.getNow());
    }

    await addSeriesWeeks(scope, { ...values, seriesId }, listWeekStarts(weekStart, lastDate));
    const rows = await listSeriesAdjustments(scope, seriesId);
    const adjustment = getFirstAdjustment(rows);
    await auditAdjustment(scope, caller, 'created', { ...adjustment, weekCount: rows.length }, clock.getNow());
    return adjustment;
  });
}

async function listSeriesRowsFrom(
  scope: TenantScope,
  seriesId: string,
  weekStart: LocalDate,
): Promise<PayAdjustmentRecord[]> {
  const rows = await listSeriesAdjustments(scope, seriesId);
  return rows.filter((row) => row.weekStart >= weekStart);
}

/** Returns the first changed row. A week that was deleted from the middle of the series stays deleted. */
export function editAdjustment(
  { database, clock }: Dependencies,
  caller: Caller,
  id: string,
  { effectiveFrom, repeatUntil, ...terms }: PayAdjustmentEdit,
): Promise<PayAdjustmentRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const { seriesId, driverId, ...addressedRow } = getFirstAdjustment(await listAdjustments(scope, [id]));
    const rows = await listSeriesRowsFrom(scope, seriesId, effectiveFrom ?? addressedRow.weekStart);
    const { weekStart } = getFirstAdjustment(rows);
    const lastWeekStart = rows.at(-1)?.weekStart ?? weekStart;
    const lastDate = repeatUntil === undefined ? lastWeekStart : (repeatUntil ?? weekStart);
    assertValidSeriesEnd(weekStart, lastDate);
    await assertWeekIsOpen(scope, weekStart);

    const removedRows = rows.filter((row) => row.weekStart > lastDate);
    await deleteAdjustments(scope, removedRows);
    await updateAdjustments(scope, rows, terms);
    await addSeriesWeeks(scope, { ...terms, driverId, seriesId }, listWeekStarts(addWeeks(lastWeekStart, 1), lastDate));

    const editedRows = await listSeriesRowsFrom(scope, seriesId, weekStart);
    const adjustment = getFirstAdjustment(editedRows);
    await auditAdjustment(scope, caller, 'edited', { ...adjustment, weekCount: editedRows.length }, clock.getNow());
    return adjustment;
  });
}

/** `rows` belong to one series, oldest first. */
export async function deleteSeriesRows(
  scope: TenantScope,
  caller: Caller,
  rows: PayAdjustmentRecord[],
  now: Instant,
): Promise<void> {
  const firstRow = getFirstAdjustment(rows);
  await assertWeekIsOpen(scope, firstRow.weekStart);
  await deleteAdjustments(scope, rows);
  await refreshRepeatUntil(scope, firstRow.seriesId);
  await auditAdjustment(scope, caller, 'deleted', { ...firstRow, weekCount: rows.length }, now);
}

export function deleteAdjustment(
  { database, clock }: Dependencies,
  caller: Caller,
  id: string,
  { extent }: PayAdjustmentDeletion,
): Promise<{ deletedCount: number }> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const row = getFirstAdjustment(await listAdjustments(scope, [id]));
    const rows = extent === 'week' ? [row] : await listSeriesRowsFrom(scope, row.seriesId, row.weekStart);
    await deleteSeriesRows(scope, caller, rows, clock.getNow());
    return { deletedCount: rows.length };
  });
}
