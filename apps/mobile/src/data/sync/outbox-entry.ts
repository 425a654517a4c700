import type { Instant } from '@fuel-fleet/domain/calendar';
import type { FieldErrors } from '@fuel-fleet/domain/errors';
import type { AppErrorCode } from '../api/api-error.ts';
import type { OutboxInputs, OutboxType } from './outbox-types.ts';

export interface Refusal {
  code: AppErrorCode;
  fieldErrors: FieldErrors;
}

interface EntryBase {
  key: string;
  /** Entries are sent in this order. */
  queueIndex: number;
  /** A refused entry is not sent again until the user retries or edits it. */
  refusal: Refusal | null;
}

/** The unsent state of one record. A later edit replaces it. */
export interface RecordEntry<Type extends OutboxType = OutboxType> extends EntryBase {
  kind: 'record';
  type: Type;
  id: string;
  input: OutboxInputs[Type];
  isDeleted: boolean;
  isRestored: boolean;
  baseVersion: number | null;
  editSeriesId: string;
  editNumber: number;
  /** By the phone's uncorrected clock. */
  updatedAt: Instant;
  clockOffsetMs: number;
}

export interface UploadEntry extends EntryBase {
  kind: 'upload';
  fileId: string;
  recordKey: string;
}

export type OutboxEntry = RecordEntry | UploadEntry;
