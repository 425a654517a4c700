import type { ShiftEdit } from '@fuel-fleet/domain/shifts';
import { map, type Observable } from 'rxjs';
import type { LocalValues } from '../database/local-values.ts';

const STORAGE_KEY = 'shiftEdits';

export async function listUnsentShiftEdits(drafts: LocalValues): Promise<ShiftEdit[]> {
  return (await drafts.findValue<ShiftEdit[]>(STORAGE_KEY)) ?? [];
}

export function observeUnsentShiftEditCount(drafts: LocalValues): Observable<number> {
  return drafts.observeValue<ShiftEdit[]>(STORAGE_KEY).pipe(map((edits) => edits?.length ?? 0));
}

export function saveUnsentShiftEdits(drafts: LocalValues, edits: ShiftEdit[]): Promise<void> {
  return drafts.setValue(STORAGE_KEY, edits);
}
