import {
  createDevice,
  fillField,
  launchApp,
  pressButton,
  pressText,
  quitApp,
  renderApp,
  screen,
  server,
} from '../../apps/mobile/test/support/render-app.tsx';
import { openLoad, pressLabel, uploadPhoto } from '../support/load-screens.ts';
import { approveLoad, createFleet, setRate, submitLoad } from '../support/test-fleet.ts';

function createDeviceWithLocale(languageTag) {
  const device = createDevice();
  device.services.deviceLocale.languageTag = languageTag;
  return device;
}

async function renderFrenchApp(client, device = createDeviceWithLocale('fr-CA')) {
  await device.services.secureStorage.setValue('session', JSON.stringify(client.session));
  await launchApp(device);
  await screen.findByLabelText('Réglages');
  return device;
}

/** Returns a map that receives the Accept-Language header of each later request, by path. */
function recordRequestLanguages(device) {
  const languagesByPath = new Map();
  device.network.interceptRequest = ({ url, init, forwardRequest }) => {
    languagesByPath.set(url.replace(server.url, '').split('?')[0], init.headers['accept-language']);
    return forwardRequest();
  };
  return languagesByPath;
}

test.each([
  ['fr-FR', 'Je gère une flotte'],
  ['pa-IN', 'I run a fleet'],
])('a phone set to %s starts with "%s"', async (languageTag, expectedText) => {
  await launchApp(createDeviceWithLocale(languageTag));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a driver with a French phone logs a load with French separators', async () => {
  const fleet = await createFleet(server);
  await renderFrenchApp(fleet.driver);
  await pressButton('Nouveau voyage');
  await pressText('Choisir un terminal');
  await pressText('Oakville');
  await pressText('Choisir une station');
  await pressText('Dixie & Derry');
  await fillField('Connaissement', 'BL-20931');
  await fillField('Litres', '30 000,5');

  await pressButton('Enregistrer');

  await screen.findByText('Envoyé');
  expect(await fleet.broker.pullRecords('load')).toMatchObject([{ bolNumber: 'BL-20931', litres: 30_000.5 }]);
});

test('the rate form prefills its amounts with a decimal comma', async () => {
  const fleet = await createFleet(server);
  const adjustments = [{ label: 'Péage', amount: '48.50', kind: 'addon' }];
  await setRate(fleet, { basis: 'per_litre', amount: '0.0055', adjustments });
  await renderFrenchApp(fleet.broker);
  await pressButton('Tarifs');

  await pressButton(/^Oakville vers Dixie & Derry/);

  expect(await screen.findByLabelText('Dollars par litre')).toHaveDisplayValue('0,0055');
  expect(screen.getByLabelText('Ligne 1, dollars ajoutés')).toHaveDisplayValue('48,50');
});

test('an accessorial that was approved in English is named in French', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);
  const load = await submitLoad(fleet, { bolNumber: 'BL-200', accessorials: [{ kind: 'split_drop' }] });
  await approveLoad(fleet, load, { accessorialAmounts: ['40.00'] });
  await renderFrenchApp(fleet.driver);

  await openLoad('BL-200');

  expect(await screen.findByLabelText(/^Livraison partagée\s?: \+40,00\s\$$/)).toBeOnTheScreen();
});

test('sync pulls and file downloads send Accept-Language', async () => {
  const { driver } = await createFleet(server);
  const photoPath = `/${await uploadPhoto(driver)}`;
  const device = createDeviceWithLocale('fr-FR');
  const languagesByPath = recordRequestLanguages(device);

  await renderFrenchApp(driver, device);
  await device.account.api.downloadFile(photoPath, {}, 'photo.jpg');

  expect(Object.fromEntries(languagesByPath)).toMatchObject({ '/sync/changes': 'fr-CA', [photoPath]: 'fr-CA' });
});

test('the language chosen in Settings applies at once and after a restart', async () => {
  const device = await renderApp((await createFleet(server)).driver);
  await pressLabel('Settings');
  await pressText('Français');
  await screen.findByText('Se déconnecter');

  await quitApp(device);
  await launchApp(device);

  expect(await screen.findByLabelText('Réglages')).toBeOnTheScreen();
});

test('Auto returns to the language of the phone', async () => {
  await renderFrenchApp((await createFleet(server)).driver);
  await pressLabel('Réglages');
  await pressText('English');
  await screen.findByText('Sign out');

  await pressText('Auto');

  expect(await screen.findByText('Se déconnecter')).toBeOnTheScreen();
});
