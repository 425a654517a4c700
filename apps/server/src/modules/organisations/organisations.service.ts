import { addMilliseconds, DAY_MS, type Instant } from '@fuel-fleet/domain/calendar';
import { TRIAL_DAYS, type OrganisationRecord, type OrganisationUpdate } from '@fuel-fleet/domain/organisation';
import { PROVINCE_PRESETS, type Province } from '@fuel-fleet/domain/provinces';
import type { SystemScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { upsertTaxRate } from '../tax/tax.repository.ts';
import { getOrganisation, insertOrganisation, updateOrganisation } from './organisations.repository.ts';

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

/** A new `province` leaves the tax rate as it is, and a new `timeZone` leaves the stored dates of loads. */
export function editOrganisation(
  { database }: Dependencies,
  caller: Caller,
  update: OrganisationUpdate,
): Promise<OrganisationRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    await updateOrganisation(scope, update);
    return getOrganisation(scope);
  });
}
