import type { AuthResponse } from '@fuel-fleet/domain/auth';
import type { LastRestore } from '@fuel-fleet/domain/restore';
import { Mutex } from 'async-mutex';
import { BehaviorSubject } from 'rxjs';
import type { Services } from '../../services/services.ts';
import { ApiClient, type Session } from '../api/api-client.ts';
import { HttpClient } from '../api/http-client.ts';
import { ServerClock } from '../api/server-clock.ts';
import { enqueueIfRestoredSince } from '../sync/lost-records.ts';
import { findLastSyncTime } from '../sync/sync-engine.ts';
import { deleteFileCopies } from '../uploads/file-store.ts';
import { clearAccount, clearDeletedAccount, closeAccount, openAccount, startAccount, type Account } from './account.ts';
import { SessionStore, type EndedSession, type SessionEnding } from './session-store.ts';

const SIGN_OUT_TIMEOUT_MS = 4000;

export type SessionState =
  | { status: 'starting' | 'signed_out'; account?: undefined }
  | { status: 'failed'; error: unknown; account?: undefined }
  | { status: 'signed_in'; account: Account };

/** Owns the stored session and the one open account. */
export class SessionManager {
  readonly state = new BehaviorSubject<SessionState>({ status: 'starting' });
  readonly http: HttpClient;
  private readonly services: Services;
  private readonly clock: ServerClock;
  private readonly store: SessionStore;
  private readonly mutex = new Mutex();

  constructor(services: Services) {
    this.services = services;
    this.clock = new ServerClock(services);
    this.store = new SessionStore(services);
    this.http = new HttpClient(services, this.clock);
  }

  /** Opens the account of the stored session, if there is one. */
  restoreSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.clock.restoreOffset();
        await this.finishInterruptedSignOut();
        const session = await this.store.findSession();
        if (session === undefined) {
          this.state.next({ status: 'signed_out' });
        } else {
          await this.openSession(session);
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
      await this.store.saveSession(session);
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

  private async openSession(session: Session): Promise<void> {
    const account = await openAccount(this.services, this.http, this.clock, session);
    await startAccount(account);
    this.state.next({ status: 'signed_in', account });
  }

  private async clearSession(): Promise<void> {
    const { account, status } = this.state.value;
    if (account !== undefined) {
      const lastRestore = await this.endServerSession(account.api);
      await enqueueIfRestoredSince(account, account.syncEngine.status.value.lastSyncedAt, lastRestore);
      await this.eraseSession(account, { isAccountDeleted: false });
    } else if (status === 'failed') {
      await this.clearFailedSession();
    }
  }

  private async endServerSession(api: ApiClient): Promise<LastRestore> {
    const lastRestoreRequest = this.http
      .sendRequest<LastRestore>('GET', '/last-restore', { timeoutMs: SIGN_OUT_TIMEOUT_MS })
      .catch((): LastRestore => ({ restoredAt: null }));
    // Offline, the server's session stays until it expires; this phone held its only token.
    await api.sendRequest('POST', '/auth/sign-out', { timeoutMs: SIGN_OUT_TIMEOUT_MS }).catch(() => undefined);
    return lastRestoreRequest;
  }

  /** Whatever failed the start can fail the erasure too, and must not keep the user from signing out. */
  private async clearFailedSession(): Promise<void> {
    const endedSession = await this.store.findEndedSession().catch(() => undefined);
    const session = endedSession ?? (await this.store.recoverSession());
    if (session !== undefined) {
      await this.eraseUnopenedAccount({ isAccountDeleted: false, ...session }).catch(() => undefined);
      await deleteFileCopies(this.services.fileStorage, session.user.id).catch(() => undefined);
    }
    await this.store.deleteSession();
    await this.store.deleteEndedSession();
    this.state.next({ status: 'signed_out' });
  }

  /** Erases nothing from a database that cannot be read, since only it tells unsent work from the rest. */
  private async eraseUnopenedAccount(session: EndedSession): Promise<void> {
    const lastRestore = await this.endServerSession(new ApiClient(this.http, this.services.fileStorage, session));
    const account = await openAccount(this.services, this.http, this.clock, session);
    try {
      // Without a restore the replica is not read, since it may be what is damaged.
      if (lastRestore.restoredAt !== null) {
        await enqueueIfRestoredSince(account, await findLastSyncTime(account), lastRestore);
      }
    } catch (error) {
      await closeAccount(account);
      throw error;
    }
    await (session.isAccountDeleted ? clearDeletedAccount(account) : clearAccount(account));
  }

  /** If the app is killed at any step, the next start repeats them all. */
  private async eraseSession(account: Account, { isAccountDeleted }: SessionEnding): Promise<void> {
    await this.store.saveEndedSession({ ...account.api.getSession(), isAccountDeleted });
    try {
      await this.store.deleteSession();
      this.state.next({ status: 'signed_out' });
      await (isAccountDeleted ? clearDeletedAccount(account) : clearAccount(account));
    } finally {
      await this.store.deleteEndedSession();
    }
  }

  private async finishInterruptedSignOut(): Promise<void> {
    const session = await this.store.findEndedSession();
    if (session !== undefined) {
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
