import type { EventType } from '@geofence/contract';
import type { Bit } from '../core/database/tables';
import type { Report } from './report';

/** What is held for one member and fence. */
interface Held {
  pausedAt: number | null;
  inside: Bit | null;
  since: number | null;
  clearedAt: number | null;
  newestSortAt: number | null;
  newestSeq: number | null;
}

interface Neighbour {
  arrival: number;
  type: EventType;
  hidden: Bit;
}

export interface Decision {
  isDebounced: boolean;
  alerts: boolean;
  /** Absent for a report that goes into history only. */
  presence?: { inside: boolean; since: number };
  /** The arrival number of a debounced report that now joins history. */
  reveals?: number;
}

/** Whether a report tells the present, rather than filling in the past. A tie goes to the later arrival. */
export function isCurrent({ seq }: Report, sortAt: number, held: Held) {
  const newestSortAt = held.newestSortAt ?? -Infinity;
  const isNewest =
    sortAt > newestSortAt ||
    (sortAt === newestSortAt && seq >= Number(held.newestSeq));
  return (
    isNewest &&
    held.pausedAt === null &&
    sortAt >= (held.clearedAt ?? -Infinity)
  );
}

export function decideCurrent(report: Report, held: Held): Decision {
  const inside = report.type === 'enter';
  if (held.since !== null && held.inside === Number(inside)) {
    return {
      isDebounced: true,
      alerts: false,
      presence: { inside, since: held.since },
    };
  }
  return {
    isDebounced: false,
    alerts: !report.initial && !report.delayed && report.hasUsableTime,
    presence: { inside, since: report.occurredAt },
  };
}

/** `before` and `after` are the reports on either side, for the same member and fence. */
export function decideLate(
  { type }: Report,
  { before, after }: { before?: Neighbour; after?: Neighbour },
): Decision {
  return {
    isDebounced: before?.type === type,
    alerts: false,
    reveals: after?.hidden && after.type !== type ? after.arrival : undefined,
  };
}
