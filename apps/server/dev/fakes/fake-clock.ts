import { addMilliseconds, type Instant } from '@fuel-fleet/domain/calendar';
import type { Clock } from '../../src/services/clock.ts';

/** Stands still until it is set or advanced. */
export class FakeClock implements Clock {
  private now: Instant;

  constructor(now: Instant) {
    this.now = now;
  }

  getNow(): Instant {
    return this.now;
  }

  setNow(now: Instant): void {
    this.now = now;
  }

  advanceTime(durationMs: number): void {
    this.now = addMilliseconds(this.now, durationMs);
  }
}
