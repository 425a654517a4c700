import { AccessibilityInfo } from 'react-native';
import {
  fillField,
  fireEvent,
  pressText,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import { PHOTO_URI } from '../../apps/mobile/test/support/test-device.ts';
import { fillNewLoad, openLoad } from '../support/load-screens.ts';
import { createFleet, inviteMember, setRate, submitLoad } from '../support/test-fleet.ts';

const DUPLICATE_WARNING = 'This BOL number is already logged';

let fleet;

beforeEach(async () => {
  fleet = await createFleet(server);
});

/** Waits for the form to close, sends the outbox, and returns the server's loads. */
async function fetchSavedLoads(device) {
  await screen.findByLabelText('Settings');
  await device.account.syncEngine.flushOutbox();
  return fleet.broker.pullRecords('load');
}

test('a load on a repeat route takes 6 taps, with its photo', async () => {
  await submitLoad(fleet, { product: 'premium' });
  const device = await renderApp(fleet.driver);

  // Four presses, and one tap to focus each of the two fields.
  await pressText('New load');
  await pressText('Oakville → Dixie & Derry');
  await fillField('BOL number', 'BL-20931');
  await fillField('Litres', '48200');
  await pressText('Camera');
  await screen.findByLabelText('Open photo 1');
  await pressText('Save load');

  expect(await fetchSavedLoads(device)).toContainEqual(
    expect.objectContaining({
      bolNumber: 'BL-20931',
      product: 'premium',
      litres: 48_200,
      photoPaths: [expect.any(String)],
    }),
  );
});

test('a double tap on Save stores one load', async () => {
  const device = await renderApp(fleet.driver);
  await fillNewLoad();
  const saveButton = screen.getByText('Save load');

  await fireEvent.press(saveButton);
  await fireEvent.press(saveButton);

  expect(await fetchSavedLoads(device)).toMatchObject([{ bolNumber: 'BL-20931', version: 1 }]);
});

test('product lines make one load with their sum and the largest product', async () => {
  const device = await renderApp(fleet.driver);
  await fillNewLoad('10 000,5');

  await pressText('Add another product');
  await fillField('Litres, product 2', '20,000');
  await pressText('Save load');

  const productLines = [
    { product: 'regular', litres: 10_000.5 },
    { product: 'premium', litres: 20_000 },
  ];
  expect(await fetchSavedLoads(device)).toMatchObject([{ product: 'premium', litres: 30_000.5, productLines }]);
});

test('claimed accessorials are saved with the load', async () => {
  const device = await renderApp(fleet.driver);
  await fillNewLoad();

  await pressText('Wait time');
  await fillField('Wait time (minutes)', '95');
  await pressText('Split drop');
  await pressText('Save load');

  expect(await fetchSavedLoads(device)).toMatchObject([
    { accessorials: [{ kind: 'wait_time', minutes: 95 }, { kind: 'split_drop' }] },
  ]);
});

test('ambiguous litres block the save with a message that names the cause', async () => {
  await renderApp(fleet.driver);
  await fillNewLoad('30.000');

  await pressText('Save load');

  expect(await screen.findByText(/could mean thousands or decimals/)).toBeOnTheScreen();
});

test('a 30-character BOL number has no line limit in the form, the list or the detail', async () => {
  const bolNumber = 'ABCDEFGHIJ0123456789ABCDEFGHIJ';
  await renderApp(fleet.driver);
  await fillNewLoad();

  await fillField('BOL number', bolNumber);
  expect(await screen.findByText(bolNumber)).not.toHaveProp('numberOfLines');
  await pressText('Save load');
  expect(await screen.findByText(new RegExp(`· ${bolNumber} ·`))).not.toHaveProp('numberOfLines');
  await openLoad(bolNumber);
  expect(await screen.findByText(bolNumber)).not.toHaveProp('numberOfLines');
});

test('a load saved offline adds its estimate to the pay awaiting approval', async () => {
  await setRate(fleet, { basis: 'per_litre', amount: '0.0055' });
  const device = await renderApp(fleet.driver);
  device.network.setAirplaneMode(true);
  await fillNewLoad('48200');

  await pressText('Save load');

  expect(await screen.findByText('+$265.10 awaiting approval')).toBeOnTheScreen();
});

describe('the pay preview', () => {
  test('applies the rate of the route', async () => {
    await setRate(fleet, { basis: 'per_litre', amount: '0.0055' });
    await renderApp(fleet.driver);

    await fillNewLoad('48200');

    expect(await screen.findByText('$265.10')).toBeOnTheScreen();
  });

  test('says "Rate not set" for a route without a rate', async () => {
    await renderApp(fleet.driver);

    await fillNewLoad();

    expect(await screen.findByText('Rate not set')).toBeOnTheScreen();
  });
});

describe('the duplicate warning', () => {
  test('appears offline for one of the driver’s own loads', async () => {
    await submitLoad(fleet, { bolNumber: 'bl-20931' });
    const device = await renderApp(fleet.driver);
    device.network.setAirplaneMode(true);
    await pressText('New load');

    await fillField('BOL number', 'BL-20931');

    expect(await screen.findByText(DUPLICATE_WARNING)).toBeOnTheScreen();
  });

  test('appears online for a load of a colleague, and still allows the save', async () => {
    await submitLoad(fleet, { bolNumber: 'BL-20931' }, await inviteMember(fleet.broker, 'driver'));
    const device = await renderApp(fleet.driver);
    await fillNewLoad();
    await screen.findByText(DUPLICATE_WARNING);

    await pressText('Save load');

    expect(await fetchSavedLoads(device)).toMatchObject([
      { reviewFlags: ['duplicate_bol'] },
      { reviewFlags: ['duplicate_bol'] },
    ]);
  });
});

describe('photos', () => {
  test('can be picked with limited photo access', async () => {
    const device = await renderApp(fleet.driver);
    device.services.permissions.requestResults.photos = 'limited';
    await pressText('New load');

    await pressText('Gallery');

    expect(await screen.findByLabelText('Open photo 1')).toBeOnTheScreen();
  });

  test('stop at five when the picker returns six', async () => {
    const device = await renderApp(fleet.driver);
    device.services.photoPicker.choosePhotos = async () => Array(6).fill(PHOTO_URI);
    await pressText('New load');

    await pressText('Gallery');

    expect(await screen.findAllByLabelText(/^Open photo/)).toHaveLength(5);
    expect(screen.queryByText(/^(Camera|Gallery)$/)).toBeNull();
  });
});

test('a blur flags invalid input, but not a field that was only focused', async () => {
  await renderApp(fleet.driver);
  await pressText('New load');

  await fireEvent(await screen.findByLabelText('Litres'), 'blur');
  await fillField('BOL number', '#');
  await fireEvent(screen.getByLabelText('BOL number'), 'blur');

  await screen.findByText('A BOL number is 3 to 30 letters, digits or hyphens.');
  expect(screen.getAllByRole('alert')).toHaveLength(1);
});

describe('the screen reader announces', () => {
  const announcementMock = AccessibilityInfo.announceForAccessibilityWithOptions;

  function waitForAnnouncement(message) {
    return waitFor(() => expect(announcementMock).toHaveBeenCalledWith(message, { queue: true }));
  }

  beforeEach(() => {
    announcementMock.mockClear();
  });

  test('a field error with the label of its field', async () => {
    await renderApp(fleet.driver);
    await pressText('New load');

    await pressText('Save load');

    await waitForAnnouncement('BOL number\nThis is required.');
  });

  test('a warning banner', async () => {
    await submitLoad(fleet, { bolNumber: 'BL-100' });
    await renderApp(fleet.driver);
    await pressText('New load');

    await fillField('BOL number', 'BL-100');

    await waitForAnnouncement(`${DUPLICATE_WARNING}\nYou can still save. Your broker will be asked to check it.`);
  });

  test('a toast', async () => {
    await renderApp(fleet.driver);
    await fillNewLoad();

    await pressText('Save load');

    await waitForAnnouncement('Load saved · Rate not set');
  });
});
