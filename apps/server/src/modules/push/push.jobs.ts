import type { JobDefinition } from '../../jobs/job-definition.ts';

export const PUSH_JOBS: JobDefinition[] = [];
