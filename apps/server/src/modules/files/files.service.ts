import { hash } from 'node:crypto';
import { buildFilePath, type FileVariant } from '@fuel-fleet/domain/files';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ConflictError, HttpError, NotFoundError } from '../../http/errors.ts';
import { markLoadPhotoUploaded } from '../loads/loads.repository.ts';
import { readVisibleRecords } from '../sync/record-readers.ts';
import { markRecordChanged } from '../sync/sync.repository.ts';
import { normalizeFileContent } from './file-content.ts';
import { assertFilesOwned, claimFiles, type UploadedFile } from './file-references.service.ts';
import { listFileReferences, listFiles, markFileUploaded, type StoredFile } from './files.repository.ts';

export interface FileDownload {
  contentType: string;
  content: Buffer;
}

/** The key includes the hash, so that two concurrent uploads with different bytes cannot overwrite each other. */
function buildStorageKey(orgId: string, fileId: string, contentHash: string, variant: FileVariant): string {
  return `${orgId}/${fileId}/${contentHash}.${variant}`;
}

/** Throws when the file was uploaded with other bytes. */
async function isAlreadyUploaded(scope: TenantScope, fileId: string, contentHash: string): Promise<boolean> {
  const [file] = await listFiles(scope, [fileId]);
  const storedHash = file?.contentHash ?? null;
  if (storedHash !== null && storedHash !== contentHash) {
    throw new ConflictError('FILE_CONTENT_MISMATCH', `File id=${fileId} was uploaded with different bytes`);
  }
  return storedHash !== null;
}

export async function uploadFile(
  { database, clock, fileStorage }: Dependencies,
  { orgId, userId }: Caller,
  fileId: string,
  bytes: Buffer,
): Promise<{ path: string }> {
  const path = buildFilePath(fileId);
  const contentHash = hash('sha256', bytes);
  const isRetry = await database.runTenantTransaction(orgId, async (scope) => {
    assertFilesOwned([path], await claimFiles(scope, userId, [path], clock.getNow()));
    return isAlreadyUploaded(scope, fileId, contentHash);
  });
  if (isRetry) {
    return { path };
  }

  const { contentType, original, thumbnail } = await normalizeFileContent(bytes);
  await fileStorage.writeFile(buildStorageKey(orgId, fileId, contentHash, 'original'), original);
  if (thumbnail !== undefined) {
    await fileStorage.writeFile(buildStorageKey(orgId, fileId, contentHash, 'thumbnail'), thumbnail);
  }

  await database.runTenantTransaction(orgId, async (scope) => {
    if (await isAlreadyUploaded(scope, fileId, contentHash)) {
      return;
    }
    await markFileUploaded(scope, fileId, { uploadedAt: clock.getNow(), contentHash, contentType });
    for (const record of await listFileReferences(scope, fileId)) {
      await (record.type === 'load'
        ? markLoadPhotoUploaded(scope, record.id, fileId)
        : markRecordChanged(scope, record));
    }
  });
  return { path };
}

async function canReadFile(scope: TenantScope, caller: Caller, file: StoredFile): Promise<boolean> {
  if (file.ownerId === caller.userId) {
    return true;
  }
  const visibleRecords = await readVisibleRecords(scope, caller, await listFileReferences(scope, file.id));
  return visibleRecords.size > 0;
}

/** A file that the caller may not read gets the same answer as one that does not exist. */
export async function downloadFile(
  { database, fileStorage }: Dependencies,
  caller: Caller,
  fileId: string,
  variant: FileVariant,
): Promise<FileDownload> {
  const { contentHash, contentType } = await database.runTenantQuery(caller.orgId, async (scope) => {
    const [file] = await listFiles(scope, [fileId]);
    if (file === undefined || !(await canReadFile(scope, caller, file))) {
      throw new NotFoundError(`No file with id=${fileId}`);
    }
    return file;
  });
  if (contentHash === null || contentType === null) {
    throw new HttpError(404, 'FILE_NOT_UPLOADED', `File id=${fileId} has not been uploaded`);
  }
  if (variant === 'thumbnail' && contentType === 'application/pdf') {
    throw new NotFoundError(`File id=${fileId} is a PDF and has no thumbnail`);
  }
  const content = await fileStorage.readFile(buildStorageKey(caller.orgId, fileId, contentHash, variant));
  return { contentType, content };
}

/** Checks no access rule: the caller has already read the file's record. */
export function readUploadedFile({ fileStorage }: Dependencies, file: UploadedFile): Promise<Buffer> {
  return fileStorage.readFile(buildStorageKey(file.orgId, file.id, file.contentHash, 'original'));
}
