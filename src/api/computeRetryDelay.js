const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Capped exponential backoff, in milliseconds, after `failureCount` consecutive failures. */
export function computeRetryDelay(failureCount) {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
