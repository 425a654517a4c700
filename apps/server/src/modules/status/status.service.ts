import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../dependencies.ts';
import { countJobs, type JobCounts } from './status.repository.ts';

/** Rejects unless the database is reachable and lets the server assume the tenant role. */
export function checkDatabase({ database }: Dependencies): Promise<void> {
  return database.runTenantQuery(randomUUID(), () => Promise.resolve());
}

/** Rejects unless a file can be written, read and deleted. */
export async function checkFileStorage({ fileStorage }: Dependencies): Promise<void> {
  const directoryKey = `startup-check-${randomUUID()}`;
  await fileStorage.writeFile(`${directoryKey}/file`, Buffer.from('Fuel Fleet'));
  await fileStorage.readFile(`${directoryKey}/file`);
  await fileStorage.deleteDirectory(directoryKey);
}

export function fetchJobCounts({ database }: Dependencies): Promise<JobCounts> {
  return database.runSystemQuery(countJobs);
}
