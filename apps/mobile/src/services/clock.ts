import type { Instant } from '@fuel-fleet/domain/calendar';

export interface Clock {
  getNow(): Instant;
}
