import type { Instant } from '@fuel-fleet/domain/calendar';
import type { SyncRecord } from '@fuel-fleet/domain/records';
import type { PushEnvelope } from '@fuel-fleet/domain/sync';
import type { Role } from '@fuel-fleet/domain/users';
import { sql } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import type { Caller } from '../../http/caller.ts';
import { HttpError } from '../../http/errors.ts';

export interface PushContext {
  scope: TenantScope;
  caller: Caller;
  now: Instant;
}

export interface PushedEdit extends Omit<PushEnvelope, 'updatedAt' | 'clockOffsetMs'> {
  /** The record as sent. The writer validates it. */
  fields: Record<string, unknown>;
  /** When the user made the edit, by the server's clock. */
  editedAt: Instant;
  /** The server's clock less the time that the phone showed during the edit. */
  clockSkewMs: number;
}

export interface WriteOutcome {
  refusals: Map<PushedEdit, HttpError>;
  /** What the type's reader would now return for the edits' ids. Without it, the reader is called. */
  records?: SyncRecord[];
}

/** The write rule of one record type that phones can push. */
export interface RecordWriter {
  roles: readonly Role[];
  /** Applies `edits` in order, idempotently. */
  applyEdits(context: PushContext, edits: PushedEdit[]): Promise<WriteOutcome>;
}

/** Narrows a caught value to a refusal of one record. Any other error fails the whole request. */
export function toRefusal(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  throw error;
}

/** Builds a writer from a function that applies one edit or throws an `HttpError`, which undoes that edit only. */
export function createRecordWriter(
  roles: readonly Role[],
  applyEdit: (context: PushContext, edit: PushedEdit) => Promise<void>,
): RecordWriter {
  return {
    roles,
    async applyEdits(context, edits) {
      const { transaction } = context.scope;
      const refusals = new Map<PushedEdit, HttpError>();
      for (const edit of edits) {
        await sql`savepoint pushed_edit`.execute(transaction);
        try {
          await applyEdit(context, edit);
        } catch (error) {
          refusals.set(edit, toRefusal(error));
          await sql`rollback to savepoint pushed_edit`.execute(transaction);
        }
        await sql`release savepoint pushed_edit`.execute(transaction);
      }
      return { refusals };
    },
  };
}
