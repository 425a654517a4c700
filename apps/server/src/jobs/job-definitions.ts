import type { JobDefinition } from './job-definition.ts';

export const JOB_DEFINITIONS: JobDefinition[] = [];
