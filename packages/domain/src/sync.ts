import { z } from 'zod';
import type { ErrorCode, FieldErrors } from './errors.ts';
import { deviceInstantSchema, idSchema } from './fields.ts';
import type { SyncRecord, Tombstone } from './records.ts';

export const MAX_PUSH_RECORDS = 500;
export const MAX_PULL_RECORDS = 1000;

export const collectionSchema = z.enum(['loads', 'messages', 'records']);
export type CollectionName = z.infer<typeof collectionSchema>;

export const pullQuerySchema = z.object({
  since: z.string().max(300).optional(),
  collection: collectionSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PULL_RECORDS).default(MAX_PULL_RECORDS),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export interface PullResponse {
  records: (SyncRecord | Tombstone)[];
  cursor: string;
  hasMore: boolean;
}

const clockOffsetSchema = z.int().min(-1e13).max(1e13);

/** Records are validated one by one, so that an invalid record does not fail its batch. */
export const pushRequestSchema = z.object({
  records: z.array(z.looseObject({ id: z.string().max(100) })).max(MAX_PUSH_RECORDS, 'TOO_MANY'),
  /** The phone's uncorrected clock when it sent the request. */
  sentAt: deviceInstantSchema.optional(),
  /** The phone's latest correction to that clock. With it, the server can tell a delayed request from a wrong clock. */
  clockOffsetMs: clockOffsetSchema.optional(),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

/** The fields that every pushed record has beside those that its author enters. */
export const pushEnvelopeSchema = z.object({
  id: idSchema,
  /** The phone's uncorrected clock at the edit. */
  updatedAt: deviceInstantSchema,
  /** The server version on which the edit is based. */
  version: z.int32().nullish(),
  deleted: z.boolean().default(false),
  /** With `editNumber`, orders one user's edits on one phone without a clock. */
  editSeriesId: idSchema.nullable().default(null),
  editNumber: z.int32().nonnegative().default(0),
  /** The correction that the phone applied to the times that it showed during the edit. */
  clockOffsetMs: clockOffsetSchema.default(0),
  /** True when the phone sends its copy again because the server was restored from a backup. */
  isRestored: z.boolean().default(false),
});
export type PushEnvelope = z.infer<typeof pushEnvelopeSchema>;

export interface PushResult {
  id: string;
  statusCode: number;
  code?: ErrorCode;
  message?: string;
  fieldErrors?: FieldErrors;
  /** The server's current state of the record, if the caller may read it. */
  record?: SyncRecord | Tombstone;
}

export interface PushResponse {
  /** In the order of the request's `records`. */
  results: PushResult[];
}
