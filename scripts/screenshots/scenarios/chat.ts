import { randomUUID } from 'node:crypto';
import { DEMO_MECHANIC_NAME } from '../../../apps/server/dev/seed/demo-conversations.ts';
import { DEMO_BROKER_NAME, DEMO_DRIVER_NAMES } from '../../../apps/server/dev/seed/demo-data.ts';
import { pickItem } from '../../../apps/server/dev/seed/seed-context.ts';
import { seedInvitedMember } from '../../../apps/server/dev/seed/seed-members.ts';
import { pushRecords } from '../../../apps/server/src/modules/sync/push.service.ts';
import { deactivateMember } from '../../../apps/server/src/modules/users/users.service.ts';
import type { Scenarios } from '../scenario.ts';

const [DRIVER_NAME, SECOND_DRIVER_NAME] = DEMO_DRIVER_NAMES;
const LONG_NAME = 'Marie-Christine de la Rochefoucauld-Bellefontaine';
const MAX_SCROLL_COUNT = 200;

export const SCENARIOS: Scenarios = {
  async driver({ phone, captureScreen, demo, server }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.openTab('Chat');
    await phone.waitForText(DEMO_BROKER_NAME);
    await captureScreen('driver-list');
    await phone.pressButton(DEMO_BROKER_NAME);
    await phone.waitForText('· Read');
    await captureScreen('thread');
    await phone.setSwitch('airplaneMode', true);
    await phone.fillField('Message', 'Loaded and rolling.');
    await phone.pressButton(/^Send$/);
    await phone.waitForText(/^Pending$/);
    await captureScreen('thread-offline');
    await phone.setSwitch('airplaneMode', false);
    await phone.pressButton('Back');
    await phone.openTab('Loads');
    await phone.pressButton('Approved');
    await phone.pressButton('Message broker');
    await phone.pressButton('Take a photo');
    await phone.page.getByLabel('Remove photo').waitFor();
    await phone.fillField('Message', 'I waited 90 minutes at the rack for this one.');
    await captureScreen('composer-attachments');
    await phone.pressButton(/^Send$/);
    await phone.waitForText('View load');
    await phone.locateText(/^Pending$/).waitFor({ state: 'hidden' });
    const url = `/dev/organisations/${demo.broker.orgId}/subscription`;
    await server.app.inject({ method: 'PUT', url, payload: { subscriptionStatus: 'canceled' } });
    await phone.waitForText('Ask your broker to renew');
    await captureScreen('thread-read-only');
  },

  async broker({ phone, captureScreen, demo }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.openTab('Chat');
    await phone.waitForText(SECOND_DRIVER_NAME);
    await captureScreen('broker-list');
    await phone.fillField('Search', 'Zed');
    await captureScreen('list-no-results');
    await phone.pressButton('Clear search');
    await phone.pressButton('New message');
    await phone.waitForText('Amélie Côté');
    await captureScreen('new-conversation');
    await phone.pressButton(SECOND_DRIVER_NAME);
    await phone.setSwitch('airplaneMode', true);
    await phone.fillField('Message', 'Yes, take the rest to Bovaird Drive.');
    await phone.pressButton(/^Send$/);
    await deactivateMember(demo.dependencies, demo.broker, pickItem(demo.drivers, 1).userId);
    await phone.setSwitch('airplaneMode', false);
    await phone.waitForText('You can still read');
    await captureScreen('thread-failed');
  },

  async history({ phone, captureScreen, demo }) {
    const driver = await seedInvitedMember(demo.dependencies, demo.broker, 'driver', LONG_NAME);
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.openTab('Chat');
    await phone.pressButton('New message');
    await phone.fillField('Search', 'marie');
    await phone.pressButton(LONG_NAME);
    await phone.waitForText('Only you and');
    await captureScreen('thread-empty');

    const contents = [
      ...Array.from({ length: 120 }, (_, index) => ({ text: `Drop ${index + 1} is done.` })),
      { text: `https://tickets.example/${'0123456789'.repeat(7)}` },
      { photoPath: `files/${randomUUID()}` },
    ];
    const envelope = { type: 'message', updatedAt: demo.now, recipientId: demo.broker.userId };
    const records = contents.map((content) => ({ ...envelope, ...content, id: randomUUID() }));
    await pushRecords(demo.dependencies, driver, { records });
    await phone.waitForText('Photo is on its way');
    await captureScreen('thread-extreme');

    await phone.locateText('Photo is on its way').hover();
    const firstMessage = phone.locateText('Drop 1 is done.');
    for (let index = 0; index < MAX_SCROLL_COUNT && !(await firstMessage.isVisible()); index += 1) {
      await phone.page.mouse.wheel(0, -600);
    }
    await firstMessage.scrollIntoViewIfNeeded();
    await captureScreen('thread-start');
  },

  async repairs({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.pressButton('Repairs');
    await phone.waitForText('ABS light');
    await captureScreen('repair-list');
    await phone.pressButton('ABS light');
    await phone.waitForText('Send in chat');
    await captureScreen('repair-open');
    await phone.pressButton('Mark done');
    await phone.fillField('Invoice amount', '1,240.50');
    await captureScreen('repair-completion');
    await phone.pressButton('Mark done');
    await phone.waitForText('Completed');
    await captureScreen('repair-done');
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton('Reopen');
    await captureScreen('repair-reopen-confirmation');
    await phone.pressButton('Reopen');
    await phone.waitForText('Can’t reach the server');
    await captureScreen('repair-offline');
  },

  async mechanic({ phone, captureScreen, server }) {
    await phone.launchAs(DEMO_MECHANIC_NAME);
    await captureScreen('mechanic-coming-soon');
    server.dependencies.settings.mechanicsEnabled = true;
    await phone.launchApp();
    await phone.waitForText('ABS light');
    await captureScreen('mechanic-requests');
    await phone.pressButton('ABS light');
    await phone.waitForText('Message broker');
    await captureScreen('mechanic-request');
    await phone.pressButton('Message broker');
    await phone.page.getByLabel('Take a photo').waitFor();
    await captureScreen('mechanic-thread');
    await phone.setSwitch('airplaneMode', true);
    await phone.launchApp();
    await phone.waitForText('ABS light');
    await captureScreen('mechanic-offline');
    await phone.pressButton('Open alerts');
    await captureScreen('mechanic-alerts');
    await phone.pressButton('Back');
    await phone.pressButton('Settings');
    await captureScreen('mechanic-settings');
  },

  async empty({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.openTab('Chat');
    await phone.waitForText('No messages yet');
    await captureScreen('list-empty');
    await phone.pressButton('New message');
    await phone.waitForText('Nobody to message yet');
    await captureScreen('new-conversation-empty');
    await phone.pressButton('Cancel');
    await phone.openTab('Dashboard');
    await phone.pressButton('Repairs');
    await phone.waitForText('No repair requests');
    await captureScreen('repair-list-empty');
    await phone.pressButton('New request');
    await phone.pressButton('Save request');
    await captureScreen('repair-form-required');
  },
};
