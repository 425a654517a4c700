import { pressButton, screen, server } from '../../apps/mobile/test/support/render-app.tsx';
import { openApprovals, openLoad } from '../support/load-screens.ts';
import { createFleet, setRate, submitLoad } from '../support/test-fleet.ts';

test('check 3: approving 30,000 litres at 0.05 a litre with a 10.00 add-on stores 1,510.00', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet, {
    basis: 'per_litre',
    amount: '0.05',
    adjustments: [{ kind: 'addon', label: 'Toll', amount: '10.00' }],
  });
  await submitLoad(fleet, { bolNumber: 'BL-100', litres: 30_000 });
  await openApprovals(fleet);
  await openLoad('BL-100');
  await screen.findByLabelText('Driver pay: $1,510.00');

  await pressButton('Approve');

  await screen.findByText('All caught up');
  expect(await fleet.driver.pullRecords('load')).toMatchObject([{ status: 'approved', payAmount: '1510.00' }]);
});
