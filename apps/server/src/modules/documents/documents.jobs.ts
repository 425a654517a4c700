import { idSchema } from '@fuel-fleet/domain/fields';
import { z } from 'zod';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import type { JobDefinition } from '../../jobs/job-definition.ts';
import { listOrganisationIds } from '../organisations/organisations.repository.ts';
import { sendExpiryReminders } from './document-reminders.service.ts';

export const SCHEDULE_REMINDERS_JOB = 'schedule_document_reminders';
const SEND_REMINDERS_JOB = 'send_document_reminders';

const sendRemindersPayloadSchema = z.object({ orgId: idSchema });

export const DOCUMENT_JOBS: JobDefinition[] = [
  {
    name: SCHEDULE_REMINDERS_JOB,
    // Newfoundland's hours start on the half hour in UTC.
    cronPattern: '0,30 * * * *',
    // Each organisation gets its own job, so that one failure delays no other organisation.
    runJob: ({ database }) =>
      database.runSystemTransaction(async (scope) => {
        for (const orgId of await listOrganisationIds(scope)) {
          await enqueueJob(scope, SEND_REMINDERS_JOB, { orgId });
        }
      }),
  },
  {
    name: SEND_REMINDERS_JOB,
    runJob: (dependencies, payload) =>
      sendExpiryReminders(dependencies, sendRemindersPayloadSchema.parse(payload).orgId),
  },
];
