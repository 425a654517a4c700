import { setSubscription, signUpBroker } from './test-fleet.ts';

/** Signs up a broker whose trial has just ended. */
export async function signUpLapsedBroker(server, fields = {}) {
  const broker = await signUpBroker(server, fields);
  await setSubscription({ broker, orgId: broker.user.orgId }, 'trial');
  return broker;
}

// The functions below refresh the session first, because billing tests move the clock by weeks.

export async function fetchBillingStatus(broker) {
  await broker.refreshSession();
  return broker.fetchBody('GET', '/billing/status');
}

export async function createBillingUrl(broker, page = 'overview') {
  await broker.refreshSession();
  const { url } = await broker.fetchBody('POST', '/billing/links', { page: 'overview' });
  return url.replace('/overview?', `/${page}?`);
}

export function postForm(url, fields = {}) {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams(fields).toString(),
    redirect: 'manual',
  });
}

export function buildSubscriptionForm(broker, fields = {}) {
  return {
    planId: 'fleet',
    businessName: 'Sandhu Petroleum Inc.',
    email: broker.user.email,
    street: '12 Dixie Road',
    city: 'Mississauga',
    province: 'ON',
    postalCode: 'L5T 1A1',
    ...fields,
  };
}

/** Submits the plan page: $149.00 a month in Ontario unless `fields` says otherwise. */
export async function confirmPlan(broker, fields = {}) {
  return postForm(await createBillingUrl(broker, 'plan'), buildSubscriptionForm(broker, fields));
}

export async function cancelSubscription(broker) {
  await postForm(await createBillingUrl(broker, 'cancel'));
}

/** Returns a broker whose first period starts today, with one open invoice of $168.37. */
export async function signUpSubscriber(server, fields = {}) {
  const broker = await signUpLapsedBroker(server);
  await confirmPlan(broker, fields);
  return broker;
}
