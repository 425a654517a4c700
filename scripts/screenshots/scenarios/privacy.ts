import { DAY_MS } from '@fuel-fleet/domain/calendar';
import { DELETION_PAGE_PATH } from '@fuel-fleet/domain/privacy';
import type { Route } from 'playwright-core';
import {
  buildDemoEmail,
  DEMO_BROKER_NAME,
  DEMO_DRIVER_NAMES,
  DEMO_PASSWORD,
} from '../../../apps/server/dev/seed/demo-data.ts';
import { pickItem } from '../../../apps/server/dev/seed/seed-context.ts';
import { PRIVACY_MESSAGES } from '../../../apps/server/src/modules/privacy/privacy.messages.ts';
import { deactivateMember } from '../../../apps/server/src/modules/users/users.service.ts';
import { captureLastEmail } from '../email-capture.ts';
import { getLanguage, t } from '../language.ts';
import type { ScenarioContext, Scenarios } from '../scenario.ts';

const [DRIVER_NAME] = DEMO_DRIVER_NAMES;
const PAGE_TEXTS = PRIVACY_MESSAGES[getLanguage()].deletion;

async function requestDeletionCode({ phone, server }: ScenarioContext, fullName: string): Promise<string> {
  await phone.page.goto(`${server.url}${DELETION_PAGE_PATH}`);
  await phone.fillField(PAGE_TEXTS.email, buildDemoEmail(fullName));
  await phone.pressButton(PAGE_TEXTS.requestCode);
  await phone.waitForText(PAGE_TEXTS.codeTitle);
  return server.mailer.sentEmails.at(-1)?.subject.match(/\d+/)?.[0] ?? '';
}

async function submitDeletionCode({ phone }: ScenarioContext, emailCode: string): Promise<void> {
  await phone.fillField(PAGE_TEXTS.code, emailCode);
  await phone.pressButton(PAGE_TEXTS.submitCode);
}

