import type { Instant } from './calendar.ts';

export interface LastRestore {
  /** Null when the server has never been restored from a backup. */
  restoredAt: Instant | null;
}
