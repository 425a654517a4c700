import { idSchema } from '@fuel-fleet/domain/fields';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { JobDefinition } from '../../jobs/job-definition.ts';
import { enqueueOrganisationJobs, organisationPayloadSchema } from '../../jobs/organisation-jobs.ts';
import { DELETE_FILE_CONTENT_JOB, deleteFileContent, deleteUnreferencedFiles } from '../files/file-cleanup.service.ts';
import { markRateHistory } from '../rates/rates.service.ts';
import { deleteExpiredInvites, deleteExpiredSessions } from './cleanup.repository.ts';

export const SCHEDULE_CLEANUP_JOB = 'schedule_cleanup';
const DELETE_EXPIRED_DATA_JOB = 'delete_expired_data';

const fileContentPayloadSchema = organisationPayloadSchema.extend({ fileIds: z.array(idSchema) });

async function deleteExpiredData(dependencies: Dependencies, orgId: string): Promise<void> {
  const now = dependencies.clock.getNow();
  await dependencies.database.runTenantTransaction(orgId, async (scope) => {
    await deleteExpiredSessions(scope, now);
    await deleteExpiredInvites(scope, now);
    await markRateHistory(scope, now);
  });
  await deleteUnreferencedFiles(dependencies, orgId);
}

export const CLEANUP_JOBS: JobDefinition[] = [
  {
    name: SCHEDULE_CLEANUP_JOB,
    // Night in every Canadian time zone.
    cronPattern: '43 7 * * *',
    runJob: (dependencies) => enqueueOrganisationJobs(dependencies, DELETE_EXPIRED_DATA_JOB),
  },
  {
    name: DELETE_EXPIRED_DATA_JOB,
    runJob: (dependencies, payload) => deleteExpiredData(dependencies, organisationPayloadSchema.parse(payload).orgId),
  },
  {
    name: DELETE_FILE_CONTENT_JOB,
    runJob: (dependencies, payload) => deleteFileContent(dependencies, fileContentPayloadSchema.parse(payload)),
  },
];
