import { MINUTE_MS, SECOND_MS, type EventType } from '@geofence/contract';
import type { Fix, RegionCallback } from '../device/types';
import { readFix, type Reading } from './reading';
import {
  mapTracks,
  type Detection,
  type Fence,
  type HeldCrossing,
  type Track,
} from './tracks';

/** How long the app keeps asking for fixes: iOS grants a background wake about 30 s. */
export const LOOK_MS = 20 * SECOND_MS;
/** The OS reports a new region's state within this time; a later callback is movement. */
const OPENING_REPORT_MS = MINUTE_MS;

/** The OS checks its regions every few minutes, so a claim that lasts this long was no blip. */
const UPHELD_MS = 15 * MINUTE_MS;

export interface Crossing {
  fence: Fence;
  type: EventType;
  at: number;
  accuracyM: number;
  initial: boolean;
}

/** A callback, or a fix that the app asked for. */
export type Evidence = RegionCallback | { regionId?: undefined; fix: Fix };

interface Step {
  track: Track;
  crossing?: Omit<Crossing, 'fence'>;
}

/** Weighs one piece of evidence against every assigned fence. */
export function weigh(detection: Detection, evidence: Evidence, now: number) {
  const dated = evidence.fix && {
    ...evidence.fix,
    takenAt: Math.min(evidence.fix.takenAt, now),
  };
  const fix = dated && dated.takenAt >= detection.newestFixAt ? dated : null;
  const crossings: Crossing[] = [];

  const weighed = mapTracks(detection, (track, fence) => {
    const usable =
      fix && fix.takenAt >= (track.unknown?.since ?? 0) ? fix : null;
    const step =
      evidence.regionId === fence.id
        ? afterCallback(track, fence, evidence.type, usable, now)
        : afterFix(track, fence, usable);
    if (step.crossing) {
      crossings.push({ ...step.crossing, fence });
    }
    return step.track;
  });

  // Someone who goes from one site to the next left before they arrived.
  crossings.sort((a, b) => a.at - b.at || b.type.localeCompare(a.type));
  return {
    detection: {
      ...weighed,
      newestFixAt: fix?.takenAt ?? detection.newestFixAt,
    },
    crossings,
  };
}

const nextCrossing = (track: Track): EventType =>
  track.reported === 'enter' ? 'exit' : 'enter';

const showing = (fix: Fix) => ({ at: fix.takenAt, accuracyM: fix.accuracyM });

const isAgainst = (reading: Reading | null) =>
  reading === 'notYet' || reading === 'refuted';

function afterCallback(
  track: Track,
  fence: Fence,
  announced: EventType,
  fix: Fix | null,
  now: number,
): Step {
  const expected = nextCrossing(track);
  const reading = fix && readFix(fix, fence, expected);
  const isMovement =
    !track.unknown ||
    (fix?.takenAt ?? now) - track.unknown.registeredAt > OPENING_REPORT_MS;
  const hold = (firstShown: HeldCrossing['firstShown']): Track => ({
    ...track,
    held: { heldAt: now, firstShown, isMovement },
  });

  if (announced === expected) {
    // A coarse fix cannot place anyone within a fence that it is not even centred on.
    const shows =
      reading === 'likely' || (reading === 'unclear' && expected === 'exit');
    return fix && reading === 'shown'
      ? afterFix(hold(null), fence, fix)
      : { track: hold(fix && shows ? showing(fix) : null) };
  }
  if (fix && reading === 'shown') {
    return { track: hold(showing(fix)) };
  }
  if (
    fix &&
    track.unknown &&
    !track.reported &&
    isMovement &&
    isAgainst(reading)
  ) {
    // The member started inside before any fix could say so.
    return cross('exit', showing(fix), false);
  }
  const entry = announced === 'exit' && upheldEntry(track, fence, now);
  if (fix && entry && reading === 'notYet') {
    // Only someone who was there leaves by the edge. The exit now needs its own proof.
    const visit = cross('enter', entry, !track.held?.isMovement);
    const hasLeft = readFix(fix, fence, 'exit') === 'shown';
    const firstShown = hasLeft ? showing(fix) : null;
    const held = { heldAt: now, firstShown, isMovement: true };
    return { ...visit, track: { ...visit.track, held } };
  }
  // The OS has taken back whatever it announced before.
  return afterFix(track.held ? { ...track, held: null } : track, fence, fix);
}

/** The fix of a long-held entry, if it was centred inside and no wider than the fence. */
const upheldEntry = ({ held }: Track, fence: Fence, now: number) =>
  held?.firstShown &&
  now - held.heldAt >= UPHELD_MS &&
  held.firstShown.accuracyM <= fence.radiusM
    ? held.firstShown
    : null;

function afterFix(track: Track, fence: Fence, fix: Fix | null): Step {
  if (!fix) {
    return { track };
  }
  const { held, unknown } = track;
  const type = nextCrossing(track);
  const reading = readFix(fix, fence, type);

  if (reading === 'shown') {
    const initial = Boolean(unknown) && !held?.isMovement;
    return cross(type, held?.firstShown ?? showing(fix), initial);
  }
  const settled = {
    ...track,
    unknown: isAgainst(reading) ? null : unknown,
    held: held && stillHeld(held, reading, fix),
  };
  return {
    track:
      settled.unknown === unknown && settled.held === held ? track : settled,
  };
}

function stillHeld(held: HeldCrossing, reading: Reading, fix: Fix) {
  const { firstShown, heldAt } = held;
  switch (reading) {
    case 'refuted':
      return null;
    case 'notYet':
      // The OS often calls a few steps early and will not call again, so keep looking.
      return fix.takenAt - heldAt < LOOK_MS
        ? { ...held, firstShown: null }
        : null;
    case 'unclear':
      return firstShown && fix.accuracyM < firstShown.accuracyM
        ? { ...held, firstShown: null }
        : held;
    default:
      return firstShown ? held : { ...held, firstShown: showing(fix) };
  }
}

function cross(
  type: EventType,
  shown: NonNullable<HeldCrossing['firstShown']>,
  initial: boolean,
): Step {
  return {
    track: { reported: type, unknown: null, held: null },
    crossing: { type, ...shown, initial },
  };
}
