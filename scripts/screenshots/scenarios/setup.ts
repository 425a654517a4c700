import type { InviteRecord } from '@fuel-fleet/domain/invites';
import { buildDemoEmail, DEMO_PASSWORD } from '../../../apps/server/dev/seed/demo-data.ts';
import { t } from '../language.ts';
import type { ScenarioContext, Scenarios } from '../scenario.ts';

const BROKER_NAME = 'Rita Novak';
const DRIVER_NAME = 'Zoe Arsenault';

async function signUpBroker({ phone, captureScreen }: ScenarioContext): Promise<void> {
  await phone.launchApp();
  await phone.pressButton(t('accounts.welcome.runFleet'));
  await phone.fillField(t('accounts.fields.organisationName'), 'Novak Fuels');
  await phone.fillField(t('accounts.fields.fullName'), BROKER_NAME);
  await phone.fillField(t('accounts.fields.email'), buildDemoEmail(BROKER_NAME));
  await phone.fillField(t('accounts.fields.password'), DEMO_PASSWORD);
  await phone.pressButton(t('accounts.signUp.fleetSubmit'));
  await phone.waitForText(t('dashboard.setup.truck.title'));
  await captureScreen('checklist');
}

async function addFirstRoute({ phone, captureScreen }: ScenarioContext): Promise<void> {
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
  await phone.fillField(t('fleet.record.name'), 'Dixie Road');
  await phone.fillField(t('fleet.record.city'), 'Brampton');
  await phone.fillField(t('fleet.record.company.newName'), 'Lakeshore Fuels');
  await captureScreen('station-form');
  await phone.pressButton(t('common.save'), { exact: true });
  await phone.pressButton(t('dashboard.setup.rate.title'));
  await phone.fillField(t('fleet.rates.amount.per_load'), '285');
  await captureScreen('rate-form');
  await phone.pressButton(t('fleet.rates.rate.save'));
}

async function inviteDriver({ phone, captureScreen, server }: ScenarioContext): Promise<void> {
  await phone.pressButton(t('dashboard.setup.driver.title'));
  await phone.fillField(t('fleet.invite.label'), DRIVER_NAME);
  await captureScreen('invite-form');
  const inviteResponse = phone.page.waitForResponse('**/api/invites');
  await phone.pressButton(t('fleet.invite.create'));
  const { code: inviteCode } = (await (await inviteResponse).json()) as InviteRecord;
  await phone.pressButton(t('common.back'), { exact: true });
  await phone.locateText(t('dashboard.setup.pendingInvites', { count: 1 })).scrollIntoViewIfNeeded();
  await captureScreen('checklist-waiting');
  await phone.pressButton(t('dashboard.setup.driver.title'));
  await phone.waitForText(t('fleet.invite.pending'));
  await captureScreen('pending-invites');
  await phone.pressButton(DRIVER_NAME);
  const payload = { fullName: DRIVER_NAME, email: buildDemoEmail(DRIVER_NAME), password: DEMO_PASSWORD, inviteCode };
  await server.app.inject({ method: 'POST', url: '/auth/sign-up', payload });
  await phone.waitForText(t('fleet.invite.openProfile'));
  await captureScreen('invite-used');
}

async function logFirstLoad({ phone }: ScenarioContext): Promise<void> {
  await phone.launchAs(DRIVER_NAME);
  await phone.pressButton(t('loads.newLoad'));
  await phone.pressButton(t('loads.choose.terminal'));
  await phone.pressButton('Oakville');
  await phone.pressButton(t('loads.choose.station'));
  await phone.pressButton('Dixie Road');
  await phone.fillField(t('loads.bolNumber'), 'BL-30931');
  await phone.fillField(t('loads.litres'), '48200');
  await phone.pressButton(t('loads.form.save'));
  await phone.waitForText(t('status.syncState.synced'), { exact: true });
}

async function approveFirstLoad({ phone, captureScreen }: ScenarioContext): Promise<void> {
  await phone.launchAs(BROKER_NAME);
  await phone.waitForText(t('dashboard.allReady'));
  await captureScreen('first-load-waiting');
  await phone.pressButton(t('dashboard.loadsToApprove'));
  await phone.pressButton('Dixie Road');
  await phone.pressButton(t('approvals.review.approve'), { exact: true });
  await phone.waitForText(t('approvals.emptyTitle'));
  await phone.pressButton(t('common.back'), { exact: true });
  await phone.waitForText(t('dashboard.unpriced', { count: 1 }));
  await captureScreen('first-load-approved');
  await phone.pressButton(t('dashboard.income'));
  await phone.waitForText(t('insights.breakdown.drivers'));
  await captureScreen('first-insights');
}

export const SCENARIOS: Scenarios = {
  async firstLoad(context) {
    await signUpBroker(context);
    await addFirstRoute(context);
    await inviteDriver(context);
    await logFirstLoad(context);
    await approveFirstLoad(context);
  },
};
