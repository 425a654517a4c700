import { addDays } from '@fuel-fleet/domain/calendar';
import { indexById } from '@fuel-fleet/domain/collections';
import { buildRouteKey } from '@fuel-fleet/domain/rates';
import { DEMO_BROKER_NAME } from '../../../apps/server/dev/seed/demo-data.ts';
import { pickItem } from '../../../apps/server/dev/seed/seed-context.ts';
import { createFleetRecord } from '../../../apps/server/src/modules/fleet/fleet.service.ts';
import { setRate } from '../../../apps/server/src/modules/rates/rates.service.ts';
import { t } from '../language.ts';
import type { PreviewPhone } from '../preview-phone.ts';
import type { Scenarios } from '../scenario.ts';

async function openRates(phone: PreviewPhone): Promise<void> {
  await phone.launchAs(DEMO_BROKER_NAME);
  await phone.openTab(t('tabs.Fleet'));
  await phone.pressButton(t('dashboard.tiles.Rates'), { exact: true });
  await phone.waitForText('Appleby Line');
}

export const SCENARIOS: Scenarios = {
  async matrix({ phone, captureScreen }) {
    await openRates(phone);
    await captureScreen('matrix');
    await phone.page.getByPlaceholder(/^Search \d+ stations/).fill('Sarnia');
    await captureScreen('no-results');
    await phone.pressButton(t('common.showAll'));
    await phone.pressButton('Not set ·');
    await phone.page.mouse.move(250, 500);
    await phone.page.mouse.wheel(130, 0);
    await captureScreen('not-set-scrolled');
    await phone.pressButton(': not set');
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
    await phone.fillField(`Search ${stations.length} stations`, stationName);
    await phone.pressButton(`${sites.get(route.terminalId)?.name} to ${stationName}`);
    await phone.pressButton('Applies from');
    await phone.fillField('Picker value', addDays(today, 1));
    await phone.pressButton(/^OK$/);
    await phone.page.getByRole('switch').click();
    await captureScreen('form-earlier-loads');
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
    await phone.pressButton('Hamilton to Aéroport');
    await captureScreen('form');
    await phone.locateText(t('fleet.versions.fromStart')).scrollIntoViewIfNeeded();
    await captureScreen('form-history');
  },
};
