import { act } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { FakeBillingService } from '../../apps/mobile/dev/fakes/fake-billing-service.ts';
import {
  createDevice,
  fireEvent,
  openTab,
  pressButton,
  pressText,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import {
  buildSubscriptionForm,
  cancelSubscription,
  postForm,
  signUpLapsedBroker,
  signUpSubscriber,
} from '../support/test-billing.ts';
import { createFleet, setSubscription, signUpBroker, TEST_NOW } from '../support/test-fleet.ts';

async function openBilling(broker, device = createDevice()) {
  await renderApp(broker, device);
  await fireEvent.press(screen.getByLabelText('Settings'));
  await pressText('Billing');
  return device;
}

async function openFakeBilling(billingService) {
  return openBilling(await signUpBroker(server), createDevice({ createBillingService: () => billingService }));
}

async function openReadOnlySettingsRow(rowTitle) {
  const fleet = await createFleet(server);
  await setSubscription(fleet, 'canceled');
  await renderApp(fleet.driver);
  await pressButton('Settings');
  await pressText(rowTitle);
}

/** Presses the button, and returns the address that the in-app browser then opens. */
async function openBrowser({ services: { inAppBrowser } }, buttonName) {
  const previousCount = inAppBrowser.openedUrls.length;
  await fireEvent.press(await screen.findByRole('button', { name: buttonName, busy: false }));
  await waitFor(() => expect(inAppBrowser.openedUrls).toHaveLength(previousCount + 1));
  return inAppBrowser.openedUrls.at(-1);
}

describe('the Billing screen', () => {
  test.each([
    ['trial', 'Free trial: 12 days left', 'Subscribe'],
    ['active', 'Your plan: Fleet', 'Manage subscription'],
    ['past_due', 'Amount due: $168.37', 'Manage subscription'],
    ['canceled', 'Subscription: Cancelled', 'Subscribe'],
  ])('shows the %s state with its action', async (subscriptionStatus, expectedFigure, expectedAction) => {
    await openFakeBilling(new FakeBillingService(subscriptionStatus));

    expect(await screen.findByLabelText(expectedFigure)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: expectedAction })).toBeOnTheScreen();
  });

  test('says where the payment instructions are when an invoice is overdue', async () => {
    await openFakeBilling(new FakeBillingService('past_due'));

    expect(await screen.findByText('The invoice e-mail has the instructions.')).toBeOnTheScreen();
  });

  test('leaves the read-only state when the broker subscribes in the browser', async () => {
    const broker = await signUpLapsedBroker(server);
    const device = await renderApp(broker);
    await pressText('Your free trial has ended');

    await postForm(await openBrowser(device, 'Subscribe'), buildSubscriptionForm(broker));

    expect(await screen.findByText('Next invoice on Feb 8')).toBeOnTheScreen();
    await pressButton('Back');
    await screen.findByRole('heading', { name: 'Dashboard' });
    await waitFor(() => expect(screen.queryByText('Your free trial has ended')).toBeNull());
  });

  test('opens the browser again after a swipe dismissed it without any event', async () => {
    const device = await openBilling(await signUpSubscriber(server));
    await openBrowser(device, 'Manage subscription');

    expect(await openBrowser(device, 'Manage subscription')).toContain('/billing/overview?token=');
  });

  test('shows a cancellation without any event from the browser', async () => {
    const broker = await signUpSubscriber(server);
    await openBrowser(await openBilling(broker), 'Manage subscription');

    await cancelSubscription(broker);

    expect(await screen.findByText('Your fleet becomes read-only on Feb 8.')).toBeOnTheScreen();
  });

  test('fetches the status on return to the foreground', async () => {
    const billingService = new FakeBillingService('trial');
    const device = await openFakeBilling(billingService);
    await screen.findByText('12 days left');
    billingService.subscriptionStatus = 'active';

    await act(async () => device.services.appLifecycle.isForeground.next(true));

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  test('says that billing is unavailable, and recovers with Retry', async () => {
    const billingService = new FakeBillingService('trial');
    billingService.isAvailable = false;
    await openFakeBilling(billingService);
    await screen.findByText('Billing unavailable, try later');

    billingService.isAvailable = true;
    await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('12 days left')).toBeOnTheScreen();
  });

  test('keeps the status when the subscription page cannot be opened', async () => {
    const device = await openBilling(await signUpBroker(server));
    device.network.interceptRequest = ({ url, forwardRequest }) =>
      url.endsWith('/billing/links') ? Promise.reject(new TypeError('Network request failed')) : forwardRequest();

    await pressButton('Subscribe');

    expect(await screen.findByText('Billing unavailable, try later')).toBeOnTheScreen();
    expect(screen.getByText('30 days left')).toBeOnTheScreen();
  });

  test('hides the purchase link once /config names this platform', async () => {
    const device = await openBilling(await signUpBroker(server));
    await screen.findByRole('button', { name: 'Subscribe' });
    const config = JSON.stringify({ purchase_link_hidden_on: [Platform.OS] });
    device.network.interceptRequest = async ({ url, forwardRequest }) =>
      url.endsWith('/config') ? new Response(config, { headers: { 'x-server-time': TEST_NOW } }) : forwardRequest();

    await act(async () => device.services.appLifecycle.isForeground.next(true));

    expect(await screen.findByText('The subscription can’t be changed in this app.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });
});

describe('the warning in the last 7 days of the trial', () => {
  test('leads a broker to Billing', async () => {
    const fleet = await createFleet(server);
    await setSubscription(fleet, 'trial', 7);
    await renderApp(fleet.broker);

    await pressText('Your free trial ends in 7 days');

    expect(await screen.findByLabelText('Free trial: 7 days left')).toBeOnTheScreen();
  });

  test('is not shown to a driver', async () => {
    const fleet = await createFleet(server);
    await setSubscription(fleet, 'trial', 7);

    await renderApp(fleet.driver);

    await screen.findByText(/^No loads yet/);
    expect(screen.queryByText(/free trial/)).toBeNull();
  });
});

describe('a read-only organisation', () => {
  test.each([
    ['driver', 'Ask your broker to renew', ['Loads', 'Pay', 'Documents', 'Schedule', 'Chat']],
    ['broker', 'An invoice is overdue', ['Dashboard', 'Fleet', 'Payroll', 'Alerts', 'Chat']],
  ])('shows a %s "%s" on every tab', async (role, expectedText, tabNames) => {
    const fleet = await createFleet(server);
    await setSubscription(fleet, 'past_due');
    await renderApp(fleet[role]);

    for (const tabName of tabNames) {
      await openTab(tabName);
      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    }
  });

  test('tells a driver in New Load that the load will wait', async () => {
    const fleet = await createFleet(server);
    await setSubscription(fleet, 'canceled');
    await renderApp(fleet.driver);

    await pressButton('New load');

    await screen.findByLabelText('BOL number');
    expect(screen.getByText('What you save stays on this phone and sends after renewal.')).toBeOnTheScreen();
  });

  test('tells a driver in Profile, which has no queue, that changes cannot be saved', async () => {
    await openReadOnlySettingsRow('Profile');

    expect(await screen.findByText('Until then, changes here can’t be saved.')).toBeOnTheScreen();
  });

  test('shows no warning in Change password, which still works', async () => {
    await openReadOnlySettingsRow('Change password');

    await screen.findByLabelText('New password');
    expect(screen.queryByText('Ask your broker to renew')).toBeNull();
  });
});
