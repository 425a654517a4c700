import { randomUUID } from 'node:crypto';
import { userEvent } from '@testing-library/react-native/pure';
import { fillField, pressText, screen, server } from '../../apps/mobile/test/support/render-app.tsx';
import { openApprovals, openLoad, pressLabel, runBeforeRequest } from '../support/load-screens.ts';
import { addDocument } from '../support/test-documents.ts';
import { approveLoad, createFleet, inviteMember, setRate, submitLoad } from '../support/test-fleet.ts';

let fleet;

beforeEach(async () => {
  fleet = await createFleet(server);
});

/** Submits BL-100 and opens its review. */
async function reviewLoad(fields = {}) {
  await submitLoad(fleet, { bolNumber: 'BL-100', ...fields });
  const device = await openApprovals(fleet);
  await openLoad('BL-100');
  return device;
}

async function rejectOpenLoad() {
  await pressText('Reject');
  await pressText('Wrong terminal or station');
  await pressText('Reject load');
}

test('an approval advances to the next load', async () => {
  await setRate(fleet);
  await submitLoad(fleet, { bolNumber: 'BL-200', loadedAt: '2027-01-08T14:00:00Z' });
  await reviewLoad();
  await screen.findByText('Skip');

  await pressText('Approve');

  await screen.findByText('BL-200');
  expect(screen.getByText('Review · 2 of 2')).toBeOnTheScreen();
});

describe('after an approval', () => {
  const DOUBLE_TAP_TIMEOUT_MS = 400;
  const { setTimeout: setRealTimeout } = globalThis;

  async function approveFirstOfTwoLoads() {
    await setRate(fleet);
    await submitLoad(fleet, { bolNumber: 'BL-200', loadedAt: '2027-01-08T14:00:00Z' });
    await reviewLoad();
    await screen.findByText('Skip');
    await pressText('Approve');
    await screen.findByText('BL-200');
  }

  afterEach(() => {
    globalThis.setTimeout = setRealTimeout;
  });

  test('a second tap within the double-tap timeout does not approve the next load', async () => {
    // Only that timer is disabled, because Jest's fake timers would also stop the network and database I/O.
    globalThis.setTimeout = (callback, delayMs, ...callbackArguments) =>
      setRealTimeout(delayMs === DOUBLE_TAP_TIMEOUT_MS ? () => undefined : callback, delayMs, ...callbackArguments);
    await approveFirstOfTwoLoads();

    // `fireEvent` would call the `onPress` prop of `Button` even while the button is busy.
    await userEvent.press(screen.getByText('Approve'));

    await rejectOpenLoad();
    await screen.findByText('All caught up');
    expect(await fleet.driver.pullRecords('load')).toContainEqual(
      expect.objectContaining({ bolNumber: 'BL-200', status: 'rejected' }),
    );
  });

  test('a tap after the double-tap timeout approves the next load', async () => {
    await approveFirstOfTwoLoads();
    await screen.findByRole('button', { name: 'Approve', busy: false });

    await userEvent.press(screen.getByText('Approve'));

    await screen.findByText('All caught up');
    expect(await fleet.driver.pullRecords('load')).toMatchObject([{ status: 'approved' }, { status: 'approved' }]);
  });
});

describe('a driver’s expired document', () => {
  beforeEach(async () => {
    await setRate(fleet);
    await addDocument(fleet.driver, { expiresOn: '2027-01-02' });
  });

  test('marks the load in the list', async () => {
    await submitLoad(fleet);

    await openApprovals(fleet);

    expect(await screen.findByText('Doc expired')).toBeOnTheScreen();
  });

  test('is named in the review', async () => {
    await reviewLoad();

    expect(await screen.findByText('Medical, valid until Jan 2')).toBeOnTheScreen();
  });
});

test('Skip advances without a decision', async () => {
  await setRate(fleet);
  await submitLoad(fleet, { bolNumber: 'BL-200', loadedAt: '2027-01-08T14:00:00Z' });
  await reviewLoad();
  await screen.findByText('Approve');

  await pressText('Skip');

  await screen.findByText('BL-200');
  expect(await fleet.driver.pullRecords('load')).toMatchObject([{ status: 'submitted' }, { status: 'submitted' }]);
});

test('a common reason rejects the load', async () => {
  await reviewLoad();

  await rejectOpenLoad();

  await screen.findByText('All caught up');
  expect(await fleet.driver.pullRecords('load')).toMatchObject([
    { status: 'rejected', rejectReason: 'Wrong terminal or station' },
  ]);
});

test('a rate that changes during the approval shows the new pay for another review', async () => {
  await setRate(fleet);
  const device = await reviewLoad();
  runBeforeRequest(device, '/approve', () => setRate(fleet, { amount: '300.00' }));

  await pressText('Approve');

  await screen.findByText('Load changed, review again');
  expect(await screen.findByLabelText('Driver pay: $300.00')).toBeOnTheScreen();
});

