import type { Timestamp } from '@geofence/contract';

/** The only source of time, in milliseconds since 1970. */
export interface Clock {
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

export const timestamp = (time: number): Timestamp =>
  new Date(time).toISOString();
