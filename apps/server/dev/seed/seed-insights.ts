import { addDays } from '@fuel-fleet/domain/calendar';
import { groupItems } from '@fuel-fleet/domain/collections';
import { calculateBilledAmount, type CustomerPriceRecord } from '@fuel-fleet/domain/customer-prices';
import { roundToCents } from '@fuel-fleet/domain/money';
import { buildRouteKey } from '@fuel-fleet/domain/rates';
import { sql } from 'kysely';
import type { TenantScope } from '../../src/database/database.ts';
import { upsertRate } from '../../src/modules/rates/rates.repository.ts';
import { createRandomIntegerGenerator, type SeedContext } from './seed-context.ts';

const HISTORY_DAY_COUNT = 84;

/** What each truck costs, and how often. */
const TRUCK_COSTS = [
  { category: 'fuel', intervalDays: 7, dollars: 820, notes: 'Cardlock statement' },
  { category: 'insurance', intervalDays: 28, dollars: 1050, notes: 'Monthly premium' },
  { category: 'repairs', intervalDays: 42, dollars: 1900, notes: 'Scheduled service' },
  { category: 'tolls', intervalDays: 28, dollars: 240, notes: 'Highway 407' },
  { category: 'Truck wash', intervalDays: 42, dollars: 130, notes: null },
];

/** Leaves about one rated route in thirty without a price. */
async function insertCustomerPrices(scope: TenantScope, { rates }: SeedContext): Promise<CustomerPriceRecord[]> {
  const getRandomInteger = createRandomIntegerGenerator(11);
  const prices: CustomerPriceRecord[] = [];
  for (const { type, id, orgId, ...rate } of rates.filter(() => getRandomInteger(30) > 0)) {
    const markup = 1.5 + getRandomInteger(45) / 100;
    const amount = (Number(rate.amount) * markup).toFixed(rate.basis === 'per_litre' ? 4 : 0);
    prices.push(await upsertRate(scope, 'customer_price', { ...rate, amount }));
  }
  return prices;
}

async function billApprovedLoads({ transaction, orgId }: TenantScope, prices: CustomerPriceRecord[]): Promise<void> {
  const pricesByRoute = groupItems(prices, buildRouteKey);
  const loads = await transaction
    .selectFrom('loads')
    .select(['id', 'terminalId', 'stationId', 'localDate', 'litres'])
    .where('status', '=', 'approved')
    .execute();
  const amountsById = Object.fromEntries(
    loads.map((load) => [
      load.id,
      calculateBilledAmount(pricesByRoute.get(buildRouteKey(load)) ?? [], { ...load, litres: Number(load.litres) }),
    ]),
  );
  await sql`
    update loads set
      billed_amount = (${JSON.stringify(amountsById)}::jsonb ->> id::text)::numeric,
      company_id = (select company_id from stations where org_id = ${orgId} and id = station_id)
    where org_id = ${orgId} and status = 'approved'
  `.execute(transaction);
}

async function insertExpenses({ transaction, orgId }: TenantScope, { trucks, today }: SeedContext): Promise<void> {
  const getRandomInteger = createRandomIntegerGenerator(13);
  const expenses = trucks.flatMap((truck) =>
    TRUCK_COSTS.flatMap(({ category, intervalDays, dollars, notes }) => {
      const ageDays = getRandomInteger(intervalDays);
      return Array.from({ length: HISTORY_DAY_COUNT / intervalDays }, (_, index) => ({
        orgId,
        truckId: truck.id,
        category,
        notes,
        amount: roundToCents(String((dollars * (8000 + getRandomInteger(4000))) / 10_000)),
        date: addDays(today, -ageDays - index * intervalDays),
      }));
    }),
  );
  await transaction.insertInto('expenses').values(expenses).execute();
}

export function seedInsights(context: SeedContext): Promise<void> {
  return context.dependencies.database.runTenantTransaction(context.broker.orgId, async (scope) => {
    await billApprovedLoads(scope, await insertCustomerPrices(scope, context));
    await insertExpenses(scope, context);
  });
}