test('a missing rate is set in the rate form, which returns to the review', async () => {
  await reviewLoad();
  await screen.findByText('Set a rate first');

  await pressText('Set rate');
  await pressText('Per load');
  await fillField('Dollars per load', '275');
  await pressText('Save rate');

  expect(await screen.findByLabelText('Driver pay: $275.00')).toBeOnTheScreen();
});

test('photos that have not arrived are counted', async () => {
  await reviewLoad({ photoPaths: [`files/${randomUUID()}`, `files/${randomUUID()}`] });

  expect(await screen.findByText('2 photos are still uploading')).toBeOnTheScreen();
});

test('a duplicate that is too old to be on the phone is compared side by side', async () => {
  await setRate(fleet);
  const oldFields = { bolNumber: 'BL-100', litres: 31_000, loadedAt: '2025-03-03T15:00:00Z' };
  await approveLoad(fleet, await submitLoad(fleet, oldFields, await inviteMember(fleet.broker, 'driver')));
  await reviewLoad();

  await pressText('Same BOL as a load by Ali Hassan');

  await screen.findByText('31,000 L Diesel');
  expect(screen.getAllByText(/Differs$/).map((label) => label.props.children)).toEqual([
    'Status\u00a0· Differs',
    'Driver\u00a0· Differs',
    'Loaded\u00a0· Differs',
    'Litres\u00a0· Differs',
  ]);
});

describe('accessorials', () => {
  beforeEach(() => setRate(fleet));

  test('are approved at their default price unless declined', async () => {
    await fleet.broker.fetchBody('PUT', '/accessorial-prices', {
      waitTimeHourlyAmount: '60',
      freeWaitMinutes: 45,
      splitDropAmount: '35',
    });
    await reviewLoad({ accessorials: [{ kind: 'wait_time', minutes: 95 }, { kind: 'split_drop' }] });
    await screen.findByLabelText('Driver pay: $335.00');

    await pressLabel('Decline Split drop');
    await pressText('Approve $300.00');

    await screen.findByText('All caught up');
    expect(await fleet.driver.pullRecords('load')).toMatchObject([
      { payAmount: '300.00', accessorialAmounts: ['50.00', null] },
    ]);
  });

  test('are approved at a typed price', async () => {
    await reviewLoad({ accessorials: [{ kind: 'other', description: 'Pump-off' }] });

    await fillField('Pump-off ($)', '12,5');
    await pressText('Approve $262.50');

    await screen.findByText('All caught up');
    expect(await fleet.driver.pullRecords('load')).toMatchObject([{ payAmount: '262.50' }]);
  });

  test.each(['Back', 'Skip'])('keep a typed price when %s is cancelled', async (buttonLabel) => {
    const accessorials = [{ kind: 'split_drop' }];
    await submitLoad(fleet, { bolNumber: 'BL-200', loadedAt: '2027-01-08T14:00:00Z', accessorials });
    await reviewLoad({ accessorials });
    await fillField('Split drop ($)', '20');

    await pressLabel(buttonLabel);
    await pressText('Keep editing');

    expect(await screen.findByLabelText('Driver pay: $270.00')).toBeOnTheScreen();
  });

  test('at their default price need no confirmation to leave', async () => {
    await fleet.broker.fetchBody('PUT', '/accessorial-prices', { splitDropAmount: '35' });
    await reviewLoad({ accessorials: [{ kind: 'split_drop' }] });
    await screen.findByLabelText('Driver pay: $285.00');

    await pressLabel('Back');

    expect(await screen.findByText('Check first')).toBeOnTheScreen();
  });

  test('with a typed price need no confirmation after a rejection', async () => {
    await reviewLoad({ accessorials: [{ kind: 'split_drop' }] });
    await fillField('Split drop ($)', '20');

    await rejectOpenLoad();

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  test('without a price block the approval with a field error', async () => {
    await reviewLoad({ accessorials: [{ kind: 'split_drop' }] });

    await pressText('Approve $250.00');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  test('keep a typed price when the default prices arrive late', async () => {
    await fleet.broker.fetchBody('PUT', '/accessorial-prices', { waitTimeHourlyAmount: '60', splitDropAmount: '35' });
    await submitLoad(fleet, {
      bolNumber: 'BL-100',
      accessorials: [{ kind: 'wait_time', minutes: 60 }, { kind: 'split_drop' }],
    });
    const device = await openApprovals(fleet);
    const typing = Promise.withResolvers();
    runBeforeRequest(device, '/accessorial-prices', () => typing.promise);
    await openLoad('BL-100');

    await fillField('Split drop ($)', '20');
    typing.resolve();

    expect(await screen.findByLabelText('Driver pay: $330.00')).toBeOnTheScreen();
  });

  test('take a default price that is set during the review', async () => {
    await reviewLoad({ accessorials: [{ kind: 'split_drop' }] });

    await pressText('Default prices');
    await screen.findByText('Save');
    await fillField('Split drop ($)', '40');
    await pressText('Save');

    expect(await screen.findByLabelText('Driver pay: $290.00')).toBeOnTheScreen();
  });
});
