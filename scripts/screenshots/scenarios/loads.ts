import { DEMO_DRIVER_NAMES } from '../../../apps/server/dev/seed/demo-data.ts';
import { seedInvitedMember } from '../../../apps/server/dev/seed/seed-members.ts';
import type { Scenarios } from '../scenario.ts';
import { setLanguage } from '../variants.ts';

const [DRIVER_NAME] = DEMO_DRIVER_NAMES;

export const SCENARIOS: Scenarios = {
  async offline({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.waitForText('Yesterday');
    await captureScreen('list');
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton('New load');
    await phone.pressButton('→');
    await phone.fillField('BOL number', 'BL-30931');
    await phone.pressButton('Camera');
    await phone.fillField('Litres', '48,200');
    await captureScreen('new');
    await phone.pressButton('Gallery');
    await phone.page.getByLabel('Open photo 2').waitFor();
    await phone.pressButton('Save load');
    await phone.waitForText('Local');
    await captureScreen('list-offline');
  },

  async detail({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.pressButton('Approved');
    await captureScreen('detail-approved');
    await phone.pressButton('Open photo 1');
    await captureScreen('photo-viewer');
    await phone.pressButton('Back');
    await phone.pressButton('Back');
    await phone.pressButton('Rejected');
    await captureScreen('detail-rejected');
    await phone.pressButton('Delete');
    await captureScreen('delete-confirmation');
    await phone.pressButton('Cancel');
    await phone.pressButton('Fix and resubmit');
    await captureScreen('resubmit');
  },

  async validation({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.pressButton('New load');
    await phone.pressButton('Save load');
    await captureScreen('new-required');
    await phone.pressButton('Choose a station');
    await captureScreen('station-picker');
    await phone.pressButton('Appleby Line');
    await phone.fillField('BOL number', 'BL-18200');
    await phone.fillField('Litres', '40000');
    await phone.pressButton('Add another product');
    await phone.fillField('Litres, product 2', '19500');
    await phone.waitForText('already logged');
    await captureScreen('new-warnings');
    await phone.launchApp();
    await phone.pressButton('New load');
    await phone.waitForText('Start over');
    await captureScreen('new-draft');
    await phone.setSwitch('camera', true);
    await phone.pressButton('Camera');
    await captureScreen('camera-denied');
  },

  async extras({ phone, captureScreen }) {
    const bolNumber = 'WMWMWMWMWM0123456789WMWMWMWMW9';
    await phone.launchAs(DRIVER_NAME);
    await phone.pressButton('New load');
    await phone.pressButton('→');
    await phone.page.getByLabel('BOL number', { exact: true }).pressSequentially(bolNumber);
    await phone.fillField('Litres', '48,200');
    await captureScreen('new-long-bol');
    await phone.pressButton('Wait time');
    await phone.fillField('Wait time (minutes)', '95');
    await phone.pressButton('Split drop');
    await phone.pressButton(/^Other$/);
    await phone.fillField('Other extra', 'Pump-off');
    await captureScreen('new-extras');
    await phone.pressButton('Save load');
    await phone.waitForText('Load saved');
    await phone.locateText(bolNumber).scrollIntoViewIfNeeded();
    await captureScreen('list-long-bol');
    await phone.pressButton(bolNumber);
    await captureScreen('detail-long-bol');
    await phone.pressButton('History');
    await phone.waitForText('Logged by');
    await captureScreen('history');
  },

  /** A dialog or toast keeps the language in which it opened, so the variants cannot show these in French. */
  async french({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.pressButton('Submitted');
    await setLanguage(phone.page, 'fr');
    await phone.pressButton('Supprimer');
    await captureScreen('delete-confirmation-french');
    await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Supprimer' }).click();
    await captureScreen('toast-french');
  },

  async empty({ phone, captureScreen, demo, server }) {
    await seedInvitedMember(demo.dependencies, demo.broker, 'driver', 'Zoe Arsenault');
    await phone.launchAs('Zoe Arsenault');
    await phone.waitForText('No loads yet');
    await captureScreen('list-empty');
    const url = `/dev/organisations/${demo.broker.orgId}/subscription`;
    await server.app.inject({ method: 'PUT', url, payload: { subscriptionStatus: 'canceled' } });
    await phone.waitForText('Ask your broker to renew');
    await captureScreen('list-read-only');
  },
};
