import { createRequiredContext } from '../../required-context.ts';
import type { Account } from './account.ts';
import type { SessionManager } from './session-manager.ts';

export const [SessionManagerContext, useSessionManager] =
  createRequiredContext<SessionManager>('SessionManagerContext');

export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
