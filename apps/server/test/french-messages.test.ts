import { describe, expect, test } from 'vitest';
import { signUpSubscriber } from '../../../test/support/test-billing.ts';
import { TestClient } from '../../../test/support/test-client.ts';
import {
  buildEmail,
  createFleet,
  inviteMember,
  signUpBroker,
  TEST_NOW,
  TEST_PASSWORD,
} from '../../../test/support/test-fleet.ts';
import { deliverPushes, registerPushToken } from '../../../test/support/test-pushes.ts';
import { createShift, createTwoDriverFleet } from '../../../test/support/test-schedule.ts';
import { runQueuedJobs } from '../src/jobs/worker.ts';
import { LINK_REQUEST_PATH } from '../src/modules/billing/billing-urls.ts';
import { enqueuePush } from '../src/modules/push/enqueue-push.ts';
import { findMemberSync } from '../src/modules/users/member-syncs.repository.ts';
import { listReceivedEmails, runBillingJobs } from './support/billing-jobs.ts';
import { createFrenchClient, FRENCH_HEADERS, replaceNoBreakSpaces } from './support/french.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

async function signUpFrenchBroker() {
  const broker = await signUpBroker(server);
  await createFrenchClient(broker).pullChanges();
  return broker;
}

describe('a push', () => {
  async function receivePush(client) {
    const token = await registerPushToken(client);
    const request = { event: 'message_received', id: 'record-1', userIds: [client.user.id] };
    await server.dependencies.database.runTenantTransaction(client.user.orgId, (scope) => enqueuePush(scope, request));
    return (await deliverPushes(server, token))[0];
  }

  test('is French after a French pull', async () => {
    const push = await receivePush(await signUpFrenchBroker());

    expect(push).toMatchObject({ title: 'Nouveau message', body: 'Touchez pour le lire.' });
  });

  test('stays French after a later pull that names no language', async () => {
    const broker = await signUpFrenchBroker();
    server.clock.setNow('2027-01-08T15:10:00.000Z');

    await broker.pullChanges();

    expect((await receivePush(broker)).title).toBe('Nouveau message');
  });

  test('is English at once after an English pull', async () => {
    const broker = await signUpFrenchBroker();

    await new TestClient(server, broker.session, { 'accept-language': 'en-CA' }).pullChanges();

    expect((await receivePush(broker)).title).toBe('New message');
  });
});

test('a pull in an unchanged language writes nothing', async () => {
  const broker = await signUpFrenchBroker();
  server.clock.setNow('2027-01-08T15:01:00.000Z');

  await createFrenchClient(broker).pullChanges();

  const { orgId, id } = broker.user;
  const lastSync = await server.dependencies.database.runTenantQuery(orgId, (scope) => findMemberSync(scope, id));
  expect(lastSync).toEqual({ syncedAt: TEST_NOW, language: 'fr' });
});

describe('a sign-in e-mail', () => {
  test('follows the language of its request', async () => {
    const broker = await signUpBroker(server);

    await createFrenchClient(broker).fetchBody('POST', '/auth/magic-link', { email: broker.user.email });

    expect(listReceivedEmails(broker)).toMatchObject([
      {
        subject: expect.stringMatching(/^\d+ est votre code Fuel Fleet$/),
        text: expect.stringContaining('Se connecter à Fuel Fleet\u00a0: http'),
        html: expect.stringContaining('<html lang="fr-CA">'),
      },
    ]);
  });
});

