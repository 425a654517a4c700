import { useEffect, type ReactNode } from 'react';
import { ErrorState } from '../components/ErrorState.tsx';
import { useSubjectValue } from '../data/queries/use-observable.ts';
import { SessionManagerContext, useSessionManager } from '../data/session/session-context.ts';
import type { SessionManager } from '../data/session/session-manager.ts';
import { PushTokenCleanup } from '../features/push/PushTokenCleanup.tsx';
import { Screen } from '../ui/Screen.tsx';
import { ScrollContent } from '../ui/ScrollContent.tsx';
import { SignedInApp } from './SignedInApp.tsx';
import { StackNavigator } from './StackNavigator.tsx';

function SessionScreens(): ReactNode {
  const sessionManager = useSessionManager();
  const session = useSubjectValue(sessionManager.state);
  switch (session.status) {
    case 'starting':
      return null;
    case 'failed':
      return (
        <Screen>
          <ScrollContent>
            <ErrorState error={session.error} onRetry={() => void sessionManager.restoreSession()} />
          </ScrollContent>
        </Screen>
      );
    case 'signed_out':
      return (
        <StackNavigator audience="signed_out">
          <PushTokenCleanup />
        </StackNavigator>
      );
    case 'signed_in':
      return <SignedInApp key={session.account.userId} account={session.account} />;
  }
}

export function RootNavigator({ sessionManager }: { sessionManager: SessionManager }): ReactNode {
  useEffect(() => {
    void sessionManager.restoreSession();
    return () => void sessionManager.close();
  }, [sessionManager]);

  return (
    <SessionManagerContext value={sessionManager}>
      <SessionScreens />
    </SessionManagerContext>
  );
}
