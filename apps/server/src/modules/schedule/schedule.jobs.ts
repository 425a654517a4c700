import type { JobDefinition } from '../../jobs/job-definition.ts';
import { enqueuePush } from '../push/enqueue-push.ts';
import { NOTIFY_SHIFT_CHANGE_JOB, type ShiftChangePayload } from './schedule-pushes.ts';

export const SCHEDULE_JOBS: JobDefinition[] = [
  {
    name: NOTIFY_SHIFT_CHANGE_JOB,
    runJob({ database }, payload) {
      const { orgId, driverId, weekStart } = payload as ShiftChangePayload;
      return database.runTenantTransaction(orgId, (scope) =>
        enqueuePush(scope, { event: 'schedule_changed', id: weekStart, userIds: [driverId] }),
      );
    },
  },
];
