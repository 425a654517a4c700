import type { Instant } from '@fuel-fleet/domain/calendar';
import { sql } from 'kysely';
import type { TenantScope } from '../../database/database.ts';

const isReferenced = sql`exists (select from file_references where file_references.file_id = files.id)`;

/** Sets `unreferenced_at` on each file that has lost its last reference, and clears it on each that has one again. */
export async function markUnreferencedFiles({ transaction, orgId }: TenantScope, now: Instant): Promise<void> {
  await sql`
    update files set unreferenced_at = null where org_id = ${orgId} and unreferenced_at is not null and ${isReferenced}
  `.execute(transaction);
  await sql`
    update files set unreferenced_at = ${now} where org_id = ${orgId} and unreferenced_at is null and not ${isReferenced}
  `.execute(transaction);
}

/** Returns the ids of the deleted rows. */
export async function deleteUnreferencedFileRows(
  { transaction, orgId }: TenantScope,
  unreferencedBefore: Instant,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    delete from files where org_id = ${orgId} and unreferenced_at <= ${unreferencedBefore} and not ${isReferenced}
    returning id
  `.execute(transaction);
  return rows.map((row) => row.id);
}
