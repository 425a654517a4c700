import { sql } from 'kysely';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { sendMessage } from '../../../test/support/test-chat.ts';
import { createFleet, submitLoad, TEST_PASSWORD } from '../../../test/support/test-fleet.ts';
import { registerPushToken } from '../../../test/support/test-pushes.ts';
import { startSmtpServer } from '../../../test/support/test-smtp-server.ts';
import { createSmtpMailer } from '../src/adapters/smtp-mailer.ts';
import { enqueueJob } from '../src/jobs/enqueue-job.ts';
import { runQueuedJobs } from '../src/jobs/worker.ts';
import { createLogger } from '../src/logging/create-logger.ts';
import { SEND_PUSH_JOB } from '../src/modules/push/enqueue-push.ts';
import { createTestServer } from './support/test-server.ts';

let logText = '';
const smtpServer = await startSmtpServer();
const server = await createTestServer({
  overrides: {
    logger: createLogger('trace', { write: (line) => (logText += line) }),
    mailer: createSmtpMailer({ smtpUrl: smtpServer.url, from: 'mail@fuel-fleet.example' }),
  },
});
const { database, logger } = server.dependencies;

beforeEach(() => {
  logText = '';
});
afterAll(() => smtpServer.stopServer());

function listLoggedValues(values) {
  return values.filter((value) => logText.includes(value));
}

/** Makes PostgreSQL refuse a write that the server's validation accepts. */
async function addUsersConstraint(condition) {
  const alterUsers = (action) =>
    database.runSystemTransaction(({ transaction }) => sql`alter table users ${action}`.execute(transaction));
  await alterUsers(sql`add constraint test_refusal check (${condition})`);
  onTestFinished(() => alterUsers(sql`drop constraint test_refusal`));
}

test('requests log no token, password or personal content', async () => {
  const fleet = await createFleet(server);
  const { broker, driver } = fleet;
  const { email, fullName } = driver.user;
  const pushToken = await registerPushToken(driver);
  await submitLoad(fleet, { bolNumber: 'BL-20931', notes: 'Felt dizzy' });
  await sendMessage(driver, broker, { text: 'Between us' });
  await broker.sendRequest('GET', '/loads?bolNumber=BL-20931');
  await driver.sendRequest('POST', '/auth/sign-in', { email, password: 'a wrong guess' });
  await driver.fetchBody('POST', '/auth/magic-link', { email });
  const linkUrl = new URL(smtpServer.listMessages(driver)[0].text.match(/http\S+/)[0]);
  await driver.fetchBody('GET', `${linkUrl.pathname}${linkUrl.search}`);
  await driver.refreshSession();
  await driver.fetchBody('GET', '/account/export');
  await driver.fetchBody('DELETE', '/account', { password: TEST_PASSWORD });
  await runQueuedJobs(server.dependencies);

  const { accessToken, refreshToken } = driver.session;
  expect(logText).toContain('"route":"/account/export"');
  expect(listLoggedValues([accessToken, refreshToken, pushToken, linkUrl.searchParams.get('token')])).toEqual([]);
  expect(listLoggedValues([TEST_PASSWORD, 'a wrong guess'])).toEqual([]);
  expect(listLoggedValues([email, fullName, 'BL-20931', 'Felt dizzy', 'Between us'])).toEqual([]);
});

test.each([
  ['detail holds the row', sql`phone is null`, '"code":"23514"'],
  ['message quotes the value', sql`phone::integer > 0`, '"code":"22P02"'],
])('a PostgreSQL error whose %s is logged without it', async (_title, condition, expectedCode) => {
  const { driver } = await createFleet(server);
  await addUsersConstraint(condition);

  await driver.sendRequest('PATCH', '/account', { phone: '905 555 0142' });

  expect(logText).toContain(expectedCode);
  expect(listLoggedValues(['905 555 0142', 'Marc Tremblay', driver.user.email, '$argon2'])).toEqual([]);
});

test('a failed job is logged without the value that its error quotes', async () => {
  await database.runSystemTransaction((scope) => enqueueJob(scope, SEND_PUSH_JOB, { sessionId: 'Marc Tremblay' }));

  await runQueuedJobs(server.dependencies);

  expect(logText).toContain('"code":"22P02"');
  expect(logText).not.toContain('Marc Tremblay');
});

test('an SMTP refusal is logged without the recipient or the reply', async () => {
  const { broker, driver } = await createFleet(server);
  smtpServer.refusedAddresses.add(driver.user.email);

  await broker.fetchBody('POST', '/schedule/email', { weekStart: '2027-01-04', driverIds: [driver.user.id] });
  await driver.sendRequest('POST', '/auth/magic-link', { email: driver.user.email });

  expect(logText.match(/"responseCode":550/g)).toHaveLength(2);
  expect(listLoggedValues([driver.user.email, 'Mailbox unavailable'])).toEqual([]);
});

test('an address in the cause of an error is redacted', () => {
  logger.error({ err: new Error('Failed', { cause: new Error('No route to marc@test.example') }) }, 'Test failure');

  expect(JSON.parse(logText).err.cause.message).toBe('No route to [redacted]');
});
