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
import { t } from '../language.ts';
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
    await phone.pressButton(t('common.settings'));
    const sessionsRoute = new Promise<Route>(
      (resolve) => void phone.page.route('**/auth/sessions*', resolve, { times: 1 }),
    );
    await phone.pressButton(t('privacy.devices.title'));
    await captureScreen('devices-loading');
    await (await sessionsRoute).continue();
    await phone.waitForText('iPad');
    await captureScreen('devices');
    await phone.pressButton(t('privacy.devices.signOutOthers'));
    await phone.pressButton(t('privacy.devices.signOutOthersConfirm'));
    await phone.waitForText(t('privacy.devices.noOthersTitle'));
    await captureScreen('devices-one');
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('privacy.password.changeTitle'));
    await phone.fillField(t('accounts.fields.newPassword'), 'a better password');
    await phone.fillField(t('privacy.identity.currentPassword'), 'wrong password');
    await phone.pressButton(t('privacy.password.submit'));
    await phone.waitForText(t('errors.PASSWORD_INCORRECT'));
    await captureScreen('password-refused');
    await phone.locateText(t('privacy.identity.withCode')).click();
    await phone.pressButton(t('privacy.identity.sendCode'));
    await phone.waitForText('We sent a code');
    await captureScreen('password-code');
  },

  async driver({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.pressButton(t('common.settings'));
    await phone.pressButton(t('privacy.title'));
    await phone.waitForText('You agreed');
    await captureScreen('privacy-driver');
    await phone.pressButton(/^Delete account/);
    await captureScreen('delete-account');
    await phone.setSwitch('airplaneMode', true);
    await phone.fillField(t('privacy.identity.currentPassword'), DEMO_PASSWORD);
    await phone.pressButton(t('privacy.deletion.account.submit'));
    await captureScreen('delete-account-confirmation');
    await phone.pressButton(t('privacy.deletion.confirm'));
    await phone.waitForText(t('errors.NETWORK_UNAVAILABLE'));
    await captureScreen('delete-account-offline');
    await phone.setSwitch('airplaneMode', false);
    await phone.pressButton(t('privacy.deletion.account.submit'));
    await phone.pressButton(t('privacy.deletion.confirm'));
    await phone.pressButton(t('accounts.welcome.haveInvite'));
    await captureScreen('sign-up-consent');
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.openTab(t('tabs.Fleet'));
    await phone.page.getByPlaceholder(t('common.search')).filter({ visible: true }).fill(DRIVER_NAME);
    await phone.pressButton(DRIVER_NAME);
    await captureScreen('member-erased');
  },

  async broker({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.pressButton(t('common.settings'));
    await phone.locateText(/^Review$/).scrollIntoViewIfNeeded();
    await captureScreen('settings-consent-needed');
    await phone.pressButton(t('privacy.title'));
    await captureScreen('privacy-broker');
    await phone.pressButton(/^Privacy notice/);
    await captureScreen('notice');
    await phone.pressButton(t('common.back'));
    await phone.pressButton(/^Delete account/);
    await captureScreen('last-broker');
    await phone.pressButton(t('privacy.deletion.deleteBoth'));
    await captureScreen('delete-fleet');
    await phone.pressButton(t('common.cancel'));
    await phone.setSwitch('airplaneMode', true);
    await phone.waitForText('need a connection');
    await captureScreen('privacy-offline');
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('privacy.devices.title'));
    await phone.waitForText(t('common.retry'));
    await captureScreen('devices-offline');
  },

  async deactivated({ phone, captureScreen, server, demo }) {
    await phone.launchAs(DRIVER_NAME);
    await deactivateMember(server.dependencies, demo.broker, pickItem(demo.drivers, 0).userId);
    await phone.locateText(t('privacy.deletion.account.submit')).scrollIntoViewIfNeeded();
    await captureScreen('deactivated');
  },

  async pages({ phone, captureScreen, server }) {
    await phone.page.goto(`${server.url}/privacy`);
    await captureScreen('notice-page');
    await phone.page.getByRole('link').click();
    await phone.fillField(t('accounts.fields.email'), buildDemoEmail(DEMO_BROKER_NAME));
    await captureScreen('deletion-page');
    await phone.pressButton(t('privacy.identity.sendCode'));
    await phone.waitForText(t('accounts.emailCode.title'));
    await phone.fillField(
      t('accounts.fields.emailCode'),
      server.mailer.sentEmails.at(-1)?.subject.match(/\d+/)?.[0] ?? '',
    );
    await phone.pressButton('Continue');
    await phone.waitForText('Delete your fleet?');
    await captureScreen('deletion-page-confirmation');
  },
};
