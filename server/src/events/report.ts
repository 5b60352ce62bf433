import {
  DELAYED_AFTER_MS,
  SECOND_MS,
  type EventReport,
  type EventType,
} from '@geofence/contract';
import type { Caller } from '../core/scope';

const CLOCK_TOLERANCE_MS = 30 * SECOND_MS;

/** The `seq` of an event that was sent without one. */
export const NO_SEQ = -1;

/** What a phone reported, with its time on the server's clock. */
export interface Report {
  id: string;
  userId: string;
  signInId: string;
  geofenceId: string;
  type: EventType;
  occurredAt: number;
  receivedAt: number;
  accuracyM: number | null;
  seq: number;
  initial: boolean;
  delayed: boolean;
  /** False if it is dated after its own sending: the clock changed in between. */
  hasUsableTime: boolean;
}

export function toReport(
  sent: EventReport,
  caller: Caller,
  receivedAt: number,
): Report {
  const claimedAt = Date.parse(sent.occurredAt);
  const sentAt = sent.sentAt ? Date.parse(sent.sentAt) : undefined;
  const lag = receivedAt - (sentAt ?? receivedAt);
  const shift = Math.abs(lag) > CLOCK_TOLERANCE_MS ? lag : 0;
  const occurredAt = Math.min(claimedAt + shift, receivedAt);
  return {
    id: sent.id,
    userId: caller.id,
    signInId: caller.signInId,
    geofenceId: sent.geofenceId,
    type: sent.type,
    occurredAt,
    receivedAt,
    accuracyM: sent.accuracyM ?? null,
    seq: sent.seq ?? NO_SEQ,
    initial: sent.initial ?? false,
    delayed: receivedAt - occurredAt > DELAYED_AFTER_MS,
    hasUsableTime:
      sentAt === undefined || claimedAt - sentAt <= CLOCK_TOLERANCE_MS,
  };
}
