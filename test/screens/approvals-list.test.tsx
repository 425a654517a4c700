import { pickDateTime, pressText, screen, server } from '../../apps/mobile/test/support/render-app.tsx';
import {
  fillLoadForm,
  openApprovals,
  openLoad,
  pressLabel,
  runBeforeRequest,
  uploadPhoto,
} from '../support/load-screens.ts';
import {
  buildLoad,
  createFleet,
  inviteMember,
  rejectLoad,
  setRate,
  setSubscription,
  submitLoad,
} from '../support/test-fleet.ts';

let fleet;

beforeEach(async () => {
  fleet = await createFleet(server);
  await setRate(fleet);
});

async function listApprovedBolNumbers() {
  const loads = await fleet.broker.pullRecords('load');
  return loads.filter((load) => load.status === 'approved').map((load) => load.bolNumber);
}

test('a load arrives without a refresh, and its photos open', async () => {
  await openApprovals(fleet);
  await screen.findByText('All caught up');
  const photoPaths = [await uploadPhoto(fleet.driver), await uploadPhoto(fleet.driver)];

  await submitLoad(fleet, { bolNumber: 'BL-100', photoPaths });

  await openLoad('BL-100');
  await pressLabel('Open photo 1');
  await screen.findByLabelText('Photo 1 of 2');
  await pressLabel('Next photo');
  expect(await screen.findByLabelText('Photo 2 of 2')).toBeOnTheScreen();
});

describe('a load without a rate', () => {
  beforeEach(async () => {
    const unratedFleet = await createFleet(server);
    await submitLoad(unratedFleet, { bolNumber: 'BL-100' });
    await openApprovals(unratedFleet);
  });

  test('has no control nested in its row', async () => {
    expect(await screen.findByRole('button', { name: /Rate not set/ })).not.toHaveTextContent(/Set rate/);
  });

  test('opens the rate form of its route', async () => {
    await pressLabel('Set rate for load BL-100');

    expect(await screen.findByText('Oakville → Dixie & Derry')).toBeOnTheScreen();
  });
});

describe('a read-only organisation', () => {
  beforeEach(async () => {
    await submitLoad(fleet, { bolNumber: 'BL-100' });
    await setSubscription(fleet, 'canceled');
    await openApprovals(fleet);
  });

  test('is not offered bulk approval', async () => {
    await screen.findByText('Ready');

    expect(screen.queryByText('Approve 1 load · $250.00')).not.toBeOnTheScreen();
  });

  test('is not offered a decision on a load', async () => {
    await openLoad('BL-100');

    await screen.findByLabelText('Driver pay: $250.00');
    expect(screen.queryByRole('button', { name: /^(Approve|Reject)$/ })).not.toBeOnTheScreen();
  });
});

describe('bulk approval', () => {
  test('clears 150 loads in two taps', async () => {
    await fleet.driver.fetchBody('POST', '/sync/push', {
      records: Array.from({ length: 150 }, () => buildLoad(fleet)),
    });
    await openApprovals(fleet);

    await pressText('Approve 150 loads · $37,500.00');
    await pressText('Approve');

    await screen.findByText('All caught up');
    expect(await listApprovedBolNumbers()).toHaveLength(150);
  });

  test('leaves out flagged and unselected loads', async () => {
    await submitLoad(fleet, { bolNumber: 'BL-100' });
    await submitLoad(fleet, { bolNumber: 'BL-200' });
    await submitLoad(fleet, { bolNumber: 'BL-300', accessorials: [{ kind: 'split_drop' }] });
    await openApprovals(fleet);

    await pressLabel('Select load BL-200');
    await pressText('Approve 1 load · $250.00');
    await pressText('Approve');

    await screen.findByText('Submitted · 2');
    expect(await listApprovedBolNumbers()).toEqual(['BL-100']);
  });

  test('names a load that its driver changed meanwhile', async () => {
    await submitLoad(fleet, { bolNumber: 'BL-100' });
    const load = await submitLoad(fleet, { bolNumber: 'BL-200' });
    const device = await openApprovals(fleet);
    runBeforeRequest(device, '/loads/approve', () => fleet.driver.pushRecord({ ...load, notes: 'Edited' }));

    await pressText('Approve 2 loads · $500.00');
    await pressText('Approve');

    expect(await screen.findByText('BL-200: Load changed, review again')).toBeOnTheScreen();
    expect(await listApprovedBolNumbers()).toEqual(['BL-100']);
  });

  test('says that it needs a connection when offline', async () => {
    await submitLoad(fleet);
    const device = await openApprovals(fleet);
    await pressText('Approve 1 load · $250.00');
    device.network.setAirplaneMode(true);

    await pressText('Approve');

    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  });
});

describe('the filter', () => {
  test('by driver narrows the bulk approval too', async () => {
    await submitLoad(fleet, { bolNumber: 'BL-100' });
    await submitLoad(fleet, { bolNumber: 'BL-200' }, await inviteMember(fleet.broker, 'driver'));
    await openApprovals(fleet);

    await pressText('Driver');
    await pressText('Ali Hassan');

    await screen.findByText('Approve 1 load · $250.00');
    expect(screen.queryByText(/BL-100/)).toBeNull();
  });

  test('by date leaves out earlier loads', async () => {
    await submitLoad(fleet, { bolNumber: 'BL-100', loadedAt: '2027-01-05T15:00:00Z' });
    await submitLoad(fleet, { bolNumber: 'BL-200' });
    await openApprovals(fleet);

    await pressText('Date');
    await pressText('From');
    await pickDateTime('2027-01-06');
    await pressText('Done');

    await screen.findByText('Approve 1 load · $250.00');
    expect(screen.queryByText(/BL-100/)).toBeNull();
  });

  test('by status lists rejected loads', async () => {
    await rejectLoad(fleet, await submitLoad(fleet, { bolNumber: 'BL-100' }));
    await openApprovals(fleet);

    await pressText('Submitted');
    await pressText('Rejected');

    expect(await screen.findByText(/BL-100/)).toBeOnTheScreen();
  });

  test('that matches nothing offers to show all', async () => {
    await submitLoad(fleet, { bolNumber: 'BL-100' });
    await openApprovals(fleet);

    await pressText('Flagged');
    await pressText('Show all');

    expect(await screen.findByText(/BL-100/)).toBeOnTheScreen();
  });
});

describe('a load that the broker enters', () => {
  test('reaches its driver with its photo', async () => {
    await openApprovals(fleet);
    await pressLabel('Enter a load');
    await pressText('Choose');
    await pressText('Marc Tremblay');
    await fillLoadForm();
    await pressText('Gallery');
    await screen.findByLabelText('Open photo 1');

    await pressText('Save load');

    await screen.findByText('Approve 1 load · $250.00');
    expect(await fleet.driver.pullRecords('load')).toMatchObject([
      { bolNumber: 'BL-20931', photoPaths: [expect.any(String)], missingFileIds: [] },
    ]);
  });

  test('defaults to the last truck of its driver', async () => {
    const truck = await fleet.broker.fetchBody('POST', '/trucks', {
      unitNumber: '305',
      plate: 'PA 305',
      capacityLitres: 58_000,
    });
    await submitLoad(fleet, { truckId: truck.id });
    await openApprovals(fleet);
    await pressLabel('Enter a load');
    await screen.findByText('Save load');

    await pressText('Driver');
    await pressText('Marc Tremblay');

    expect(await screen.findByText('Unit 305')).toBeOnTheScreen();
  });

  test('needs a driver', async () => {
    await openApprovals(fleet);
    await pressLabel('Enter a load');
    await fillLoadForm();

    await pressText('Save load');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });
});
