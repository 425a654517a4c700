import { startDevServer } from '../../apps/server/dev/dev-server.ts';
import { systemClock } from '../../apps/server/src/adapters/system-clock.ts';
import { startWorker } from '../../apps/server/src/jobs/worker.ts';

const server = await startDevServer({
  databaseUrl: process.env.DATABASE_URL,
  fileDirectory: process.env.FILE_STORAGE_DIRECTORY,
  clock: systemClock,
  // Every terminated connection logs an error.
  logLevel: process.env.LOG_LEVEL ?? 'silent',
});
const jobWorker = await startWorker(server.dependencies);
process.send(server.url);

await jobWorker.promise;
throw new Error('The job worker stopped');
