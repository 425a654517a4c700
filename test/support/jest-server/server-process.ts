import { startTemporaryServer } from '../../../apps/server/dev/temporary-server.ts';
import { TEST_NOW } from '../test-fleet.ts';

const server = await startTemporaryServer({ now: TEST_NOW });
process.once('disconnect', () => server.stopServer());
process.send(server.url);
