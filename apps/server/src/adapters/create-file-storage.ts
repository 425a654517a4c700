import type { FileStorageConfig } from '../file-storage-config.ts';
import type { FileStorage } from '../services/file-storage.ts';
import { createDiskFileStorage } from './disk-file-storage.ts';
import { createS3FileStorage } from './s3-file-storage.ts';

export function createFileStorage(storage: FileStorageConfig): FileStorage {
  return storage.kind === 's3' ? createS3FileStorage(storage) : createDiskFileStorage(storage.directory);
}
