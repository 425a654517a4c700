import { once } from 'node:events';
import { TEST_NOW } from '../../../../test/support/test-fleet.ts';
import { startDevServer } from '../../dev/dev-server.ts';
import { FakeClock } from '../../dev/fakes/fake-clock.ts';

process.once('disconnect', () => process.exit());
const [options] = await once(process, 'message');
const server = await startDevServer({ ...options, clock: new FakeClock(TEST_NOW) });
process.send(server.url);
