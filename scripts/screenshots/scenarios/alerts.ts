import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@fuel-fleet/domain/calendar';
import type { PushControlMessage } from '../../../apps/mobile/dev/preview/push-controls.ts';
import { DEMO_BROKER_NAME, DEMO_DRIVER_NAMES } from '../../../apps/server/dev/seed/demo-data.ts';
import { publishAlert } from '../../../apps/server/src/modules/alerts/alerts.service.ts';
import { PUSH_MESSAGES } from '../../../apps/server/src/modules/push/push.messages.ts';
import { getLanguage, t } from '../language.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import type { Scenarios } from '../scenario.ts';

const [DRIVER_NAME] = DEMO_DRIVER_NAMES;

/** Posts a push about an alert that the server does not have. */
function postUnknownPush(phone: PreviewPhone, action: PushControlMessage['action']): Promise<void> {
  const push = {
    ...PUSH_MESSAGES[getLanguage()].rack_down_reported,
    payload: { type: 'alert', id: randomUUID() },
  };
  return phone.page.evaluate((message) => window.postMessage(message), { action, push });
}

export const SCENARIOS: Scenarios = {
  async driver({ phone, captureScreen, clock }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.waitForText(t('alerts.moreAlerts', { count: 2 }));
    await captureScreen('banner');
    await phone.pressButton(t('alerts.bell'));
    await phone.waitForText('Use racks 1 and 3');
    await captureScreen('feed');
    await phone.pressButton('Use racks 1 and 3');
    await postUnknownPush(phone, 'receivePush');
    await captureScreen('detail-with-foreground-push');
    await phone.setSwitch('airplaneMode', true);
    await postUnknownPush(phone, 'tapPush');
    await phone.waitForText(t('status.unsyncedTitle'));
    await captureScreen('detail-unsynced');
    await phone.setSwitch('airplaneMode', false);
    clock.advanceTime(4 * DAY_MS);
    await phone.waitForText(t('alerts.detail.missingTitle'));
    await captureScreen('detail-missing');
    await phone.launchApp();
    await phone.pressButton(t('alerts.bell'));
    await phone.waitForText(t('alerts.feed.emptyTitle'));
    await captureScreen('feed-empty');
    await phone.page.route('**/api/sync/changes*', () => undefined);
    await postUnknownPush(phone, 'tapPush');
    await phone.page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
    await captureScreen('detail-loading');
  },

  async broker({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.setSwitch('stalledQueries', true);
    await phone.openTab(t('tabs.Alerts'));
    await captureScreen('active-loading');
    await phone.setSwitch('stalledQueries', false);
    await phone.waitForText('Use racks 1 and 3');
    await captureScreen('active');
    await phone.pressButton('Use racks 1 and 3');
    await captureScreen('broker-detail');
    await phone.pressButton(t('common.edit'));
    await phone.locateText(t('alerts.editor.notifyAgainHint')).scrollIntoViewIfNeeded();
    await captureScreen('edit');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('alerts.detail.end'));
    await captureScreen('end-confirmation');
    await phone.pressButton(t('alerts.detail.endConfirm'));
    await phone.waitForText(t('alerts.detail.postAgain'));
    await captureScreen('ended');
    await phone.pressButton(t('common.back'));
    await phone.page.getByRole('radio', { name: t('alerts.broker.past') }).click();
    await captureScreen('past');
    await phone.pressButton(t('alerts.newAlert'));
    await phone.fillField(t('alerts.editor.title'), 'Rack 4 down at Nanticoke');
    await phone.fillField(t('alerts.editor.body'), 'Load at Hamilton until further notice.');
    await phone.pressButton('Niagara');
    await phone.page.getByRole('radio', { name: t('alerts.type.rack_down') }).click();
    await captureScreen('new');
    await phone.page.route('**/api/alerts', (route) => route.fulfill({ status: 500 }));
    await phone.pressButton(t('alerts.editor.publish'));
    await captureScreen('new-error');
    await phone.page.route('**/api/alerts', () => undefined);
    await phone.pressButton(t('alerts.editor.publish'));
    await captureScreen('new-submitting');
  },

  async empty({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.openTab(t('tabs.Alerts'));
    await captureScreen('active-empty');
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton(t('alerts.newAlert'));
    await phone.pressButton(t('alerts.editor.publish'));
    await captureScreen('new-offline-required');
  },

  async longContent({ phone, captureScreen, demo, server }) {
    await publishAlert(demo.dependencies, demo.broker, {
      alertType: 'rack_down',
      title: 'All bottom-loading racks are down at the Nanticoke and Hamilton terminals after a power failure',
      body: 'Load at Oakville or North York, and expect long lines at both. '.repeat(8),
      zoneIds: demo.zones.map((zone) => zone.id),
      expiresAt: addMilliseconds(demo.now, 20 * DAY_MS),
    });
    const url = `/dev/organisations/${demo.broker.orgId}/subscription`;
    await server.app.inject({ method: 'PUT', url, payload: { subscriptionStatus: 'canceled' } });
    await phone.launchAs(DRIVER_NAME);
    await phone.pressButton(t('alerts.bell'));
    await phone.waitForText('expect long lines');
    await captureScreen('feed-long-read-only');
  },

  async notifications({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.setSwitch('notificationsUnrequested', true);
    await phone.launchApp();
    await phone.waitForText(t('alerts.push.explanationTitle'));
    await captureScreen('permission-explanation');
    await phone.pressButton(t('common.notNow'));
    await phone.pressButton(t('common.settings'));
    await phone.pressButton(t('alerts.settings.title'));
    await phone.page.getByLabel(t('alerts.settings.type.statement.title')).click();
    await captureScreen('notification-settings');
  },
};
