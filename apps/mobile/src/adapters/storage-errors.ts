import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { StorageFullError } from '../services/storage-full-error.ts';
import { hasErrorCode } from './native-error.ts';

/** SQLITE_FULL from op-sqlite, then ENOSPC and NSFileWriteOutOfSpaceError from react-native-fs on iOS. */
const FULL_STORAGE_CODES = [13, 'NSPOSIXErrorDomain:28', 'NSCocoaErrorDomain:640'];
/** More than any photo or document needs. */
const MIN_FREE_BYTES = 50 * 1024 * 1024;

function isFreeSpaceLow(): Promise<boolean> {
  return getFSInfo().then(
    ({ freeSpace }) => freeSpace < MIN_FREE_BYTES,
    () => false,
  );
}

/** Most libraries report a full disk as a general failure, such as "Invalid image selected", so free space decides. */
export async function detectFullStorage<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (FULL_STORAGE_CODES.some((code) => hasErrorCode(error, code)) || (await isFreeSpaceLow())) {
      throw new StorageFullError(`No free space for a write: ${String(error)}`, { cause: error });
    }
    throw error;
  }
}
