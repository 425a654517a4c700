import type { AuthResponse } from '@fuel-fleet/domain/auth';
import type { LastRestore } from '@fuel-fleet/domain/restore';
import { Mutex } from 'async-mutex';
import { BehaviorSubject } from 'rxjs';
import type { Services } from '../../services/services.ts';
import { HttpClient } from '../api/http-client.ts';
import { ServerClock } from '../api/server-clock.ts';
import { enqueueIfRestoredSince } from '../sync/lost-records.ts';
import { clearAccount, clearDeletedAccount, closeAccount, openAccount, startAccount, type Account } from './account.ts';

const SESSION_KEY = 'session';
/** Holds a session from the end of its use until its data is erased. */
const ENDED_SESSION_KEY = 'endedSession';
const SIGN_OUT_TIMEOUT_MS = 4000;

export type SessionState =
  | { status: 'starting' | 'signed_out'; account?: undefined }
  | { status: 'failed'; error: unknown; account?: undefined }
  | { status: 'signed_in'; account: Account };

interface SessionEnding {
  isAccountDeleted: boolean;
}

/** Owns the stored session and the one open account. */
export class SessionManager {
  readonly state = new BehaviorSubject<SessionState>({ status: 'starting' });
  readonly http: HttpClient;
  private readonly services: Services;
  private readonly clock: ServerClock;
  private readonly mutex = new Mutex();

  constructor(services: Services) {
    this.services = services;
    this.clock = new ServerClock(services);
    this.http = new HttpClient(services, this.clock);
  }

  /** Opens the account of the stored session, if there is one. */
  restoreSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.clock.restoreOffset();
        await this.finishInterruptedSignOut();
        const storedSession = await this.services.secureStorage.findValue(SESSION_KEY);
        if (storedSession === undefined) {
          this.state.next({ status: 'signed_out' });
        } else {
          await this.openSession(JSON.parse(storedSession) as AuthResponse);
        }
      } catch (error) {
        this.state.next({ status: 'failed', error });
      }
    });
  }

  /** Takes the response of a sign-in or sign-up. A user whose session had expired continues where they were. */
  startSession(session: AuthResponse): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { account } = this.state.value;
      const isSameUser = account?.userId === session.user.id;
      if (!isSameUser) {
        await this.clearSession();
      }
      await this.services.secureStorage.setValue(SESSION_KEY, JSON.stringify(session));
      if (isSameUser) {
        account.api.replaceSession(session);
      } else {
        await this.openSession(session);
      }
    });
  }

  signOut(): Promise<void> {
    return this.mutex.runExclusive(() => this.clearSession());
  }

  /** Call once the server has deleted `account`. Does nothing unless it is still the open one. */
  signOutDeletedAccount(account: Account): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (account === this.state.value.account) {
        await this.eraseSession(account, { isAccountDeleted: true });
      }
    });
  }

  /** Releases the database and the network, and keeps the session for the next start. */
  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { account } = this.state.value;
      this.state.next({ status: 'starting' });
      if (account !== undefined) {
        await closeAccount(account);
      }
    });
  }

  private async openSession(session: AuthResponse): Promise<void> {
    const account = await openAccount(this.services, this.http, this.clock, session);
    await startAccount(account);
    this.state.next({ status: 'signed_in', account });
  }

  private async clearSession(): Promise<void> {
    const { account, status } = this.state.value;
    if (status === 'failed') {
      // No account is open, and the stored session may be the reason.
      await this.services.secureStorage.deleteValue(SESSION_KEY);
      await this.services.secureStorage.deleteValue(ENDED_SESSION_KEY);
      this.state.next({ status: 'signed_out' });
    }
    if (account === undefined) {
      return;
    }
    const lastRestoreRequest = this.http
      .sendRequest<LastRestore>('GET', '/last-restore', { timeoutMs: SIGN_OUT_TIMEOUT_MS })
      .catch((): LastRestore => ({ restoredAt: null }));
    // Offline, the server's session stays until it expires; this phone held its only token.
    await account.api.sendRequest('POST', '/auth/sign-out', { timeoutMs: SIGN_OUT_TIMEOUT_MS }).catch(() => undefined);
    await enqueueIfRestoredSince(account, account.syncEngine.status.value.lastSyncedAt, await lastRestoreRequest);
    await this.eraseSession(account, { isAccountDeleted: false });
  }

  /** If the app is killed at any step, the next start repeats them all. */
  private async eraseSession(account: Account, { isAccountDeleted }: SessionEnding): Promise<void> {
    const { secureStorage } = this.services;
    await secureStorage.setValue(ENDED_SESSION_KEY, JSON.stringify({ ...account.api.getSession(), isAccountDeleted }));
    try {
      await secureStorage.deleteValue(SESSION_KEY);
      this.state.next({ status: 'signed_out' });
      await (isAccountDeleted ? clearDeletedAccount(account) : clearAccount(account));
    } finally {
      await secureStorage.deleteValue(ENDED_SESSION_KEY);
    }
  }

  private async finishInterruptedSignOut(): Promise<void> {
    const endedSession = await this.services.secureStorage.findValue(ENDED_SESSION_KEY);
    if (endedSession !== undefined) {
      const session = JSON.parse(endedSession) as AuthResponse & SessionEnding;
      await this.eraseSession(await openAccount(this.services, this.http, this.clock, session), session);
    }
  }
}

const sessionManagers = new WeakMap<Services, SessionManager>();

/** Android can remount the app in a running process. One manager orders the old close before the new open. */
export function getSessionManager(services: Services): SessionManager {
  const sessionManager = sessionManagers.get(services) ?? new SessionManager(services);
  sessionManagers.set(services, sessionManager);
  return sessionManager;
}
