import { startTemporaryServer } from '../../../apps/server/dev/temporary-server.ts';
import { createSmtpMailer } from '../../../apps/server/src/adapters/smtp-mailer.ts';
import { TEST_NOW } from '../test-fleet.ts';

const [smtpUrl] = process.argv.slice(2);
const overrides = smtpUrl === undefined ? {} : { mailer: createSmtpMailer({ smtpUrl, from: 'fleet@test.example' }) };
const server = await startTemporaryServer({ now: TEST_NOW, overrides });
process.once('disconnect', () => server.stopServer());
process.send(server.url);
