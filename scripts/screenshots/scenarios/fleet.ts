import { DEMO_BROKER_NAME } from '../../../apps/server/dev/seed/demo-data.ts';
import { pickItem } from '../../../apps/server/dev/seed/seed-context.ts';
import { createFleetRecord, deleteFleetRecord } from '../../../apps/server/src/modules/fleet/fleet.service.ts';
import { createInvite, revokeInvite } from '../../../apps/server/src/modules/invites/invites.service.ts';
import { t } from '../language.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import type { Scenarios } from '../scenario.ts';

async function openFleetTab(phone: PreviewPhone): Promise<void> {
  await phone.launchAs(DEMO_BROKER_NAME);
  await phone.openTab(t('tabs.Fleet'));
}

export const SCENARIOS: Scenarios = {
  async records({ phone, captureScreen, demo: { dependencies, broker, trucks } }) {
    const company = await createFleetRecord(dependencies, broker, 'company', { name: 'Acme Oil', contactEmail: null });
    await openFleetTab(phone);
    await phone.waitForText('Ali Hassan');
    await captureScreen('drivers');
    await phone.fillField(t('fleet.search'), 'oak');
    await captureScreen('search');
    await phone.fillField(t('fleet.search'), 'Sarnia');
    await captureScreen('no-results');
    await phone.pressButton(t('common.showAll'));
    await phone.pressButton(t('fleet.segment.station.title'));
    await phone.pressButton('Appleby Line');
    await captureScreen('station-form');
    await phone.pressButton(t('common.delete'));
    await captureScreen('delete-confirmation');
    await phone.pressButton(t('fleet.record.deleteConfirm'));
    await phone.waitForText(t('fleet.record.archiveInstead'));
    await captureScreen('station-in-use');
    await phone.pressButton(t('fleet.record.archiveInstead'));
    await phone.fillField(t('fleet.search'), 'Appleby');
    await phone.pressButton(t('fleet.archived'));
    await captureScreen('station-archived');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('common.clearSearch'));
    await phone.pressButton(t('fleet.segment.company.title'));
    await phone.pressButton('Acme Oil');
    await captureScreen('company-form');
    await phone.pressButton(t('fleet.record.archive'));
    await captureScreen('archive-confirmation');
    await phone.pressButton(t('common.cancel'));
    await deleteFleetRecord(dependencies, broker, company);
    await phone.waitForText(t('fleet.record.missingTitle'));
    await captureScreen('record-missing');
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('fleet.segment.zone.title'));
    await phone.pressButton(t('fleet.segment.zone.add'));
    await phone.pressButton(t('common.save'), { exact: true });
    await captureScreen('zone-form-error');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('fleet.segment.truck.title'));
    await phone.setSwitch('airplaneMode', true);
    await captureScreen('trucks-offline');
    await phone.pressButton(t('common.unit', { unitNumber: pickItem(trucks, 0).unitNumber }));
    await phone.fillField(t('fleet.record.capacity'), '58.000');
    await phone.pressButton(t('common.save'));
    await captureScreen('truck-form-offline');
  },

  async members({ phone, captureScreen, demo: { dependencies, broker } }) {
    await openFleetTab(phone);
    await phone.pressButton('Ali Hassan');
    await phone.waitForText(t('fleet.member.deactivate.driver'));
    await captureScreen('member');
    await phone.pressButton(t('fleet.member.edit'), { exact: true });
    await captureScreen('member-form');
    await phone.pressButton(t('fleet.member.zones'));
    await captureScreen('zone-picker');
    await phone.pressButton(t('common.done'), { exact: true });
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('fleet.tax.changeDriverSettings'));
    await captureScreen('driver-tax-form');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('fleet.member.deactivate.driver'));
    await captureScreen('deactivation');
    await phone.pressButton(t('fleet.member.deactivateConfirm'), { exact: true });
    await phone.locateText(t('fleet.member.deactivatedNotice')).scrollIntoViewIfNeeded();
    await captureScreen('member-deactivated');
    await phone.pressButton(t('fleet.member.reactivate'));
    await captureScreen('reactivation');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('common.back'));

    const label = 'Marie-Christine Charbonneau';
    const invite = await createInvite(dependencies, broker, { role: 'driver', label });
    await phone.pressButton(label);
    await captureScreen('invite');
    await phone.pressButton(t('fleet.invite.revoke'));
    await captureScreen('revocation');
    await phone.pressButton(t('common.cancel'));
    await revokeInvite(dependencies, broker, invite.id);
    await phone.waitForText(t('fleet.invite.endedTitle'));
    await captureScreen('invite-ended');
  },

  async empty({ phone, captureScreen, server }) {
    const { user } = await phone.launchAsNewBroker();
    await phone.openTab(t('tabs.Fleet'));
    await phone.waitForText(t('fleet.segment.driver.emptyTitle'));
    await captureScreen('empty');
    await phone.setSwitch('stalledQueries', true);
    await phone.pressButton(t('fleet.tax.title'));
    await captureScreen('tax-loading');
    await phone.setSwitch('stalledQueries', false);
    await phone.waitForText(t('fleet.tax.changeRate'));
    await captureScreen('tax');
    await phone.pressButton(t('fleet.tax.changeRate'));
    await captureScreen('tax-rate-form');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton('Novak Fuels');
    await captureScreen('organisation-form');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('fleet.rates.title'), { exact: true });
    await phone.waitForText(t('fleet.rates.emptyTitle'));
    await captureScreen('rates-empty');
    await phone.pressButton(t('fleet.segment.terminal.add'));
    const url = `/dev/organisations/${user.orgId}/subscription`;
    await server.app.inject({ method: 'PUT', url, payload: { subscriptionStatus: 'canceled' } });
    await phone.waitForText(t('status.readOnlyBroker'));
    await captureScreen('terminal-form-read-only');
  },
};
