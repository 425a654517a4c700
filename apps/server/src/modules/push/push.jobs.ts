import type { JobDefinition } from '../../jobs/job-definition.ts';
import { SEND_PUSH_JOB, type PushJobPayload } from './enqueue-push.ts';
import { deliverPush } from './push-delivery.service.ts';

export const PUSH_JOBS: JobDefinition[] = [
  { name: SEND_PUSH_JOB, runJob: (dependencies, payload) => deliverPush(dependencies, payload as PushJobPayload) },
];
