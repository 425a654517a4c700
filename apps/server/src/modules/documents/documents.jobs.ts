import type { JobDefinition } from '../../jobs/job-definition.ts';

export const DOCUMENT_JOBS: JobDefinition[] = [];
