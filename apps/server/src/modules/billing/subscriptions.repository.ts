import type { BillingPlan } from '@fuel-fleet/domain/billing';
import type { OrganisationRecord, Subscription } from '@fuel-fleet/domain/organisation';
import type { SystemScope, TenantScope } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';

export type StoredSubscription = Omit<Tables['subscriptions'], 'orgId'>;

interface Customer extends Subscription, Pick<OrganisationRecord, 'id' | 'name' | 'timeZone'> {
  plan: BillingPlan | null;
}

export function findSubscription({ transaction, orgId }: TenantScope): Promise<StoredSubscription | undefined> {
  return transaction.selectFrom('subscriptions').selectAll().where('orgId', '=', orgId).executeTakeFirst();
}

export async function upsertSubscription(
  { transaction, orgId }: TenantScope,
  subscription: StoredSubscription,
): Promise<void> {
  await transaction
    .insertInto('subscriptions')
    .values({ ...subscription, orgId })
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet(subscription))
    .execute();
}

export async function updateSubscription(
  { transaction, orgId }: TenantScope,
  values: Partial<StoredSubscription>,
): Promise<void> {
  await transaction.updateTable('subscriptions').set(values).where('orgId', '=', orgId).execute();
}

export async function deleteSubscription({ transaction, orgId }: TenantScope): Promise<void> {
  await transaction.deleteFrom('subscriptions').where('orgId', '=', orgId).execute();
}

/** Every member's phone then pulls the organisation's record, even if `values` changed nothing. */
export async function updateOrganisationStatus(
  { transaction, orgId }: TenantScope,
  values: Partial<Subscription>,
): Promise<void> {
  await transaction.updateTable('organisations').set(values).where('id', '=', orgId).execute();
}

export async function listSubscriberIds({ transaction }: SystemScope): Promise<string[]> {
  const rows = await transaction.selectFrom('subscriptions').select('orgId').execute();
  return rows.map((row) => row.orgId);
}

export function listCustomers({ transaction }: SystemScope): Promise<Customer[]> {
  return transaction
    .selectFrom('organisations')
    .leftJoin('subscriptions', 'subscriptions.orgId', 'organisations.id')
    .select(['id', 'name', 'timeZone', 'subscriptionStatus', 'trialEndsAt', 'plan'])
    .orderBy('name')
    .execute();
}
