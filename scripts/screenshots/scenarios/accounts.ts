import { DAY_MS } from '@fuel-fleet/domain/calendar';
import { buildDemoEmail, DEMO_DRIVER_NAMES, DEMO_PASSWORD } from '../../../apps/server/dev/seed/demo-data.ts';
import { t } from '../language.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import type { Scenarios } from '../scenario.ts';

const [DRIVER_NAME] = DEMO_DRIVER_NAMES;

/** In a browser, React Navigation receives a link as a change of the page's address. */
function openLink({ page }: PreviewPhone, linkPath: string): Promise<void> {
  return page.evaluate((path) => {
    // The preview's own `history.pushState` keeps the address unchanged.
    History.prototype.pushState.call(history, null, '', path);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, linkPath);
}

export const SCENARIOS: Scenarios = {
  async signUp({ phone, captureScreen }) {
    await phone.launchApp();
    await phone.waitForText(t('accounts.welcome.runFleet'));
    await captureScreen('welcome');
    await phone.pressButton(t('accounts.welcome.runFleet'));
    await phone.fillField(t('accounts.fields.organisationName'), 'Novak Fuels');
    await phone.fillField(t('accounts.fields.fullName'), 'Rita Novak');
    await captureScreen('fleet-sign-up');
    await phone.locateText(t('accounts.signUp.withoutPassword')).click();
    await phone.pressButton(t('accounts.requestCode.submit'));
    await captureScreen('fleet-sign-up-passwordless');
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('common.discard'));
    await phone.pressButton(t('accounts.welcome.haveInvite'));
    await phone.fillField(t('accounts.fields.inviteCode'), 'K7MQ2XWD');
    await phone.fillField(t('accounts.fields.fullName'), 'Zoe Arsenault');
    await phone.fillField(t('accounts.fields.email'), 'zoe@demo.example');
    await phone.fillField(t('accounts.fields.password'), DEMO_PASSWORD);
    await phone.pressButton(t('accounts.signUp.inviteSubmit'));
    await phone.waitForText(t('errors.INVITE_INVALID'));
    await captureScreen('invite-sign-up-refused');
  },

  async signIn({ phone, captureScreen }) {
    await phone.launchApp();
    await phone.pressButton(t('accounts.signIn.submit'));
    await phone.fillField(t('accounts.fields.email'), buildDemoEmail(DRIVER_NAME));
    await phone.fillField(t('accounts.fields.password'), 'wrong password');
    await phone.pressButton(t('accounts.signIn.submit'), { exact: true });
    await phone.waitForText('don’t match');
    await captureScreen('sign-in-refused');
    await phone.pressButton('E-mail me');
    await captureScreen('request-code');
    await phone.pressButton(t('accounts.requestCode.submit'));
    await phone.fillField(t('accounts.fields.emailCode'), '4821');
    await captureScreen('email-code');
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('accounts.signIn.forgotPassword'));
    await phone.pressButton(t('accounts.requestCode.submit'));
    await phone.fillField(t('accounts.fields.emailCode'), '482193');
    await phone.fillField(t('accounts.fields.newPassword'), DEMO_PASSWORD);
    await phone.pressButton(t('accounts.newPassword.submit'));
    await phone.waitForText(t('errors.EMAIL_CODE_INVALID'));
    await captureScreen('reset-password-refused');
  },

  async slowServer({ phone, captureScreen }) {
    await phone.page.route('**/auth/**', () => undefined);
    await phone.launchApp();
    await phone.pressButton(t('accounts.signIn.submit'));
    await phone.fillField(t('accounts.fields.email'), buildDemoEmail(DRIVER_NAME));
    await phone.fillField(t('accounts.fields.password'), DEMO_PASSWORD);
    await phone.pressButton(t('accounts.signIn.submit'), { exact: true });
    await captureScreen('sign-in-submitting');
    await openLink(phone, '/auth/link?token=unused');
    await phone.waitForText(t('accounts.magicLink.signingIn'));
    await captureScreen('link-loading');
  },

  async links({ phone, captureScreen, server }) {
    await phone.launchAs(DRIVER_NAME);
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

    await server.app.inject({
      method: 'POST',
      url: '/auth/magic-link',
      payload: { email: buildDemoEmail(DRIVER_NAME) },
    });
    await phone.page.goto(`${server.url}/invite/K7MQ2XWD`);
    await captureScreen('invite-page');
    await phone.page.setContent(server.mailer.sentEmails.at(-1)?.html ?? '');
    await captureScreen('magic-link-email');
    await phone.page.getByRole('link').click();
    await phone.waitForText('Finish signing in');
    await captureScreen('magic-link-page');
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
    await phone.locateText('Fuel Fleet, version').scrollIntoViewIfNeeded();
    await captureScreen('settings-driver-unsent');
    await phone.pressButton('Sign out');
    await captureScreen('sign-out-unsent');
    await phone.pressButton(t('accounts.signOut.cancel'));
    clock.advanceTime(91 * DAY_MS);
    await phone.setSwitch('airplaneMode', false);
    await phone.pressButton(t('accounts.reauthenticate.title'));
    await captureScreen('reauthenticate');
  },

  async brokerSettings({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.pressButton(t('common.settings'));
    await captureScreen('settings-broker');
    await phone.pressButton(t('accounts.settings.profile'));
    await captureScreen('profile');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('accounts.settings.zones'));
    await captureScreen('zones-empty');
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
  },
};
