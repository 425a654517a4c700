import { addMilliseconds, DAY_MS } from '@fuel-fleet/domain/calendar';
import { EXACT_SEARCH_FIELDS, type LoadSearchQuery } from '@fuel-fleet/domain/load-search';
import { normalizeBolNumber } from '@fuel-fleet/domain/loads';
import { buildPage, type Page } from '@fuel-fleet/domain/paging';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { selectPageRows } from '../../database/paging.ts';
import type { Tables } from '../../database/tables.ts';
import { STORED_LOAD_COLUMNS, type StoredLoad } from './loads.repository.ts';

const MAX_DUPLICATES = 20;

function selectLoads({ transaction, orgId }: TenantScope): SelectQueryBuilder<Tables, 'loads', StoredLoad> {
  return transaction
    .selectFrom('loads')
    .select(STORED_LOAD_COLUMNS)
    .where('orgId', '=', orgId)
    .where('isDeleted', '=', false);
}

/** A range, because LIKE cannot use an index under row-level security. "~" sorts after every BOL character. */
function matchPrefix(column: string, prefix: string): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} between ${prefix} and ${`${prefix}~`}`;
}

function matchBolStartOrEnd(searchText: string): RawBuilder<boolean> {
  const text = normalizeBolNumber(searchText);
  const matchesStart = matchPrefix('normalizedBolNumber', text);
  const matchesEnd = matchPrefix('reversedBolNumber', [...text].reverse().join(''));
  return sql<boolean>`(${matchesStart} or ${matchesEnd})`;
}

export async function searchStoredLoads(scope: TenantScope, search: LoadSearchQuery): Promise<Page<StoredLoad>> {
  const { bolNumber, firstDate, lastDate } = search;
  let query = selectLoads(scope);
  for (const field of EXACT_SEARCH_FIELDS) {
    const value = search[field];
    if (value !== undefined) {
      query = query.where(field, '=', value);
    }
  }
  if (bolNumber !== undefined) {
    query = query.where(matchBolStartOrEnd(bolNumber));
  }
  // `localDate` decides. The bounds on `loadedAt`, wide enough for any time zone, limit the index scan.
  if (firstDate !== undefined) {
    query = query.where('localDate', '>=', firstDate).where('loadedAt', '>', addMilliseconds(firstDate, -DAY_MS));
  }
  if (lastDate !== undefined) {
    query = query.where('localDate', '<=', lastDate).where('loadedAt', '<', addMilliseconds(lastDate, 2 * DAY_MS));
  }
  const rows = await selectPageRows(query, { time: 'loadedAt', id: 'id' }, search).execute();
  return buildPage(rows, search.limit, (load) => load.loadedAt);
}

/** Lists the newest other loads with the BOL number of `load`. */
export function listStoredDuplicates(scope: TenantScope, load: StoredLoad): Promise<StoredLoad[]> {
  return selectLoads(scope)
    .where('normalizedBolNumber', '=', normalizeBolNumber(load.bolNumber))
    .where('id', '<>', load.id)
    .orderBy('loadedAt', 'desc')
    .limit(MAX_DUPLICATES)
    .execute();
}
