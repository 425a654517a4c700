import { addMilliseconds, DAY_MS } from '@fuel-fleet/domain/calendar';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import { deleteUnreferencedFileRows, markUnreferencedFiles } from './file-cleanup.repository.ts';
import { listFiles } from './files.repository.ts';

export const DELETE_FILE_CONTENT_JOB = 'delete_file_content';

/** Longer than backups are kept, so that a restored database finds every file that it names. */
const UNREFERENCED_FILE_RETENTION_MS = 90 * DAY_MS;

/** The retention period starts at the first run that finds a file unreferenced. */
export async function deleteUnreferencedFiles({ database, clock }: Dependencies, orgId: string): Promise<void> {
  const now = clock.getNow();
  // This reads every file row of the organisation, so it must not hold the lock that its writes need.
  await database.runUnlockedTenantTransaction(orgId, (scope) => markUnreferencedFiles(scope, now));
  await database.runTenantTransaction(orgId, async (scope) => {
    const fileIds = await deleteUnreferencedFileRows(scope, addMilliseconds(now, -UNREFERENCED_FILE_RETENTION_MS));
    if (fileIds.length > 0) {
      await enqueueJob(scope, DELETE_FILE_CONTENT_JOB, { orgId, fileIds });
    }
  });
}

/** Skips an id that a phone has claimed again since its row was deleted. */
export async function deleteFileContent(
  { database, fileStorage }: Dependencies,
  { orgId, fileIds }: { orgId: string; fileIds: string[] },
): Promise<void> {
  for (const fileId of fileIds) {
    const [file] = await database.runTenantQuery(orgId, (scope) => listFiles(scope, [fileId]));
    if (file === undefined) {
      await fileStorage.deleteDirectory(`${orgId}/${fileId}`);
    }
  }
}
