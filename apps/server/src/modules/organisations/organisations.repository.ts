import type { OrganisationRecord, OrganisationUpdate } from '@fuel-fleet/domain/organisation';
import type { Insertable } from 'kysely';
import type { SystemScope, TenantScope } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { NotFoundError } from '../../http/errors.ts';

export async function insertOrganisation(
  { transaction }: SystemScope,
  values: Insertable<Tables['organisations']>,
): Promise<string> {
  const { id } = await transaction.insertInto('organisations').values(values).returning('id').executeTakeFirstOrThrow();
  return id;
}

export async function findOrganisation({ transaction, orgId }: TenantScope): Promise<OrganisationRecord | undefined> {
  const row = await transaction
    .selectFrom('organisations')
    .innerJoin('taxRates', 'taxRates.orgId', 'organisations.id')
    .select(['organisations.id', 'name', 'province', 'timeZone', 'hstRate', 'firstOpenWeekStart'])
    .select(['subscriptionStatus', 'trialEndsAt', 'createdAt'])
    .where('organisations.id', '=', orgId)
    .orderBy('taxRates.effectiveFrom', (order) => order.desc().nullsLast())
    .limit(1)
    .executeTakeFirst();
  return row && { type: 'organisation', ...row };
}

export async function getOrganisation(scope: TenantScope): Promise<OrganisationRecord> {
  const organisation = await findOrganisation(scope);
  if (organisation === undefined) {
    throw new NotFoundError(`No organisation with id=${scope.orgId}`);
  }
  return organisation;
}

export async function listOrganisationIds({ transaction }: SystemScope): Promise<string[]> {
  const rows = await transaction.selectFrom('organisations').select('id').execute();
  return rows.map((row) => row.id);
}

export async function updateOrganisation(
  { transaction, orgId }: TenantScope,
  values: OrganisationUpdate,
): Promise<void> {
  if (Object.keys(values).length === 0) {
    return;
  }
  await transaction.updateTable('organisations').set(values).where('id', '=', orgId).execute();
}

export async function getTimeZone({ transaction, orgId }: TenantScope): Promise<string> {
  const { timeZone } = await transaction
    .selectFrom('organisations')
    .select('timeZone')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  return timeZone;
}
