import type { ApiClient } from '../api/api-client.ts';
import type { ServerClock } from '../api/server-clock.ts';
import type { LocalDatabase } from '../database/local-database.ts';
import type { LocalValues } from '../database/local-values.ts';
import type { FileStore } from '../uploads/file-store.ts';
import type { Outbox } from './outbox.ts';

export interface SyncContext {
  userId: string;
  api: ApiClient;
  clock: ServerClock;
  database: LocalDatabase;
  /** Values derived from the server's state. Sign-out clears them. */
  cache: LocalValues;
  fileStore: FileStore;
  outbox: Outbox;
}
