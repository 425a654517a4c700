import { describe, expect, onTestFinished, test } from 'vitest';
import {
  cancelSubscription,
  confirmPlan,
  createBillingUrl,
  fetchBillingStatus,
  postForm,
  signUpLapsedBroker,
  signUpSubscriber,
} from '../../../test/support/test-billing.ts';
import { signUpBroker, TEST_NOW } from '../../../test/support/test-fleet.ts';
import { startDevServer } from '../dev/dev-server.ts';
import { billOrganisation } from '../src/modules/billing/billing.jobs.ts';
import { getLatestInvoice, listReceivedEmails, payLatestInvoice, runBillingJobs } from './support/billing-jobs.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

/** Midnight in Toronto, 31 days after TEST_NOW's date: a period that started then ends, and its invoice is late. */
const FEBRUARY_8 = '2027-02-08T05:00:00.000Z';
const END_OF_FEBRUARY_7 = '2027-02-08T04:59:00.000Z';

async function signUpPaidSubscriber() {
  const broker = await signUpSubscriber(server);
  await runBillingJobs(server, TEST_NOW);
  await payLatestInvoice(broker);
  return broker;
}

function listInvoicedPeriods(broker) {
  const invoiceEmails = listReceivedEmails(broker).filter((email) => !email.subject.endsWith('overdue'));
  return invoiceEmails.map((email) => email.text.match(/^Period: (.*)$/m)[1]);
}

describe('subscribing', () => {
  test('after the trial allows writes at once', async () => {
    const broker = await signUpSubscriber(server);

    expect((await broker.fetchBody('POST', '/zones', { name: 'Niagara' })).name).toBe('Niagara');
  });

  test('after the trial issues an invoice that is due in 30 days', async () => {
    expect(await fetchBillingStatus(await signUpSubscriber(server))).toMatchObject({
      subscriptionStatus: 'active',
      plan: { id: 'fleet', monthlyPrice: '149.00' },
      nextInvoiceOn: '2027-02-08',
      amountDue: '168.37',
      recentInvoices: [{ issuedOn: '2027-01-08', dueOn: '2027-02-07', total: '168.37', status: 'open' }],
    });
  });

  test('during the trial invoices nothing until the trial ends', async () => {
    const broker = await signUpBroker(server);

    await confirmPlan(broker);

    expect(await fetchBillingStatus(broker)).toMatchObject({
      subscriptionStatus: 'active',
      nextInvoiceOn: '2027-02-07',
      recentInvoices: [],
    });
  });

  test('twice at once issues one invoice', async () => {
    const broker = await signUpLapsedBroker(server);

    await Promise.all([confirmPlan(broker), confirmPlan(broker)]);

    expect((await fetchBillingStatus(broker)).amountDue).toBe('168.37');
  });

  test('to another plan changes the next invoice only', async () => {
    const broker = await signUpPaidSubscriber();
    await confirmPlan(broker, { planId: 'plus' });

    await runBillingJobs(server, FEBRUARY_8);

    expect((await fetchBillingStatus(broker)).recentInvoices).toMatchObject([{ total: '281.37' }, { total: '168.37' }]);
  });
});

describe('the invoice job', () => {
  test('charges the tax of the billing province, not that of the fleet', async () => {
    const broker = await signUpSubscriber(server, { province: 'QC', postalCode: 'H2X 1Y4' });

    await runBillingJobs(server, TEST_NOW);

    expect(listReceivedEmails(broker)[0].text).toContain(
      'Fleet plan: $149.00\nGST 5%: $7.45\nQST 9.975%: $14.86\nTotal (CAD): $171.31',
    );
  });

  test('keeps the confirmed price after the configured one rises', async () => {
    const broker = await signUpPaidSubscriber();
    const [plan] = server.dependencies.settings.billing.plans;
    plan.monthlyPrice = '199.00';
    onTestFinished(() => void (plan.monthlyPrice = '149.00'));

    await runBillingJobs(server, FEBRUARY_8);

    expect(await getLatestInvoice(broker)).toMatchObject({ issuedOn: '2027-02-08', total: '168.37' });
  });

  test('sends one invoice when two servers run it concurrently and repeatedly', async () => {
    const broker = await signUpPaidSubscriber();
    const { databaseUrl, fileDirectory, clock, mailer } = server;
    const peer = await startDevServer({ databaseUrl, fileDirectory, clock, overrides: { mailer } });
    onTestFinished(() => peer.stopServer());
    clock.setNow(FEBRUARY_8);

    await Promise.all(
      [server, peer, server, peer].map(({ dependencies }) => billOrganisation(dependencies, broker.user.orgId)),
    );
    await runBillingJobs(server, '2027-02-08T06:00:00.000Z');

    expect(listInvoicedPeriods(broker)).toEqual(['Jan 8, 2027 – Feb 7, 2027', 'Feb 8, 2027 – Mar 7, 2027']);
  });

  test('invoices every period that started during downtime', async () => {
    const broker = await signUpPaidSubscriber();

    await runBillingJobs(server, '2027-03-20T15:00:00.000Z');

    expect(listInvoicedPeriods(broker).slice(1)).toEqual(['Feb 8, 2027 – Mar 7, 2027', 'Mar 8, 2027 – Apr 7, 2027']);
  });

  test('gives an invoice that downtime delayed its full 30 days', async () => {
    const broker = await signUpPaidSubscriber();

    await runBillingJobs(server, '2027-03-01T15:00:00.000Z');

    expect(await getLatestInvoice(broker)).toMatchObject({ dueOn: '2027-03-31', status: 'open' });
  });

  test('sends a refused invoice again once its address is corrected', async () => {
    const broker = await signUpSubscriber(server, { email: 'accounts@fleet.invalid' });
    await runBillingJobs(server, TEST_NOW);
    await confirmPlan(broker);

    await runBillingJobs(server, '2027-01-08T16:00:00.000Z');

    expect(listInvoicedPeriods(broker)).toEqual(['Jan 8, 2027 – Feb 7, 2027']);
  });
});

