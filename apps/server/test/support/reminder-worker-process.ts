import { startDevServer } from '../../dev/dev-server.ts';
import { FakeClock } from '../../dev/fakes/fake-clock.ts';
import { runReminderJobs } from './reminder-jobs.ts';

// A server process on an existing database. Each message is an instant; the reply is the pushes sent at that instant.

const [databaseUrl, fileDirectory, startTime] = process.argv.slice(2);
const clock = new FakeClock(startTime);
const server = await startDevServer({ databaseUrl, fileDirectory, clock });

process.on('message', async (now) => process.send(await runReminderJobs({ ...server, clock }, now)));
process.once('disconnect', () => server.stopServer());
process.send('ready');
