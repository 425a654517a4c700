import type { JobDefinition } from '../../jobs/job-definition.ts';

export const PRIVACY_JOBS: JobDefinition[] = [];
