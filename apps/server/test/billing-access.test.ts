import { describe, expect, test } from 'vitest';
import {
  buildSubscriptionForm,
  confirmPlan,
  createBillingUrl,
  fetchBillingStatus,
  postForm,
  signUpSubscriber,
} from '../../../test/support/test-billing.ts';
import { sendRequest } from '../../../test/support/test-client.ts';
import { buildEmail, inviteMember, signUpBroker } from '../../../test/support/test-fleet.ts';
import { runQueuedJobs } from '../src/jobs/worker.ts';
import { billingEnvironmentSchema } from '../src/modules/billing/billing-settings.ts';
import { getLatestInvoice, listReceivedEmails } from './support/billing-jobs.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

async function fetchStatusCode(url) {
  return (await fetch(url)).status;
}

test.each([
  ['2027-01-08T15:00:00.000Z', 30],
  ['2027-01-09T14:59:00.000Z', 30],
  ['2027-02-07T14:59:00.000Z', 1],
  ['2027-02-07T15:00:00.000Z', 0],
  ['2027-03-01T15:00:00.000Z', 0],
])('GET /billing/status at %s reports trialDaysLeft=%i', async (now, trialDaysLeft) => {
  const broker = await signUpBroker(server);
  server.clock.setNow(now);

  expect(await fetchBillingStatus(broker)).toMatchObject({ subscriptionStatus: 'trial', trialDaysLeft, plan: null });
});

test('GET /config reports the platforms that hide the purchase link', async () => {
  server.dependencies.settings.billing.purchaseLinkHiddenOn = ['ios'];

  expect((await sendRequest(server, 'GET', '/config')).body).toMatchObject({ purchase_link_hidden_on: ['ios'] });
});

describe('a billing link', () => {
  test.each([
    [29, 200],
    [30, 401],
  ])('answers after %i minutes with %i', async (minuteCount, expectedStatusCode) => {
    const url = await createBillingUrl(await signUpBroker(server));

    server.clock.advanceTime(minuteCount * 60_000);

    expect(await fetchStatusCode(url)).toBe(expectedStatusCode);
  });

  test('ends with the session that created it', async () => {
    const broker = await signUpBroker(server);
    const url = await createBillingUrl(broker);

    await broker.sendRequest('POST', '/auth/sign-out');

    expect(await fetchStatusCode(url)).toBe(401);
  });

  test('is not an access token', async () => {
    const token = new URL(await createBillingUrl(await signUpBroker(server))).searchParams.get('token');

    expect((await sendRequest(server, 'GET', '/sync/changes', undefined, token)).statusCode).toBe(401);
  });

  test('cannot be made from an access token', async () => {
    const { session } = await signUpBroker(server);

    expect(await fetchStatusCode(`${server.url}/billing/overview?token=${session.accessToken}`)).toBe(401);
  });

  test('does not open the invoice of another organisation', async () => {
    const { number } = await getLatestInvoice(await signUpSubscriber(server));
    const otherUrl = await createBillingUrl(await signUpSubscriber(server), 'invoice');

    expect(await fetchStatusCode(`${otherUrl}&number=${number}`)).toBe(404);
  });
});

describe('a link by e-mail', () => {
  async function requestLink(email) {
    const response = await postForm(`${server.url}/billing`, { email });
    await runQueuedJobs(server.dependencies);
    return { statusCode: response.status, page: (await response.text()).replace(email, '') };
  }

  test('is not sent to a driver', async () => {
    const driver = await inviteMember(await signUpBroker(server), 'driver');

    await requestLink(driver.user.email);

    expect(listReceivedEmails(driver)).toEqual([]);
  });

  test('gets the same page for an unknown address as for a broker', async () => {
    const broker = await signUpBroker(server);

    expect(await requestLink(buildEmail())).toEqual(await requestLink(broker.user.email));
  });

  test('ends when its broker is deactivated', async () => {
    const owner = await signUpBroker(server);
    const manager = await inviteMember(owner, 'broker');
    await requestLink(manager.user.email);

    await owner.fetchBody('POST', `/users/${manager.user.id}/deactivate`);

    expect(await fetchStatusCode(listReceivedEmails(manager)[0].text.match(/http\S+/)[0])).toBe(401);
  });

  test('is refused the fifth time in a row', async () => {
    const fields = { email: buildEmail() };

    const responses = await Promise.all(Array.from({ length: 5 }, () => postForm(`${server.url}/billing`, fields)));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 200, 200, 200, 429]);
  });
});

describe('the plan form', () => {
  test.each([
    { planId: 'free' },
    { province: 'NY' },
    { email: 'accounts' },
    { street: 'a\0b' },
    { city: 'x'.repeat(121) },
  ])('refuses %j', async (fields) => {
    expect((await confirmPlan(await signUpBroker(server), fields)).status).toBe(422);
  });

  test('refuses a repeated field', async () => {
    const broker = await signUpBroker(server);
    const fields = [...Object.entries(buildSubscriptionForm(broker)), ['city', 'Brampton']];

    expect((await postForm(await createBillingUrl(broker, 'plan'), fields)).status).toBe(422);
  });

  test('ignores a posted price', async () => {
    const broker = await signUpSubscriber(server, { monthlyPrice: '1.00' });

    expect((await getLatestInvoice(broker)).total).toBe('168.37');
  });
});

describe('the billing configuration', () => {
  test('has one plan by default', () => {
    expect(billingEnvironmentSchema.parse({}).BILLING_PLANS).toMatchObject([{ id: 'fleet', monthlyPrice: '149.00' }]);
  });

  test('reads plans, rates and platforms', () => {
    const config = billingEnvironmentSchema.parse({
      BILLING_PLANS: '[{"id":"solo","name":"Solo","monthlyPrice":"49"}]',
      BILLING_PST_RATES: '{"BC":"0.07"}',
      PURCHASE_LINK_HIDDEN_ON: 'ios, android',
    });

    expect(config).toMatchObject({
      BILLING_PLANS: [{ id: 'solo', name: 'Solo', monthlyPrice: '49.00' }],
      BILLING_PST_RATES: { BC: '0.07' },
      PURCHASE_LINK_HIDDEN_ON: ['ios', 'android'],
    });
  });

  test.each([
    'fleet',
    '[]',
    '[{"id":"a","name":"A","monthlyPrice":"0"}]',
    '[{"id":"a","name":"A","monthlyPrice":"free"}]',
  ])('refuses BILLING_PLANS=%s', (plans) => {
    expect(billingEnvironmentSchema.safeParse({ BILLING_PLANS: plans }).success).toBe(false);
  });
});
