import { sql } from 'kysely';
import type { TenantScope } from '../../database/database.ts';

/** Reads the catalogue, so that a table of a later migration is erased too. Invoices have no `org_id`, and stay. */
async function listErasedTableNames({ transaction }: TenantScope): Promise<string[]> {
  const { rows } = await sql<{ tableName: string }>`
    select table_name from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = current_schema() and table_type = 'BASE TABLE' and column_name = 'org_id'
  `.execute(transaction);
  return rows.map((row) => row.tableName);
}

/** Needs a system transaction, because the tenant role cannot delete audit entries or statements. */
export async function deleteOrganisationRows(scope: TenantScope): Promise<void> {
  const { transaction, orgId } = scope;
  const deletions = (await listErasedTableNames(scope)).map(
    (name) => sql`${sql.id(`deleted_${name}`)} as (delete from ${sql.table(name)} where org_id = ${orgId})`,
  );
  // Foreign keys are checked when a statement ends, so within one statement the order of the tables does not matter.
  await sql`with ${sql.join(deletions)} delete from organisations where id = ${orgId}`.execute(transaction);
  // The triggers of that statement have recorded each deletion as a change.
  await transaction.deleteFrom('syncChanges').where('orgId', '=', orgId).execute();
}
