import type { JobDefinition } from '../../jobs/job-definition.ts';

export const BILLING_JOBS: JobDefinition[] = [];
