import { addMilliseconds, addWeeks, getWeekStart, MINUTE_MS } from '@fuel-fleet/domain/calendar';
import { sumMoney } from '@fuel-fleet/domain/money';
import { insertFleetRow } from '../../src/modules/fleet/fleet.repository.ts';
import { issueInvite } from '../../src/modules/invites/invites.service.ts';
import { upsertRate } from '../../src/modules/rates/rates.repository.ts';
import { upsertMemberSync } from '../../src/modules/users/member-syncs.repository.ts';
import { updateUser } from '../../src/modules/users/users.repository.ts';
import { pickItem, type SeedContext } from './seed-context.ts';

const AREA_CODES = ['905', '416', '289', '519'];
const SCHEDULED_RATE_COUNT = 4;

/** Adds drivers' phones and sync times, a pending invite, an archived truck and a few scheduled rate increases. */
export function seedFleetDetails({ dependencies, now, today, broker, drivers, rates }: SeedContext): Promise<void> {
  return dependencies.database.runTenantTransaction(broker.orgId, async (scope) => {
    for (const [index, { userId }] of drivers.entries()) {
      await updateUser(scope, userId, { phone: `${pickItem(AREA_CODES, index)} 555 0${142 + index * 3}` });
      await upsertMemberSync(scope, userId, addMilliseconds(now, -(12 + index * 17) * MINUTE_MS));
    }

    await issueInvite(scope, { role: 'driver', label: 'Kevin Doucette' }, now);
    await insertFleetRow(scope, 'truck', {
      unitNumber: '187',
      plate: 'PA 30552',
      capacityLitres: 52_000,
      active: false,
    });

    const effectiveFrom = addWeeks(getWeekStart(today), 3);
    const flatRates = rates.filter((rate) => rate.basis === 'per_load').slice(0, SCHEDULED_RATE_COUNT);
    for (const { type, id, orgId, ...rate } of flatRates) {
      await upsertRate(scope, 'rate', { ...rate, amount: sumMoney([rate.amount, '15.00']), effectiveFrom });
    }
  });
}
