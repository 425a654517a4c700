import { useEffect, type ReactNode } from 'react';
import { useSubjectValue } from '../data/queries/use-observable.ts';
import { SessionManagerContext, useSessionManager } from '../data/session/session-context.ts';
import type { SessionManager } from '../data/session/session-manager.ts';
import { ErrorBoundary } from '../features/recovery/ErrorBoundary.tsx';
import { RecoveryScreen } from '../features/recovery/RecoveryScreen.tsx';
import { SignedInApp } from './SignedInApp.tsx';
import { SignedOutApp } from './SignedOutApp.tsx';

function SessionScreens(): ReactNode {
  const sessionManager = useSessionManager();
  const session = useSubjectValue(sessionManager.state);
  switch (session.status) {
    case 'starting':
      return null;
    case 'failed':
      return <RecoveryScreen error={session.error} onReopen={() => void sessionManager.restoreSession()} />;
    case 'signed_out':
      return <SignedOutApp />;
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
      {/* Below the session's effect, so that the outbox keeps sending after a render error. */}
      <ErrorBoundary>
        <SessionScreens />
      </ErrorBoundary>
    </SessionManagerContext>
  );
}
