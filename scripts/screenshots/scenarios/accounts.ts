import type { MagicLinkRequest } from '@fuel-fleet/domain/auth';
import { DAY_MS, MINUTE_MS } from '@fuel-fleet/domain/calendar';
import { buildDemoEmail, DEMO_DRIVER_NAMES, DEMO_PASSWORD } from '../../../apps/server/dev/seed/demo-data.ts';
import { AUTH_MESSAGES } from '../../../apps/server/src/modules/auth/auth.messages.ts';
import { sendMagicLink } from '../../../apps/server/src/modules/auth/magic-links.service.ts';
import { captureLastEmail } from '../email-capture.ts';
import { getLanguage, t } from '../language.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import type { Scenarios } from '../scenario.ts';

const [DRIVER_NAME] = DEMO_DRIVER_NAMES;
const DRIVER_EMAIL = buildDemoEmail(DRIVER_NAME);

/** In a browser, React Navigation receives a link as a change of the page's address. */
function openLink({ page }: PreviewPhone, linkPath: string): Promise<void> {
  return page.evaluate((path) => {
    // The preview's own `history.pushState` keeps the address unchanged.
    History.prototype.pushState.call(history, null, '', path);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, linkPath);
}

export const SCENARIOS: Scenarios = {
  async signUp(context) {
    const { phone, captureScreen } = context;
    await phone.launchApp();
    await phone.waitForText(t('accounts.welcome.runFleet'));
    await captureScreen('welcome');
    await phone.pressButton(t('accounts.welcome.haveInvite'));
    await phone.fillField(t('accounts.fields.inviteCode'), 'K7MQ2XWD');
    await phone.fillField(t('accounts.fields.fullName'), 'Zoe Arsenault');
    await phone.fillField(t('accounts.fields.email'), 'zoe@demo.example');
    await phone.fillField(t('accounts.fields.password'), DEMO_PASSWORD);
    await phone.pressButton(t('accounts.signUp.inviteSubmit'));
    await phone.waitForText(t('validation.INVITE_INVALID'));
    await captureScreen('invite-sign-up-refused');
    await phone.pressButton(t('common.back'), { exact: true });
    await captureScreen('sign-up-discard');
    await phone.pressButton(t('common.discard'), { exact: true });
    await phone.pressButton(t('accounts.welcome.runFleet'));
    await phone.fillField(t('accounts.fields.organisationName'), 'Novak Fuels');
    await captureScreen('fleet-sign-up');
    await phone.fillField(t('accounts.fields.fullName'), 'Rita Novak');
    await phone.page.getByRole('radio', { name: t('accounts.signUp.withoutPassword') }).click();
    await phone.fillField(t('accounts.fields.email'), 'rita.novak@novakfuels.example');
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton(t('accounts.requestCode.submit'));
    await phone.waitForText(t('errors.NETWORK_UNAVAILABLE'));
    await captureScreen('fleet-sign-up-passwordless-offline');
    await phone.setSwitch('airplaneMode', false);
    await phone.pressButton(t('accounts.requestCode.submit'));
    await phone.fillField(t('accounts.fields.emailCode'), '4821');
    await captureScreen('email-code');
    await captureLastEmail(context, 'sign-up-email');
  },

  async signIn(context) {
    const { phone, captureScreen } = context;
    await phone.launchApp();
    await phone.pressButton(t('accounts.signIn.submit'));
    await phone.fillField(t('accounts.fields.email'), DRIVER_EMAIL);
    await phone.fillField(t('accounts.fields.password'), 'wrong password');
    await phone.pressButton(t('accounts.signIn.submit'), { exact: true });
    await phone.waitForText(t('errors.INVALID_CREDENTIALS'));
    await captureScreen('sign-in-refused');
    await phone.pressButton(t('accounts.signIn.useCode'));
    await captureScreen('request-code');
    await phone.pressButton(t('common.back'), { exact: true });
    await phone.pressButton(t('accounts.signIn.forgotPassword'));
    await phone.pressButton(t('accounts.requestCode.submit'));
    await phone.fillField(t('accounts.fields.emailCode'), '482193');
    await phone.fillField(t('accounts.fields.newPassword'), DEMO_PASSWORD);
    await phone.pressButton(t('accounts.newPassword.submit'));
    await phone.waitForText(t('validation.EMAIL_CODE_INVALID'));
    await phone.page.clock.setSystemTime(Date.now() + MINUTE_MS);
    await phone.waitForText(t('accounts.emailCode.resend'));
    await captureScreen('reset-password-refused');
    await captureLastEmail(context, 'reset-password-email');
  },

  async slowServer({ phone, captureScreen }) {
    await phone.page.route('**/auth/**', () => undefined);
    await phone.launchApp();
    await phone.pressButton(t('accounts.signIn.submit'));
    await phone.fillField(t('accounts.fields.email'), DRIVER_EMAIL);
    await phone.fillField(t('accounts.fields.password'), DEMO_PASSWORD);
    await phone.pressButton(t('accounts.signIn.submit'), { exact: true });
    await captureScreen('sign-in-submitting');
    await openLink(phone, '/auth/link?token=unused');
    await phone.waitForText(t('accounts.magicLink.signingIn'));
    await captureScreen('link-loading');
  },

  async links({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await openLink(phone, '/auth/link?token=expired');
    await phone.waitForText(t('accounts.magicLink.requestNew'));
    await captureScreen('link-expired');
    await openLink(phone, '/auth/link?token=unused&purpose=password_reset');
    await phone.waitForText(t('accounts.newPassword.title'));
    await captureScreen('link-new-password');
    await openLink(phone, '/invite/K7MQ2XWD');
    await phone.waitForText(t('accounts.signedInInvite.title'));
    await captureScreen('invite-signed-in');
    await phone.setSwitch('airplaneMode', true);
    await openLink(phone, '/auth/link?token=unused');
    await phone.waitForText(t('common.retry'));
    await captureScreen('link-offline');
  },

  async driverSettings({ phone, captureScreen, clock }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton(t('loads.newLoad'));
    await phone.pressButton('→');
    await phone.fillField(t('loads.bolNumber'), 'BL-30931');
    await phone.fillField(t('loads.litres'), '48,200');
    await phone.pressButton(t('loads.form.save'));
    await phone.waitForText(t('status.syncState.local'));
    await phone.launchApp();
    await phone.pressButton(t('common.settings'));
    await captureScreen('settings-driver-offline');
    await phone.pressButton(t('accounts.settings.zones'));
    await captureScreen('zones-offline');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('accounts.signOut.label'));
    await phone.waitForText(t('accounts.signOut.confirmUnsent'));
    await captureScreen('sign-out-unsent');
    await phone.pressButton(t('accounts.signOut.cancel'));
    await phone.locateText(t('accounts.settings.unsentCount', { count: 1 })).scrollIntoViewIfNeeded();
    await captureScreen('settings-driver-unsent');
    clock.advanceTime(91 * DAY_MS);
    await phone.setSwitch('airplaneMode', false);
    await phone.pressButton(t('status.sessionExpired'));
    await captureScreen('reauthenticate');
  },

  async brokerSettings({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.pressButton(t('common.settings'));
    await captureScreen('settings-broker');
    await phone.pressButton(t('accounts.settings.profile'));
    await captureScreen('profile');
    await phone.fillField(t('accounts.fields.phone'), '905');
    await phone.pressButton(t('common.save'));
    await phone.waitForText(t('validation.PHONE_INVALID'));
    await captureScreen('profile-invalid');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('common.discard'), { exact: true });
    await phone.pressButton(t('accounts.settings.zones'));
    await captureScreen('zones-empty');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('accounts.signOut.label'));
    await phone.waitForText(t('accounts.signOut.title'));
    await captureScreen('sign-out');
  },

  async readOnlyMechanicSettings({ phone, captureScreen, server }) {
    const { accessToken, user } = await phone.launchAsNewBroker();
    const headers = { authorization: `Bearer ${accessToken}` };
    const invite = await server.app.inject({ method: 'POST', url: '/invites', headers, payload: { role: 'mechanic' } });
    const payload = {
      fullName: 'Marie-Christine Papadopoulos-Charbonneau',
      email: 'marie-christine.charbonneau@garage-saint-laurent.example',
      password: DEMO_PASSWORD,
      inviteCode: invite.json<{ code: string }>().code,
    };
    const session = await server.app.inject({ method: 'POST', url: '/auth/sign-up', payload });
    const url = `/dev/organisations/${user.orgId}/subscription`;
    await server.app.inject({ method: 'PUT', url, payload: { subscriptionStatus: 'canceled', trialDaysLeft: -1 } });
    await phone.launchWithSession(session.json());
    await phone.pressButton(t('common.settings'));
    await phone.waitForText(t('status.readOnlyMember'));
    await captureScreen('settings-mechanic-read-only');
    await phone.pressButton(t('accounts.settings.profile'));
    await phone.pressButton(t('common.save'));
    await phone.waitForText(t('errors.SUBSCRIPTION_REQUIRED'));
    await captureScreen('profile-read-only');
  },

  async pages(context) {
    const { phone, captureScreen, server } = context;
    const request: MagicLinkRequest = { email: DRIVER_EMAIL, purpose: 'sign_in' };
    await sendMagicLink(server.dependencies, request, '127.0.0.1', getLanguage());
    await captureLastEmail(context, 'magic-link-email');
    await phone.page.getByRole('link').click();
    await phone.waitForText(AUTH_MESSAGES[getLanguage()].page.linkTitle.sign_in);
    await captureScreen('magic-link-page');
    await phone.page.goto(`${server.url}/auth/link?token=expired`);
    await captureScreen('magic-link-page-expired');
    await phone.page.goto(`${server.url}/invite/K7MQ2XWD`);
    await captureScreen('invite-page');
    await phone.page.goto(`${server.url}/invite/K7MQ`);
    await captureScreen('invite-page-malformed');
  },
};
