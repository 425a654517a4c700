import { sql, type RawBuilder } from 'kysely';

/**
 * `column = any(values)`: one parameter for any number of values, and valid when there are none. The subquery hides
 * their number from the planner, which would otherwise scan a whole organisation whose statistics are out of date.
 */
export function matchAny(
  column: string,
  values: readonly string[],
  type: 'uuid' | 'text' | 'date' = 'uuid',
): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = any(array(select unnest(${values}::${sql.raw(type)}[])))`;
}
