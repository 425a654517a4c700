import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@fuel-fleet/domain/calendar';
import { z } from 'zod';
import type { SystemScope } from '../../database/database.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import type { JobDefinition } from '../../jobs/job-definition.ts';

const ERASE_FILES_JOB = 'erase_files';

/** An empty key would name the whole storage. */
const payloadSchema = z.object({ directoryKeys: z.array(z.string().min(1)) });

/** Erases at once, and again an hour later, because an upload that was in flight can write after the first run. */
export async function enqueueFileErasure(scope: SystemScope, directoryKeys: string[]): Promise<void> {
  await enqueueJob(scope, ERASE_FILES_JOB, { directoryKeys });
  await enqueueJob(scope, ERASE_FILES_JOB, { directoryKeys }, { key: randomUUID(), delayMs: HOUR_MS });
}

export const PRIVACY_JOBS: JobDefinition[] = [
  {
    name: ERASE_FILES_JOB,
    async runJob({ fileStorage }, payload) {
      for (const directoryKey of payloadSchema.parse(payload).directoryKeys) {
        await fileStorage.deleteDirectory(directoryKey);
      }
    },
  },
];
