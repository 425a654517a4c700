import { DEMO_BROKER_NAME } from '../../../apps/server/dev/seed/demo-data.ts';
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
  await phone.pressButton('Choose a file');
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}

async function openRates(phone: PreviewPhone): Promise<void> {
  await phone.openTab('Fleet');
  await phone.pressButton(/^Rates$/);
  await phone.waitForText('Appleby Line');
}

export const SCENARIOS: Scenarios = {
  async stations({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.pressButton('Start from Excel or CSV');
    await captureScreen('lists');
    await phone.pressButton('Driver rates');
    await captureScreen('sites-first');
    await phone.pressButton('Back');
    await phone.pressButton('Back');
    await phone.openTab('Fleet');
    await phone.pressButton(/^Stations,/);
    await captureScreen('empty-list');
    await phone.pressButton('Import a spreadsheet');
    await captureScreen('choose-file');
    await chooseFile(phone, 'Empty.csv', [' ']);
    await phone.waitForText('This file can’t be imported');
    await captureScreen('file-refused');
    await phone.pressButton('Choose another file');
    await chooseFile(phone, 'Delivery sites 2027.csv', STATION_LINES);
    await phone.pressButton('Preview import');
    await captureScreen('mapping-error');
    await phone.fillField('Zone for all rows', 'GTA West');
    await phone.pressButton('Preview import');
    await phone.waitForText('Ready to import');
    await captureScreen('preview');
    await phone.pressButton('Import 3 entries');
    await phone.waitForText('Imported: 3 new');
    await captureScreen('done');
  },

  async grid({ phone, captureScreen, demo: { stations, terminals } }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await openRates(phone);
    await phone.pressButton(/^Import$/);
    await chooseFile(phone, 'Rate sheet.csv', [
      ['Station', ...terminals.slice(0, 2).map(({ name }) => name)].join(),
      ...stations.map(({ name }, index) => `${name},${250 + index * 7},${280 + index * 5}`),
    ]);
    await phone.pressButton('Amounts are in');
    await phone.pressButton('Dollars per load');
    await captureScreen('grid-mapping');
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton('Preview import');
    await phone.waitForText('Retry');
    await captureScreen('preview-offline');
    await phone.setSwitch('airplaneMode', false);
    await phone.waitForText('Ready to import');
    await captureScreen('grid-preview');
  },

  async bulk({ phone, captureScreen }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await openRates(phone);
    await phone.pressButton('Bulk change');
    await phone.fillField('Percentage', '3.5');
    await captureScreen('bulk-form');
    await phone.pressButton('Preview change');
    await phone.waitForText('Up 3.5%');
    await captureScreen('bulk-preview');
  },
};
