import { SECOND_MS, type EventType } from '@geofence/contract';
import type { Region } from '../device/types';

/** The usual age of the fix that comes with a callback. */
export const CALLBACK_FIX_AGE_MS = 30 * SECOND_MS;

export interface Fence extends Region {
  name: string;
}

/** A crossing that the OS announced and that no fix has settled yet. */
export interface HeldCrossing {
  heldAt: number;
  /** The fix that first showed it, without its position. */
  firstShown: { at: number; accuracyM: number } | null;
  /** Announced too long after registration to be the OS's opening report. */
  isMovement: boolean;
}

/** What the phone knows about one fence. It holds no position. */
export interface Track {
  /** The last event that the server will hold once the queue is sent. */
  reported: EventType | null;
  /** Null once a fix has shown which side the member is on. */
  unknown: { since: number; registeredAt: number } | null;
  held: HeldCrossing | null;
}

export interface Detection {
  fences: Fence[];
  tracks: Record<string, Track>;
  newestFixAt: number;
  /** The clock at the last change, which reveals a clock that was set back. */
  clockAt: number;
}

export const sideOf = (track: Track | undefined) =>
  !track || track.unknown
    ? 'unknown'
    : track.reported === 'enter'
      ? 'inside'
      : 'outside';

export const isInDoubt = ({ tracks }: Detection) =>
  Object.values(tracks).some(track => track.unknown || track.held);

export const unknownTrack = (
  reported: Track['reported'],
  since: number,
): Track => ({ reported, unknown: { since, registeredAt: since }, held: null });

/** Keeps the same object when nothing changes, so that nothing is stored again. */
export function mapTracks(
  detection: Detection,
  change: (track: Track, fence: Fence) => Track,
): Detection {
  let { tracks } = detection;
  for (const fence of detection.fences) {
    const track = detection.tracks[fence.id];
    const changed = track && change(track, fence);
    if (changed && changed !== track) {
      tracks = tracks === detection.tracks ? { ...tracks } : tracks;
      tracks[fence.id] = changed;
    }
  }
  return { ...detection, tracks };
}

/** Moves every stored time along with a clock that was set back. */
export function alignToClock(detection: Detection, now: number): Detection {
  const setBackMs = detection.clockAt - now;
  if (setBackMs <= 0) {
    return { ...detection, clockAt: now };
  }
  // The time that really passed is unknown, so leave room for the fix now being delivered.
  const mark = (at: number) => at - setBackMs - CALLBACK_FIX_AGE_MS;
  return {
    ...mapTracks(detection, ({ reported, unknown, held }) => ({
      reported,
      unknown: unknown && {
        since: mark(unknown.since),
        registeredAt: unknown.registeredAt - setBackMs,
      },
      held: held && {
        ...held,
        heldAt: held.heldAt - setBackMs,
        firstShown: held.firstShown && {
          ...held.firstShown,
          at: held.firstShown.at - setBackMs,
        },
      },
    })),
    newestFixAt: mark(detection.newestFixAt),
    clockAt: now,
  };
}
