import { sql } from 'kysely';
import type { TenantScope } from '../../../database/database.ts';
import type { ExportedTable } from './exported-tables.ts';

const PAGE_ROW_COUNT = 1000;

type TableRow = Record<string, unknown>;

/** Returns the page after `previousRow`, or the first page without it. */
export async function listTablePage(
  { transaction, orgId }: TenantScope,
  { name, orgColumn = 'orgId', keyColumns = ['id'], deletionColumn }: ExportedTable,
  previousRow?: TableRow,
): Promise<TableRow[]> {
  const key = sql.join(keyColumns.map((column) => sql.ref(column)));
  const conditions = [sql`${sql.ref(orgColumn)} = ${orgId}`];
  if (deletionColumn !== undefined) {
    conditions.push(sql`not ${sql.ref(deletionColumn)}`);
  }
  if (previousRow !== undefined) {
    conditions.push(sql`(${key}) > (${sql.join(keyColumns.map((column) => previousRow[column]))})`);
  }
  const { rows } = await sql<TableRow>`
    select * from ${sql.table(name)} where ${sql.join(conditions, sql` and `)} order by ${key} limit ${PAGE_ROW_COUNT}
  `.execute(transaction);
  return rows;
}

/** The files of every record except chat messages. */
export async function listFleetFileIds({ transaction, orgId }: TenantScope): Promise<string[]> {
  const rows = await transaction
    .selectFrom('fileReferences')
    .select('fileId')
    .where('orgId', '=', orgId)
    .where('recordType', '<>', 'message')
    .execute();
  return rows.map((row) => row.fileId);
}
