import { randomUUID } from 'node:crypto';
import { DEMO_MECHANIC_NAME } from '../../../apps/server/dev/seed/demo-conversations.ts';
import { DEMO_BROKER_NAME, DEMO_DRIVER_NAMES } from '../../../apps/server/dev/seed/demo-data.ts';
import { pickItem } from '../../../apps/server/dev/seed/seed-context.ts';
import { seedInvitedMember } from '../../../apps/server/dev/seed/seed-members.ts';
import { pushRecords } from '../../../apps/server/src/modules/sync/push.service.ts';
import { deactivateMember } from '../../../apps/server/src/modules/users/users.service.ts';
import { t } from '../language.ts';
import type { Scenarios } from '../scenario.ts';

const [DRIVER_NAME, SECOND_DRIVER_NAME] = DEMO_DRIVER_NAMES;
const LONG_NAME = 'Marie-Christine de la Rochefoucauld-Bellefontaine';
const MAX_SCROLL_COUNT = 200;

export const SCENARIOS: Scenarios = {
  async driver({ phone, captureScreen, demo, server }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.openTab(t('tabs.Chat'));
    await phone.waitForText(DEMO_BROKER_NAME);
    await captureScreen('driver-list');
    await phone.setSwitch('stalledQueries', true);
    await phone.pressButton(DEMO_BROKER_NAME);
    await captureScreen('thread-loading');
    await phone.setSwitch('stalledQueries', false);
    await phone.waitForText(`· ${t('chat.status.read')}`);
    await captureScreen('thread');
    await phone.setSwitch('airplaneMode', true);
    await phone.fillField(t('chat.composer.placeholder'), 'Loaded and rolling.');
    await phone.pressButton(t('chat.composer.send'), { exact: true });
    await phone.waitForText(t('chat.status.pending'), { exact: true });
    await captureScreen('thread-offline');
    await phone.setSwitch('airplaneMode', false);
    await phone.pressButton(t('common.back'));
    await phone.openTab(t('tabs.Loads'));
    await phone.pressButton(t('loads.status.approved'));
    await phone.pressButton(t('chat.messageBroker'));
    await phone.pressButton(t('chat.composer.takePhoto'));
    await phone.page.getByLabel(t('chat.composer.removePhoto')).waitFor();
    await phone.fillField(t('chat.composer.placeholder'), 'I waited 90 minutes at the rack for this one.');
    await captureScreen('composer-attachments');
    await phone.pressButton(t('chat.composer.send'), { exact: true });
    await phone.waitForText(t('chat.thread.viewLoad'));
    await phone.locateText(t('chat.status.pending'), { exact: true }).waitFor({ state: 'hidden' });
    const url = `/dev/organisations/${demo.broker.orgId}/subscription`;
    await server.app.inject({ method: 'PUT', url, payload: { subscriptionStatus: 'canceled' } });
    await phone.waitForText(t('status.readOnlyMember'));
    await captureScreen('thread-read-only');
  },

  async broker({ phone, captureScreen, demo }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.setSwitch('stalledQueries', true);
    await phone.openTab(t('tabs.Chat'));
    await captureScreen('list-loading');
    await phone.setSwitch('stalledQueries', false);
    await phone.waitForText(SECOND_DRIVER_NAME);
    await captureScreen('broker-list');
    await phone.fillField(t('common.search'), 'Zed');
    await captureScreen('list-no-results');
    await phone.pressButton(t('common.clearSearch'));
    await phone.pressButton(t('chat.newMessage'));
    await phone.waitForText('Amélie Côté');
    await captureScreen('new-conversation');
    await phone.pressButton(SECOND_DRIVER_NAME);
    await phone.setSwitch('airplaneMode', true);
    await phone.fillField(t('chat.composer.placeholder'), 'Yes, take the rest to Bovaird Drive.');
    await phone.pressButton(t('chat.composer.send'), { exact: true });
    await deactivateMember(demo.dependencies, demo.broker, pickItem(demo.drivers, 1).userId);
    await phone.setSwitch('airplaneMode', false);
    await phone.waitForText(t('chat.thread.contactLeftMessage'));
    await phone.waitForText(t('chat.status.failed'), { exact: true });
    await captureScreen('thread-failed');
    await phone.pressButton(t('common.delete'), { exact: true });
    await captureScreen('message-delete-confirmation');
  },

  async history({ phone, captureScreen, demo }) {
    const driver = await seedInvitedMember(demo.dependencies, demo.broker, 'driver', LONG_NAME);
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.openTab(t('tabs.Chat'));
    await phone.pressButton(t('chat.newMessage'));
    await phone.fillField(t('common.search'), 'marie');
    await phone.pressButton(LONG_NAME);
    await phone.waitForText(t('chat.thread.emptyMessage', { name: LONG_NAME }));
    await captureScreen('thread-empty');

    const contents = [
      ...Array.from({ length: 120 }, (_, index) => ({ text: `Drop ${index + 1} is done.` })),
      { text: `https://tickets.example/${'0123456789'.repeat(7)}` },
      { photoPath: `files/${randomUUID()}` },
    ];
    const envelope = { type: 'message', updatedAt: demo.now, recipientId: demo.broker.userId };
    const records = contents.map((content) => ({ ...envelope, ...content, id: randomUUID() }));
    await pushRecords(demo.dependencies, driver, { records });
    await phone.waitForText(t('chat.thread.photoUploading'));
    await captureScreen('thread-extreme');

    await phone.locateText(t('chat.thread.photoUploading')).hover();
    const firstMessage = phone.locateText('Drop 1 is done.');
    for (let index = 0; index < MAX_SCROLL_COUNT && !(await firstMessage.isVisible()); index += 1) {
      await phone.page.mouse.wheel(0, -600);
    }
    await firstMessage.scrollIntoViewIfNeeded();
    await captureScreen('thread-start');
  },

  async repairs({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.waitForText(t('dashboard.tiles.RepairRequests'));
    await phone.setSwitch('stalledQueries', true);
    await phone.pressButton(t('dashboard.tiles.RepairRequests'));
    await captureScreen('repair-list-loading');
    await phone.setSwitch('stalledQueries', false);
    await phone.waitForText('ABS light');
    await captureScreen('repair-list');
    await phone.pressButton('ABS light');
    await phone.waitForText(t('chat.repairs.detail.sendInChat'));
    await captureScreen('repair-open');
    await phone.pressButton(t('common.edit'));
    await captureScreen('repair-form-edit');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('chat.repairs.detail.delete'));
    await captureScreen('repair-delete-confirmation');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('chat.repairs.detail.markDone'));
    await phone.fillField(t('chat.repairs.completion.invoiceLabel'), '1,240.50');
    await captureScreen('repair-completion');
    await phone.pressButton(t('chat.repairs.detail.markDone'));
    await phone.waitForText(t('chat.repairs.detail.completed'));
    await captureScreen('repair-done');
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton(t('chat.repairs.detail.reopen'));
    await captureScreen('repair-reopen-confirmation');
    await phone.pressButton(t('chat.repairs.detail.reopen'));
    await phone.waitForText(t('errors.NETWORK_UNAVAILABLE'));
    await captureScreen('repair-offline');
  },

  /** A cached request has no skeleton, so this relaunches the app and opens one from its expense. */
  async repairLoading({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.waitForText(t('dashboard.tiles.Expenses'));
    await phone.launchApp();
    await phone.pressButton(t('dashboard.tiles.Expenses'), { exact: true });
    await phone.pressButton(t('insights.expenses.category'), { exact: true });
    await phone.pressButton(t('insights.expenses.categories.repairs'), { exact: true });
    await phone.pressButton('Replace both steer tires');
    await phone.waitForText(t('insights.expenses.fromRepairMessage'));
    await phone.setSwitch('stalledQueries', true);
    await phone.pressButton(t('insights.expenses.fromRepairMessage'));
    await captureScreen('repair-loading');
  },

  async mechanic({ phone, captureScreen, server }) {
    await phone.launchAs(DEMO_MECHANIC_NAME);
    await phone.waitForText(t('chat.repairs.home.latestMessages'));
    await captureScreen('mechanic-coming-soon');
    server.dependencies.settings.mechanicsEnabled = true;
    await phone.launchApp();
    await phone.waitForText('ABS light');
    await captureScreen('mechanic-requests');
    await phone.pressButton('ABS light');
    await phone.waitForText(t('chat.messageBroker'));
    await captureScreen('mechanic-request');
    await phone.pressButton(t('chat.repairs.detail.reply.accept'));
    await phone.page.getByLabel(t('chat.composer.takePhoto')).waitFor();
    await captureScreen('mechanic-thread');
    await phone.setSwitch('airplaneMode', true);
    await phone.launchApp();
    await phone.waitForText('ABS light');
    await captureScreen('mechanic-offline');
    await phone.pressButton(t('alerts.bell'));
    await captureScreen('mechanic-alerts');
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('common.settings'));
    await captureScreen('mechanic-settings');
  },

  async newMechanic({ phone, captureScreen, demo, server }) {
    await seedInvitedMember(demo.dependencies, demo.broker, 'mechanic', LONG_NAME);
    server.dependencies.settings.mechanicsEnabled = true;
    await phone.launchAs(LONG_NAME);
    await phone.waitForText(t('chat.repairs.home.emptyTitle'));
    await captureScreen('mechanic-empty');
  },

  async empty({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.openTab(t('tabs.Chat'));
    await phone.waitForText(t('chat.list.emptyTitle'));
    await captureScreen('list-empty');
    await phone.pressButton(t('chat.newMessage'));
    await phone.waitForText(t('chat.contacts.emptyTitle'));
    await captureScreen('new-conversation-empty');
    await phone.pressButton(t('common.cancel'));
    await phone.openTab(t('tabs.Dashboard'));
    await phone.pressButton(t('dashboard.tiles.RepairRequests'));
    await phone.waitForText(t('chat.repairs.emptyTitle'));
    await captureScreen('repair-list-empty');
    await phone.pressButton(t('chat.repairs.newRequest'));
    await phone.pressButton(t('chat.repairs.form.submit'));
    await captureScreen('repair-form-required');
  },
};
