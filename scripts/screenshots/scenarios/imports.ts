import { DEMO_BROKER_NAME } from '../../../apps/server/dev/seed/demo-data.ts';
import { createFleetRecord } from '../../../apps/server/src/modules/fleet/fleet.service.ts';
import { t } from '../language.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import { expireTrial } from '../scenario-steps.ts';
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
  await phone.pressButton(t('fleet.rates.title'), { exact: true });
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
    await phone.pressButton(t('fleet.segment.station.title'));
    await phone.pressButton(t('imports.importSpreadsheet'));
    await captureScreen('choose-file');
    const requestRelease = Promise.withResolvers<void>();
    await phone.page.route(/\/api\/imports/, (route) => requestRelease.promise.then(() => route.continue()));
    await chooseFile(phone, 'Empty.csv', [' ']);
    await phone.waitForText(t('imports.mapping.title'));
    await captureScreen('mapping-loading');
    requestRelease.resolve();
    await phone.waitForText(t('imports.mapping.refusedTitle'));
    await captureScreen('file-refused');
    await phone.pressButton(t('imports.mapping.chooseAnother'));
    await chooseFile(phone, 'Delivery sites 2027.csv', STATION_LINES);
    await phone.pressButton(t('imports.mapping.preview'));
    await captureScreen('mapping-error');
    await phone.fillField(t('imports.mapping.constant', { field: t('imports.field.zone') }), 'GTA West');
    await phone.pressButton('Dixie & Derry');
    await captureScreen('column-picker');
    await phone.pressButton(t('imports.mapping.ignore'));
    await captureScreen('column-missing');
    await phone.pressButton('Dixie & Derry');
    await phone.pressButton(t('imports.field.name'), { exact: true });
    await phone.pressButton(t('imports.mapping.preview'));
    await phone.waitForText(t('imports.preview.ready'));
    await captureScreen('preview');
    await phone.pressButton(t('imports.preview.apply', { count: 3 }));
    await phone.waitForText(t('imports.preview.applied', { createdCount: 3, updatedCount: 0 }));
    await captureScreen('done');
    await phone.pressButton(t('fleet.segment.zone.title'));
    await phone.pressButton(t('imports.import'), { exact: true });
    await chooseFile(phone, 'Zones.csv', ['Name', 'GTA West']);
    await phone.pressButton(t('imports.mapping.preview'));
    await phone.waitForText(t('imports.preview.upToDateTitle'));
    await captureScreen('up-to-date');
  },

  async grid({ phone, captureScreen, demo: { stations, terminals } }) {
    await phone.launchAs(DEMO_BROKER_NAME);
    await openRates(phone);
    await phone.pressButton(t('fleet.rates.import'), { exact: true });
    await chooseFile(phone, 'Rate sheet.csv', [
      ['Station', ...terminals.slice(0, 2).map(({ name }) => name)].join(),
      ...stations.map(({ name }, index) => `${name},${250 + index * 7},${280 + index * 5}`),
    ]);
    await phone.pressButton(t('imports.mapping.unitLabel'));
    await phone.pressButton(t('imports.mapping.unit.dollars_per_load'));
    await captureScreen('grid-mapping');
    await phone.setSwitch('airplaneMode', true);
    await phone.pressButton(t('imports.mapping.preview'));
    await phone.waitForText(t('common.retry'));
    await captureScreen('preview-offline');
    await phone.setSwitch('airplaneMode', false);
    await phone.waitForText(t('imports.preview.ready'));
    await captureScreen('grid-preview');
  },

  async bulk(context) {
    const { phone, captureScreen, demo } = context;
    await createFleetRecord(demo.dependencies, demo.broker, 'zone', { name: 'Algoma' });
    await phone.launchAs(DEMO_BROKER_NAME);
    await openRates(phone);
    await phone.pressButton(t('fleet.rates.bulkChange'));
    await phone.pressButton(t('imports.bulk.zone'));
    await phone.pressButton('Algoma');
    await phone.fillField(t('imports.bulk.value.percentage'), '3.5');
    await phone.pressButton(t('imports.bulk.preview'));
    await phone.locateText(t('imports.bulk.edit')).scrollIntoViewIfNeeded();
    await captureScreen('bulk-preview-empty');
    await phone.pressButton(t('imports.bulk.edit'));
    await phone.pressButton(t('imports.bulk.zone'));
    await phone.pressButton(t('imports.bulk.allZones'));
    await captureScreen('bulk-form');
    await phone.pressButton(t('imports.bulk.preview'));
    await phone.waitForText(t('imports.bulk.routes'), { exact: true });
    await captureScreen('bulk-preview');
    await expireTrial(context);
    await phone.waitForText(t('billing.banner.trialEnded'));
    await captureScreen('bulk-preview-read-only');
  },
};
