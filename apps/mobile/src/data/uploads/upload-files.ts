import { MINUTE_MS } from '@fuel-fleet/domain/calendar';
import { ApiError, hasStatusCode } from '../api/api-error.ts';
import type { Refusal, UploadEntry } from '../sync/outbox-entry.ts';
import { listWithdrawnUploads } from '../sync/outbox-files.ts';
import type { SyncContext } from '../sync/sync-context.ts';
import { uploadOriginal } from './upload-originals.ts';

const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;
/** The statuses that concern the file itself, so that sending it again cannot help. */
const REFUSAL_STATUS_CODES = new Set([403, 404, 409, 413, 415, 422]);

async function uploadFile(context: SyncContext, fileId: string): Promise<Refusal | null> {
  try {
    await uploadOriginal(context, fileId, UPLOAD_TIMEOUT_MS);
    await context.fileStore.markUploaded(fileId);
    return null;
  } catch (error) {
    if (error instanceof ApiError && REFUSAL_STATUS_CODES.has(error.statusCode)) {
      return { code: error.code, fieldErrors: {} };
    }
    throw error;
  }
}

/** Uploads one file at a time, oldest first. A file on which the server fails does not hold back the others. */
export async function uploadPendingFiles(context: SyncContext, onFileSettled: () => void): Promise<void> {
  const entries = (await context.outbox.listEntries()).filter((entry) => entry.refusal === null);
  const withdrawnUploads = new Set(listWithdrawnUploads(entries, entries));
  const pendingEntries = entries.filter(
    (entry): entry is UploadEntry => entry.kind === 'upload' && !withdrawnUploads.has(entry),
  );
  let serverError: ApiError | undefined;
  for (const entry of pendingEntries) {
    try {
      await context.outbox.settleEntries([{ entry, refusal: await uploadFile(context, entry.fileId) }]);
      onFileSettled();
    } catch (error) {
      if (!hasStatusCode(error, 500)) {
        throw error;
      }
      serverError = error;
    }
  }
  if (serverError !== undefined) {
    throw serverError;
  }
}
