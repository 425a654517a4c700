import type { KeyValueStorage } from '../../services/key-value-storage.ts';
import type { Services } from '../../services/services.ts';
import type { Session } from '../api/api-client.ts';

const SESSION_KEY = 'session';
const ENDED_SESSION_KEY = 'endedSession';
/** In the preferences, so that a sign-out finds the user's data although the keychain cannot be read. */
const SESSION_USER_KEY = 'sessionUser';

export interface SessionEnding {
  isAccountDeleted: boolean;
}

/** A session from the end of its use until its data is erased. */
export type EndedSession = Session & SessionEnding;

async function findJsonValue<Value>(storage: KeyValueStorage, key: string): Promise<Value | undefined> {
  const text = await storage.findValue(key);
  return text === undefined ? undefined : (JSON.parse(text) as Value);
}

/** What the phone remembers of the session between starts. */
export class SessionStore {
  private readonly secureStorage: KeyValueStorage;
  private readonly preferences: KeyValueStorage;

  constructor({ secureStorage, preferences }: Pick<Services, 'secureStorage' | 'preferences'>) {
    this.secureStorage = secureStorage;
    this.preferences = preferences;
  }

  findSession(): Promise<Session | undefined> {
    return findJsonValue(this.secureStorage, SESSION_KEY);
  }

  /** Never rejects. A session that cannot be read is returned with empty tokens, if its user is known. */
  async recoverSession(): Promise<Session | undefined> {
    try {
      return await this.findSession();
    } catch {
      const user = await findJsonValue<Session['user']>(this.preferences, SESSION_USER_KEY).catch(() => undefined);
      return user && { user, accessToken: '', refreshToken: '' };
    }
  }

  async saveSession(session: Session): Promise<void> {
    const { id, orgId, role } = session.user;
    await this.preferences.setValue(SESSION_USER_KEY, JSON.stringify({ id, orgId, role }));
    await this.secureStorage.setValue(SESSION_KEY, JSON.stringify(session));
  }

  deleteSession(): Promise<void> {
    return this.secureStorage.deleteValue(SESSION_KEY);
  }

  findEndedSession(): Promise<EndedSession | undefined> {
    return findJsonValue(this.secureStorage, ENDED_SESSION_KEY);
  }

  saveEndedSession(session: EndedSession): Promise<void> {
    return this.secureStorage.setValue(ENDED_SESSION_KEY, JSON.stringify(session));
  }

  deleteEndedSession(): Promise<void> {
    return this.secureStorage.deleteValue(ENDED_SESSION_KEY);
  }
}
