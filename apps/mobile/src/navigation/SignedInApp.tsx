import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountQueryClient } from '../data/api/query-client.ts';
import { useToday } from '../data/queries/current-time.ts';
import { observeReferenceData, ReferenceDataContext, useReferenceData } from '../data/queries/reference-data.ts';
import { useSessionStatus, useSyncStatus } from '../data/queries/sync-status.ts';
import { useObservable } from '../data/queries/use-observable.ts';
import type { Account } from '../data/session/account.ts';
import { AccountContext, useAccount } from '../data/session/session-context.ts';
import { PushListener } from '../features/push/PushListener.tsx';
import { UpdateGate } from '../features/recovery/UpdateGate.tsx';
import { ShiftEditQueueProvider } from '../features/schedule/ShiftEditQueueProvider.tsx';
import { DeactivatedScreen } from '../features/sync/DeactivatedScreen.tsx';
import { FirstSyncScreen } from '../features/sync/FirstSyncScreen.tsx';
import { FormatterContext } from '../i18n/formatter-context.ts';
import { Formatter } from '../i18n/formatter.ts';
import { StackNavigator } from './StackNavigator.tsx';

function ReferenceDataProvider({ children }: { children: ReactNode }): ReactNode {
  const account = useAccount();
  const { lastSyncedAt } = useSyncStatus();
  const referenceData = useObservable(useMemo(() => observeReferenceData(account), [account]));
  if (lastSyncedAt === null) {
    return <FirstSyncScreen />;
  }
  return referenceData && <ReferenceDataContext value={referenceData}>{children}</ReferenceDataContext>;
}

function FormatterProvider({ children }: { children: ReactNode }): ReactNode {
  const { t, i18n } = useTranslation();
  const { timeZone } = useReferenceData().organisation;
  const today = useToday();
  const formatter = useMemo(
    () => new Formatter(t, i18n.language, timeZone, today),
    [t, i18n.language, timeZone, today],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

function AccountScreens(): ReactNode {
  const { role } = useAccount();
  if (useSessionStatus() === 'deactivated') {
    return <DeactivatedScreen />;
  }
  const navigator = (
    <StackNavigator audience={role}>
      <PushListener />
    </StackNavigator>
  );
  return role === 'broker' ? <ShiftEditQueueProvider>{navigator}</ShiftEditQueueProvider> : navigator;
}

export function SignedInApp({ account }: { account: Account }): ReactNode {
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={useAccountQueryClient(account)}>
        <UpdateGate>
          <ReferenceDataProvider>
            <FormatterProvider>
              <AccountScreens />
            </FormatterProvider>
          </ReferenceDataProvider>
        </UpdateGate>
      </QueryClientProvider>
    </AccountContext>
  );
}
