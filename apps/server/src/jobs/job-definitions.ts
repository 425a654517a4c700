import type { JobDefinition } from './job-definition.ts';
import { PUSH_JOBS } from '../modules/push/push.jobs.ts';
import { DOCUMENT_JOBS } from '../modules/documents/documents.jobs.ts';
import { CHAT_JOBS } from '../modules/chat/chat.jobs.ts';

export const JOB_DEFINITIONS: JobDefinition[] = [...CHAT_JOBS, ...DOCUMENT_JOBS, ...PUSH_JOBS];
