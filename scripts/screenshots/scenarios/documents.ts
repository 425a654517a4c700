import type { DocumentType } from '@fuel-fleet/domain/documents';
import { DEMO_BROKER_NAME, DEMO_DRIVER_NAMES } from '../../../apps/server/dev/seed/demo-data.ts';
import { seedInvitedMember } from '../../../apps/server/dev/seed/seed-members.ts';
import { requestDocuments } from '../../../apps/server/src/modules/documents/document-reminders.service.ts';
import { t } from '../language.ts';
import { openUnknownRecord, waitForToastToClose } from '../driver-steps.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import type { Scenarios } from '../scenario.ts';

const [DRIVER_NAME] = DEMO_DRIVER_NAMES;
const LONG_NAME = 'Marie-Christine de la Rochefoucauld-Bellefontaine';

async function choosePdf(phone: PreviewPhone, content: string): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(t('documents.file.choosePdf'), { exact: true });
  await (await fileChooser).setFiles({ name: 'card.pdf', mimeType: 'application/pdf', buffer: Buffer.from(content) });
}

function pressComplianceCell(phone: PreviewPhone, documentType: DocumentType): Promise<void> {
  const title = t(`documents.type.${documentType}`);
  return phone.pressButton(t('documents.compliance.cell', { name: DRIVER_NAME, title, state: '' }));
}

export const SCENARIOS: Scenarios = {
  async driver({ phone, captureScreen }) {
    await phone.launchAs(DRIVER_NAME);
    await phone.openTab(t('tabs.Documents'));
    await phone.waitForText(t('documents.needsAttention'));
    await captureScreen('list');
    await phone.pressButton(t('documents.type.tdg'));
    await phone.waitForText(t('documents.file.savedOffline'));
    await captureScreen('detail');
    await phone.pressButton(t('common.edit'));
    await phone.waitForText(t('documents.form.expiresOn'));
    await captureScreen('edit');
    await phone.setSwitch('airplaneMode', true);
    await phone.waitForText(t('status.offlineForm'));
    await captureScreen('edit-offline');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('documents.detail.validUntil', { date: '' }));
    await phone.waitForText(t('documents.file.unavailable'));
    await captureScreen('replaced-offline');
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('common.back'));

    await phone.pressButton(t('documents.replaceNamed', { title: t('documents.type.whmis') }));
    await phone.pressButton(t('documents.form.save'));
    await choosePdf(phone, 'Not a PDF');
    await phone.waitForText(t('documents.file.unsupported'));
    await captureScreen('form-errors');
    await phone.pressButton(t('photos.camera'));
    await phone.pressButton(t('documents.form.expiresOn'));
    await phone.fillField('Picker value', '2028-01-08');
    await phone.pressButton(/^OK$/);
    await captureScreen('form');
    await phone.pressButton(t('documents.form.save'));
    await phone.waitForText(t('status.syncState.local'));
    await captureScreen('list-offline');
    await phone.pressButton(t('documents.type.whmis'));
    await phone.pressButton(t('documents.detail.delete'));
    await captureScreen('delete-confirmation');
  },

  async loading({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.pressButton(t('dashboard.documentsExpiring'));
    await phone.waitForText(t('documents.needsAttention'));
    await phone.setSwitch('stalledQueries', true);
    await phone.pressButton(DRIVER_NAME, { exact: true });
    await captureScreen('list-loading');
    await phone.pressButton(t('common.back'));
    await pressComplianceCell(phone, 'whmis');
    await captureScreen('detail-loading');
    await phone.pressButton(t('common.back'));
    await pressComplianceCell(phone, 'cfa');
    await captureScreen('form-loading');
  },

  async newDriver({ phone, captureScreen, demo, server }) {
    const driver = await seedInvitedMember(demo.dependencies, demo.broker, 'driver', 'Zoe Arsenault');
    await requestDocuments(demo.dependencies, demo.broker, [driver.userId]);
    await phone.launchAs('Zoe Arsenault');
    await phone.openTab(t('tabs.Documents'));
    await phone.waitForText(t('documents.reminder.received'));
    await captureScreen('list-empty');
    await openUnknownRecord(phone, 'doc_expiry');
    await phone.waitForText(t('documents.detail.missingTitle'));
    await captureScreen('detail-missing');
    await phone.pressButton(t('documents.detail.seeAll'));
    const url = `/dev/organisations/${driver.orgId}/subscription`;
    await server.app.inject({ method: 'PUT', url, payload: { subscriptionStatus: 'canceled' } });
    await phone.pressButton(t('documents.addAnother'));
    await choosePdf(phone, '%PDF-1.7');
    await phone.waitForText(t('documents.file.openPdf'));
    await captureScreen('form-read-only');
  },

  async broker({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.pressButton(t('dashboard.documentsExpiring'));
    await phone.waitForText(t('documents.needsAttention'));
    await captureScreen('compliance');
    await phone.pressButton(t('documents.reminder.remind'));
    await captureScreen('remind-confirmation');
    await phone.pressButton(t('common.cancel'));
    await pressComplianceCell(phone, 'whmis');
    await phone.page.getByLabel(t('photos.open', { number: 1 })).waitFor();
    await captureScreen('broker-detail');
    await phone.pressButton(t('documents.reminder.remind'));
    await waitForToastToClose(phone, t('documents.reminder.sent', { count: 1 }));
    await phone.pressButton(t('common.back'));
    await phone.pressButton(DRIVER_NAME, { exact: true });
    await phone.waitForText(t('documents.reminder.lastSent', { time: '' }));
    await captureScreen('driver-documents');
    await phone.pressButton(t('common.back'));
    await phone.fillField(t('common.search'), 'nobody');
    await captureScreen('compliance-no-results');
    await phone.pressButton(t('common.showAll'));
    await phone.pressButton(t('documents.compliance.filter.truck'), { exact: true });
    await captureScreen('compliance-trucks');
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton(t('common.unit', { unitNumber: '209' }), { exact: true });
    await phone.waitForText(t('documents.type.safety_inspection'));
    await captureScreen('truck-documents-offline');
  },

  async longContent({ phone, captureScreen, demo }) {
    await seedInvitedMember(demo.dependencies, demo.broker, 'driver', LONG_NAME);
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.pressButton(t('dashboard.documentsExpiring'));
    await phone.fillField(t('common.search'), 'marie');
    await phone.waitForText(LONG_NAME);
    await captureScreen('compliance-long-name');
    await phone.pressButton(LONG_NAME);
    await phone.page.route('**/api/document-requests', () => undefined);
    await phone.pressButton(t('documents.reminder.send'));
    await captureScreen('reminder-submitting');
  },

  async newBroker({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.pressButton(t('dashboard.documentsExpiring'));
    await phone.waitForText(t('documents.compliance.emptyTitle'));
    await captureScreen('compliance-empty');
  },
};
