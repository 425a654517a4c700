import { MINUTE_MS } from '@fuel-fleet/domain/calendar';
import { buildFilePath, getFileId } from '@fuel-fleet/domain/files';
import type { SyncContext } from '../sync/sync-context.ts';

type UploadContext = Pick<SyncContext, 'api' | 'fileStore'>;

/** Shorter than the outbox's timeout, because the user waits for the result. */
const COMMAND_UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export async function uploadOriginal(context: UploadContext, fileId: string, timeoutMs: number): Promise<void> {
  const content = await context.fileStore.readOriginal(fileId);
  await context.api.sendRequest('PUT', `/${buildFilePath(fileId)}`, { content, timeoutMs });
}

/** Uploads the files that a command will name, since no outbox would finish them later. Safe to repeat. */
export async function uploadOriginals(context: UploadContext, filePaths: string[]): Promise<void> {
  for (const filePath of filePaths) {
    await uploadOriginal(context, getFileId(filePath), COMMAND_UPLOAD_TIMEOUT_MS);
  }
}
