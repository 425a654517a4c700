import type { DuplicateBolQuery } from '@fuel-fleet/domain/loads';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { hasLoadWithBolNumber } from './loads.repository.ts';

/** Answers yes or no only, so that a driver learns nothing else about a colleague's load. */
export async function checkDuplicateBol(
  { database }: Dependencies,
  caller: Caller,
  query: DuplicateBolQuery,
): Promise<{ isDuplicate: boolean }> {
  return { isDuplicate: await database.runTenantQuery(caller.orgId, (scope) => hasLoadWithBolNumber(scope, query)) };
}
