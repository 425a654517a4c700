import { openTab, pressText, renderApp, screen, server } from '../../apps/mobile/test/support/render-app.tsx';
import { approveLoadOn, createRatedFleet, registerForHst } from '../support/test-payroll.ts';

test('check 7: a subtotal of 1,000.00 for an HST-registered driver gives HST of 130.00 and a total of 1,130.00', async () => {
  const fleet = await createRatedFleet(server, { amount: '1000.00' });
  await registerForHst(fleet);
  await approveLoadOn(fleet, '2027-01-06');
  await renderApp(fleet.broker);

  await openTab('Payroll');
  await screen.findByLabelText('Estimate for 1 driver: $1,130.00');
  await pressText('Marc Tremblay');

  expect(await screen.findByLabelText('HST 13% on $1,000.00: $130.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: $1,130.00')).toBeOnTheScreen();
});
