import type { CrossingEvent } from '@geofence/contract';
import { isWatched, latest, type Site, type World } from '../world';
import {
  anyWithin,
  clearSide,
  describe,
  editionsInPlay,
  fail,
  isTrueOf,
  stopAt,
  TIME_SLACK_MS,
  type Row,
} from './truth';

/** Traces each row to the phone's own event, and checks that they kept their order. */
export function traceRows(world: World, history: CrossingEvent[]) {
  const rows: Row[] = [];
  for (const event of history) {
    const birth = world.births.get(event.id);
    const arrival = world.arrivals.get(event.id);
    if (!birth || !arrival) {
      fail(
        world,
        'history',
        Date.parse(event.receivedAt),
        `${describe(event)} was never made by the phone`,
      );
      continue;
    }
    const claimedAt = Date.parse(arrival.occurredAt);
    const trueAt =
      world.fixTimes.get(claimedAt) ?? claimedAt - birth.clockErrorMs;
    if (birth.rank <= (rows.at(-1)?.rank ?? -1)) {
      fail(
        world,
        'order',
        trueAt,
        `${describe(event)} is repeated or out of order`,
      );
    }
    rows.push({ ...event, trueAt, rank: birth.rank, arrivedAt: arrival.at });
    world.count('rows checked');
  }
  return rows;
}

/** Presence starts afresh when a fence stops being watched. */
export const pausesOf = ({ editions }: Site) =>
  editions.filter(edition => !isWatched(edition)).map(({ at }) => at);

export function checkNoneInvented(world: World, site: Site, rows: Row[]) {
  rows.forEach((row, index) => {
    const { trueAt, type } = row;
    const before = rows[index - 1];
    const stop = stopAt(world, trueAt);
    const editions = editionsInPlay(world, site, trueAt);
    const since = before?.trueAt ?? -Infinity;
    if (
      !editions.some(edition =>
        isTrueOf(type, stop, edition, row.accuracyM ?? 0),
      )
    ) {
      fail(
        world,
        'history',
        trueAt,
        `${describe(row)} is not where the member was`,
      );
    }
    if (trueAt < since) {
      fail(
        world,
        'order',
        trueAt,
        `${describe(row)} happened before the row ahead of it`,
      );
    }
    if (
      before?.type === type &&
      !anyWithin(pausesOf(site), since - TIME_SLACK_MS, row.arrivedAt)
    ) {
      fail(
        world,
        'history',
        trueAt,
        `${describe(row)} repeats the row before it`,
      );
    }
    const opposite = type === 'enter' ? 'exit' : 'enter';
    // Someone who stands in the margin may count as having crossed, but only once for one circle.
    const isFirstHere =
      since < stop.at ||
      editionsInPlay(world, site, since)[0] !== latest(editions);
    const cameFromOtherSide = world.stops.some(
      (earlier, place) =>
        (earlier.at < stop.at || (earlier === stop && isFirstHere)) &&
        (world.stops[place + 1]?.at ?? Infinity) > since &&
        editionsInPlay(world, site, earlier.at)
          .concat(editions)
          .some(edition =>
            isTrueOf(opposite, earlier, edition, before?.accuracyM ?? 0),
          ),
    );
    if (row.initial || cameFromOtherSide) {
      return;
    }
    if (isFirstHere && editions.some(edition => !clearSide(stop, edition))) {
      world.count('rows excused their move: within a fix’s error of the line');
    } else {
      fail(world, 'history', trueAt, `${describe(row)} matches no crossing`);
    }
  });
}

/** After each good fix that the app finished with, history must show the member's true side. */
export function checkNoneLost(world: World, site: Site, rows: Row[]) {
  let previous: { at: number; side: string } | undefined;
  for (const at of world.sightings.toSorted((a, b) => a - b)) {
    const stop = stopAt(world, at);
    const editions = editionsInPlay(world, site, at);
    const edition = latest(editions);
    const side = clearSide(stop, edition);
    if (!side || editions.length > 1 || !isWatched(edition)) {
      continue;
    }
    const pausedAt = pausesOf(site).findLast(pause => pause < at) ?? -Infinity;
    const row = rows.findLast(
      ({ trueAt }) =>
        trueAt > pausedAt &&
        trueAt <= at + TIME_SLACK_MS &&
        stopAt(world, trueAt).at <= stop.at,
    );
    if ((row?.type ?? 'exit') !== side) {
      if (!isExcused(world, site, at)) {
        fail(world, 'history', at, `${site.name} lacks an ${side}`);
      }
    } else if (previous && previous.side !== side) {
      world.count('crossings checked');
      const hadCause = anyWithin(
        [...world.reboots, ...site.editions.map(each => each.at)],
        previous.at - TIME_SLACK_MS,
        at,
      );
      if (row?.initial && !hadCause) {
        fail(world, 'flags', at, `${describe(row)} was a real crossing`);
      }
    }
    previous = { at, side };
  }
}

/** A misdated event is refused if its date falls where the fence was not watched. */
function isExcused(world: World, site: Site, at: number) {
  const last = [...world.arrivals.values()].findLast(
    ({ id, geofenceId }) =>
      geofenceId === site.id &&
      (world.births.get(id)?.at ?? Infinity) <= at + TIME_SLACK_MS,
  );
  const madeAt = last && world.births.get(last.id)?.at;
  if (!last?.wasRefused || madeAt === undefined) {
    return false;
  }
  const isMisdated =
    anyWithin(world.clockJumps, madeAt - TIME_SLACK_MS, last.at) ||
    anyWithin(
      site.editions.map(edition => edition.at),
      madeAt - TIME_SLACK_MS,
      madeAt + TIME_SLACK_MS,
    );
  if (isMisdated) {
    world.count('sightings excused: misdated into a pause');
  }
  return isMisdated;
}
