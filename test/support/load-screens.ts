import { randomUUID } from 'node:crypto';
import {
  fillField,
  fireEvent,
  pressButton,
  pressText,
  renderApp,
  screen,
} from '../../apps/mobile/test/support/render-app.tsx';
import { PHOTO_URI } from '../../apps/mobile/test/support/test-device.ts';

/** Uploads a photo as `client` and returns its path. */
export async function uploadPhoto(client) {
  const content = Buffer.from(PHOTO_URI.split(',')[1], 'base64');
  return (await client.fetchBody('PUT', `/files/${randomUUID()}`, content)).path;
}

/** Fills the open load form with the route of `createFleet` and BOL number BL-20931. */
export async function fillLoadForm(litres = '30000') {
  await pressText('Choose a terminal');
  await pressText('Oakville');
  await pressText('Choose a station');
  await pressText('Dixie & Derry');
  await fillField('BOL number', 'BL-20931');
  await fillField('Litres', litres);
}

export async function fillNewLoad(litres) {
  await pressButton('New load');
  await fillLoadForm(litres);
}

/** Starts the app as the fleet's broker, and returns the device. */
export async function openApprovals(fleet) {
  const device = await renderApp(fleet.broker);
  await pressText('Loads to approve');
  return device;
}

/** Opens the list row of a load. */
export function openLoad(bolNumber) {
  return pressText(new RegExp(`· ${bolNumber} ·`));
}

export async function pressLabel(label) {
  await fireEvent.press(await screen.findByLabelText(label));
}

/** Runs `operation` between the user's tap and the server's receipt of the next request that ends in `pathSuffix`. */
export function runBeforeRequest(device, pathSuffix, operation) {
  let hasRun = false;
  device.network.interceptRequest = async (request) => {
    if (!hasRun && request.url.endsWith(pathSuffix)) {
      hasRun = true;
      await operation();
    }
    return request.forwardRequest();
  };
}
