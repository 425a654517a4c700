import type { JobDefinition } from '../../jobs/job-definition.ts';
import { enqueueOrganisationJobs, organisationPayloadSchema } from '../../jobs/organisation-jobs.ts';
import { summarizeIncome } from './income-summaries.service.ts';

export const SCHEDULE_INCOME_SUMMARIES_JOB = 'schedule_income_summaries';
const SUMMARIZE_INCOME_JOB = 'summarize_income';

export const INSIGHT_JOBS: JobDefinition[] = [
  {
    name: SCHEDULE_INCOME_SUMMARIES_JOB,
    // After midnight in every Canadian time zone.
    cronPattern: '13 8 * * *',
    runJob: (dependencies) => enqueueOrganisationJobs(dependencies, SUMMARIZE_INCOME_JOB),
  },
  {
    name: SUMMARIZE_INCOME_JOB,
    runJob: (dependencies, payload) => summarizeIncome(dependencies, organisationPayloadSchema.parse(payload).orgId),
  },
];
