import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { cancelSubscription, fetchBillingStatus, signUpSubscriber } from '../../../test/support/test-billing.ts';
import { signUpBroker, TEST_PASSWORD } from '../../../test/support/test-fleet.ts';
import { billOrganisation } from '../src/modules/billing/billing.jobs.ts';
import {
  getLatestInvoice,
  listReceivedEmails,
  payLatestInvoice,
  runBillingJobs,
  runOperatorCommand,
} from './support/billing-jobs.ts';
import { listQueryValues } from './support/database-contents.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

describe('the operator entry', () => {
  function runProcess(...commandArguments) {
    const entryPath = path.join(import.meta.dirname, '../src/cli/main.ts');
    return promisify(execFile)(process.execPath, [entryPath, ...commandArguments], {
      env: { DATABASE_URL: server.databaseUrl },
    });
  }

  test('lists organisations with plain node and DATABASE_URL alone', async () => {
    const { user } = await signUpSubscriber(server);

    const { stdout } = await runProcess('list-organisations');

    expect(stdout).toMatch(new RegExp(`${user.orgId} +active +fleet +2027-01-08 +Sandhu Petroleum`));
  });

  test('prints the usage and fails for an unknown command', async () => {
    await expect(runProcess('refund')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('record-payment <invoiceNumber> <amount> [reference]'),
    });
  });
});

test('list-organisations prints no control character of a name', async () => {
  await signUpBroker(server, { organisationName: 'Novak\u001b[2J\nFuels' });

  expect(await runOperatorCommand(server, 'list-organisations')).toContain('Novak [2J Fuels');
});

test('list-invoices shows a paid invoice only with "all"', async () => {
  const broker = await signUpSubscriber(server);

  await payLatestInvoice(broker);

  expect(await runOperatorCommand(server, 'list-invoices')).not.toContain(broker.user.orgId);
  expect(await runOperatorCommand(server, 'list-invoices', 'all')).toContain(broker.user.orgId);
});

describe('record-payment', () => {
  async function waitForBlockedTransactions(expectedCount) {
    const query = sql`select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(() => listQueryValues(server, query)).toHaveLength(expectedCount);
  }

  test('does not deadlock with the deletion of the organisation', async () => {
    const broker = await signUpSubscriber(server);
    const confirmation = { password: TEST_PASSWORD, organisationName: 'Sandhu Petroleum' };
    const operations = [];

    await server.dependencies.database.runTenantTransaction(broker.user.orgId, async () => {
      operations.push(broker.sendRequest('DELETE', '/organisation', confirmation));
      await waitForBlockedTransactions(1);
      operations.push(payLatestInvoice(broker));
      await waitForBlockedTransactions(2);
    });

    expect(await Promise.all(operations)).toMatchObject([{ statusCode: 204 }, expect.stringContaining('is paid')]);
  });

  test('makes a past-due organisation active', async () => {
    const broker = await signUpSubscriber(server);
    await runBillingJobs(server, '2027-02-10T15:00:00.000Z');

    await payLatestInvoice(broker);

    expect(await broker.pullRecords('organisation')).toMatchObject([{ subscriptionStatus: 'active' }]);
  });

  test('leaves an organisation past due while another invoice is overdue', async () => {
    server.clock.setNow('2027-02-01T15:00:00.000Z');
    const broker = await signUpSubscriber(server);
    await runBillingJobs(server, '2027-03-01T15:00:00.000Z');
    await runBillingJobs(server, '2027-03-05T15:00:00.000Z');

    await payLatestInvoice(broker);

    expect(await fetchBillingStatus(broker)).toMatchObject({ subscriptionStatus: 'past_due', amountDue: '168.37' });
  });

  test.each([
    ['168.36', 'amount=168.36 differs from total=168.37'],
    ['$168', 'Invalid arguments'],
  ])('refuses amount=%s', async (amount, expectedMessage) => {
    const { number } = await getLatestInvoice(await signUpSubscriber(server));

    await expect(runOperatorCommand(server, 'record-payment', number, amount)).rejects.toThrow(expectedMessage);
  });

  test('refuses a second payment', async () => {
    const broker = await signUpSubscriber(server);
    await payLatestInvoice(broker);

    await expect(payLatestInvoice(broker)).rejects.toThrow('already has paidAt=2027-01-08T15:00:00.000Z');
  });

  test('refuses an unknown invoice', async () => {
    await expect(runOperatorCommand(server, 'record-payment', 7, '1.00')).rejects.toThrow('No invoice');
  });
});

describe('a deleted organisation', () => {
  function deleteOrganisation(broker) {
    return broker.fetchBody('DELETE', '/organisation', {
      password: TEST_PASSWORD,
      organisationName: 'Sandhu Petroleum',
    });
  }

  test('leaves an invoice whose payment can be recorded', async () => {
    const broker = await signUpSubscriber(server);
    const { number } = await getLatestInvoice(broker);

    await deleteOrganisation(broker);

    expect(await runOperatorCommand(server, 'record-payment', number, '168.37')).toBe(
      `Invoice ${number} is paid. Its organisation has been deleted.`,
    );
  });

  test('gets no invoice from a job that was already queued', async () => {
    const broker = await signUpSubscriber(server);
    await payLatestInvoice(broker);
    await deleteOrganisation(broker);
    server.clock.setNow('2027-02-10T15:00:00.000Z');

    await billOrganisation(server.dependencies, broker.user.orgId);

    expect(listReceivedEmails(broker).filter((email) => email.subject.includes('invoice'))).toEqual([]);
  });
});

describe('extend-trial', () => {
  test.each([
    ['a running trial from its end', '2027-01-08T15:00:00.000Z', 44],
    ['an ended trial from now', '2027-03-01T15:00:00.000Z', 14],
  ])('extends %s', async (_title, now, expectedDayCount) => {
    const broker = await signUpBroker(server);
    server.clock.setNow(now);

    await runOperatorCommand(server, 'extend-trial', broker.user.orgId, 14);

    expect((await fetchBillingStatus(broker)).trialDaysLeft).toBe(expectedDayCount);
  });

  test('gives a cancelled organisation a trial that the billing job leaves alone', async () => {
    const broker = await signUpSubscriber(server);
    await payLatestInvoice(broker);
    await cancelSubscription(broker);
    server.clock.setNow('2027-03-01T15:00:00.000Z');

    await runOperatorCommand(server, 'extend-trial', broker.user.orgId, 14);
    await runBillingJobs(server, '2027-03-02T15:00:00.000Z');

    expect(await fetchBillingStatus(broker)).toMatchObject({ subscriptionStatus: 'trial', trialDaysLeft: 13 });
  });

  test('refuses a subscribed organisation', async () => {
    const { user } = await signUpSubscriber(server);

    await expect(runOperatorCommand(server, 'extend-trial', user.orgId, 14)).rejects.toThrow('not a trial');
  });

  test('refuses an unknown organisation', async () => {
    await expect(runOperatorCommand(server, 'extend-trial', randomUUID(), 14)).rejects.toThrow('No organisation');
  });
});
