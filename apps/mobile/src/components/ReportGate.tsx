import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from './ErrorState.tsx';
import { StatusBanner } from './StatusBanner.tsx';
import { hasStatusCode } from '../data/api/api-error.ts';
import type { Report } from '../data/api/use-report.ts';
import { useSyncStatus } from '../data/queries/sync-status.ts';
import { useFormatter } from '../i18n/formatter-context.ts';
import { Banner } from '../ui/Banner.tsx';
import { ScrollContent } from '../ui/ScrollContent.tsx';
import { ListSkeleton } from '../ui/Skeleton.tsx';

interface ReportGateProps<Result> {
  query: UseQueryResult<Report<Result>>;
  renderReport: (report: Report<Result>) => ReactNode;
  /** Replaces the default loading state, which is a hero above a list. */
  skeleton?: ReactNode;
}

/** Shows the loading and error states of a report. After an error it hides the old figures, which may be wrong. */
export function ReportGate<Result>({ query, renderReport, skeleton }: ReportGateProps<Result>): ReactNode {
  if (query.isError) {
    return (
      <ScrollContent>
        {hasStatusCode(query.error, 401) && <StatusBanner />}
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      </ScrollContent>
    );
  }
  if (query.isPending) {
    return <ScrollContent>{skeleton ?? <ListSkeleton heroHeight={160} />}</ScrollContent>;
  }
  return renderReport(query.data);
}

/** Dates the figures whenever the server is unreachable, even before the sync engine has noticed. */
export function ReportBanner({ report }: { report: Report<unknown> }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isOffline } = useSyncStatus();
  if (!isOffline && !report.isCached) {
    return <StatusBanner />;
  }
  const message = t('payroll.offlineReport', { time: formatter.formatDateTime(report.fetchedAt) });
  return <Banner isAnnounced icon={CloudOff} title={t('status.offline')} message={message} />;
}
