import type { ShiftEdit } from '@fuel-fleet/domain/shifts';
import type { LocalValues } from '../database/local-values.ts';

const STORAGE_KEY = 'shiftEdits';

export async function listUnsentShiftEdits(drafts: LocalValues): Promise<ShiftEdit[]> {
  return (await drafts.findValue<ShiftEdit[]>(STORAGE_KEY)) ?? [];
}

export function saveUnsentShiftEdits(drafts: LocalValues, edits: ShiftEdit[]): Promise<void> {
  return drafts.setValue(STORAGE_KEY, edits);
}
