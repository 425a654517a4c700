import { getStatementYear, type PayStatementRecord } from '@fuel-fleet/domain/pay-statements';
import { useMemo } from 'react';
import { map } from 'rxjs';
import { useAccount } from '../session/session-context.ts';
import { observeRecords } from './records.ts';
import { useObservable } from './use-observable.ts';

/** The signed-in driver's statements that count in `year`, newest first. Returns undefined while reading. */
export function useYearStatements(year: number): PayStatementRecord[] | undefined {
  const { database } = useAccount();
  const source = useMemo(
    () =>
      observeRecords(database, 'pay_statement', { $gte: `${year - 1}-01-01`, $lte: `${year}-12-31` }).pipe(
        map((statements) => statements.filter((statement) => getStatementYear(statement) === year).reverse()),
      ),
    [database, year],
  );
  return useObservable(source);
}
