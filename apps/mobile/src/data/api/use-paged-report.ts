import type { Page } from '@fuel-fleet/domain/paging';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../session/session-context.ts';
import type { QueryParameters } from './http-client.ts';

export interface PagedReport<Item> {
  /** Undefined until the first page arrives. */
  items: Item[] | undefined;
  error: Error | null;
  hasNextPage: boolean;
  fetchNextPage: () => void;
  /** Fetches again the pages that have arrived. */
  refetchPages: () => Promise<unknown>;
  /** Repeats the request that failed. */
  retryRequest: () => void;
}

/** Fetches a server-side list page by page, and again whenever a pull brings changes. It needs a connection. */
export function usePagedReport<Item>(path: string, query: QueryParameters): PagedReport<Item> {
  const { api } = useAccount();
  const { data, error, hasNextPage, isFetchNextPageError, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['report', path, query, 'pages'],
    queryFn: ({ pageParam }) => api.sendRequest<Page<Item>>('GET', path, { query: { ...query, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  return {
    items: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    error,
    hasNextPage,
    fetchNextPage: () => void (hasNextPage && fetchNextPage()),
    refetchPages: () => refetch(),
    retryRequest: () => void (isFetchNextPageError ? fetchNextPage() : refetch()),
  };
}
