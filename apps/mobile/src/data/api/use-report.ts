import type { Instant } from '@fuel-fleet/domain/calendar';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Account } from '../session/account.ts';
import { useAccount } from '../session/session-context.ts';
import { getErrorCode } from './api-error.ts';
import type { QueryParameters } from './http-client.ts';

const CACHE_GROUP = { name: 'reportKeys', maxCount: 100 };

export interface Report<Result> {
  result: Result;
  fetchedAt: Instant;
  /** True when the server was unreachable and `result` is the last one that it sent. */
  isCached: boolean;
}

async function fetchReport<Result>(
  { api, cache, clock }: Account,
  path: string,
  query: QueryParameters,
): Promise<Report<Result>> {
  const cacheKey = `report:${path}:${JSON.stringify(query)}`;
  try {
    const report = {
      result: await api.sendRequest<Result>('GET', path, { query }),
      fetchedAt: clock.getNow(),
      isCached: false,
    };
    await cache.setBoundedValue(CACHE_GROUP, cacheKey, report);
    return report;
  } catch (error) {
    const cachedReport =
      getErrorCode(error) === 'NETWORK_UNAVAILABLE' ? await cache.findValue<Report<Result>>(cacheKey) : undefined;
    if (cachedReport === undefined) {
      throw error;
    }
    return { ...cachedReport, isCached: true };
  }
}

/** Fetches a server-side aggregate, again whenever a pull brings changes, and keeps it for offline reading. */
export function useReport<Result>(path: string, query: QueryParameters = {}): UseQueryResult<Report<Result>> {
  const account = useAccount();
  return useQuery({ queryKey: ['report', path, query], queryFn: () => fetchReport<Result>(account, path, query) });
}
