import type { Clock } from '../services/clock.ts';

export const systemClock: Clock = {
  getNow: () => new Date().toISOString(),
};
