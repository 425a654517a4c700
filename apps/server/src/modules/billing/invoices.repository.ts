import type { Instant } from '@fuel-fleet/domain/calendar';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import { lockOrganisation, type SystemScope, type TenantScope } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';

export type Invoice = Selectable<Tables['invoices']>;

export async function insertInvoice(
  { transaction, orgId }: TenantScope,
  values: Insertable<Tables['invoices']>,
): Promise<void> {
  await transaction
    .insertInto('invoices')
    .values({ ...values, customerId: orgId })
    .execute();
}

/** Newest first. An organisation gains one a month. */
export function listInvoices({ transaction, orgId }: TenantScope): Promise<Invoice[]> {
  return transaction
    .selectFrom('invoices')
    .selectAll()
    .where('customerId', '=', orgId)
    .orderBy('number', 'desc')
    .execute();
}

/** Returns the unpaid, unsent invoices that no process has tried to send since `retryCutoff`, and marks the attempt. */
export function claimUnsentInvoices(
  { transaction, orgId }: TenantScope,
  now: Instant,
  retryCutoff: Instant,
): Promise<Invoice[]> {
  return transaction
    .updateTable('invoices')
    .set({ emailAttemptedAt: now })
    .where('customerId', '=', orgId)
    .where('emailedAt', 'is', null)
    .where('paidAt', 'is', null)
    .where((builder) => builder('emailAttemptedAt', 'is', null).or('emailAttemptedAt', '<', retryCutoff))
    .returningAll()
    .execute();
}

export async function updateInvoice(
  { transaction }: SystemScope,
  invoiceNumber: number,
  values: Pick<Updateable<Tables['invoices']>, 'emailedAt' | 'paidAt' | 'paymentReference'>,
): Promise<void> {
  await transaction.updateTable('invoices').set(values).where('number', '=', invoiceNumber).execute();
}

/** Locks the organisation first, as its deletion does. The other order would deadlock with that deletion. */
export async function lockInvoiceAndOrganisation(
  { transaction }: SystemScope,
  invoiceNumber: number,
): Promise<Invoice | undefined> {
  const invoiceQuery = transaction.selectFrom('invoices').selectAll().where('number', '=', invoiceNumber);
  const orgId = (await invoiceQuery.executeTakeFirst())?.customerId;
  if (orgId) {
    await lockOrganisation({ transaction, orgId });
  }
  return invoiceQuery.forUpdate().executeTakeFirst();
}

export function listAllInvoices({ transaction }: SystemScope, filter: 'unpaid' | 'all'): Promise<Invoice[]> {
  const query = transaction.selectFrom('invoices').selectAll().orderBy('number');
  return (filter === 'unpaid' ? query.where('paidAt', 'is', null) : query).execute();
}

/** Makes every later invoice number greater than `lowerBound`. The sequence never moves backwards. */
export async function advanceInvoiceSequence({ transaction }: SystemScope, lowerBound: number): Promise<void> {
  const sequence = sql`pg_get_serial_sequence('invoices', 'number')`;
  await sql`select setval(${sequence}, greatest(nextval(${sequence}), ${lowerBound}))`.execute(transaction);
}
