import { useHasRecords } from '../../data/queries/has-records.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAppNavigation } from '../../routes/routes.ts';

export interface SetupStep {
  name: 'truck' | 'terminal' | 'station' | 'rate' | 'driver';
  isDone: boolean;
  openScreen: () => void;
}

/** What a fleet needs before its first load can be logged and approved. Returns undefined while reading. */
export function useSetupSteps(): SetupStep[] | undefined {
  const navigation = useAppNavigation();
  const referenceData = useReferenceData();
  const hasRate = useHasRecords('rate');
  if (hasRate === undefined) {
    return undefined;
  }
  const recordSteps = (['truck', 'terminal', 'station'] as const).map((type) => ({
    name: type,
    isDone: referenceData[`${type}s`].size > 0,
    openScreen: () => navigation.navigate('FleetRecordForm', { type }),
  }));
  const hasDriver = [...referenceData.users.values()].some((user) => user.role === 'driver');
  return [
    ...recordSteps,
    { name: 'rate', isDone: hasRate, openScreen: () => navigation.navigate('Rates') },
    { name: 'driver', isDone: hasDriver, openScreen: () => navigation.navigate('Invite') },
  ];
}
