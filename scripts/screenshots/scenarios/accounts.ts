import { DAY_MS } from '@fuel-fleet/domain/calendar';
import { buildDemoEmail, DEMO_DRIVER_NAMES, DEMO_PASSWORD } from '../../../apps/server/dev/seed/demo-data.ts';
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
    await phone.waitForText('I run a fleet');
    await captureScreen('welcome');
    await phone.pressButton('I run a fleet');
    await phone.fillField('Fleet name', 'Novak Fuels');
    await phone.fillField('Full name', 'Rita Novak');
    await captureScreen('fleet-sign-up');
    await phone.locateText('No password').click();
    await phone.pressButton('Send code');
    await captureScreen('fleet-sign-up-passwordless');
    await phone.pressButton('Back');
    await phone.pressButton('Discard');
    await phone.pressButton('I have an invite code');
    await phone.fillField('Invite code', 'K7MQ2XWD');
    await phone.fillField('Full name', 'Zoe Arsenault');
    await phone.fillField('E-mail', 'zoe@demo.example');
    await phone.fillField('Password', DEMO_PASSWORD);
    await phone.pressButton('Join fleet');
    await phone.waitForText('wrong, used or expired');
    await captureScreen('invite-sign-up-refused');
  },

  async signIn({ phone, captureScreen }) {
    await phone.launchApp();
    await phone.pressButton('Sign in');
    await phone.fillField('E-mail', buildDemoEmail(DRIVER_NAME));
    await phone.fillField('Password', 'wrong password');
    await phone.pressButton(/^Sign in$/);
    await phone.waitForText('don’t match');
    await captureScreen('sign-in-refused');
    await phone.pressButton('E-mail me');
    await captureScreen('request-code');
    await phone.pressButton('Send code');
    await phone.fillField('Code from the e-mail', '4821');
    await captureScreen('email-code');
    await phone.pressButton('Back');
    await phone.pressButton('Back');
    await phone.pressButton('Forgot password');
    await phone.pressButton('Send code');
    await phone.fillField('Code from the e-mail', '482193');
    await phone.fillField('New password', DEMO_PASSWORD);
    await phone.pressButton('Save and sign in');
    await phone.waitForText('wrong or has expired');
    await captureScreen('reset-password-refused');
  },

  async slowServer({ phone, captureScreen }) {
    await phone.page.route('**/auth/**', () => undefined);
    await phone.launchApp();
    await phone.pressButton('Sign in');
    await phone.fillField('E-mail', buildDemoEmail(DRIVER_NAME));
    await phone.fillField('Password', DEMO_PASSWORD);
    await phone.pressButton(/^Sign in$/);
    await captureScreen('sign-in-submitting');
    await openLink(phone, '/auth/link?token=unused');
    await phone.waitForText('Signing you in');
    await captureScreen('link-loading');
  },

  async links({ phone, captureScreen, server }) {
    await phone.launchAs(DRIVER_NAME);
    await openLink(phone, '/auth/link?token=expired');
    await phone.waitForText('Get a new link');
    await captureScreen('link-expired');
    await openLink(phone, '/auth/link?token=unused&purpose=password_reset');
    await phone.waitForText('Choose a new password');
    await captureScreen('link-new-password');
    await openLink(phone, '/invite/K7MQ2XWD');
    await phone.waitForText('already in a fleet');
    await captureScreen('invite-signed-in');
    await phone.setSwitch('airplaneMode', true);
    await openLink(phone, '/auth/link?token=unused');
    await phone.waitForText('Retry');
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
    await phone.pressButton('New load');
    await phone.pressButton('→');
    await phone.fillField('BOL number', 'BL-30931');
    await phone.fillField('Litres', '48,200');
    await phone.pressButton('Save load');
    await phone.waitForText('Local');
    await phone.launchApp();
    await phone.pressButton('Settings');
    await captureScreen('settings-driver-offline');
    await phone.pressButton('Zones');
    await captureScreen('zones-offline');
    await phone.pressButton('Cancel');
    await phone.locateText('Fuel Fleet, version').scrollIntoViewIfNeeded();
    await captureScreen('settings-driver-unsent');
    await phone.pressButton('Sign out');
    await captureScreen('sign-out-unsent');
    await phone.pressButton('Stay signed in');
    clock.advanceTime(91 * DAY_MS);
    await phone.setSwitch('airplaneMode', false);
    await phone.pressButton('Sign in again');
    await captureScreen('reauthenticate');
  },

  async brokerSettings({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.pressButton('Settings');
    await captureScreen('settings-broker');
    await phone.pressButton('Profile');
    await captureScreen('profile');
    await phone.pressButton('Cancel');
    await phone.pressButton('Zones');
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
    await phone.pressButton('Settings');
    await phone.waitForText('Ask your broker to renew');
    await captureScreen('settings-mechanic-read-only');
  },
};
