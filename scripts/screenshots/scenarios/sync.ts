import { DEMO_DRIVER_NAMES } from '../../../apps/server/dev/seed/demo-data.ts';
import { pickItem } from '../../../apps/server/dev/seed/seed-context.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import type { Scenarios } from '../scenario.ts';

const [DRIVER_NAME] = DEMO_DRIVER_NAMES;

async function saveLoadOffline(phone: PreviewPhone): Promise<void> {
  await phone.launchAs(DRIVER_NAME);
  await phone.waitForText('Yesterday');
  await phone.setSwitch('airplaneMode', true);
  await phone.pressButton('New load');
  await phone.pressButton('→');
  await phone.fillField('BOL number', 'BL-30931');
  await phone.fillField('Litres', '48200');
  await phone.pressButton('Camera');
  await phone.page.getByLabel('Open photo 1').waitFor();
  await phone.pressButton('Save load');
  await phone.waitForText('Local');
  await phone.launchApp();
}

export const SCENARIOS: Scenarios = {
  async queue({ phone, captureScreen, clock }) {
    await saveLoadOffline(phone);
    await phone.pressButton('Offline');
    await captureScreen('waiting');

    const refusal = {
      json: { results: [{ statusCode: 403, code: 'NOT_PERMITTED' }] },
      headers: { 'x-server-time': clock.getNow() },
    };
    await phone.page.route('**/sync/push', (route) => route.fulfill(refusal), { times: 1 });
    await phone.setSwitch('airplaneMode', false);
    await phone.waitForText('Not permitted');
    await captureScreen('refused');
    await phone.pressButton('Back');
    await captureScreen('loads-conflict');

    await phone.pressButton('couldn’t be sent');
    await phone.pressButton('Retry');
    await phone.waitForText('Everything is sent');
    await captureScreen('empty');
  },

  async firstSync({ phone, captureScreen }) {
    const pullFailure = Promise.withResolvers<void>();
    await phone.page.route('**/sync/changes*', (route) => pullFailure.promise.then(() => route.abort()));
    const launch = phone.launchAs(DRIVER_NAME);
    await phone.waitForText('Getting your fleet ready');
    await captureScreen('first-sync');
    pullFailure.resolve();
    await phone.waitForText('Retry');
    await captureScreen('first-sync-failed');
    await phone.page.unrouteAll();
    await phone.setSwitch('airplaneMode', false);
    await launch;
  },

  async deactivated({ phone, captureScreen, demo }) {
    await saveLoadOffline(phone);
    await phone.waitForText('Local');
    await demo.dependencies.database.runTenantTransaction(demo.broker.orgId, ({ transaction }) =>
      transaction
        .updateTable('users')
        .set({ active: false })
        .where('id', '=', pickItem(demo.drivers, 0).userId)
        .execute(),
    );
    await phone.setSwitch('airplaneMode', false);
    await phone.waitForText('Unsent loads');
    await captureScreen('deactivated');
  },
};
