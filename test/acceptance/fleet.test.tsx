import {
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressText,
  renderApp,
  screen,
  server,
} from '../../apps/mobile/test/support/render-app.tsx';
import {
  approveLoad,
  buildEmail,
  createFleet,
  signUpBroker,
  signUpUser,
  submitLoad,
  TEST_PASSWORD,
} from '../support/test-fleet.ts';

test('check 1: a broker who creates an organisation sees empty Fleet lists, and the trial days in Billing', async () => {
  await launchApp();
  await pressButton('I run a fleet');
  await fillField('Fleet name', 'Novak Fuels');
  await fillField('Full name', 'Rita Novak');
  await fillField('E-mail', buildEmail());
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Start free trial');

  await openTab('Fleet');
  for (const title of ['Drivers', 'Companies', 'Trucks', 'Terminals', 'Stations', 'Zones', 'Mechanics']) {
    await pressButton(`${title}, 0`);
    expect(await screen.findByText(`No ${title.toLowerCase()} yet`)).toBeOnTheScreen();
  }
  await pressButton('Settings');
  await pressText('Billing');
  expect(await screen.findByLabelText('Free trial: 30 days left')).toBeOnTheScreen();
});

test('check 2: a driver who signs up with the code of an invite appears under Drivers', async () => {
  await renderApp(await signUpBroker(server));
  await openTab('Fleet');
  await pressButton('Invite driver');
  await pressButton('Create invite');
  const inviteCode = (await screen.findByText(/^[A-Z\d]{4} [A-Z\d]{4}$/)).props.children;
  await pressButton('Back');

  await signUpUser(server, { fullName: 'Ali Hassan', inviteCode });

  expect(await screen.findByRole('button', { name: 'Drivers, 1', selected: true })).toBeOnTheScreen();
  expect(await screen.findByText('Ali Hassan')).toBeOnTheScreen();
});

test('check 3: a rate of 0.05 per litre with a 10.00 add-on pays 1,510.00 for 30,000 litres', async () => {
  const fleet = await createFleet(server);
  const load = await submitLoad(fleet, { litres: 30_000 });
  await renderApp(fleet.broker);
  await openTab('Fleet');
  await pressButton('Rates');
  await pressButton('Oakville to Dixie & Derry: Set rate 1 load waits');

  await pressText('Per litre');
  await fillField('Dollars per litre', '$0,05');
  await pressButton('Add-on');
  await fillField('Line 1, add-on name', 'Toll');
  await fillField('Line 1, dollars added', '10');
  await pressButton('Save rate');

  await screen.findByRole('button', { name: 'Oakville to Dixie & Derry: 5.00¢ per L · +1' });
  expect((await approveLoad(fleet, load)).payAmount).toBe('1510.00');
});
