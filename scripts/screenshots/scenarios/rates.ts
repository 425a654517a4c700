import { addDays } from '@fuel-fleet/domain/calendar';
import { indexById } from '@fuel-fleet/domain/collections';
import { buildRouteKey } from '@fuel-fleet/domain/rates';
import { DEMO_BROKER_NAME } from '../../../apps/server/dev/seed/demo-data.ts';
import { pickItem } from '../../../apps/server/dev/seed/seed-context.ts';
import { createFleetRecord } from '../../../apps/server/src/modules/fleet/fleet.service.ts';
import { setRate } from '../../../apps/server/src/modules/rates/rates.service.ts';
import { t } from '../language.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import { expireTrial } from '../scenario-steps.ts';
import type { Scenarios } from '../scenario.ts';

async function openRates(phone: PreviewPhone): Promise<void> {
  await phone.launchAs(DEMO_BROKER_NAME);
  await phone.pressButton(t('dashboard.tiles.Rates'), { exact: true });
  await phone.waitForText('Appleby Line');
}

function pressCell(phone: PreviewPhone, terminal: string, station: string): Promise<void> {
  return phone.pressButton(t('fleet.rates.cell', { terminal, station, value: '', detail: '' }));
}

export const SCENARIOS: Scenarios = {
  async matrix({ phone, captureScreen, demo }) {
    await openRates(phone);
    await captureScreen('matrix');
    await phone.fillField(t('fleet.rates.search', { count: demo.stations.length }), 'Sarnia');
    await captureScreen('no-results');
    await phone.pressButton(t('common.showAll'));
    await phone.pressButton(new RegExp(`^${t('fleet.rates.notSet')}`));
    await phone.page.mouse.move(250, 500);
    await phone.page.mouse.wheel(130, 0);
    await captureScreen('not-set-scrolled');
    await phone.pressButton(new RegExp(`: ${t('fleet.rates.notSet')}$`, 'i'));
    await phone.pressButton(t('fleet.rates.addon.label'));
    await phone.pressButton(t('fleet.rates.rate.save'));
    await captureScreen('first-rate-errors');
  },

  async correction({ phone, captureScreen, demo: { dependencies, broker, stations, terminals, rates, today } }) {
    const submittedLoads = await dependencies.database.runTenantQuery(broker.orgId, ({ transaction }) =>
      transaction.selectFrom('loads').select(['terminalId', 'stationId']).where('status', '=', 'submitted').execute(),
    );
    const pricedRouteKeys = new Set(rates.map(buildRouteKey));
    const route = pickItem(
      submittedLoads.filter((load) => pricedRouteKeys.has(buildRouteKey(load))),
      0,
    );
    const sites = indexById([...terminals, ...stations]);
    const stationName = sites.get(route.stationId)?.name ?? '';
    await openRates(phone);
    await phone.fillField(t('fleet.rates.search', { count: stations.length }), stationName);
    await pressCell(phone, sites.get(route.terminalId)?.name ?? '', stationName);
    await phone.pressButton(t('fleet.rates.effectiveFrom'));
    await phone.fillField('Picker value', addDays(today, 1));
    await phone.pressButton(/^OK$/);
    await phone.page.getByRole('switch').click();
    await captureScreen('form-earlier-loads');
    await phone.pressButton(t('fleet.rates.customer_price.name'));
    await phone.waitForText(t('fleet.rates.customer_price.save'));
    await captureScreen('form-customer-price');
  },

  async extreme({ phone, captureScreen, demo: { dependencies, broker, stations, terminals, today } }) {
    const { zoneId, companyId } = pickItem(stations, 0);
    const name = 'Aéroport international Montréal-Trudeau cardlock';
    const stationInput = { name, city: 'Sainte-Anne-de-Bellevue', zoneId, companyId };
    const station = await createFleetRecord(dependencies, broker, 'station', stationInput);
    const route = { stationId: station.id, terminalId: pickItem(terminals, 2).id };
    await setRate(dependencies, broker, 'rate', { ...route, basis: 'per_litre', amount: '0.012345', adjustments: [] });
    await setRate(dependencies, broker, 'rate', {
      ...route,
      basis: 'per_load',
      amount: '12345.67',
      adjustments: [{ label: 'Highway 407 toll', amount: '48.50', kind: 'addon' }],
      effectiveFrom: addDays(today, -30),
    });
    await openRates(phone);
    await phone.setSwitch('airplaneMode', true);
    await captureScreen('matrix-offline');
    await pressCell(phone, 'Hamilton', name);
    await phone.waitForText(t('fleet.rates.rate.save'));
    await captureScreen('form');
    await phone.locateText(t('fleet.versions.fromStart')).scrollIntoViewIfNeeded();
    await captureScreen('form-history');
    await phone.pressButton(t('fleet.rates.rate.remove', { terms: '' }));
    await captureScreen('remove-confirmation');
  },

  async readOnly(context) {
    const { phone, captureScreen } = context;
    await phone.launchAs(DEMO_BROKER_NAME);
    await phone.waitForText(t('dashboard.tiles.Rates'), { exact: true });
    await phone.setSwitch('stalledQueries', true);
    await phone.pressButton(t('dashboard.tiles.Rates'), { exact: true });
    await captureScreen('matrix-loading');
    await phone.setSwitch('stalledQueries', false);
    await phone.pressButton(t('fleet.rates.customer_price.name'));
    await expireTrial(context);
    await phone.waitForText(t('billing.banner.trialEnded'));
    await captureScreen('customer-prices-read-only');
    await phone.setSwitch('stalledQueries', true);
    await phone.pressButton('Appleby Line');
    await captureScreen('form-loading');
  },

  async empty({ phone, captureScreen }) {
    await phone.launchAsNewBroker();
    await phone.pressButton(t('dashboard.tiles.Rates'), { exact: true });
    await phone.waitForText(t('fleet.rates.emptyTitle'));
    await captureScreen('matrix-empty');
  },
};
