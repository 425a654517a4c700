import { bolNumberSchema } from '@fuel-fleet/domain/loads';
import { useMemo } from 'react';
import { catchError, of, switchMap, timer, type Observable } from 'rxjs';
import type { ApiClient } from '../../data/api/api-client.ts';
import { useLoads } from '../../data/queries/loads.ts';
import { useObservable } from '../../data/queries/use-observable.ts';
import { useAccount } from '../../data/session/session-context.ts';

const DEBOUNCE_MS = 400;
const NOT_DUPLICATE = { isDuplicate: false };

function observeServerCheck(
  api: ApiClient,
  bolNumber: string,
  excludedLoadId: string,
): Observable<{ isDuplicate: boolean }> {
  if (!bolNumberSchema.safeParse(bolNumber).success) {
    return of(NOT_DUPLICATE);
  }
  return timer(DEBOUNCE_MS).pipe(
    switchMap(() =>
      api.sendRequest<{ isDuplicate: boolean }>('GET', '/loads/duplicate-bol', {
        query: { bolNumber, excludedLoadId },
      }),
    ),
    // The warning is advisory; the server flags the load when it arrives.
    catchError(() => of(NOT_DUPLICATE)),
  );
}

/** Checks the loads on this phone and, when the server is reachable, the whole organisation's. */
export function useIsDuplicateBol(bolNumber: string, loadId: string): boolean {
  const { api } = useAccount();
  const localMatches = useLoads({ bolNumber }) ?? [];
  const serverCheck = useObservable(
    useMemo(() => observeServerCheck(api, bolNumber, loadId), [api, bolNumber, loadId]),
  );
  return localMatches.some((load) => load.id !== loadId) || serverCheck?.isDuplicate === true;
}
