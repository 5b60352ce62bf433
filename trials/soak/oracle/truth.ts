import {
  SECOND_MS,
  type CrossingEvent,
  type EventType,
} from '@geofence/contract';
import { EXIT_MARGIN_M } from '../../../app/src/monitoring/reading';
import { GOOD_FIX_M, pastEdgeM, type Circle, type Spot } from '../ground';
import { latest, type Site, type Violation, type World } from '../world';

/** The clock error that the server leaves uncorrected, plus a request's time on its way. */
export const TIME_SLACK_MS = 32 * SECOND_MS;
/** The oracle's flat map and the app's globe differ by less. */
const MAP_SLACK_M = 2;
const WIFI_FIX_M = 65;

/** A history row, with the true time of the fix that dates it. */
export interface Row extends CrossingEvent {
  trueAt: number;
  rank: number;
  arrivedAt: number;
}

export function fail(
  world: World,
  property: Violation['property'],
  at: number,
  what: string,
) {
  world.violations.push({
    property,
    detail: `${new Date(at).toISOString()} ${what}`,
  });
}

export const describe = (row: CrossingEvent) =>
  `${row.geofenceName} ${row.initial ? 'initial ' : ''}${row.type} ${row.id}`;

export const stopAt = ({ stops }: World, at: number) =>
  latest(stops.filter(stop => stop.at <= at));

/** The side that every good fix must show; null within or next to the margin. */
export function clearSide(spot: Spot, circle: Circle): EventType | null {
  const past = pastEdgeM(spot, circle);
  const errorM = GOOD_FIX_M + MAP_SLACK_M;
  if (past < -errorM) {
    return 'enter';
  }
  return past > EXIT_MARGIN_M + errorM ? 'exit' : null;
}

/** Within the margin, either answer is true. A Wi-Fi fix proves an entry to its own accuracy. */
export function isTrueOf(
  type: EventType,
  spot: Spot,
  circle: Circle,
  accuracyM = 0,
) {
  const past = pastEdgeM(spot, circle);
  const reachM = Math.max(
    EXIT_MARGIN_M,
    accuracyM <= WIFI_FIX_M ? accuracyM : 0,
  );
  return type === 'enter' ? past <= reachM + MAP_SLACK_M : past >= -MAP_SLACK_M;
}

/** The editions that the phone may be working from: an old one counts until it has synced since. */
export function editionsInPlay(
  { syncs }: World,
  { editions }: Site,
  at: number,
) {
  const syncedFrom = syncs.findLast(({ to }) => to < at)?.from ?? -Infinity;
  return editions.filter(
    (edition, index) =>
      edition.at <= at && (editions[index + 1]?.at ?? Infinity) >= syncedFrom,
  );
}

export const anyWithin = (times: number[], from: number, to: number) =>
  times.some(at => at >= from && at <= to);
