import { DAY_MS } from '@fuel-fleet/domain/calendar';
import type { Route } from 'playwright-core';
import {
  buildDemoEmail,
  DEMO_BROKER_NAME,
  DEMO_DRIVER_NAMES,
  DEMO_PASSWORD,
} from '../../../apps/server/dev/seed/demo-data.ts';
import { pickItem } from '../../../apps/server/dev/seed/seed-context.ts';
import { deactivateMember } from '../../../apps/server/src/modules/users/users.service.ts';
import type { Scenarios } from '../scenario.ts';

const [DRIVER_NAME] = DEMO_DRIVER_NAMES;

export const SCENARIOS: Scenarios = {
  async security({ phone, captureScreen, server, clock }) {
    const credentials = { email: buildDemoEmail(DRIVER_NAME), password: DEMO_PASSWORD };
    const signIn = { method: 'POST', url: '/auth/sign-in' } as const;
    await server.app.inject({ ...signIn, payload: { ...credentials, deviceName: 'iPad' } });
    clock.advanceTime(DAY_MS);
    const response = await server.app.inject({ ...signIn, payload: { ...credentials, deviceName: 'iPhone' } });
    await phone.launchWithSession(response.json());
    await phone.pressButton('Settings');
    const sessionsRoute = new Promise<Route>(
      (resolve) => void phone.page.route('**/auth/sessions*', resolve, { times: 1 }),
    );
    await phone.pressButton('Signed-in devices');
    await captureScreen('devices-loading');
    await (await sessionsRoute).continue();
    await phone.waitForText('iPad');
    await captureScreen('devices');
    await phone.pressButton('Sign out all other devices');
    await phone.pressButton('Sign out devices');
    await phone.waitForText('No other devices');
    await captureScreen('devices-one');
    await phone.pressButton('Back');
    await phone.pressButton('Change password');
    await phone.fillField('New password', 'a better password');
    await phone.fillField('Current password', 'wrong password');
    await phone.pressButton('Save password');
    await phone.waitForText('isn’t right');
    await captureScreen('password-refused');
    await phone.locateText('With e-mail code').click();
    await phone.pressButton('E-mail me a code');
    await phone.waitForText('We sent a code');
    await captureScreen('password-code');
  },

  async driver({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.pressButton('Settings');
    await phone.pressButton('Privacy and data');
    await phone.waitForText('You agreed');
    await captureScreen('privacy-driver');
    await phone.pressButton(/^Delete account/);
    await captureScreen('delete-account');
    await phone.setSwitch('airplaneMode', true);
    await phone.fillField('Current password', DEMO_PASSWORD);
    await phone.pressButton('Delete my account');
    await captureScreen('delete-account-confirmation');
    await phone.pressButton('Delete for good');
    await phone.waitForText('Can’t reach the server');
    await captureScreen('delete-account-offline');
    await phone.setSwitch('airplaneMode', false);
    await phone.pressButton('Delete my account');
    await phone.pressButton('Delete for good');
    await phone.pressButton('I have an invite code');
    await captureScreen('sign-up-consent');
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.openTab('Fleet');
    await phone.page.getByPlaceholder('Search').filter({ visible: true }).fill(DRIVER_NAME);
    await phone.pressButton(DRIVER_NAME);
    await captureScreen('member-erased');
  },

  async broker({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.pressButton('Settings');
    await phone.locateText(/^Review$/).scrollIntoViewIfNeeded();
    await captureScreen('settings-consent-needed');
    await phone.pressButton('Privacy and data');
    await captureScreen('privacy-broker');
    await phone.pressButton(/^Privacy notice/);
    await captureScreen('notice');
    await phone.pressButton('Back');
    await phone.pressButton(/^Delete account/);
    await captureScreen('last-broker');
    await phone.pressButton('Delete fleet and account');
    await captureScreen('delete-fleet');
    await phone.pressButton('Cancel');
    await phone.setSwitch('airplaneMode', true);
    await phone.waitForText('need a connection');
    await captureScreen('privacy-offline');
    await phone.pressButton('Back');
    await phone.pressButton('Signed-in devices');
    await phone.waitForText('Retry');
    await captureScreen('devices-offline');
  },

  async deactivated({ phone, captureScreen, server, demo }) {
    await phone.launchAs(DRIVER_NAME);
    await deactivateMember(server.dependencies, demo.broker, pickItem(demo.drivers, 0).userId);
    await phone.locateText('Delete my account').scrollIntoViewIfNeeded();
    await captureScreen('deactivated');
  },

  async pages({ phone, captureScreen, server }) {
    await phone.page.goto(`${server.url}/privacy`);
    await captureScreen('notice-page');
    await phone.page.getByRole('link').click();
    await phone.fillField('E-mail', buildDemoEmail(DEMO_BROKER_NAME));
    await captureScreen('deletion-page');
    await phone.pressButton('E-mail me a code');
    await phone.waitForText('Check your e-mail');
    await phone.fillField('Code from the e-mail', server.mailer.sentEmails.at(-1)?.subject.match(/\d+/)?.[0] ?? '');
    await phone.pressButton('Continue');
    await phone.waitForText('Delete your fleet?');
    await captureScreen('deletion-page-confirmation');
  },
};
