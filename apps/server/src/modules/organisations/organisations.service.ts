import { addMilliseconds, DAY_MS, type Instant } from '@fuel-fleet/domain/calendar';
import { TRIAL_DAYS } from '@fuel-fleet/domain/organisation';
import { PROVINCE_PRESETS, type Province } from '@fuel-fleet/domain/provinces';
import type { SystemScope } from '../../database/database.ts';
import { upsertTaxRate } from '../tax/tax.repository.ts';
import { insertOrganisation } from './organisations.repository.ts';

export async function createOrganisation(
  scope: SystemScope,
  name: string,
  province: Province,
  now: Instant,
): Promise<string> {
  const { timeZone, hstRate, taxKind } = PROVINCE_PRESETS[province];
  const orgId = await insertOrganisation(scope, {
    name,
    province,
    timeZone,
    subscriptionStatus: 'trial',
    trialEndsAt: addMilliseconds(now, TRIAL_DAYS * DAY_MS),
    createdAt: now,
  });
  await upsertTaxRate({ ...scope, orgId }, { hstRate, taxKind, effectiveFrom: null });
  return orgId;
}
