import { DEMO_BROKER_NAME, DEMO_DRIVER_NAMES } from '../../../apps/server/dev/seed/demo-data.ts';
import { seedInvitedMember } from '../../../apps/server/dev/seed/seed-members.ts';
import { requestDocuments } from '../../../apps/server/src/modules/documents/document-reminders.service.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import type { Scenarios } from '../scenario.ts';

const [DRIVER_NAME] = DEMO_DRIVER_NAMES;
const LONG_NAME = 'Marie-Christine de la Rochefoucauld-Bellefontaine';

async function choosePdf(phone: PreviewPhone, content: string): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(/^PDF$/);
  await (await fileChooser).setFiles({ name: 'card.pdf', mimeType: 'application/pdf', buffer: Buffer.from(content) });
}

export const SCENARIOS: Scenarios = {
  async driver({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.openTab('Documents');
    await phone.waitForText('Needs attention');
    await captureScreen('list');
    await phone.pressButton('Dangerous goods');
    await phone.waitForText('opens with no signal');
    await captureScreen('detail');
    await phone.pressButton('Edit');
    await phone.waitForText('Expiry date');
    await captureScreen('edit');
    await phone.pressButton('Cancel');
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton('Valid until');
    await phone.waitForText('isn’t on this phone yet');
    await captureScreen('replaced-offline');
    await phone.pressButton('Back');
    await phone.pressButton('Back');

    await phone.pressButton('Replace WHMIS');
    await phone.pressButton('Save document');
    await choosePdf(phone, 'Not a PDF');
    await phone.waitForText('isn’t a photo or a PDF');
    await captureScreen('form-errors');
    await phone.pressButton('Camera');
    await phone.pressButton('Expiry date');
    await phone.fillField('Picker value', '2028-01-08');
    await phone.pressButton(/^OK$/);
    await captureScreen('form');
    await phone.pressButton('Save document');
    await phone.waitForText('Local');
    await captureScreen('list-offline');
    await phone.pressButton('WHMIS');
    await phone.pressButton('Delete document');
    await captureScreen('delete-confirmation');
  },

  async newDriver({ phone, captureScreen, demo, server }) {
    const driver = await seedInvitedMember(demo.dependencies, demo.broker, 'driver', 'Zoe Arsenault');
    await requestDocuments(demo.dependencies, demo.broker, [driver.userId]);
    await phone.launchAs('Zoe Arsenault');
    await phone.openTab('Documents');
    await phone.waitForText('Your broker asked');
    await captureScreen('list-empty');
    const url = `/dev/organisations/${driver.orgId}/subscription`;
    await server.app.inject({ method: 'PUT', url, payload: { subscriptionStatus: 'canceled' } });
    await phone.pressButton('Add another document');
    await choosePdf(phone, '%PDF-1.7');
    await phone.waitForText('Open PDF');
    await captureScreen('form-read-only');
  },

  async broker({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.pressButton('Documents expiring');
    await phone.waitForText('Needs attention');
    await captureScreen('compliance');
    await phone.pressButton(/^Remind \d+ drivers/);
    await captureScreen('remind-confirmation');
    await phone.pressButton('Cancel');
    await phone.pressButton('Marc Tremblay, WHMIS');
    await phone.page.getByLabel('Open photo 1').waitFor();
    await captureScreen('broker-detail');
    await phone.pressButton('Remind');
    await phone.waitForText('Reminder sent');
    await phone.pressButton('Back');
    await phone.pressButton(/^Marc Tremblay$/);
    await phone.waitForText('Last reminder');
    await captureScreen('driver-documents');
    await phone.pressButton('Back');
    await phone.fillField('Search', 'nobody');
    await captureScreen('compliance-no-results');
    await phone.pressButton('Show all');
    await phone.pressButton(/^Trucks$/);
    await captureScreen('compliance-trucks');
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton(/^Unit 209$/);
    await phone.waitForText('Annual safety inspection');
    await captureScreen('truck-documents-offline');
  },

  async longContent({ phone, captureScreen, demo }) {
    await seedInvitedMember(demo.dependencies, demo.broker, 'driver', LONG_NAME);
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.pressButton('Documents expiring');
    await phone.fillField('Search', 'marie');
    await phone.waitForText(LONG_NAME);
    await captureScreen('compliance-long-name');
    await phone.pressButton(LONG_NAME);
    await phone.page.route('**/api/document-requests', () => undefined);
    await phone.pressButton('Send reminder');
    await captureScreen('reminder-submitting');
  },

  async newBroker({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.pressButton('Documents expiring');
    await phone.waitForText('No drivers or trucks yet');
    await captureScreen('compliance-empty');
  },
};
