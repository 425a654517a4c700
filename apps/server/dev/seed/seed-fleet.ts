import type { FleetRecordType, StationRecord, TerminalRecord } from '@fuel-fleet/domain/fleet';
import type { RateRecord, RateTerms } from '@fuel-fleet/domain/rates';
import type { RecordOfType } from '@fuel-fleet/domain/records';
import type { TenantScope } from '../../src/database/database.ts';
import { toFleetRecord } from '../../src/modules/fleet/fleet-records.ts';
import { insertFleetRow } from '../../src/modules/fleet/fleet.repository.ts';
import { upsertRate } from '../../src/modules/rates/rates.repository.ts';
import { DEMO_CITIES, DEMO_COMPANY_NAMES, DEMO_TERMINALS, DEMO_ZONE_NAMES } from './demo-data.ts';
import { createRandomIntegerGenerator, pickItem, type SeedContext } from './seed-context.ts';

const TRUCK_COUNT = 12;

async function insertRecords<Type extends FleetRecordType>(
  scope: TenantScope,
  type: Type,
  inputs: object[],
): Promise<RecordOfType<Type>[]> {
  const records: RecordOfType<Type>[] = [];
  for (const input of inputs) {
    records.push(toFleetRecord(type, await insertFleetRow(scope, type, input), 'broker'));
  }
  return records;
}

/** Leaves about one route in twenty without a rate. */
async function insertRates(
  scope: TenantScope,
  terminals: TerminalRecord[],
  stations: StationRecord[],
): Promise<RateRecord[]> {
  const getRandomInteger = createRandomIntegerGenerator(7);
  const routes = stations.flatMap((station) =>
    terminals.map((terminal) => ({ stationId: station.id, terminalId: terminal.id })),
  );
  const rates: RateRecord[] = [];
  for (const route of routes.filter(() => getRandomInteger(20) > 0)) {
    const isPerLitre = getRandomInteger(4) === 0;
    const terms: RateTerms = {
      basis: isPerLitre ? 'per_litre' : 'per_load',
      amount: isPerLitre ? `0.00${47 + getRandomInteger(28)}` : String(215 + getRandomInteger(170)),
      adjustments: getRandomInteger(6) === 0 ? [{ label: 'Toll', amount: '25.00', kind: 'addon' }] : [],
    };
    rates.push(await upsertRate(scope, 'rate', { ...route, ...terms, effectiveFrom: null }));
  }
  return rates;
}

export async function seedFleet(
  scope: TenantScope,
): Promise<Pick<SeedContext, 'zones' | 'companies' | 'trucks' | 'terminals' | 'stations' | 'rates'>> {
  const zones = await insertRecords(
    scope,
    'zone',
    DEMO_ZONE_NAMES.map((name) => ({ name })),
  );
  const zoneIds = new Map(zones.map((zone) => [zone.name, zone.id]));

  const companyInputs = DEMO_COMPANY_NAMES.map((name) => ({
    name,
    contactEmail: `orders@${name.toLowerCase().replace(/\W/g, '')}.example`,
  }));
  const companies = await insertRecords(scope, 'company', companyInputs);

  const truckInputs = Array.from({ length: TRUCK_COUNT }, (_, index) => ({
    unitNumber: String(214 - index),
    plate: `PA ${41_207 + index * 313}`,
    capacityLitres: pickItem([58_000, 56_000, 61_000], index),
  }));
  const trucks = await insertRecords(scope, 'truck', truckInputs);

  const terminalInputs = DEMO_TERMINALS.map(({ name, city, zoneName }) => ({
    name,
    city,
    zoneId: zoneIds.get(zoneName),
  }));
  const terminals = await insertRecords(scope, 'terminal', terminalInputs);

  const stationInputs = DEMO_CITIES.flatMap(({ city, zoneName, stationNames }) =>
    stationNames.map((name, index) => ({
      name,
      city,
      zoneId: zoneIds.get(zoneName),
      companyId: pickItem(companies, index).id,
    })),
  );
  const stations = await insertRecords(scope, 'station', stationInputs);

  return { zones, companies, trucks, terminals, stations, rates: await insertRates(scope, terminals, stations) };
}
