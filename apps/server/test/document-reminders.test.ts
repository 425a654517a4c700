import { fork } from 'node:child_process';
import { once } from 'node:events';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addDocument } from '../../../test/support/test-documents.ts';
import { createFleet, inviteMember, signUpBroker, TEST_NOW } from '../../../test/support/test-fleet.ts';
import { deliverPushes, registerPushToken } from '../../../test/support/test-pushes.ts';
import { runReminderJobs } from './support/reminder-jobs.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

/** 8:00 a.m. in Toronto in winter. */
function getMorning(date) {
  return `${date}T13:00:00.000Z`;
}

async function listReminders(token, now) {
  return (await runReminderJobs(server, now)).filter((push) => push.token === token);
}

/** The document's thresholds fall on January 11, February 3 and February 10. */
async function createFleetWithDocument() {
  const fleet = await createFleet(server);
  const document = await addDocument(fleet.driver, { expiresOn: '2027-02-10' });
  return { ...fleet, document, token: await registerPushToken(fleet.driver) };
}

describe('with two worker processes that both start every occurrence', () => {
  let workers;

  beforeAll(async () => {
    const entryPath = new URL('./support/reminder-worker-process.ts', import.meta.url);
    const startWorker = () => fork(entryPath, [server.databaseUrl, server.fileDirectory, TEST_NOW], { execArgv: [] });
    workers = [startWorker(), startWorker()];
    await Promise.all(workers.map((worker) => once(worker, 'message')));
  });

  afterAll(async () => {
    workers.forEach((worker) => worker.disconnect());
    await Promise.all(workers.map((worker) => once(worker, 'exit')));
  });

  /** Returns "date title" for each push to `token`. */
  async function runWorkersOn(dates, token) {
    const log = [];
    for (const date of dates) {
      workers.forEach((worker) => worker.send(getMorning(date)));
      const replies = await Promise.all(workers.map((worker) => once(worker, 'message')));
      const pushes = replies.flatMap(([sentPushes]) => sentPushes).filter((push) => push.token === token);
      log.push(...pushes.map((push) => `${date} ${push.title}`));
    }
    return log;
  }

  test('the reminders at 30, 7 and 0 days are each sent once', async () => {
    const { token } = await createFleetWithDocument();
    const dates = ['01-10', '01-11', '01-11', '01-12', '02-02', '02-03', '02-09', '02-10', '02-11'].map(
      (day) => `2027-${day}`,
    );

    expect(await runWorkersOn(dates, token)).toEqual([
      '2027-01-11 Document expiring',
      '2027-02-03 Document expiring',
      '2027-02-10 Document expiring',
    ]);
  });

  test('a reminder that fell in three days of downtime is sent once afterwards', async () => {
    const { token } = await createFleetWithDocument();

    const log = await runWorkersOn(['2027-01-10', '2027-01-14', '2027-01-15'], token);

    expect(log).toEqual(['2027-01-14 Document expiring']);
  });

  test('downtime across several thresholds sends only the last, as an expiry', async () => {
    const { token } = await createFleetWithDocument();

    expect(await runWorkersOn(['2027-02-13', '2027-02-14'], token)).toEqual(['2027-02-13 Document expired']);
  });

  test('no reminder is sent after replacement', async () => {
    const { driver, token } = await createFleetWithDocument();
    await runWorkersOn(['2027-01-11'], token);

    await addDocument(driver, { expiresOn: '2029-02-10' });

    expect(await runWorkersOn(['2027-02-03', '2027-02-10'], token)).toEqual([]);
  });
});

test('a reminder goes to the driver and every broker, and to no colleague', async () => {
  const { broker, document, token } = await createFleetWithDocument();
  const brokerTokens = [await registerPushToken(broker), await registerPushToken(await inviteMember(broker, 'broker'))];
  await registerPushToken(await inviteMember(broker, 'driver'));

  const pushes = await runReminderJobs(server, getMorning('2027-01-11'));

  const tokens = pushes.filter((push) => push.payload.id === document.id).map((push) => push.token);
  expect(tokens.sort()).toEqual([token, ...brokerTokens].sort());
});

test.each([
  ['7:59 a.m.', '2027-01-11T12:59:00.000Z'],
  ['8:00 p.m.', '2027-01-12T01:00:00.000Z'],
])('no reminder is sent at %s in the time zone of the organisation', async (_localTime, now) => {
  const { token } = await createFleetWithDocument();

  expect(await listReminders(token, now)).toEqual([]);
});

test('a document that was added this morning waits for the next one', async () => {
  const { driver } = await createFleet(server);
  await addDocument(driver);

  expect(await listReminders(await registerPushToken(driver), '2027-01-08T15:30:00.000Z')).toEqual([]);
});

test('deleting a mistaken replacement resumes the reminders of the earlier document', async () => {
  const { driver, document, token } = await createFleetWithDocument();
  const replacement = await addDocument(driver, { expiresOn: '2029-02-10' });

  await driver.pushRecord({ ...replacement, deleted: true });

  expect(await listReminders(token, getMorning('2027-01-11'))).toMatchObject([{ payload: { id: document.id } }]);
});

test('a truck document reminds the broker', async () => {
  const { broker, truck } = await createFleet(server);
  const { id } = await addDocument(broker, { truckId: truck.id, documentType: 'tank_test' });

  const reminders = await listReminders(await registerPushToken(broker), getMorning('2027-01-09'));

  expect(reminders).toMatchObject([{ payload: { type: 'doc_expiry', id } }]);
});

test('the document of a deactivated driver does not remind the broker', async () => {
  const { broker, driver } = await createFleetWithDocument();
  await broker.fetchBody('POST', `/users/${driver.user.id}/deactivate`);

  expect(await listReminders(await registerPushToken(broker), getMorning('2027-01-11'))).toEqual([]);
});

describe('a reminder from the broker', () => {
  function remindDriver(sender, driver) {
    return sender.sendRequest('POST', '/document-requests', { userIds: [driver.user.id] });
  }

  test('names the most urgent document', async () => {
    const { broker, driver, token } = await createFleetWithDocument();
    const { id } = await addDocument(driver, { documentType: 'whmis', expiresOn: '2027-01-02' });

    await remindDriver(broker, driver);

    expect(await deliverPushes(server, token)).toMatchObject([{ title: 'Document needed', payload: { id } }]);
  });

  test('names the driver when the only problem is a missing document', async () => {
    const { broker, driver, token } = await createFleetWithDocument();

    await remindDriver(broker, driver);

    expect(await deliverPushes(server, token)).toMatchObject([{ payload: { id: driver.user.id } }]);
  });

  test('skips a driver whose documents are all valid', async () => {
    const { broker, driver } = await createFleet(server);
    for (const documentType of ['licence', 'tdg', 'whmis', 'cfa', 'medical']) {
      await addDocument(driver, { documentType, expiresOn: '2029-01-01' });
    }

    expect((await remindDriver(broker, driver)).body).toEqual({ remindedCount: 0 });
  });

  test('cannot be sent by a driver', async () => {
    const { driver } = await createFleet(server);

    expect((await remindDriver(driver, driver)).statusCode).toBe(403);
  });

  test('cannot reach a driver of another organisation', async () => {
    const { driver } = await createFleet(server);

    expect((await remindDriver(await signUpBroker(server), driver)).statusCode).toBe(404);
  });
});
