import { afterAll, expect, test } from 'vitest';
import { DEMO_MECHANIC_NAME } from '../../apps/server/dev/seed/demo-conversations.ts';
import { DEMO_BROKER_NAME } from '../../apps/server/dev/seed/demo-data.ts';
import { createPreviewEnvironment } from '../../scripts/screenshots/preview-environment.ts';
import { openPreviewPhone } from '../../scripts/screenshots/preview-phone.ts';
import { buildEmail, TEST_PASSWORD } from '../support/test-fleet.ts';

const FLOW_OPTIONS = { timeout: 300_000 };

const environment = await createPreviewEnvironment();
afterAll(() => environment[Symbol.asyncDispose]());

async function openPhone(deployment) {
  const phone = await openPreviewPhone(environment.browser, deployment);
  phone.page.setDefaultTimeout(60_000);
  return phone;
}

async function submitForm(phone, fields, submitLabel = /^Save$/) {
  for (const [label, text] of Object.entries(fields)) {
    await phone.fillField(label, text);
  }
  await phone.pressButton(submitLabel);
}

async function signUp(phone, entryLabel, fields, submitLabel) {
  await phone.launchApp();
  await phone.pressButton(entryLabel);
  await submitForm(phone, { ...fields, 'E-mail': buildEmail(), Password: TEST_PASSWORD }, submitLabel);
}

/** Returns the code of a driver's invite. */
async function setUpFleet(broker) {
  await broker.openTab('Fleet');
  await broker.pressButton(/^Trucks/);
  await broker.pressButton('Add truck');
  await submitForm(broker, { 'Unit number': '214', 'Licence plate': 'PA 41207', 'Capacity in litres': '58,000' });
  await broker.pressButton(/^Terminals/);
  await broker.pressButton('Add terminal');
  await submitForm(broker, { Name: 'Oakville', City: 'Halton', 'New zone’s name': 'GTA West' });
  await broker.pressButton(/^Stations/);
  await broker.pressButton('Add station');
  await submitForm(broker, { Name: 'Dixie & Derry', City: 'Mississauga', 'New company’s name': 'Lakeshore Fuels' });

  await broker.pressButton(/^Rates$/);
  await broker.pressButton('Oakville to Dixie & Derry');
  await broker.locateText('Per litre').click();
  await submitForm(broker, { 'Dollars per litre': '0.05' }, 'Save rate');
  await broker.pressButton(/^Back$/);

  await broker.pressButton(/^Drivers/);
  await broker.pressButton('Invite driver');
  await broker.pressButton('Create invite');
  return broker.locateText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText();
}

async function logLoadWithTwoPhotos(driver) {
  await driver.pressButton('New load');
  await driver.pressButton('Choose a terminal');
  await driver.pressButton('Oakville');
  await driver.pressButton('Choose a station');
  await driver.pressButton('Dixie & Derry');
  for (const photoNumber of [1, 2]) {
    await driver.pressButton('Camera');
    await driver.page.getByLabel(`Open photo ${photoNumber}`).waitFor();
  }
  await submitForm(driver, { 'BOL number': 'BL-20931', Litres: '30 000' }, 'Save load');
  await driver.waitForText('Local');
}

test('a load that a new driver logs offline is synced, approved by a new broker, and paid', FLOW_OPTIONS, async () => {
  await using deployment = await environment.startDeployment();
  const broker = await openPhone(deployment);
  const driver = await openPhone(deployment);
  await signUp(broker, 'I run a fleet', { 'Fleet name': 'Novak Fuels', 'Full name': 'Rita Novak' }, 'Start free trial');
  const inviteCode = await setUpFleet(broker);
  await broker.pressButton(/^Back$/);
  await broker.openTab('Dashboard');
  await signUp(
    driver,
    'I have an invite code',
    { 'Invite code': inviteCode, 'Full name': 'Zoe Arsenault' },
    'Join fleet',
  );
  await driver.waitForText('No loads yet');

  await driver.setSwitch('airplaneMode', true);
  await logLoadWithTwoPhotos(driver);
  await driver.launchApp();
  await driver.waitForText('Local');
  await driver.setSwitch('airplaneMode', false);
  await driver.waitForText('Synced');

  await broker.pressButton('Loads to approve: 1');
  await broker.pressButton('BL-20931');
  await broker.pressButton('Open photo 1');
  await broker.pressButton('Next photo');
  await broker.page.getByRole('img', { name: 'Photo 2 of 2' }).first().waitFor();
  await broker.pressButton(/^Back$/);
  await broker.pressButton(/^Approve$/);

  await driver.openTab('Pay');
  await expect.poll(() => driver.page.getByLabel('Total: $1,500.00', { exact: true }).count()).toBe(1);
  await Promise.all([broker.page.close(), driver.page.close()]);
});

test('a message from a mechanic reaches the conversation list of the broker', FLOW_OPTIONS, async () => {
  await using deployment = await environment.startDeployment();
  const broker = await openPhone(deployment);
  const mechanic = await openPhone(deployment);
  await broker.launchAs(DEMO_BROKER_NAME);
  await broker.openTab('Chat');
  await mechanic.launchAs(DEMO_MECHANIC_NAME);

  await mechanic.openTab('Chat');
  await mechanic.pressButton(DEMO_BROKER_NAME);
  await submitForm(mechanic, { Message: 'Unit 214 is ready.' }, /^Send$/);

  await expect.poll(() => broker.locateText('Unit 214 is ready.').count()).toBe(1);
  await Promise.all([broker.page.close(), mechanic.page.close()]);
});
