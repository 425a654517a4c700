import { Logger, parseCronItems, run, runOnce, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { JOB_DEFINITIONS } from './job-definitions.ts';

const WORKER_CONCURRENCY = 4;

function buildRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const tasks = JOB_DEFINITIONS.map((job): [string, Task] => [
    job.name,
    (payload) => job.runJob(dependencies, payload),
  ]);
  return {
    connectionString: dependencies.database.connectionString,
    taskList: Object.fromEntries(tasks),
    noHandleSignals: true,
    // A runner that stops waits for its jobs' outcomes to be written only when those writes are batched.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message, meta) => {
      // After these words, the message of a failed job repeats the error's unfiltered text.
      const [summary] = message.split(' with error ');
      dependencies.logger[String(level) === 'error' ? 'error' : 'debug']({ err: meta?.error }, summary);
    }),
  };
}

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  const cronItems = JOB_DEFINITIONS.flatMap(({ name, cronPattern }) =>
    cronPattern === undefined ? [] : [{ task: name, match: cronPattern }],
  );
  return run({
    ...buildRunnerOptions(dependencies),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs the queued jobs that are due, then resolves. */
export function runQueuedJobs(dependencies: Dependencies): Promise<void> {
  return runOnce(buildRunnerOptions(dependencies));
}
