import { randomUUID } from 'node:crypto';
import {
  addDays,
  addMilliseconds,
  getLocalDate,
  getWeekStart,
  HOUR_MS,
  type Instant,
  type LocalDate,
} from '@fuel-fleet/domain/calendar';
import type { Product } from '@fuel-fleet/domain/loads';
import { calculateLoadPay } from '@fuel-fleet/domain/pay';
import { buildRouteKey, type Route } from '@fuel-fleet/domain/rates';
import { DateTime } from 'luxon';
import type { StoredLoad } from '../../src/modules/loads/loads.repository.ts';
import { DEMO_TIME_ZONE } from './demo-data.ts';
import { createRandomIntegerGenerator, pickItem, type SeedContext } from './seed-context.ts';

const PENDING_LOAD_COUNT = 14;
const ROUTES_PER_DRIVER = 7;
const PRODUCT_MIX: Product[] = ['regular', 'regular', 'regular', 'diesel', 'diesel', 'premium'];
const SUBMITTED_FIELDS = { status: 'submitted', payAmount: null, payBreakdown: null, version: 1 } as const;

interface Trip {
  driverIndex: number;
  loadedAt: Instant;
}

function listTrips({ drivers, today, now }: SeedContext, firstDate: LocalDate): Trip[] {
  const getRandomInteger = createRandomIntegerGenerator(11);
  const trips: Trip[] = [];
  for (let date = firstDate; date <= today; date = addDays(date, 1)) {
    const midnight = DateTime.fromISO(date, { zone: DEMO_TIME_ZONE }).toJSDate().toISOString();
    for (const driverIndex of drivers.keys()) {
      const isDayOff = driverIndex > 0 && getRandomInteger(7) < 2;
      const tripCount = isDayOff ? 0 : 2 + getRandomInteger(2);
      for (let tripIndex = 0; tripIndex < tripCount; tripIndex += 1) {
        const minuteOfDay = 300 + tripIndex * 190 + getRandomInteger(90);
        trips.push({ driverIndex, loadedAt: addMilliseconds(midnight, minuteOfDay * 60_000) });
      }
    }
  }
  return trips
    .filter((trip) => trip.loadedAt < now)
    .sort((first, second) => first.loadedAt.localeCompare(second.loadedAt));
}

function buildApprovedLoads(context: SeedContext, trips: Trip[]): StoredLoad[] {
  const getRandomInteger = createRandomIntegerGenerator(23);
  return trips.map(({ driverIndex, loadedAt }, index) => {
    const rate = pickItem(context.rates, driverIndex * 13 + getRandomInteger(ROUTES_PER_DRIVER) * 19);
    const line = { product: pickItem(PRODUCT_MIX, getRandomInteger(60)), litres: 41_000 + getRandomInteger(140) * 100 };
    const localDate = getLocalDate(loadedAt, DEMO_TIME_ZONE);
    const payBreakdown = calculateLoadPay(rate, line.litres);
    const reviewedAt = addMilliseconds(loadedAt, HOUR_MS);
    return {
      id: randomUUID(),
      orgId: context.broker.orgId,
      driverId: pickItem(context.drivers, driverIndex).userId,
      truckId: pickItem(context.trucks, driverIndex).id,
      terminalId: rate.terminalId,
      stationId: rate.stationId,
      bolNumber: `BL-${18_200 + index}`,
      ...line,
      productLines: [line],
      loadedAt,
      localDate,
      payWeekStart: getWeekStart(localDate),
      notes: null,
      photoPaths: [],
      missingFileIds: [],
      accessorials: [],
      accessorialAmounts: [],
      status: 'approved',
      rejectReason: null,
      payAmount: payBreakdown.payAmount,
      payBreakdown,
      entryFlags: [],
      isDuplicateBol: false,
      version: 2,
      editSeriesId: null,
      editNumber: 0,
      editedAt: loadedAt,
      updatedAt: reviewedAt < context.now ? reviewedAt : context.now,
      billedAmount: null,
      isDeleted: false,
    };
  });
}

function getRouteWithoutRate({ terminals, stations, rates }: SeedContext): Route {
  const ratedRouteKeys = new Set(rates.map(buildRouteKey));
  const routes = stations.flatMap((station) =>
    terminals.map((terminal) => ({ stationId: station.id, terminalId: terminal.id })),
  );
  return pickItem(
    routes.filter((route) => !ratedRouteKeys.has(buildRouteKey(route))),
    0,
  );
}

/**
 * Oldest first. One load is rejected. The newest await approval: one has a duplicate BOL number, one has no rate and
 * one has accessorials.
 */
export function buildDemoLoads(context: SeedContext, firstDate: LocalDate): StoredLoad[] {
  const loads = buildApprovedLoads(context, listTrips(context, firstDate));
  const firstDriverId = pickItem(context.drivers, 0).userId;
  const firstDriverLoads = loads.filter((load) => load.driverId === firstDriverId).reverse();
  const otherLoads = loads.filter((load) => load.driverId !== firstDriverId).reverse();

  for (const load of [pickItem(firstDriverLoads, 0), ...otherLoads.slice(0, PENDING_LOAD_COUNT - 1)]) {
    Object.assign(load, SUBMITTED_FIELDS);
  }
  Object.assign(pickItem(otherLoads, 2), { bolNumber: pickItem(firstDriverLoads, 1).bolNumber });
  Object.assign(pickItem(otherLoads, 5), getRouteWithoutRate(context));
  Object.assign(pickItem(otherLoads, 7), {
    accessorials: [{ kind: 'wait_time', minutes: 95 }, { kind: 'split_drop' }],
    notes: 'Rack 3 was down, so there was one lane for everyone.',
  });
  Object.assign(pickItem(firstDriverLoads, 2), SUBMITTED_FIELDS, {
    status: 'rejected',
    rejectReason: 'The photo is too blurry to read.',
    version: 2,
  });
  return loads;
}
