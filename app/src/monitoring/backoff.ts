import { MINUTE_MS } from '@geofence/contract';

const MAX_BACKOFF_MS = 30 * MINUTE_MS;

/** 1, 2, 4, 8, 16, 30, 30… minutes. */
export const backoffMs = (earlierAttempts: number) =>
  Math.min(2 ** earlierAttempts * MINUTE_MS, MAX_BACKOFF_MS);

/** The time left to a deadline. One that no backoff explains comes from a clock that was set back. */
export function waitMs(retryAt: number | null, now: number) {
  const leftMs = (retryAt ?? now) - now;
  return leftMs > MAX_BACKOFF_MS ? 0 : Math.max(0, leftMs);
}
