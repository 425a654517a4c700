import { idSchema } from '@fuel-fleet/domain/fields';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { listOrganisationIds } from '../modules/organisations/organisations.repository.ts';
import { enqueueJob } from './enqueue-job.ts';

export const organisationPayloadSchema = z.object({ orgId: idSchema });

/** Each organisation gets its own job, so that one failure delays no other organisation. */
export function enqueueOrganisationJobs({ database }: Dependencies, jobName: string): Promise<void> {
  return database.runSystemTransaction(async (scope) => {
    for (const orgId of await listOrganisationIds(scope)) {
      await enqueueJob(scope, jobName, { orgId });
    }
  });
}