describe('a schedule e-mail', () => {
  async function emailSchedules() {
    const fleet = await createTwoDriverFleet(server);
    const drivers = [fleet.driver, fleet.colleague];
    await createFrenchClient(fleet.driver).pullChanges();
    await createShift(fleet, { date: '2027-02-01', truckId: fleet.truck.id });
    const input = { weekStart: '2027-02-01', driverIds: drivers.map((driver) => driver.user.id) };
    await createFrenchClient(fleet.broker).fetchBody('POST', '/schedule/email', input);
    const [frenchEmail, englishEmail] = drivers.flatMap(listReceivedEmails);
    return { frenchEmail, englishEmail };
  }

  test("follows each driver's language, not the sender's", async () => {
    const { frenchEmail, englishEmail } = await emailSchedules();

    expect(frenchEmail.subject).toBe('Votre horaire chez Sandhu Petroleum, 1er\u00a0févr. – 7\u00a0févr. 2027');
    expect(englishEmail.subject).toBe('Your Sandhu Petroleum schedule, Feb 1 – Feb 7, 2027');
  });

  test('has French days and times', async () => {
    const { frenchEmail } = await emailSchedules();

    expect(replaceNoBreakSpaces(frenchEmail.text)).toContain('lundi 1er févr. · 5 h 00 – 15 h 00 · Unité 214');
  });

  test('has a French calendar file', async () => {
    const [{ filename, content }] = (await emailSchedules()).frenchEmail.attachments;

    expect(filename).toBe('horaire-2027-02-01.ics');
    expect(content).toContain('SUMMARY:Quart chez Sandhu Petroleum\r\nDESCRIPTION:Unité 214');
  });
});

describe('an invoice e-mail', () => {
  test('has French taxes, amounts and dates', async () => {
    const broker = await signUpSubscriber(server, { province: 'QC', postalCode: 'H2X 1Y4' });
    await createFrenchClient(broker).pullChanges();

    await runBillingJobs(server, TEST_NOW);

    const text = replaceNoBreakSpaces(listReceivedEmails(broker)[0].text);
    expect(text).toContain('Veuillez payer 171,31 $ au plus tard le 7 févr. 2027.');
    expect(text).toContain('TPS de 5 % : 7,45 $\nTVQ de 9,975 % : 14,86 $');
    expect(text).toContain('Comment payer\nEnvoyez un virement Interac');
  });

  test("to an outside address follows the fleet's broker", async () => {
    const accountant = { server, user: { email: buildEmail() } };
    await createFrenchClient(await signUpSubscriber(server, { email: accountant.user.email })).pullChanges();

    await runBillingJobs(server, TEST_NOW);

    expect(listReceivedEmails(accountant)[0].subject).toMatch(/^Facture Fuel Fleet \d+$/);
  });

  test('to a broker ignores a colleague who synced later', async () => {
    const broker = await signUpSubscriber(server);
    await broker.pullChanges();
    server.clock.setNow('2027-01-08T15:01:00.000Z');
    await createFrenchClient(await inviteMember(broker, 'broker')).pullChanges();

    await runBillingJobs(server, '2027-01-08T15:05:00.000Z');

    expect(listReceivedEmails(broker)[0].subject).toMatch(/^Fuel Fleet invoice \d+$/);
  });

  test('is French when it is overdue too', async () => {
    const broker = await signUpSubscriber(server);
    await createFrenchClient(broker).pullChanges();

    await runBillingJobs(server, '2027-02-08T05:00:00.000Z');

    const subjects = listReceivedEmails(broker).map((email) => email.subject);
    expect(subjects).toContainEqual(expect.stringMatching(/^La facture Fuel Fleet \d+ est en retard$/));
  });
});

test('a billing link follows the language of the browser that asked for it', async () => {
  const broker = await signUpBroker(server);
  const body = new URLSearchParams({ email: broker.user.email });

  await fetch(`${server.url}${LINK_REQUEST_PATH}`, { method: 'POST', headers: FRENCH_HEADERS, body });
  await runQueuedJobs(server.dependencies);

  expect(listReceivedEmails(broker)[0].subject).toBe('Votre lien de facturation Fuel Fleet');
});

test("a deleted account is named in its broker's language", async () => {
  const { broker, driver } = await createFleet(server);
  await createFrenchClient(broker).pullChanges();

  await driver.fetchBody('DELETE', '/account', { password: TEST_PASSWORD });

  expect((await broker.pullRecords('user')).map((user) => user.fullName)).toContain('Compte supprimé');
});
