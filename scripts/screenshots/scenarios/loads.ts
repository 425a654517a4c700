import { DEMO_DRIVER_NAMES } from '../../../apps/server/dev/seed/demo-data.ts';
import { seedInvitedMember } from '../../../apps/server/dev/seed/seed-members.ts';
import { t } from '../language.ts';
import { fillNewLoad, openUnknownRecord, saveLoad, takePhoto } from '../driver-steps.ts';
import type { Scenarios } from '../scenario.ts';

const [DRIVER_NAME] = DEMO_DRIVER_NAMES;

export const SCENARIOS: Scenarios = {
  async offline({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.waitForText(t('status.syncState.synced'));
    await captureScreen('list');
    await phone.setSwitch('airplaneMode', true);
    await fillNewLoad(phone);
    await takePhoto(phone);
    await captureScreen('new');
    await takePhoto(phone, 2);
    await phone.pressButton(t('photos.remove', { number: 2 }));
    await captureScreen('remove-photo-confirmation');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('loads.form.save'), { exact: true });
    await phone.waitForText(t('status.syncState.local'));
    await captureScreen('list-offline');
    await phone.pressButton('BL-30931');
    await phone.waitForText(t('loads.estimatedPay'));
    await captureScreen('detail-offline');
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('loads.status.approved'));
    await phone.pressButton(t('photos.open', { number: 1 }));
    await phone.waitForText(t('photos.unavailableMessage'));
    await captureScreen('photo-unavailable');
  },

  async detail({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.waitForText(t('loads.status.approved'));
    await phone.setSwitch('stalledQueries', true);
    await phone.pressButton(t('loads.status.approved'));
    await captureScreen('detail-loading');
    await phone.setSwitch('stalledQueries', false);
    await phone.waitForText(t('loads.detail.approvedNote'));
    await captureScreen('detail-approved');
    await phone.pressButton(t('photos.open', { number: 1 }));
    await captureScreen('photo-viewer');
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('common.back'));
    // At a large font scale, the virtualized list renders the rejected load only after a scroll.
    await phone.locateText(t('format.yesterday'), { exact: true }).scrollIntoViewIfNeeded();
    await phone.pressButton(t('loads.status.rejected'));
    await phone.waitForText(t('loads.detail.rejected'));
    await captureScreen('detail-rejected');
    await phone.pressButton(t('common.delete'));
    await captureScreen('delete-confirmation');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('loads.detail.fixAndResubmit'));
    await phone.waitForText(t('loads.form.addProduct'));
    await captureScreen('resubmit');
    await phone.fillField(t('loads.litres'), '41000');
    await phone.pressButton(t('common.cancel'));
    await captureScreen('unsaved-changes-confirmation');
  },

  async validation({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.pressButton(t('loads.newLoad'));
    await phone.pressButton(t('loads.form.save'), { exact: true });
    await captureScreen('new-required');
    await phone.pressButton(t('loads.choose.station'));
    await captureScreen('station-picker');
    await phone.fillField(t('common.search'), 'Appleby');
    await phone.pressButton('Appleby Line');
    await phone.fillField(t('loads.bolNumber'), 'BL-18200');
    await phone.fillField(t('loads.litres'), '40000');
    await phone.pressButton(t('loads.form.addProduct'));
    await phone.fillField(t('loads.form.productLitres', { number: 2 }), '19500');
    await phone.locateText(t('loads.form.duplicateTitle')).scrollIntoViewIfNeeded();
    await captureScreen('new-warnings');
    await phone.launchApp();
    await phone.waitForText(t('loads.draftTitle'));
    await captureScreen('list-draft');
    await phone.pressButton(t('loads.draftTitle'));
    await phone.waitForText(t('loads.form.startOver'));
    await captureScreen('new-draft');
    await phone.pressButton(t('loads.form.startOver'));
    await captureScreen('start-over-confirmation');
    await phone.pressButton(t('common.cancel'));
    await phone.setSwitch('camera', true);
    await phone.pressButton(t('photos.camera'));
    await captureScreen('camera-denied');
  },

  async extras({ phone, captureScreen }) {
    const bolNumber = 'WMWMWMWMWM0123456789WMWMWMWMW9';
    await phone.launchAs(DRIVER_NAME);
    await fillNewLoad(phone, bolNumber);
    await captureScreen('new-long-bol');
    await phone.pressButton(t('loads.extras.kind.wait_time'));
    await phone.fillField(t('loads.extras.minutes'), '95');
    await phone.pressButton(t('loads.extras.kind.split_drop'));
    await phone.pressButton(t('loads.extras.kind.other'), { exact: true });
    await phone.fillField(t('loads.extras.description'), 'Pump-off');
    await captureScreen('new-extras');
    await saveLoad(phone);
    await phone.locateText(bolNumber).scrollIntoViewIfNeeded();
    await captureScreen('list-long-bol');
    await phone.pressButton(bolNumber);
    await phone.waitForText(t('loads.estimatedPay'));
    await captureScreen('detail-long-bol');
    await phone.pressButton(t('approvals.history.title'));
    await phone.waitForText(t('approvals.history.action.created', { name: DRIVER_NAME }));
    await captureScreen('history');
  },

  async loading({ phone, captureScreen }) {
    // The session needs the database, so the stall starts with the first render of the tabs.
    await phone.page.addInitScript(() => {
      new MutationObserver((_mutations, observer) => {
        if (document.querySelector('[role=tablist]') !== null) {
          sessionStorage.setItem('switch:stalledQueries', 'true');
          observer.disconnect();
        }
      }).observe(document, { childList: true, subtree: true });
    });
    await phone.launchAs(DRIVER_NAME);
    await captureScreen('list-loading');
    await phone.pressButton(t('loads.newLoad'));
    await captureScreen('new-loading');
  },

  async empty({ phone, captureScreen, demo, server }) {
    await seedInvitedMember(demo.dependencies, demo.broker, 'driver', 'Zoe Arsenault');
    await phone.launchAs('Zoe Arsenault');
    await phone.waitForText(t('loads.emptyTitle'));
    await captureScreen('list-empty');
    await openUnknownRecord(phone, 'load');
    await phone.waitForText(t('loads.detail.missingTitle'));
    await captureScreen('detail-missing');
    await phone.pressButton(t('loads.detail.seeAll'));
    const url = `/dev/organisations/${demo.broker.orgId}/subscription`;
    await server.app.inject({ method: 'PUT', url, payload: { subscriptionStatus: 'canceled' } });
    await phone.waitForText(t('status.readOnlyMember'));
    await captureScreen('list-read-only');
    await phone.pressButton(t('loads.newLoad'));
    await phone.waitForText(t('loads.choose.terminal'));
    await captureScreen('new-read-only');
    await phone.pressButton(t('loads.truck'));
    await captureScreen('truck-picker');
  },
};