export const SCENARIOS: Scenarios = {
  async security(context) {
    const { phone, captureScreen, server, clock } = context;
    const credentials = { email: buildDemoEmail(DRIVER_NAME), password: DEMO_PASSWORD };
    const signIn = { method: 'POST', url: '/auth/sign-in' } as const;
    await server.app.inject({ ...signIn, payload: { ...credentials, deviceName: 'iPad' } });
    clock.advanceTime(DAY_MS);
    const response = await server.app.inject({ ...signIn, payload: { ...credentials, deviceName: 'iPhone' } });
    await phone.launchWithSession(response.json());
    await phone.pressButton(t('common.settings'));
    await phone.pressButton(t('privacy.password.changeTitle'));
    await phone.fillField(t('accounts.fields.newPassword'), 'a better password');
    await phone.fillField(t('privacy.identity.currentPassword'), 'wrong password');
    await phone.pressButton(t('privacy.password.submit'));
    await phone.waitForText(t('validation.PASSWORD_INCORRECT'));
    await captureScreen('password-refused');
    await phone.page.getByRole('radio', { name: t('privacy.identity.withCode') }).click();
    await phone.pressButton(t('privacy.identity.sendCode'));
    await phone.waitForText(t('accounts.emailCode.resend'));
    await captureScreen('password-code');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('common.discard'), { exact: true });

    const sessionsRoute = Promise.withResolvers<Route>();
    await phone.page.route('**/auth/sessions*', sessionsRoute.resolve, { times: 1 });
    await phone.pressButton(t('privacy.devices.title'));
    await captureScreen('devices-loading');
    await (await sessionsRoute.promise).continue();
    await phone.waitForText('iPad');
    await captureScreen('devices');
    await phone.pressButton(t('privacy.devices.signOutLabel', { name: 'iPad' }));
    await captureScreen('device-sign-out');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('privacy.devices.signOutOthers'));
    await captureScreen('devices-sign-out');
    await phone.pressButton(t('privacy.devices.signOutOthersConfirm'));
    await phone.waitForText(t('privacy.devices.noOthersTitle'));
    await captureScreen('devices-one');
    await captureLastEmail(context, 'confirmation-email');
  },

  async driver({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.pressButton(t('common.settings'));
    await phone.pressButton(t('privacy.title'));
    await phone.waitForText(t('privacy.consent.agreedAt', { time: '' }));
    await captureScreen('privacy-driver');
    await phone.pressButton(t('privacy.deletion.account.title'));
    await captureScreen('delete-account');
    await phone.setSwitch('airplaneMode', true);
    await phone.fillField(t('privacy.identity.currentPassword'), DEMO_PASSWORD);
    await phone.pressButton(t('privacy.deletion.account.submit'));
    await phone.waitForText(t('privacy.deletion.confirm'));
    await captureScreen('delete-account-confirmation');
    await phone.pressButton(t('privacy.deletion.confirm'));
    await phone.waitForText(t('errors.NETWORK_UNAVAILABLE'));
    await captureScreen('delete-account-offline');
    await phone.setSwitch('airplaneMode', false);
    await phone.pressButton(t('privacy.deletion.account.submit'));
    await phone.pressButton(t('privacy.deletion.confirm'));
    await phone.waitForText(t('accounts.welcome.haveInvite'));
    await captureScreen('account-deleted');
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.openTab(t('tabs.Fleet'));
    await phone.page.getByPlaceholder(t('common.search')).filter({ visible: true }).fill(DRIVER_NAME);
    await phone.pressButton(DRIVER_NAME);
    await captureScreen('member-erased');
  },

  async broker({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.pressButton(t('common.settings'));
    await phone.locateText(t('privacy.consent.neededBadge'), { exact: true }).scrollIntoViewIfNeeded();
    await captureScreen('settings-consent-needed');
    await phone.pressButton(t('privacy.title'));
    await captureScreen('privacy-broker');
    await phone.pressButton(t('privacy.notice.title'));
    await captureScreen('notice');
    await phone.pressButton(t('common.back'), { exact: true });
    await phone.pressButton(t('privacy.deletion.account.title'));
    await captureScreen('last-broker');
    await phone.pressButton(t('privacy.deletion.deleteBoth'));
    await captureScreen('delete-fleet');
    await phone.page.route('**/organisation/export*', () => undefined);
    await phone.pressButton(t('privacy.exports.fleetFiles'));
    await phone.fillField(t('accounts.fields.organisationName'), 'Novak');
    await phone.fillField(t('privacy.identity.currentPassword'), DEMO_PASSWORD);
    await phone.waitForText(t('validation.ORGANISATION_NAME_MISMATCH'));
    await captureScreen('delete-fleet-exporting');
    await phone.fillField(t('accounts.fields.organisationName'), 'Novak Fuels');
    await phone.pressButton(t('privacy.deletion.organisation.submit'));
    await phone.waitForText(t('privacy.deletion.confirm'));
    await captureScreen('delete-fleet-confirmation');
    await phone.pressButton(t('privacy.deletion.organisation.cancel'));
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('common.back'), { exact: true });
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton(t('privacy.title'));
    await phone.waitForText(t('privacy.offline'));
    await captureScreen('privacy-offline');
    await phone.pressButton(t('common.back'), { exact: true });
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

  async pages(context) {
    const { phone, captureScreen, server } = context;
    await phone.page.goto(`${server.url}/privacy`);
    await captureScreen('notice-page');
    await phone.page.getByRole('link').click();
    await phone.waitForText(PAGE_TEXTS.introduction);
    await captureScreen('deletion-page');
    const brokerCode = await requestDeletionCode(context, DEMO_BROKER_NAME);
    await submitDeletionCode(context, '4821');
    await phone.waitForText(PAGE_TEXTS.codeInvalid);
    await captureScreen('deletion-page-code-refused');
    await submitDeletionCode(context, brokerCode);
    await phone.waitForText(PAGE_TEXTS.confirmOrganisationTitle);
    await captureScreen('deletion-page-fleet');
    await submitDeletionCode(context, await requestDeletionCode(context, DRIVER_NAME));
    await phone.waitForText(PAGE_TEXTS.confirmAccountTitle);
    await captureScreen('deletion-page-account');
    await phone.page.getByRole('button').click();
    await phone.waitForText(PAGE_TEXTS.accountDeletedTitle);
    await captureScreen('deletion-page-done');
  },
};