describe('an unpaid invoice', () => {
  test.each([
    [END_OF_FEBRUARY_7, 'active'],
    [FEBRUARY_8, 'past_due'],
  ])('leaves the organisation at %s %s', async (now, expectedStatus) => {
    const broker = await signUpSubscriber(server);

    await runBillingJobs(server, now);

    expect((await fetchBillingStatus(broker)).subscriptionStatus).toBe(expectedStatus);
  });

  test('causes one overdue notice and no further invoice', async () => {
    const broker = await signUpSubscriber(server);
    const { number } = await getLatestInvoice(broker);

    for (const now of [TEST_NOW, FEBRUARY_8, '2027-03-20T15:00:00.000Z']) {
      await runBillingJobs(server, now);
    }

    expect(listReceivedEmails(broker).map((email) => email.subject)).toEqual([
      `Fuel Fleet invoice ${number}`,
      `Fuel Fleet invoice ${number} is overdue`,
    ]);
  });

  test('is not cleared by cancelling and subscribing again', async () => {
    const broker = await signUpSubscriber(server);
    await cancelSubscription(broker);
    await runBillingJobs(server, FEBRUARY_8);

    await confirmPlan(broker);

    expect((await fetchBillingStatus(broker)).subscriptionStatus).toBe('past_due');
  });

  test('that is paid late is followed by no charge for the read-only days', async () => {
    const broker = await signUpSubscriber(server);
    await runBillingJobs(server, '2027-03-20T15:00:00.000Z');
    await payLatestInvoice(broker);

    await runBillingJobs(server, '2027-03-20T16:00:00.000Z');

    expect(listInvoicedPeriods(broker)).toEqual(['Jan 8, 2027 – Feb 7, 2027', 'Mar 20, 2027 – Apr 19, 2027']);
  });
});

describe('cancelling', () => {
  test.each([
    [END_OF_FEBRUARY_7, { subscriptionStatus: 'active', cancelsOn: '2027-02-08', nextInvoiceOn: null }],
    [FEBRUARY_8, { subscriptionStatus: 'canceled', plan: null, amountDue: '0.00' }],
  ])('takes effect at the end of the period: %s', async (now, expectedStatus) => {
    const broker = await signUpPaidSubscriber();
    await cancelSubscription(broker);

    await runBillingJobs(server, now);

    expect(await fetchBillingStatus(broker)).toMatchObject(expectedStatus);
  });

  test('before the trial ends costs nothing', async () => {
    const broker = await signUpBroker(server);
    await confirmPlan(broker);
    await cancelSubscription(broker);

    await runBillingJobs(server, FEBRUARY_8);

    expect(await fetchBillingStatus(broker)).toMatchObject({ subscriptionStatus: 'canceled', recentInvoices: [] });
  });

  test('cannot be withdrawn after it has taken effect', async () => {
    const broker = await signUpPaidSubscriber();
    await cancelSubscription(broker);
    server.clock.setNow('2027-03-20T15:00:00.000Z');

    await postForm(await createBillingUrl(broker, 'resume'));

    expect(await fetchBillingStatus(broker)).toMatchObject({ subscriptionStatus: 'canceled', amountDue: '0.00' });
  });

  test('and subscribing later does not charge for the gap', async () => {
    const broker = await signUpPaidSubscriber();
    await cancelSubscription(broker);
    server.clock.setNow('2027-03-20T15:00:00.000Z');

    await confirmPlan(broker);

    expect(await fetchBillingStatus(broker)).toMatchObject({ amountDue: '168.37', nextInvoiceOn: '2027-04-20' });
  });
});
