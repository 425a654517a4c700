import type { JobDefinition } from './job-definition.ts';
import { PUSH_JOBS } from '../modules/push/push.jobs.ts';
import { DOCUMENT_JOBS } from '../modules/documents/documents.jobs.ts';
import { SCHEDULE_JOBS } from '../modules/schedule/schedule.jobs.ts';
import { AUTH_JOBS } from '../modules/auth/auth.jobs.ts';
import { BILLING_JOBS } from '../modules/billing/billing.jobs.ts';
import { PRIVACY_JOBS } from '../modules/privacy/privacy.jobs.ts';
import { CLEANUP_JOBS } from '../modules/cleanup/cleanup.jobs.ts';
import { INSIGHT_JOBS } from '../modules/insights/insights.jobs.ts';

export const JOB_DEFINITIONS: JobDefinition[] = [
  ...CLEANUP_JOBS,
  ...PRIVACY_JOBS,
  ...BILLING_JOBS,
  ...AUTH_JOBS,
  ...SCHEDULE_JOBS,
  ...DOCUMENT_JOBS,
  ...PUSH_JOBS,
  ...INSIGHT_JOBS,
];
