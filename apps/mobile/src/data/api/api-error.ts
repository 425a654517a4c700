import type { ErrorCode, FieldErrors } from '@fuel-fleet/domain/errors';
import { StorageFullError } from '../../services/storage-full-error.ts';

/** The server's codes, and those of failures that the phone detects. */
export type AppErrorCode =
  ErrorCode | 'NETWORK_UNAVAILABLE' | 'LOCAL_FILE_MISSING' | 'STORAGE_FULL' | 'UNEXPECTED_ERROR';

export class ApiError extends Error {
  /** 0 when the server did not answer. */
  readonly statusCode: number;
  readonly code: AppErrorCode;
  readonly fieldErrors: FieldErrors;

  constructor(statusCode: number, code: AppErrorCode, message: string, fieldErrors: FieldErrors = {}) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  if (error instanceof StorageFullError) {
    return 'STORAGE_FULL';
  }
  return error instanceof ApiError ? error.code : 'UNEXPECTED_ERROR';
}

export function hasStatusCode(error: unknown, statusCode: number): error is ApiError {
  return error instanceof ApiError && error.statusCode === statusCode;
}
