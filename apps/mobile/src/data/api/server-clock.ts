import { addMilliseconds, countMillisecondsBetween, type Instant } from '@fuel-fleet/domain/calendar';
import type { Clock } from '../../services/clock.ts';
import type { Services } from '../../services/services.ts';

const OFFSET_KEY = 'clockOffsetMs';
/** Differences below this are network latency, and responses slower than this say little about the clock. */
const PRECISION_MS = 5000;

/** The phone's clock corrected by the last known offset from the server, so a wrong clock does not change pay. */
export class ServerClock implements Clock {
  offsetMs = 0;
  private readonly services: Pick<Services, 'clock' | 'preferences'>;

  constructor(services: Pick<Services, 'clock' | 'preferences'>) {
    this.services = services;
  }

  async restoreOffset(): Promise<void> {
    this.offsetMs = Number((await this.services.preferences.findValue(OFFSET_KEY)) ?? 0);
  }

  getNow(): Instant {
    return addMilliseconds(this.getDeviceNow(), this.offsetMs);
  }

  getDeviceNow(): Instant {
    return this.services.clock.getNow();
  }

  /** `requestedAt` is the device time at which the request that returned `serverTime` began. */
  async recordServerTime(serverTime: Instant, requestedAt: Instant): Promise<void> {
    const roundTripMs = countMillisecondsBetween(requestedAt, this.getDeviceNow());
    const offsetMs = countMillisecondsBetween(requestedAt, serverTime);
    if (roundTripMs < PRECISION_MS && Math.abs(offsetMs - this.offsetMs) > PRECISION_MS) {
      this.offsetMs = offsetMs;
      // A full disk must not fail a request that the server has already applied.
      await this.services.preferences.setValue(OFFSET_KEY, String(offsetMs)).catch(() => undefined);
    }
  }
}
