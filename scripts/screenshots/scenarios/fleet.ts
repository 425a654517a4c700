import { DEMO_BROKER_NAME } from '../../../apps/server/dev/seed/demo-data.ts';
import { t } from '../language.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import type { Scenarios } from '../scenario.ts';

async function openFleetTab(phone: PreviewPhone): Promise<void> {
  await phone.launchAs(DEMO_BROKER_NAME);
  await phone.openTab(t('tabs.Fleet'));
}

export const SCENARIOS: Scenarios = {
  async records({ phone, captureScreen }) {
    await openFleetTab(phone);
    await phone.waitForText('Ali Hassan');
    await captureScreen('drivers');
    await phone.fillField(t('fleet.search'), 'oak');
    await captureScreen('search');
    await phone.fillField(t('fleet.search'), 'Sarnia');
    await captureScreen('no-results');
    await phone.pressButton(t('common.showAll'));
    await phone.pressButton(/^Stations/);
    await captureScreen('stations');
    await phone.pressButton('Appleby Line');
    await captureScreen('station-form');
    await phone.pressButton(t('common.delete'));
    await phone.pressButton(t('fleet.record.deleteConfirm'));
    await phone.waitForText('is in use');
    await captureScreen('station-in-use');
    await phone.pressButton(t('fleet.record.archiveInstead'));
    await phone.pressButton(/^Trucks/);
    await phone.pressButton('Unit 203');
    await phone.setSwitch('airplaneMode', true);
    await phone.fillField(t('fleet.record.capacity'), '58.000');
    await phone.pressButton(t('common.save'));
    await captureScreen('truck-form-offline');
  },

  async members({ phone, captureScreen }) {
    await openFleetTab(phone);
    await phone.pressButton('Ali Hassan');
    await phone.waitForText(t('fleet.member.deactivate.driver'));
    await captureScreen('member');
    await phone.pressButton(t('fleet.member.editTitle'));
    await captureScreen('member-form');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('fleet.tax.changeDriverSettings'));
    await captureScreen('driver-tax-form');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('fleet.member.deactivate.driver'));
    await captureScreen('deactivation');
    await phone.pressButton(t('fleet.member.deactivateConfirm'), { exact: true });
    await phone.waitForText(t('fleet.member.reactivate'));
    await captureScreen('member-deactivated');
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('fleet.segment.driver.add'));
    await phone.fillField(t('fleet.invite.label'), 'Zoe Arsenault');
    await captureScreen('invite-form');
    await phone.pressButton(t('fleet.invite.create'));
    await phone.waitForText(t('fleet.invite.share'));
    await captureScreen('invite');
  },

  async empty({ phone, captureScreen, server }) {
    const { user } = await phone.launchAsNewBroker();
    await phone.openTab(t('tabs.Fleet'));
    await phone.waitForText(t('fleet.segment.driver.emptyTitle'));
    await captureScreen('empty');
    await phone.pressButton(t('fleet.tax.title'));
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

  async setup({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.pressButton(t('dashboard.setup.truck.title'));
    await phone.fillField(t('fleet.record.unitNumber'), '101');
    await phone.fillField(t('fleet.record.plate'), 'PA 48213');
    await phone.fillField(t('fleet.record.capacity'), '58 000');
    const requestRelease = Promise.withResolvers<void>();
    await phone.page.route('**/api/trucks', (route) => requestRelease.promise.then(() => route.continue()));
    await phone.pressButton(t('common.save'), { exact: true });
    await captureScreen('truck-form-submitting');
    requestRelease.resolve();
    await phone.pressButton(t('dashboard.setup.terminal.title'));
    await phone.fillField(t('fleet.record.name'), 'Oakville');
    await phone.fillField(t('fleet.record.city'), 'Oakville');
    await phone.fillField(t('fleet.record.zone.newName'), 'GTA West');
    await phone.pressButton(t('common.save'), { exact: true });
    await phone.pressButton(t('dashboard.setup.station.title'));
    await phone.fillField(t('fleet.record.name'), 'Chinguacousy Road');
    await phone.fillField(t('fleet.record.city'), 'Brampton');
    await phone.fillField(t('fleet.record.company.newName'), 'Lakeshore Fuels');
    await captureScreen('first-station-form');
    await phone.pressButton(t('common.save'), { exact: true });
    await phone.pressButton(t('dashboard.setup.rate.title'));
    await phone.waitForText('Brampton');
    await captureScreen('first-route');
    await phone.pressButton(': not set');
    await phone.page.getByRole('textbox').first().fill('285');
    await phone.pressButton(t('fleet.rates.rate.save'));
    await phone.pressButton(t('common.back'));
    await phone.waitForText('4 of 5 steps done');
    await captureScreen('checklist-last-step');
  },
};
