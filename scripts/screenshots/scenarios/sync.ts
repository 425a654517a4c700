import { DEMO_DRIVER_NAMES } from '../../../apps/server/dev/seed/demo-data.ts';
import { pickItem } from '../../../apps/server/dev/seed/seed-context.ts';
import { t } from '../language.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import type { Scenarios } from '../scenario.ts';

const [DRIVER_NAME] = DEMO_DRIVER_NAMES;

async function saveLoadOffline(phone: PreviewPhone): Promise<void> {
  await phone.launchAs(DRIVER_NAME);
  await phone.waitForText(t('format.yesterday'));
  await phone.setSwitch('airplaneMode', true);
  await phone.pressButton(t('loads.newLoad'));
  await phone.pressButton('→');
  await phone.fillField(t('loads.bolNumber'), 'BL-30931');
  await phone.fillField(t('loads.litres'), '48200');
  await phone.pressButton(t('photos.camera'));
  await phone.page.getByLabel('Open photo 1').waitFor();
  await phone.pressButton(t('loads.form.save'));
  await phone.waitForText(t('status.syncState.local'));
  await phone.launchApp();
}

export const SCENARIOS: Scenarios = {
  async queue({ phone, captureScreen, clock }) {
    await saveLoadOffline(phone);
    await phone.pressButton(t('status.offline'));
    await captureScreen('waiting');

    const refusal = {
      json: { results: [{ statusCode: 403, code: 'NOT_PERMITTED' }] },
      headers: { 'x-server-time': clock.getNow() },
    };
    await phone.page.route('**/sync/push', (route) => route.fulfill(refusal), { times: 1 });
    await phone.setSwitch('airplaneMode', false);
    await phone.waitForText(t('errors.NOT_PERMITTED'));
    await captureScreen('refused');
    await phone.pressButton(t('common.back'));
    await captureScreen('loads-conflict');

    await phone.pressButton('couldn’t be sent');
    await phone.pressButton(t('common.retry'));
    await phone.waitForText(t('sync.emptyTitle'));
    await captureScreen('empty');
  },

  async firstSync({ phone, captureScreen }) {
    const pullFailure = Promise.withResolvers<void>();
    await phone.page.route('**/sync/changes*', (route) => pullFailure.promise.then(() => route.abort()));
    const launch = phone.launchAs(DRIVER_NAME);
    await phone.waitForText(t('sync.firstSyncTitle'));
    await captureScreen('first-sync');
    pullFailure.resolve();
    await phone.waitForText(t('common.retry'));
    await captureScreen('first-sync-failed');
    await phone.page.unrouteAll();
    await phone.setSwitch('airplaneMode', false);
    await launch;
  },

  async deactivated({ phone, captureScreen, demo }) {
    await saveLoadOffline(phone);
    await phone.waitForText(t('status.syncState.local'));
    await demo.dependencies.database.runTenantTransaction(demo.broker.orgId, ({ transaction }) =>
      transaction
        .updateTable('users')
        .set({ active: false })
        .where('id', '=', pickItem(demo.drivers, 0).userId)
        .execute(),
    );
    await phone.setSwitch('airplaneMode', false);
    await phone.waitForText(t('sync.unsentLoads'));
    await captureScreen('deactivated');
  },
};
