import { enqueueJob } from '../../src/jobs/enqueue-job.ts';
import { runQueuedJobs } from '../../src/jobs/worker.ts';
import { SCHEDULE_REMINDERS_JOB } from '../../src/modules/documents/documents.jobs.ts';

/** Runs one occurrence of the recurring reminder job at `now`, and returns the pushes that `server` sent. */
export async function runReminderJobs({ clock, dependencies, pushService }, now) {
  const previousCount = pushService.sentPushes.length;
  clock.setNow(now);
  await dependencies.database.runSystemTransaction((scope) => enqueueJob(scope, SCHEDULE_REMINDERS_JOB, {}));
  await runQueuedJobs(dependencies);
  return pushService.sentPushes.slice(previousCount);
}
