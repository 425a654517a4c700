import { countMillisecondsBetween, MINUTE_MS, type Instant } from '@fuel-fleet/domain/calendar';
import type { PushRequest } from '@fuel-fleet/domain/sync';
import { ValidationError } from '../../http/errors.ts';
import type { PushedEdit } from './record-writer.ts';

/** Twice the app's request timeout, so the phone has abandoned any request that takes longer. */
const MAX_TRANSIT_TIME_MS = MINUTE_MS;

/** What a table stores about the last edit that it accepted. */
export interface EditStamp {
  version: number;
  editSeriesId: string | null;
  editNumber: number;
  editedAt: Instant;
}

/**
 * Returns the server's clock less the phone's. That includes the time in transit, which would make a delayed edit look
 * newer than it is. So a request that contradicts its own `clockOffsetMs` is refused, and the phone sends it again.
 */
export function measureDeviceOffsetMs({ sentAt, clockOffsetMs }: PushRequest, now: Instant): number {
  const deviceOffsetMs = countMillisecondsBetween(sentAt ?? now, now);
  if (clockOffsetMs !== undefined && Math.abs(deviceOffsetMs - clockOffsetMs) > MAX_TRANSIT_TIME_MS) {
    throw new ValidationError({ clockOffsetMs: 'INVALID' });
  }
  return deviceOffsetMs;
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
