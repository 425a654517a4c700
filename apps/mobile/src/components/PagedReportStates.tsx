import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedReport } from '../data/api/use-paged-report.ts';
import { Button } from '../ui/Button.tsx';
import { ListSkeleton } from '../ui/Skeleton.tsx';
import { ErrorBanner, ErrorState } from './ErrorState.tsx';

/** The `empty` of a paged list: a skeleton or an error until the first page arrives, and then `children`. */
export function FirstPageState({ report, children }: { report: PagedReport<unknown>; children: ReactNode }): ReactNode {
  if (report.items?.length === 0) {
    return children;
  }
  return report.error ? <ErrorState error={report.error} onRetry={report.retryRequest} /> : <ListSkeleton />;
}

/** The `footer` of a paged list. */
export function NextPageState({ report }: { report: PagedReport<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (report.items !== undefined && report.error) {
    return (
      <>
        <ErrorBanner error={report.error} />
        <Button variant="secondary" isCompact label={t('common.retry')} onPress={report.retryRequest} />
      </>
    );
  }
  return report.hasNextPage && <ListSkeleton rowCount={1} />;
}
