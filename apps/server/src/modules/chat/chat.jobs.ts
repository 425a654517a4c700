import type { JobDefinition } from '../../jobs/job-definition.ts';

export const CHAT_JOBS: JobDefinition[] = [];
