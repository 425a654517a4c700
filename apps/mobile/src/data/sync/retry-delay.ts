const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff. The jitter spreads out a fleet that regains signal at the same moment. */
export function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
