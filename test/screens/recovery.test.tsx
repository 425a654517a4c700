import { Linking, Platform } from 'react-native';
import { simulateFullDisk } from '../../apps/mobile/dev/fakes/fake-disk.ts';
import { StorageFullError } from '../../apps/mobile/src/services/storage-full-error.ts';
import {
  createDevice,
  fireEvent,
  launchApp,
  pressButton,
  pressText,
  quitApp,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import { dropRequest, saveLoad, stopIntercepting } from '../support/device-loads.ts';
import { fillNewLoad, pressLabel, uploadPhoto } from '../support/load-screens.ts';
import { createFleet, submitLoad, TEST_NOW } from '../support/test-fleet.ts';

const STORAGE_FULL_MESSAGE = /^This phone’s storage is full/;
const UNSENT_TITLE = '1 unsent item is safe on this phone';

let fleet;

beforeEach(async () => {
  fleet = await createFleet(server);
});

async function fetchSentLoads(device) {
  await screen.findByLabelText('Settings');
  await device.account.syncEngine.flushOutbox();
  return fleet.broker.pullRecords('load');
}

describe('after a render error', () => {
  let device;
  let errorLogger;

  function FailingDialog() {
    throw new Error('The dialog failed to render');
  }

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    errorLogger = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    device = await renderApp(fleet.driver, createDevice({ dateTimePicker: { Dialog: FailingDialog } }));
    device.network.setAirplaneMode(true);
    await saveLoad(device, fleet);
    await pressButton('New load');
    await fireEvent.changeText(await screen.findByLabelText('BOL number'), 'BL-20931');
    await pressText('Loaded');
    await screen.findByText('Something went wrong');
  });

  afterEach(() => errorLogger.mockRestore());

  test('reopening restores the load that was being typed', async () => {
    await pressButton('Reopen Fuel Fleet');
    await pressButton('New load');

    expect(await screen.findByDisplayValue('BL-20931')).toBeOnTheScreen();
  });

  test('a queued load sends when the connection returns', async () => {
    await screen.findByText(UNSENT_TITLE);

    device.network.setAirplaneMode(false);

    await waitFor(() => expect(screen.queryByText(UNSENT_TITLE)).not.toBeOnTheScreen());
    expect(await fleet.broker.pullRecords('load')).toHaveLength(1);
  });

  test('the shared details name the error', async () => {
    await pressButton('Share error details');

    expect(device.services.shareSheet.sharedTexts).toEqual([expect.stringContaining('The dialog failed to render')]);
  });
});

test('signing out leaves a stored session that cannot be read', async () => {
  const device = createDevice();
  await device.services.secureStorage.setValue('session', '{');
  await launchApp(device);

  await pressButton('Sign out');
  await screen.findByText('Sign out of this phone?');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  expect(await screen.findByText('I run a fleet')).toBeOnTheScreen();
});

describe('when storage is full', () => {
  let device;
  let isFull;

  beforeEach(async () => {
    isFull = false;
    device = createDevice();
    simulateFullDisk(device.services, () => isFull);
    await renderApp(fleet.driver, device);
    isFull = true;
  });

  test('a load that could not be saved stays in the form, and saves once space is free', async () => {
    await fillNewLoad();
    const saveRecord = jest.spyOn(device.account.outbox, 'saveRecord');
    await pressButton('Save load');
    await waitFor(() => expect(saveRecord.mock.results[0].value).rejects.toThrow());
    await screen.findByRole('button', { name: 'Save load', busy: false });
    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();

    isFull = false;
    await pressButton('Save load');

    expect(await fetchSentLoads(device)).toMatchObject([{ bolNumber: 'BL-20931', litres: 30_000 }]);
  });

  test('leaving a load whose draft could not be saved asks first', async () => {
    await fillNewLoad();
    await screen.findByText(STORAGE_FULL_MESSAGE);

    await pressButton('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a photo that cannot be added says why', async () => {
    await pressButton('New load');
    await pressText('Camera');

    expect(await screen.findByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a photo that cannot be downloaded for lack of space', () => {
  beforeEach(async () => {
    await submitLoad(fleet, { photoPaths: [await uploadPhoto(fleet.driver)] });
    const device = createDevice();
    device.services.fileStorage.downloadFile = () => Promise.reject(new StorageFullError());
    await renderApp(fleet.driver, device);
    await pressText(/Dixie & Derry/);
    await pressLabel('Open photo 1');
  });

  test('says why', async () => {
    expect(await screen.findByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
  });

  test('cannot be zoomed', async () => {
    await screen.findByText(STORAGE_FULL_MESSAGE);

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
  });
});

/** Answers `GET /config` with a minimum version above the app's, and drops every other request. */
function requireUpdate(device) {
  const config = { minimum_app_version: '99.0.0', app_store_url: 'https://store.example/id1' };
  device.network.interceptRequest = async ({ url }) =>
    url.endsWith('/config')
      ? new Response(JSON.stringify(config), { headers: { 'x-server-time': TEST_NOW } })
      : dropRequest();
}

test('the update screen replaces the welcome screen below the minimum version', async () => {
  const device = createDevice();
  requireUpdate(device);

  await launchApp(device);

  expect(await screen.findByText('Update Fuel Fleet')).toBeOnTheScreen();
  expect(screen.queryByText('I run a fleet')).not.toBeOnTheScreen();
});

describe('signed in below the minimum version', () => {
  let device;

  beforeEach(async () => {
    device = createDevice();
    await device.signIn(fleet.driver);
    requireUpdate(device);
    await saveLoad(device, fleet);
    await device.sessionManager.close();
    await launchApp(device);
    await screen.findByText('Update Fuel Fleet');
  });

  test('the button opens the listing in the platform’s store', async () => {
    const expectedUrl = Platform.select({
      ios: 'https://store.example/id1',
      android: 'https://play.google.com/store/apps/details?id=ca.fuelfleet.app',
    });

    await pressButton(/^Open /);

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl));
  });

  test('a queued load is kept, and sends once the version is accepted', async () => {
    await screen.findByText(UNSENT_TITLE);

    await quitApp(device);
    stopIntercepting(device);
    await launchApp(device);

    expect(await fetchSentLoads(device)).toHaveLength(1);
  });
});
