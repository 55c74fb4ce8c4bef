const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential, with jitter so that phones do not reconnect in step after a server restart. */
export function getBackoffDelay(failureCount: number): number {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
