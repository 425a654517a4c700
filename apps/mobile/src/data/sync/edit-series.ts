import { v4 as generateUuid } from 'uuid';
import type { LocalValues } from '../database/local-values.ts';
import type { RecordEntry } from './outbox-entry.ts';

const LAST_EDIT_KEY = 'lastEdit';

type EditPosition = Pick<RecordEntry, 'editSeriesId' | 'editNumber'>;

/**
 * All of a user's edits on this phone form one series. The server cannot order them by time: it corrects `updatedAt`
 * by the request's arrival, so a delayed request can look newer than the edits that overtook it. Calls must not overlap.
 */
export async function allocateEditNumber(localValues: LocalValues): Promise<EditPosition> {
  const lastEdit = await localValues.findValue<EditPosition>(LAST_EDIT_KEY);
  const edit = { editSeriesId: lastEdit?.editSeriesId ?? generateUuid(), editNumber: (lastEdit?.editNumber ?? 0) + 1 };
  await localValues.setValue(LAST_EDIT_KEY, edit);
  return edit;
}
