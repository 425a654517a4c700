import { localDateSchema } from '@fuel-fleet/domain/fields';
import { z } from 'zod';
import { HttpError } from '../../http/errors.ts';

const sequenceSchema = z.string().regex(/^\d{1,18}$/);

const cursorSchema = z.object({
  /** Changes when the database is restored, which invalidates every cursor. */
  epoch: z.guid(),
  sequence: sequenceSchema,
  /** The newest change when the first pull began. Old history is skipped up to this sequence only. */
  historySequence: sequenceSchema,
  historyStart: localDateSchema,
});

export type Cursor = z.infer<typeof cursorSchema>;

export function encodeCursor({ epoch, sequence, historySequence, historyStart }: Cursor): string {
  return Buffer.from([epoch, sequence, historySequence, historyStart].join(' ')).toString('base64url');
}

export function decodeCursor(text: string): Cursor {
  const [epoch, sequence, historySequence, historyStart] = Buffer.from(text, 'base64url').toString().split(' ');
  const result = cursorSchema.safeParse({ epoch, sequence, historySequence, historyStart });
  if (!result.success) {
    throw new HttpError(400, 'CURSOR_INVALID', 'since is not a cursor returned by /sync/changes');
  }
  return result.data;
}
