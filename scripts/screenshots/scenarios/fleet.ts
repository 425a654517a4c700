import { DEMO_BROKER_NAME } from '../../../apps/server/dev/seed/demo-data.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import type { Scenarios } from '../scenario.ts';

async function openFleetTab(phone: PreviewPhone): Promise<void> {
  await phone.launchAs(DEMO_BROKER_NAME);
  await phone.openTab('Fleet');
}

export const SCENARIOS: Scenarios = {
  async records({ phone, captureScreen }) {
    await openFleetTab(phone);
    await phone.waitForText('Ali Hassan');
    await captureScreen('drivers');
    await phone.fillField('Search the fleet', 'oak');
    await captureScreen('search');
    await phone.fillField('Search the fleet', 'Sarnia');
    await captureScreen('no-results');
    await phone.pressButton('Show all');
    await phone.pressButton(/^Stations/);
    await captureScreen('stations');
    await phone.pressButton('Appleby Line');
    await captureScreen('station-form');
    await phone.pressButton('Delete');
    await phone.pressButton('Delete for good');
    await phone.waitForText('is in use');
    await captureScreen('station-in-use');
    await phone.pressButton('Archive instead');
    await phone.pressButton(/^Trucks/);
    await phone.pressButton('Unit 203');
    await phone.setSwitch('airplaneMode', true);
    await phone.fillField('Capacity in litres', '58.000');
    await phone.pressButton('Save');
    await captureScreen('truck-form-offline');
  },

  async members({ phone, captureScreen }) {
    await openFleetTab(phone);
    await phone.pressButton('Ali Hassan');
    await phone.waitForText('Deactivate driver');
    await captureScreen('member');
    await phone.pressButton('Edit profile');
    await captureScreen('member-form');
    await phone.pressButton('Cancel');
    await phone.pressButton('Change tax settings');
    await captureScreen('driver-tax-form');
    await phone.pressButton('Cancel');
    await phone.pressButton('Deactivate driver');
    await captureScreen('deactivation');
    await phone.pressButton(/^Deactivate$/);
    await phone.waitForText('Reactivate');
    await captureScreen('member-deactivated');
    await phone.pressButton('Back');
    await phone.pressButton('Invite driver');
    await phone.fillField('Who is it for? (optional)', 'Zoe Arsenault');
    await captureScreen('invite-form');
    await phone.pressButton('Create invite');
    await phone.waitForText('Share invite');
    await captureScreen('invite');
  },

  async empty({ phone, captureScreen, server }) {
    const { user } = await phone.launchAsNewBroker();
    await phone.openTab('Fleet');
    await phone.waitForText('No drivers yet');
    await captureScreen('empty');
    await phone.pressButton('Organisation and tax');
    await captureScreen('tax');
    await phone.pressButton('Change tax rate');
    await captureScreen('tax-rate-form');
    await phone.pressButton('Cancel');
    await phone.pressButton('Novak Fuels');
    await captureScreen('organisation-form');
    await phone.pressButton('Cancel');
    await phone.pressButton('Back');
    await phone.pressButton(/^Rates$/);
    await phone.waitForText('Add terminals and stations to set rates');
    await captureScreen('rates-empty');
    await phone.pressButton('Add terminal');
    const url = `/dev/organisations/${user.orgId}/subscription`;
    await server.app.inject({ method: 'PUT', url, payload: { subscriptionStatus: 'canceled' } });
    await phone.waitForText('Your subscription has ended');
    await captureScreen('terminal-form-read-only');
  },

  async setup({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.pressButton('Add a truck');
    await phone.fillField('Unit number', '101');
    await phone.fillField('Licence plate', 'PA 48213');
    await phone.fillField('Capacity in litres', '58 000');
    const requestRelease = Promise.withResolvers<void>();
    await phone.page.route('**/api/trucks', (route) => requestRelease.promise.then(() => route.continue()));
    await phone.pressButton(/^Save$/);
    await captureScreen('truck-form-submitting');
    requestRelease.resolve();
    await phone.pressButton('Add a terminal');
    await phone.fillField('Name', 'Oakville');
    await phone.fillField('City', 'Oakville');
    await phone.fillField('New zone’s name', 'GTA West');
    await phone.pressButton(/^Save$/);
    await phone.pressButton('Add a station');
    await phone.fillField('Name', 'Chinguacousy Road');
    await phone.fillField('City', 'Brampton');
    await phone.fillField('New company’s name', 'Lakeshore Fuels');
    await captureScreen('first-station-form');
    await phone.pressButton(/^Save$/);
    await phone.pressButton('Set what a route pays');
    await phone.waitForText('Brampton');
    await captureScreen('first-route');
    await phone.pressButton(': not set');
    await phone.page.getByRole('textbox').first().fill('285');
    await phone.pressButton('Save rate');
    await phone.pressButton('Back');
    await phone.waitForText('4 of 5 steps done');
    await captureScreen('checklist-last-step');
  },
};
