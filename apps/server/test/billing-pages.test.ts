import { expect, test } from 'vitest';
import {
  cancelSubscription,
  createBillingUrl,
  fetchBillingStatus,
  signUpLapsedBroker,
  signUpSubscriber,
} from '../../../test/support/test-billing.ts';
import { signUpBroker } from '../../../test/support/test-fleet.ts';
import { runQueuedJobs } from '../src/jobs/worker.ts';
import { listReceivedEmails } from './support/billing-jobs.ts';
import { createTestBrowser } from './support/test-browser.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();
const browser = await createTestBrowser();

async function submitAddress(page, postalCode) {
  await page.getByLabel('Street address').fill('12 Dixie Road');
  await page.getByLabel('City').fill('Mississauga');
  await page.getByLabel('Postal code').fill(postalCode);
  await page.getByRole('button', { name: 'Confirm subscription' }).click();
}

test('confirming a plan and an address activates a read-only organisation', async () => {
  const broker = await signUpLapsedBroker(server);
  const page = await browser.openPage(await createBillingUrl(broker, 'plan'));

  await page.getByLabel('Fleet Plus').check();
  await submitAddress(page, 'l5t1a1');

  await page.getByText('Mississauga ON L5T 1A1').waitFor();
  expect(await fetchBillingStatus(broker)).toMatchObject({ subscriptionStatus: 'active', amountDue: '281.37' });
});

test('an invalid postal code gets an error beside its field, and the other values stay', async () => {
  const page = await browser.openPage(await createBillingUrl(await signUpBroker(server), 'plan'));
  await page.getByLabel('Province or territory').selectOption('Alberta');

  await submitAddress(page, '90210');

  await page.getByText('Enter a postal code like L5T 1A1.').waitFor();
  expect(await page.getByLabel('Street address').inputValue()).toBe('12 Dixie Road');
  expect(await page.getByLabel('Province or territory').inputValue()).toBe('AB');
});

test('an invoice shows its period, tax and total', async () => {
  const page = await browser.openPage(await createBillingUrl(await signUpSubscriber(server)));

  await page.getByRole('link', { name: /^Invoice \d+/ }).click();

  await page.getByText('GST/HST 123456782RT0001').waitFor();
  expect(await page.getByRole('cell').allInnerTexts()).toEqual([
    'Jan 8, 2027',
    'Feb 7, 2027',
    'Jan 8, 2027 – Feb 7, 2027',
    '$149.00',
    '$19.37',
    '$168.37',
  ]);
});

test('cancelling asks first, then names the end date', async () => {
  const page = await browser.openPage(await createBillingUrl(await signUpSubscriber(server)));

  await page.getByRole('link', { name: 'Cancel subscription' }).click();
  await page.getByRole('button', { name: 'Cancel subscription' }).click();

  expect(await page.getByRole('status').innerText()).toContain('Your subscription ends on Feb 8, 2027.');
});

test('a cancelled subscription is marked "Ending" until its period ends', async () => {
  const broker = await signUpSubscriber(server);
  await cancelSubscription(broker);

  const page = await browser.openPage(await createBillingUrl(broker));

  expect(await page.getByText(/^(Active|Ending)$/).innerText()).toBe('Ending');
});

test('a cancellation can be withdrawn', async () => {
  const broker = await signUpSubscriber(server);
  await cancelSubscription(broker);
  const page = await browser.openPage(await createBillingUrl(broker));

  await page.getByRole('button', { name: 'Keep my subscription' }).click();

  expect(await page.getByText('Next invoice').innerText()).toBe('Next invoice on Feb 8, 2027');
});

test('an expired link offers a new one by e-mail', async () => {
  const broker = await signUpBroker(server);
  const expiredUrl = await createBillingUrl(broker);
  server.clock.setNow('2027-01-09T15:00:00.000Z');
  const page = await browser.openPage(expiredUrl);

  await page.getByLabel('E-mail').fill(broker.user.email);
  await page.getByRole('button', { name: 'E-mail me a link' }).click();
  await page.getByText('Check your e-mail').waitFor();
  await runQueuedJobs(server.dependencies);
  await page.goto(listReceivedEmails(broker)[0].text.match(/http\S+/)[0]);

  expect(await page.getByRole('main').innerText()).toContain('29 days left');
});

test('markup in a fleet name stays text', async () => {
  const organisationName = '"><b>Novak</b> & Sons';
  const page = await browser.openPage(await createBillingUrl(await signUpBroker(server, { organisationName }), 'plan'));

  expect(await page.getByLabel('Business name').inputValue()).toBe(organisationName);
});

test.each(['overview', 'plan', 'cancel'])('the %s page fits 320 px with a long name', async (pageName) => {
  const broker = await signUpSubscriber(server, { businessName: 'W'.repeat(120) });

  const page = await browser.openPage(await createBillingUrl(broker, pageName), {
    viewport: { width: 320, height: 600 },
  });

  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
});
