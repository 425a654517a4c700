import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { hasPayLines } from '@fuel-fleet/domain/pay-statements';
import { getInitialPayrollWeekStart, hasWeekEnded } from '@fuel-fleet/domain/pay-weeks';
import type { Payroll } from '@fuel-fleet/domain/payroll';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/TabHeader.tsx';
import { WeekPicker } from '../../components/WeekPicker.tsx';
import { useReport } from '../../data/api/use-report.ts';
import { useIsReadOnly, useToday } from '../../data/queries/current-time.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { CloseWeekButton } from './CloseWeekButton.tsx';
import { PayrollDriverList } from './PayrollDriverList.tsx';
import { PayrollSummary } from './PayrollSummary.tsx';
import { ReportBanner, ReportGate } from '../../components/ReportGate.tsx';

/** The selection stays when its week closes, and starts over each day, since the tab can stay mounted for weeks. */
function useSelectedWeek(today: LocalDate): [LocalDate, (weekStart: LocalDate) => void] {
  const { firstOpenWeekStart } = useReferenceData().organisation;
  const initialSelection = { selectedOn: today, weekStart: getInitialPayrollWeekStart(today, firstOpenWeekStart) };
  const [selection, setSelection] = useState(initialSelection);
  if (selection.selectedOn !== today) {
    setSelection(initialSelection);
  }
  return [selection.weekStart, (weekStart) => setSelection({ selectedOn: today, weekStart })];
}

export function PayrollScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const [weekStart, setWeekStart] = useSelectedWeek(today);
  const query = useReport<Payroll>('/payroll', { weekStart });
  const payroll = query.isSuccess ? query.data.result : undefined;

  function renderDueAction(): ReactNode {
    if (payroll?.status === 'open' && payroll.drivers.length > 0 && hasWeekEnded(weekStart, today)) {
      return <CloseWeekButton payroll={payroll} onFailure={() => void query.refetch()} />;
    }
    if (payroll?.status === 'closed' && payroll.drivers.some(hasPayLines)) {
      return (
        <Button
          icon={Check}
          label={t('payroll.markPaid.action')}
          onPress={() => navigation.navigate('MarkWeekPaid', { weekStart })}
        />
      );
    }
    return undefined;
  }

  return (
    <Screen
      header={<TabHeader title={t('tabs.Payroll')} />}
      toolbar={
        <WeekPicker
          weekStart={weekStart}
          onChange={setWeekStart}
          caption={payroll && t(`payroll.status.${payroll.status}`)}
        />
      }
      footer={!isReadOnly && renderDueAction()}
    >
      <ReportGate
        query={query}
        renderReport={(report) => (
          <PayrollDriverList
            payroll={report.result}
            onRefresh={query.refetch}
            header={
              <>
                <ReportBanner report={report} />
                {report.result.drivers.length > 0 && (
                  <PayrollSummary payroll={report.result} onSelectWeek={setWeekStart} />
                )}
              </>
            }
          />
        )}
      />
    </Screen>
  );
}
