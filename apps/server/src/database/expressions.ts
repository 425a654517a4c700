import { sql, type RawBuilder } from 'kysely';

/** `column = any(values)`: one parameter for any number of values, and valid when there are none. */
export function matchAny(column: string, values: readonly string[]): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = any(${values})`;
}
