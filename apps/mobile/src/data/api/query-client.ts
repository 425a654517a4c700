import { QueryClient, type Query } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { filter, merge, pairwise } from 'rxjs';
import type { Account } from '../session/account.ts';

/** Requests run whatever the reported network state, and fail at once: each screen offers its own Retry. */
const REQUEST_OPTIONS = { networkMode: 'always', retry: false, gcTime: 0 } as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({ defaultOptions: { queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS } });
}

function isAffectedBySync(query: Query): boolean {
  return query.queryKey[0] === 'report' || query.state.status === 'error';
}

/** One account's request cache. Reports and failed requests refetch after a pull with changes or a reconnection. */
export function useAccountQueryClient({ syncEngine }: Account): QueryClient {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const reconnections = syncEngine.status.pipe(
      pairwise(),
      filter(([previous, current]) => previous.isOffline && !current.isOffline),
    );
    const subscription = merge(syncEngine.pulledRecordCounts, reconnections).subscribe(() => {
      void queryClient.invalidateQueries({ predicate: isAffectedBySync });
    });
    return () => subscription.unsubscribe();
  }, [queryClient, syncEngine]);
  return queryClient;
}
