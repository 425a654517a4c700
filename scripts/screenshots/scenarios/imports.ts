import { DEMO_BROKER_NAME } from '../../../apps/server/dev/seed/demo-data.ts';
import { t } from '../language.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import type { Scenarios } from '../scenario.ts';

const STATION_LINES = [
  'Novak Fuels delivery sites',
  'Site;Adresse;Ville;Client;Tank size',
  'Dixie & Derry;7000 Dixie Rd;Mississauga;Lakeshore Fuels;90 000',
  'Guelph Line;1200 Guelph Line;Burlington;Northway Petroleum;65 000',
  'Hespeler Road;480 Hespeler Rd;;Northway Petroleum;50 000',
  'Aéroport international Montréal-Trudeau cardlock;975, boul. Roméo-Vachon Nord;Dorval;Pétroles Côté;120 000',
];

async function chooseFile(phone: PreviewPhone, name: string, lines: string[]): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(t('imports.start.chooseFile'));
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}

async function openRates(phone: PreviewPhone): Promise<void> {
  await phone.openTab(t('tabs.Fleet'));
  await phone.pressButton(t('dashboard.tiles.Rates'), { exact: true });
  await phone.waitForText('Appleby Line');
}

export const SCENARIOS: Scenarios = {
  async stations({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.pressButton(t('dashboard.setup.import'));
    await captureScreen('lists');
    await phone.pressButton(t('imports.kind.rates.name'));
    await captureScreen('sites-first');
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('common.back'));
    await phone.openTab(t('tabs.Fleet'));
    await phone.pressButton(/^Stations,/);
    await captureScreen('empty-list');
    await phone.pressButton(t('imports.importSpreadsheet'));
    await captureScreen('choose-file');
    await chooseFile(phone, 'Empty.csv', [' ']);
    await phone.waitForText(t('imports.mapping.refusedTitle'));
    await captureScreen('file-refused');
    await phone.pressButton(t('imports.mapping.chooseAnother'));
    await chooseFile(phone, 'Delivery sites 2027.csv', STATION_LINES);
    await phone.pressButton(t('imports.mapping.preview'));
    await captureScreen('mapping-error');
    await phone.fillField('Zone for all rows', 'GTA West');
    await phone.pressButton(t('imports.mapping.preview'));
    await phone.waitForText(t('imports.preview.ready'));
    await captureScreen('preview');
    await phone.pressButton('Import 3 entries');
    await phone.waitForText('Imported: 3 new');
    await captureScreen('done');
  },

  async grid({ phone, captureScreen, demo: { stations, terminals } }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await openRates(phone);
    await phone.pressButton(t('imports.import'), { exact: true });
    await chooseFile(phone, 'Rate sheet.csv', [
      ['Station', ...terminals.slice(0, 2).map(({ name }) => name)].join(),
      ...stations.map(({ name }, index) => `${name},${250 + index * 7},${280 + index * 5}`),
    ]);
    await phone.pressButton(t('imports.mapping.unitLabel'));
    await phone.pressButton(t('imports.bulk.value.per_load'));
    await captureScreen('grid-mapping');
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton(t('imports.mapping.preview'));
    await phone.waitForText(t('common.retry'));
    await captureScreen('preview-offline');
    await phone.setSwitch('airplaneMode', false);
    await phone.waitForText(t('imports.preview.ready'));
    await captureScreen('grid-preview');
  },

  async bulk({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await openRates(phone);
    await phone.pressButton(t('imports.bulk.title'));
    await phone.fillField(t('imports.bulk.value.percentage'), '3.5');
    await captureScreen('bulk-form');
    await phone.pressButton(t('imports.bulk.preview'));
    await phone.waitForText('Up 3.5%');
    await captureScreen('bulk-preview');
  },
};
