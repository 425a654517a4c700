import { MINUTE_MS } from '@fuel-fleet/domain/calendar';
import { getFileId } from '@fuel-fleet/domain/files';
import type { Account } from '../session/account.ts';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** Uploads the files that a command will name, since no outbox would finish them later. Safe to repeat. */
export async function uploadOriginals({ api, fileStore }: Account, filePaths: string[]): Promise<void> {
  for (const filePath of filePaths) {
    const content = await fileStore.readOriginal(getFileId(filePath));
    await api.sendRequest('PUT', `/${filePath}`, { content, timeoutMs: UPLOAD_TIMEOUT_MS });
  }
}
