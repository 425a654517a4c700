import { DEMO_DRIVER_NAMES } from '../../../apps/server/dev/seed/demo-data.ts';
import { pickItem } from '../../../apps/server/dev/seed/seed-context.ts';
import { approveLoad } from '../../../apps/server/src/modules/approvals/approvals.service.ts';
import { t } from '../language.ts';
import { fillNewLoad, saveLoad, takePhoto } from '../driver-steps.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import type { Scenarios } from '../scenario.ts';

const [DRIVER_NAME] = DEMO_DRIVER_NAMES;

async function saveLoadOffline(phone: PreviewPhone): Promise<void> {
  await phone.launchAs(DRIVER_NAME);
  await phone.setSwitch('airplaneMode', true);
  await fillNewLoad(phone);
  await takePhoto(phone);
  await saveLoad(phone);
}

export const SCENARIOS: Scenarios = {
  async queue({ phone, captureScreen, clock }) {
    await saveLoadOffline(phone);
    await phone.pressButton(t('status.offline'));
    await phone.waitForText(t('sync.waiting'));
    await captureScreen('waiting');
    await phone.pressButton(t('common.discard'));
    await captureScreen('discard-confirmation');
    await phone.pressButton(t('common.cancel'));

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

    await phone.pressButton(t('status.refused', { count: 1 }));
    await phone.pressButton(t('common.retry'));
    await phone.waitForText(t('sync.emptyTitle'));
    await captureScreen('empty');
  },

  async pendingUpload({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.page.route('**/api/files/*', () => undefined);
    await fillNewLoad(phone);
    await takePhoto(phone);
    await Promise.all([phone.page.waitForResponse('**/sync/push'), saveLoad(phone)]);
    await phone.pressButton(t('common.settings'));
    await phone.pressButton(t('accounts.settings.unsentCount', { count: 1 }));
    await phone.waitForText(t('sync.waiting'));
    await captureScreen('pending-upload');
  },

  async overruledEdit({ phone, captureScreen, demo }) {
    await phone.launchAs(DRIVER_NAME);
    await fillNewLoad(phone);
    await Promise.all([phone.page.waitForResponse('**/sync/push'), saveLoad(phone)]);
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton('BL-30931');
    await phone.pressButton(t('common.edit'), { exact: true });
    await phone.fillField(t('loads.litres'), '49100');
    await saveLoad(phone);
    const { id, version } = await demo.dependencies.database.runTenantTransaction(
      demo.broker.orgId,
      ({ transaction }) =>
        transaction
          .selectFrom('loads')
          .select(['id', 'version'])
          .where('bolNumber', '=', 'BL-30931')
          .executeTakeFirstOrThrow(),
    );
    await approveLoad(demo.dependencies, demo.broker, id, { version, accessorialAmounts: [] });
    await phone.setSwitch('airplaneMode', false);
    await phone.waitForText(t('loads.detail.refusedValues'));
    await captureScreen('overruled-edit');
    await phone.pressButton(t('loads.detail.keepApproved'));
    await captureScreen('keep-approved-confirmation');
  },

  async paused({ phone, captureScreen, demo, server, clock }) {
    await saveLoadOffline(phone);
    await phone.pressButton(t('status.offline'));
    const url = `/dev/organisations/${demo.broker.orgId}/subscription`;
    await server.app.inject({ method: 'PUT', url, payload: { subscriptionStatus: 'canceled' } });
    await phone.setSwitch('airplaneMode', false);
    await phone.waitForText(t('status.readOnlyMember'));
    await captureScreen('read-only');

    await demo.dependencies.database.runTenantTransaction(demo.broker.orgId, ({ transaction }) =>
      transaction.updateTable('sessions').set({ revokedAt: clock.getNow() }).execute(),
    );
    await phone.launchApp();
    await phone.waitForText(t('status.sessionExpired'));
    await phone.waitForText(t('common.thisWeek'));
    await captureScreen('loads-session-expired');
    await phone.pressButton(t('common.settings'));
    await phone.pressButton(t('accounts.settings.unsentCount', { count: 1 }));
    await phone.waitForText(t('sync.signIn'));
    await captureScreen('session-expired');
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
    await phone.pressButton(t('sync.signOut'));
    await captureScreen('deactivated-sign-out-confirmation');
  },
};
