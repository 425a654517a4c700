import type { DashboardIncome } from '@fuel-fleet/domain/insights';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { TabHeader } from '../../components/TabHeader.tsx';
import { useReport } from '../../data/api/use-report.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { HeroSkeleton, IncomeHero } from './IncomeHero.tsx';
import { ManageTiles } from './ManageTiles.tsx';
import { SetupChecklist } from './SetupChecklist.tsx';
import { TaskList } from './TaskList.tsx';
import { useSetupSteps } from './use-setup-steps.ts';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const incomeQuery = useReport<DashboardIncome>('/insights/dashboard');
  const setupSteps = useSetupSteps();
  const isSetUp = setupSteps?.every((step) => step.isDone) ?? false;

  function renderHero(): ReactNode {
    if (setupSteps === undefined) {
      return <HeroSkeleton />;
    }
    return isSetUp ? <IncomeHero query={incomeQuery} /> : <SetupChecklist steps={setupSteps} />;
  }

  return (
    <Screen header={<TabHeader title={t('tabs.Dashboard')} />}>
      <ScrollContent onRefresh={() => Promise.all([syncEngine.synchronize(), incomeQuery.refetch()])}>
        <StatusBanner />
        {renderHero()}
        <SectionHeader title={t('dashboard.needsYou')} />
        <TaskList showsZeroCounts={isSetUp} />
        <SectionHeader title={t('dashboard.manage')} />
        <ManageTiles />
      </ScrollContent>
    </Screen>
  );
}
