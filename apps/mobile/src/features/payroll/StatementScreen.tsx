import type { LocalDate } from '@fuel-fleet/domain/calendar';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AbsentRecordScreen } from '../../components/AbsentRecordScreen.tsx';
import { SkeletonScreen } from '../../components/SkeletonScreen.tsx';
import { useRecord } from '../../data/queries/records.ts';
import { useWeeklyPay } from '../../data/queries/weekly-pay.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { DriverPayrollView } from './DriverPayrollScreen.tsx';
import { DriverWeekView } from './DriverWeekView.tsx';

function OwnStatement({ weekStart }: { weekStart: LocalDate }): ReactNode {
  const formatter = useFormatter();
  const week = useWeeklyPay(weekStart);
  return (
    <Screen header={<ScreenHeader title={formatter.formatWeek(weekStart)} />}>
      <DriverWeekView weekStart={weekStart} week={week} />
    </Screen>
  );
}

export function StatementScreen({ route, navigation }: RouteProps<'Statement'>): ReactNode {
  const { statementId } = route.params;
  const { t } = useTranslation();
  const { role } = useAccount();
  const statement = useRecord('pay_statement', statementId);
  const title = t('payroll.statement.title');
  if (statement === undefined) {
    return <SkeletonScreen title={title} />;
  }
  if (statement === null) {
    return (
      <AbsentRecordScreen
        recordId={statementId}
        title={title}
        missingState={{
          icon: FileX,
          title: t('payroll.statement.missingTitle'),
          message: t('payroll.statement.voidedMessage'),
        }}
      >
        {role === 'driver' && (
          <Button
            variant="secondary"
            label={t('payroll.statements.yearToDateDetail')}
            onPress={() => navigation.popTo('Statements')}
          />
        )}
      </AbsentRecordScreen>
    );
  }
  if (role === 'broker') {
    return <DriverPayrollView driverId={statement.driverId} initialWeekStart={statement.weekStart} />;
  }
  return <OwnStatement weekStart={statement.weekStart} />;
}
