import { randomUUID } from 'node:crypto';
import type { Instant } from '@fuel-fleet/domain/calendar';
import { areLoadInputsEqual, type LoadEntry, type LoadRecord } from '@fuel-fleet/domain/loads';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ConflictError, UnprocessableError } from '../../http/errors.ts';
import { listUsers } from '../users/users.repository.ts';
import { buildSubmittedLoad, type EditOrigin } from './load-edits.ts';
import { fetchEditContext, saveLoadChanges } from './load-push.service.ts';
import { toLoadRecord } from './load-records.ts';
import { listStoredLoads } from './loads.repository.ts';

/** A deactivated driver qualifies, because loads can be left unsent on their phone. */
async function assertDriverExists(scope: TenantScope, driverId: string): Promise<void> {
  const [user] = await listUsers(scope, [driverId]);
  if (user?.role !== 'driver') {
    throw new UnprocessableError('REFERENCE_NOT_FOUND', `driverId=${driverId} is not a driver`, {
      driverId: 'REFERENCE_NOT_FOUND',
    });
  }
}

function buildEntryOrigin(id: string, driverId: string, now: Instant): EditOrigin {
  return { id, driverId, editSeriesId: null, editNumber: 0, editedAt: now, clockSkewMs: 0, isRestored: false };
}

/** Creates a submitted load for a driver. Repeating a request with its `id` returns the same load. */
export function enterLoad({ database, clock }: Dependencies, caller: Caller, entry: LoadEntry): Promise<LoadRecord> {
  const { id = randomUUID(), driverId, ...input } = entry;
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const [stored] = await listStoredLoads(scope, [id]);
    if (stored !== undefined) {
      if (stored.isDeleted || stored.driverId !== driverId || !areLoadInputsEqual(stored, input)) {
        throw new ConflictError('LOAD_ALREADY_ENTERED', `Load id=${id} exists with other values`);
      }
      return toLoadRecord(stored);
    }

    await assertDriverExists(scope, driverId);
    const context = { scope, caller, now: clock.getNow() };
    const editContext = await fetchEditContext(context, [input]);
    const load = buildSubmittedLoad(editContext, buildEntryOrigin(id, driverId, context.now), input, undefined);
    await saveLoadChanges(context, [{ previous: undefined, next: load, action: 'entered' }]);

    // Saving sets the duplicate flag in the database.
    const [savedLoad = load] = await listStoredLoads(scope, [id]);
    return toLoadRecord(savedLoad);
  });
}
