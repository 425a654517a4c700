import { getFileId } from '@fuel-fleet/domain/files';
import type { Role } from '@fuel-fleet/domain/users';
import type { Services } from '../../services/services.ts';
import { ApiClient, type Session } from '../api/api-client.ts';
import type { HttpClient } from '../api/http-client.ts';
import type { ServerClock } from '../api/server-clock.ts';
import { openLocalDatabase } from '../database/local-database.ts';
import { LocalValues } from '../database/local-values.ts';
import { removeReplica } from '../database/replica.ts';
import { findLoadDraft } from '../mutations/load-draft.ts';
import { Outbox } from '../sync/outbox.ts';
import type { SyncContext } from '../sync/sync-context.ts';
import { SyncEngine } from '../sync/sync-engine.ts';
import { DocumentPrefetcher } from '../uploads/document-prefetcher.ts';
import { FileStore } from '../uploads/file-store.ts';

/** Everything that belongs to the signed-in user on this phone. */
export interface Account extends SyncContext {
  orgId: string;
  role: Role;
  /** Unfinished forms. Sign-out keeps them, like the outbox. */
  drafts: LocalValues;
  syncEngine: SyncEngine;
  /** Only a driver has one. */
  documentPrefetcher: DocumentPrefetcher | undefined;
}

async function listUnsentFileIds({ outbox, drafts }: Account): Promise<Set<string>> {
  const draft = await findLoadDraft(drafts);
  return new Set([...(await outbox.listFileIds()), ...(draft?.values.photoPaths.map(getFileId) ?? [])]);
}

async function deleteExpiredFiles(account: Account): Promise<void> {
  const documentFileIds = (await account.documentPrefetcher?.listFileIds()) ?? [];
  await account.fileStore.deleteExpiredFiles(new Set([...(await listUnsentFileIds(account)), ...documentFileIds]));
}

/** Opens the user's database and starts nothing. Needs no network: the stored session is enough. */
export async function openAccount(
  services: Services,
  http: HttpClient,
  clock: ServerClock,
  session: Session,
): Promise<Account> {
  const { id: userId, orgId, role } = session.user;
  const database = await openLocalDatabase(services.databaseStorage, userId);
  const api = new ApiClient(http, services.fileStorage, session);
  const cache = new LocalValues(database.records);
  const fileStore = new FileStore({ userId, storage: services.fileStorage, api, cache, clock });
  const context = { userId, api, clock, database, cache, fileStore, outbox: new Outbox(database, fileStore, clock) };
  return {
    ...context,
    orgId,
    role,
    drafts: new LocalValues(database.outbox),
    syncEngine: new SyncEngine(context, services),
    documentPrefetcher: role === 'driver' ? new DocumentPrefetcher(context) : undefined,
  };
}

/** Closes an account that fails to start, so that it can be opened again. */
export async function startAccount(account: Account): Promise<void> {
  // A failed clean-up must not keep a driver from their loads. The next start repeats it.
  await deleteExpiredFiles(account).catch(() => undefined);
  try {
    await account.syncEngine.start();
  } catch (error) {
    await closeAccount(account);
    throw error;
  }
  account.documentPrefetcher?.start(account.syncEngine.status);
}

async function stopAccount(account: Account): Promise<void> {
  account.api.close();
  await Promise.all([account.syncEngine.stop(), account.documentPrefetcher?.stop()]);
}

export async function closeAccount(account: Account): Promise<void> {
  await stopAccount(account);
  await account.database.close();
}

/** Closes the account and erases its data, except unsent work, which waits for the same user's return. */
export async function clearAccount(account: Account): Promise<void> {
  await stopAccount(account);
  try {
    await removeReplica(account.database);
    // RxDB keeps the content of a removed document, here of sent entries, until a clean-up.
    await account.database.outbox.storageInstance.cleanup(0);
    await account.fileStore.deleteUnusedFiles(await listUnsentFileIds(account));
  } finally {
    await account.database.close();
  }
}

/** Closes the account and erases all of its data, including unsent work. */
export async function clearDeletedAccount(account: Account): Promise<void> {
  await stopAccount(account);
  try {
    await removeReplica(account.database);
    await account.database.outbox.remove();
    await account.fileStore.deleteUnusedFiles(new Set());
  } finally {
    await account.database.close();
  }
}
