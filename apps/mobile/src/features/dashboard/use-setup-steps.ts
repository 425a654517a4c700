import { useTranslation } from 'react-i18next';
import { useHasRecords } from '../../data/queries/has-records.ts';
import { usePendingInvites } from '../../data/queries/pending-invites.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAppNavigation } from '../../routes/routes.ts';

export interface SetupStep {
  name: 'truck' | 'terminal' | 'station' | 'rate' | 'driver';
  isDone: boolean;
  /** Set when the broker's part is complete and the step depends on someone else. */
  waitingMessage?: string;
  openScreen: () => void;
}

function useRateStep(): SetupStep | undefined {
  const navigation = useAppNavigation();
  const { terminals, stations } = useReferenceData();
  const isDone = useHasRecords('rate');

  /** Skips the matrix when it would have a single cell. */
  function openScreen(): void {
    const [terminalId] = terminals.keys();
    const [stationId] = stations.keys();
    if (terminalId && stationId && terminals.size === 1 && stations.size === 1) {
      navigation.navigate('RateForm', { terminalId, stationId });
    } else {
      navigation.navigate('Rates');
    }
  }

  return isDone === undefined ? undefined : { name: 'rate', isDone, openScreen };
}

function useDriverStep(): SetupStep {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDone = [...useReferenceData().users.values()].some((user) => user.role === 'driver');
  const inviteCount = usePendingInvites()?.filter((invite) => invite.role === 'driver').length ?? 0;
  if (inviteCount === 0) {
    return { name: 'driver', isDone, openScreen: () => navigation.navigate('Invite') };
  }
  return {
    name: 'driver',
    isDone,
    waitingMessage: t('dashboard.setup.pendingInvites', { count: inviteCount }),
    openScreen: () => navigation.navigate('Tabs', { screen: 'Fleet', params: { segment: 'driver' } }),
  };
}

/** What a fleet needs before its first load can be logged and approved. Returns undefined while reading. */
export function useSetupSteps(): SetupStep[] | undefined {
  const navigation = useAppNavigation();
  const referenceData = useReferenceData();
  const rateStep = useRateStep();
  const driverStep = useDriverStep();
  const recordSteps = (['truck', 'terminal', 'station'] as const).map((type) => ({
    name: type,
    isDone: referenceData[`${type}s`].size > 0,
    openScreen: () => navigation.navigate('FleetRecordForm', { type }),
  }));
  return rateStep && [...recordSteps, rateStep, driverStep];
}
