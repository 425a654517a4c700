import { DEMO_DRIVER_NAMES } from '../../../apps/server/dev/seed/demo-data.ts';
import { seedInvitedMember } from '../../../apps/server/dev/seed/seed-members.ts';
import { t } from '../language.ts';
import type { Scenarios } from '../scenario.ts';

const [DRIVER_NAME] = DEMO_DRIVER_NAMES;

export const SCENARIOS: Scenarios = {
  async offline({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.waitForText(t('format.yesterday'));
    await captureScreen('list');
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton(t('loads.newLoad'));
    await phone.pressButton('→');
    await phone.fillField(t('loads.bolNumber'), 'BL-30931');
    await phone.pressButton(t('photos.camera'));
    await phone.fillField(t('loads.litres'), '48,200');
    await captureScreen('new');
    await phone.pressButton(t('photos.gallery'));
    await phone.page.getByLabel('Open photo 2').waitFor();
    await phone.pressButton(t('loads.form.save'));
    await phone.waitForText(t('status.syncState.local'));
    await captureScreen('list-offline');
  },

  async detail({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.pressButton('Approved');
    await captureScreen('detail-approved');
    await phone.pressButton('Open photo 1');
    await captureScreen('photo-viewer');
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('loads.status.rejected'));
    await captureScreen('detail-rejected');
    await phone.pressButton(t('common.delete'));
    await captureScreen('delete-confirmation');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('loads.detail.fixAndResubmit'));
    await captureScreen('resubmit');
  },

  async validation({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.pressButton(t('loads.newLoad'));
    await phone.pressButton(t('loads.form.save'));
    await captureScreen('new-required');
    await phone.pressButton(t('loads.choose.station'));
    await captureScreen('station-picker');
    await phone.pressButton('Appleby Line');
    await phone.fillField(t('loads.bolNumber'), 'BL-18200');
    await phone.fillField(t('loads.litres'), '40000');
    await phone.pressButton(t('loads.form.addProduct'));
    await phone.fillField('Litres, product 2', '19500');
    await phone.waitForText('already logged');
    await captureScreen('new-warnings');
    await phone.launchApp();
    await phone.pressButton(t('loads.newLoad'));
    await phone.waitForText(t('loads.form.startOver'));
    await captureScreen('new-draft');
    await phone.setSwitch('camera', true);
    await phone.pressButton(t('photos.camera'));
    await captureScreen('camera-denied');
  },

  async extras({ phone, captureScreen }) {
    const bolNumber = 'WMWMWMWMWM0123456789WMWMWMWMW9';
    await phone.launchAs(DRIVER_NAME);
    await phone.pressButton(t('loads.newLoad'));
    await phone.pressButton('→');
    await phone.page.getByLabel(t('loads.bolNumber'), { exact: true }).pressSequentially(bolNumber);
    await phone.fillField(t('loads.litres'), '48,200');
    await captureScreen('new-long-bol');
    await phone.pressButton(t('loads.extras.kind.wait_time'));
    await phone.fillField(t('loads.extras.minutes'), '95');
    await phone.pressButton(t('loads.extras.kind.split_drop'));
    await phone.pressButton(t('loads.product.other'), { exact: true });
    await phone.fillField(t('loads.extras.description'), 'Pump-off');
    await captureScreen('new-extras');
    await phone.pressButton(t('loads.form.save'));
    await phone.waitForText('Load saved');
    await phone.locateText(bolNumber).scrollIntoViewIfNeeded();
    await captureScreen('list-long-bol');
    await phone.pressButton(bolNumber);
    await captureScreen('detail-long-bol');
    await phone.pressButton(t('approvals.history.title'));
    await phone.waitForText('Logged by');
    await captureScreen('history');
  },

  async empty({ phone, captureScreen, demo, server }) {
    await seedInvitedMember(demo.dependencies, demo.broker, 'driver', 'Zoe Arsenault');
    await phone.launchAs('Zoe Arsenault');
    await phone.waitForText(t('approvals.search.emptyTitle'));
    await captureScreen('list-empty');
    const url = `/dev/organisations/${demo.broker.orgId}/subscription`;
    await server.app.inject({ method: 'PUT', url, payload: { subscriptionStatus: 'canceled' } });
    await phone.waitForText(t('status.readOnlyMember'));
    await captureScreen('list-read-only');
  },
};
