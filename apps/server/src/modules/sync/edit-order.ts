import type { Instant } from '@fuel-fleet/domain/calendar';
import type { PushedEdit } from './record-writer.ts';

/** What a table stores about the last edit that it accepted. */
export interface EditStamp {
  version: number;
  editSeriesId: string | null;
  editNumber: number;
  editedAt: Instant;
}

/** True for a retry, or a delayed copy, of an edit that the stored row already includes. */
export function isEditReplayed(edit: PushedEdit, stored: EditStamp): boolean {
  return isSameSeries(edit, stored) && edit.editNumber <= stored.editNumber;
}

/** Last write wins. Clocks decide only when neither the edit series nor the version does. */
export function isEditNewer(edit: PushedEdit, stored: EditStamp): boolean {
  if (isSameSeries(edit, stored)) {
    return edit.editNumber > stored.editNumber;
  }
  return edit.version === stored.version || edit.editedAt > stored.editedAt;
}

function isSameSeries(edit: PushedEdit, stored: EditStamp): boolean {
  return edit.editSeriesId !== null && edit.editSeriesId === stored.editSeriesId;
}
