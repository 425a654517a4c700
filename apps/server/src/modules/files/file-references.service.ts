import type { Instant } from '@fuel-fleet/domain/calendar';
import { listUniqueValues } from '@fuel-fleet/domain/collections';
import type { FileFormat } from '@fuel-fleet/domain/file-format';
import { buildFilePath, getFileId } from '@fuel-fleet/domain/files';
import type { RecordType } from '@fuel-fleet/domain/records';
import type { TenantScope } from '../../database/database.ts';
import { ForbiddenError } from '../../http/errors.ts';
import {
  deleteFileReferences,
  insertFileClaims,
  insertFileReferences,
  listFiles,
  listMissingFileIds,
  renewFileClaims,
} from './files.repository.ts';

/** Files by path. Omits those of other organisations. */
export type FileClaims = Map<string, { isOwned: boolean; isUploaded: boolean }>;

/** A file id belongs to the first user who names it. `isOwned` is true when that is `userId`. */
export async function claimFiles(
  scope: TenantScope,
  userId: string,
  filePaths: string[],
  now: Instant,
): Promise<FileClaims> {
  const newIds = await insertFileClaims(scope, userId, filePaths.map(getFileId), now);
  const fileClaims: FileClaims = new Map(newIds.map((id) => [buildFilePath(id), { isOwned: true, isUploaded: false }]));
  const knownPaths = filePaths.filter((filePath) => !fileClaims.has(filePath));
  for (const file of await renewFileClaims(scope, knownPaths.map(getFileId))) {
    fileClaims.set(buildFilePath(file.id), { isOwned: file.ownerId === userId, isUploaded: file.uploadedAt !== null });
  }
  return fileClaims;
}

export function assertFilesOwned(filePaths: string[], fileClaims: FileClaims): void {
  const foreignPath = filePaths.find((filePath) => !fileClaims.get(filePath)?.isOwned);
  if (foreignPath !== undefined) {
    throw new ForbiddenError(`path=${foreignPath} belongs to another user`);
  }
}

export interface RecordFiles {
  id: string;
  filePaths: string[];
}

/** Gives claimed files the access rules of their records, which must have no references yet. */
export async function addFileReferences(
  scope: TenantScope,
  recordType: RecordType,
  records: RecordFiles[],
): Promise<void> {
  const references = records.flatMap(({ id, filePaths }) =>
    listUniqueValues(filePaths).map((filePath) => ({ recordType, recordId: id, fileId: getFileId(filePath) })),
  );
  await insertFileReferences(scope, references);
}

/** Like `addFileReferences`, in place of the files that the records had before. */
export async function replaceFileReferences(
  scope: TenantScope,
  recordType: RecordType,
  records: RecordFiles[],
): Promise<void> {
  const recordIds = records.map((record) => record.id);
  await deleteFileReferences(scope, recordType, recordIds);
  await addFileReferences(scope, recordType, records);
}

/** Returns the ids of those `filePaths` whose bytes have not arrived. */
export async function findMissingFileIds(scope: TenantScope, filePaths: string[]): Promise<Set<string>> {
  return new Set(await listMissingFileIds(scope, filePaths.map(getFileId)));
}

export interface UploadedFile {
  orgId: string;
  id: string;
  contentHash: string;
  format: FileFormat;
}

/** Returns those of `filePaths` whose bytes have arrived, by path. */
export async function fetchUploadedFiles(scope: TenantScope, filePaths: string[]): Promise<Map<string, UploadedFile>> {
  const filesByPath = new Map<string, UploadedFile>();
  for (const { orgId, id, contentHash, contentType } of await listFiles(scope, filePaths.map(getFileId))) {
    if (contentHash !== null) {
      const format = contentType === 'application/pdf' ? 'pdf' : 'jpg';
      filesByPath.set(buildFilePath(id), { orgId, id, contentHash, format });
    }
  }
  return filesByPath;
}
