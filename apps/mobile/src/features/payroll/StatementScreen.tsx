import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { useQuery } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/queries/records.ts';
import { useSyncStatus } from '../../data/queries/sync-status.ts';
import { useWeeklyPay } from '../../data/queries/weekly-pay.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { DriverPayrollView } from './DriverPayrollScreen.tsx';
import { DriverWeekView } from './DriverWeekView.tsx';
import { PaySkeleton } from './PaySkeleton.tsx';

/** A push can arrive before its statement, so this syncs once before it reports that the statement is missing. */
function MissingStatement({ statementId }: { statementId: string }): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const hasSyncFailed = useSyncStatus().errorCode !== null;
  const sync = useQuery({
    queryKey: ['statement-sync', statementId],
    queryFn: () => syncEngine.synchronize().then(() => null),
  });
  if (sync.isFetching) {
    return <PaySkeleton />;
  }
  return (
    <ScrollContent>
      <EmptyState
        icon={FileX}
        tone="neutral"
        title={t('payroll.statement.missingTitle')}
        message={t(hasSyncFailed ? 'payroll.statement.unsyncedMessage' : 'payroll.statement.voidedMessage')}
      >
        {hasSyncFailed && <Button variant="secondary" label={t('common.retry')} onPress={() => void sync.refetch()} />}
      </EmptyState>
    </ScrollContent>
  );
}

function OwnStatement({ weekStart }: { weekStart: LocalDate }): ReactNode {
  const formatter = useFormatter();
  const week = useWeeklyPay(weekStart);
  return (
    <Screen header={<ScreenHeader title={formatter.formatWeek(weekStart)} />}>
      <DriverWeekView weekStart={weekStart} week={week} />
    </Screen>
  );
}

export function StatementScreen({ route }: RouteProps<'Statement'>): ReactNode {
  const { statementId } = route.params;
  const { t } = useTranslation();
  const { role } = useAccount();
  const statement = useRecord('pay_statement', statementId);
  if (!statement) {
    return (
      <Screen header={<ScreenHeader title={t('payroll.statement.title')} />}>
        {statement === undefined ? <PaySkeleton /> : <MissingStatement statementId={statementId} />}
      </Screen>
    );
  }
  if (role === 'broker') {
    return <DriverPayrollView driverId={statement.driverId} initialWeekStart={statement.weekStart} />;
  }
  return <OwnStatement weekStart={statement.weekStart} />;
}
