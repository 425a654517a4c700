import { sql, type InsertQueryBuilder, type InsertResult, type Insertable } from 'kysely';
import { columnNamePlugin } from './column-names.ts';
import type { SystemScope } from './database.ts';
import type { Tables } from './tables.ts';

/**
 * Sends `rows` as one JSON parameter, which is several times cheaper to build than a parameter for each value.
 * `rows` must not be empty, and all must have the same fields. A `jsonb` column takes its value, not JSON text.
 */
export function buildBulkInsert<Table extends keyof Tables>(
  { transaction }: SystemScope,
  table: Table,
  rows: { [Field in keyof Insertable<Tables[Table]>]: unknown }[],
): InsertQueryBuilder<Tables, Table, InsertResult> {
  const fields = Object.keys(rows[0] ?? {}) as (keyof Tables[Table] & string)[];
  const rowsJson = JSON.stringify(columnNamePlugin.toSnakeCaseRows(rows));
  return transaction.insertInto(table).columns(fields).expression(sql`
    select ${sql.join(fields.map(sql.ref))}
    from jsonb_populate_recordset(null::${sql.table(table)}, ${rowsJson})
  `);
}
