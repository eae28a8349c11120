const FIRST_DELAY_MS = 2000;
export const MAX_DELAY_MS = 60_000;

/**
 * The wait after `failureCount` failures in a row: exponential, capped, and jittered down to half
 * so that phones do not all retry at once. `random` is in [0, 1).
 */
export function getRetryDelayMs(failureCount: number, random: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round(ceilingMs * (0.5 + random / 2));
}
