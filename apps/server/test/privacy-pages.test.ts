import { expect, test } from 'vitest';
import { buildWrongCode, readMagicLink } from '../../../test/support/magic-links.ts';
import { buildEmail, createFleet, signUpBroker } from '../../../test/support/test-fleet.ts';
import { isSessionValid } from '../../../test/support/test-sessions.ts';
import { listTablesContaining } from './support/database-contents.ts';
import { createTestBrowser } from './support/test-browser.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer({ logLevel: 'silent' });
const browser = await createTestBrowser();

async function submitForm(page, name = '') {
  await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name }).click()]);
}

async function submitField(page, label, text) {
  await page.getByLabel(label).fill(text);
  await submitForm(page);
}

async function submitEmail(email) {
  const page = await browser.openPage(`${server.url}/delete-account`);
  await submitField(page, 'E-mail', email);
  return page;
}

async function submitEmailAndCode(email) {
  const page = await submitEmail(email);
  await submitField(page, 'Code from the e-mail', (await readMagicLink(server, email)).emailCode);
  return page;
}

function readPageText(page) {
  return page.getByRole('main').innerText();
}

test('the privacy notice needs no sign-in', async () => {
  const page = await browser.openPage(`${server.url}/privacy`);

  expect(await page.getByRole('heading').allInnerTexts()).toContain('What leaves Canada');
});

test('a driver deletes their account', async () => {
  const { driver } = await createFleet(server);
  const page = await submitEmailAndCode(driver.user.email);

  await submitForm(page);

  expect(await readPageText(page)).toContain('Your account is deleted');
  expect(await listTablesContaining(server, driver.user.email)).toEqual([]);
});

test('a deactivated driver deletes the account at their former fleet and keeps the current one', async () => {
  const { broker, driver } = await createFleet(server);
  const { id, email } = driver.user;
  await broker.fetchBody('POST', `/users/${id}/deactivate`);
  const currentAccount = await signUpBroker(server, { email, organisationName: 'Tremblay Transport' });
  const page = await submitEmailAndCode(email);

  await submitForm(page, 'Delete my account at Sandhu Petroleum');

  expect(await broker.pullRecords('user')).toContainEqual(expect.objectContaining({ id, isErased: true }));
  expect(await isSessionValid(currentAccount)).toBe(true);
});

test('the token in the page gives no access to the API', async () => {
  const { driver } = await createFleet(server);
  const page = await submitEmailAndCode(driver.user.email);

  driver.session.accessToken = await page.locator('[name=accessToken]').inputValue();

  expect((await driver.sendRequest('GET', '/sync/changes')).body.code).toBe('UNAUTHENTICATED');
});

test('the access token of a phone does not replace the e-mailed code', async () => {
  const { driver } = await createFleet(server);

  await driver.sendRequest('POST', '/delete-account/confirm', { accessToken: driver.session.accessToken });

  expect(await isSessionValid(driver)).toBe(true);
});

test('the confirmation says what the fleet keeps before anything is deleted', async () => {
  const { driver } = await createFleet(server);

  const page = await submitEmailAndCode(driver.user.email);

  expect(await readPageText(page)).toContain('TDG, WHMIS and CFA training cards');
  expect(await isSessionValid(driver)).toBe(true);
});

test('the last broker deletes the fleet by typing its name', async () => {
  const { broker, orgId } = await createFleet(server);
  const page = await submitEmailAndCode(broker.user.email);

  await submitField(page, 'Type the fleet’s name', 'Sandhu Petroleum');

  expect(await readPageText(page)).toContain('Your fleet is deleted');
  expect(await listTablesContaining(server, orgId)).toEqual([]);
});

test('a wrong fleet name deletes nothing', async () => {
  const broker = await signUpBroker(server);
  const page = await submitEmailAndCode(broker.user.email);

  await submitField(page, 'Type the fleet’s name', 'Novak Fuels');

  expect(await readPageText(page)).toContain('That isn’t this fleet’s name.');
  expect(await isSessionValid(broker)).toBe(true);
});

test('markup in a fleet name appears as text', async () => {
  const { user } = await signUpBroker(server, { organisationName: '<b>A & B</b>' });

  expect(await readPageText(await submitEmailAndCode(user.email))).toContain('<b>A & B</b>');
});

test('a wrong code gets a field error', async () => {
  const { email } = (await signUpBroker(server)).user;
  const page = await submitEmail(email);

  await submitField(page, 'Code from the e-mail', buildWrongCode((await readMagicLink(server, email)).emailCode));

  expect(await readPageText(page)).toContain('That code is wrong or has expired.');
});

test.each([
  ['marc', 'Enter the e-mail address that you sign in with.'],
  ['marc@mail.invalid', 'The e-mail couldn’t be sent.'],
])('the address %s stays in its field with an error', async (email, expectedError) => {
  const page = await submitEmail(email);

  expect(await readPageText(page)).toContain(expectedError);
  expect(await page.getByLabel('E-mail').inputValue()).toBe(email);
});

test('an address without an account learns that only after its code', async () => {
  const page = await submitEmailAndCode(buildEmail());

  expect(await readPageText(page)).toContain('No account uses this e-mail address.');
});

test('a confirmation page expires after 15 minutes', async () => {
  const { driver } = await createFleet(server);
  const page = await submitEmailAndCode(driver.user.email);
  server.clock.setNow('2027-01-08T15:15:01.000Z');

  await submitForm(page);

  expect(await readPageText(page)).toContain('That page has expired');
  expect(await listTablesContaining(server, driver.user.email)).toEqual(['users']);
});
