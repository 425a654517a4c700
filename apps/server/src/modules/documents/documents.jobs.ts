import type { JobDefinition } from '../../jobs/job-definition.ts';
import { enqueueOrganisationJobs, organisationPayloadSchema } from '../../jobs/organisation-jobs.ts';
import { sendExpiryReminders } from './document-reminders.service.ts';

export const SCHEDULE_REMINDERS_JOB = 'schedule_document_reminders';
const SEND_REMINDERS_JOB = 'send_document_reminders';

export const DOCUMENT_JOBS: JobDefinition[] = [
  {
    name: SCHEDULE_REMINDERS_JOB,
    // Newfoundland's hours start on the half hour in UTC.
    cronPattern: '0,30 * * * *',
    runJob: (dependencies) => enqueueOrganisationJobs(dependencies, SEND_REMINDERS_JOB),
  },
  {
    name: SEND_REMINDERS_JOB,
    runJob: (dependencies, payload) =>
      sendExpiryReminders(dependencies, organisationPayloadSchema.parse(payload).orgId),
  },
];
