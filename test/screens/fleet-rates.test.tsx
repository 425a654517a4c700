import {
  fillField,
  fireEvent,
  openTab,
  pickDateTime,
  pressButton,
  pressText,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import { approveLoad, createFleet, setRate, signUpBroker, submitLoad } from '../support/test-fleet.ts';

async function openRates(broker) {
  await renderApp(broker);
  await openTab('Fleet');
  await pressButton('Rates');
}

async function openRateForm(broker) {
  await openRates(broker);
  await pressButton(/^Oakville to Dixie & Derry/);
}

test('a fleet without sites is told what to add', async () => {
  await openRates(await signUpBroker(server));

  expect(await screen.findByText('Add terminals and stations to set rates')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add terminal' })).toBeOnTheScreen();
});

test('"Not set" leaves out a station whose rate is 0', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet, { amount: '0' });
  await fleet.broker.fetchBody('POST', '/stations', { ...fleet.station, name: 'Mapleview' });
  await openRates(fleet.broker);
  await screen.findByText('Dixie & Derry');

  await pressButton('Not set · 1');

  await waitFor(() => expect(screen.queryByText('Dixie & Derry')).not.toBeOnTheScreen());
  expect(screen.getByText('Mapleview')).toBeOnTheScreen();
});

test('a search finds a station by its city', async () => {
  const { broker, station } = await createFleet(server);
  await broker.fetchBody('POST', '/stations', { ...station, name: 'Mapleview', city: 'Barrie' });
  await openRates(broker);
  await screen.findByText('Dixie & Derry');

  await fillField('Search 2 stations', 'barrie');

  await waitFor(() => expect(screen.queryByText('Dixie & Derry')).not.toBeOnTheScreen());
  expect(screen.getByText('Mapleview')).toBeOnTheScreen();
});

test('an archived station stays in the matrix while its loads wait for a rate', async () => {
  const fleet = await createFleet(server);
  await submitLoad(fleet);
  await submitLoad(fleet);
  await fleet.broker.fetchBody('POST', `/stations/${fleet.station.id}/archive`);

  await openRates(fleet.broker);

  expect(await screen.findByText('2 loads wait')).toBeOnTheScreen();
});

test('a matrix of 400 stations and 6 terminals mounts under a tenth of its cells', async () => {
  const { broker, station, terminal } = await createFleet(server);
  for (let index = 1; index < 400; index += 1) {
    await broker.fetchBody('POST', '/stations', { ...station, name: `Station ${index}` });
  }
  for (let index = 1; index < 6; index += 1) {
    await broker.fetchBody('POST', '/terminals', { ...terminal, name: `Terminal ${index}` });
  }

  await openRates(broker);

  await screen.findByText('Not set · 2400');
  expect((await screen.findAllByLabelText(/: not set$/)).length).toBeLessThan(240);
});

test('the example pay follows the typed rate and deduction', async () => {
  await openRateForm((await createFleet(server)).broker);

  await pressText('Per litre');
  await fillField('Dollars per litre', '0.0055');
  await pressButton('Deduction');
  await fillField('Line 1, dollars deducted', '12.50');

  expect(await screen.findByLabelText('Driver pay: $262.50')).toBeOnTheScreen();
});

test('a mistyped rate is corrected for the earlier loads that await approval', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet, { amount: '2500' });
  const load = await submitLoad(fleet, { loadedAt: '2027-01-05T15:00:00Z' });
  await openRateForm(fleet.broker);

  await fillField('Dollars per load', '250');
  await fireEvent(screen.getByLabelText('1 earlier load awaits approval'), 'valueChange', true);
  await pressButton('Save rate');

  await screen.findByText('Rate saved');
  expect((await approveLoad(fleet, load)).payAmount).toBe('250.00');
});

test('a rate with a future date leaves the current one in the matrix', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);
  await openRateForm(fleet.broker);

  await fillField('Dollars per load', '275');
  await pressText('Applies from');
  await pickDateTime('2027-02-01');
  await pressButton('Save rate');

  await screen.findByRole('button', { name: 'Oakville to Dixie & Derry: $250 per load' });
  expect(await fleet.broker.pullRecords('rate')).toMatchObject([
    { amount: '250.00' },
    { amount: '275', effectiveFrom: '2027-02-01' },
  ]);
});

test('removing the current version restores the previous rate', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);
  await setRate(fleet, { amount: '2750' });
  await openRateForm(fleet.broker);

  await pressButton('Remove the rate of $2,750.00 per load');
  await pressButton('Remove rate');

  expect(await screen.findByRole('button', { name: 'Oakville to Dixie & Derry: $250 per load' })).toBeOnTheScreen();
});
