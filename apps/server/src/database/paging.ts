import type { PageCursor } from '@fuel-fleet/domain/paging';
import { sql, type SelectQueryBuilder } from 'kysely';

/** Orders `query` newest first and selects the rows that `buildPage` takes. */
export function selectPageRows<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  columns: { time: string; id: string },
  { cursor, limit }: { cursor?: PageCursor; limit: number },
): SelectQueryBuilder<Schema, Table, Row> {
  const time = sql.ref(columns.time);
  const id = sql.ref(columns.id);
  const orderedQuery = query
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(limit + 1);
  return cursor === undefined
    ? orderedQuery
    : orderedQuery.where(sql<boolean>`(${time}, ${id}) < (${sql.join(cursor)})`);
}
