import type { AssignedGeofence } from '@geofence/contract';
import { unknownTrack, type Detection, type Fence, type Track } from './tracks';

export const isSameCircle = (
  a: Omit<Fence, 'id' | 'name'>,
  b: Omit<Fence, 'id' | 'name'>,
) =>
  a.latitude === b.latitude &&
  a.longitude === b.longitude &&
  a.radiusM === b.radiusM;

/**
 * Takes over the server's list of fences. Its presence is believed only when
 * `presenceIsCurrent`, that is, when no event was on its way while it was read.
 */
export function adoptAssignments(
  detection: Detection,
  assigned: AssignedGeofence[],
  presenceIsCurrent: boolean,
  now: number,
): Detection {
  const before = new Map(detection.fences.map(fence => [fence.id, fence]));
  const fences: Fence[] = [];
  const tracks: Record<string, Track> = {};

  for (const { id, name, latitude, longitude, radiusM, presence } of assigned) {
    const fence = { id, name, latitude, longitude, radiusM };
    const oldFence = before.get(id);
    const track = detection.tracks[id];
    const onServer = presence && (presence.inside ? 'enter' : 'exit');
    const reported = track && !presenceIsCurrent ? track.reported : onServer;
    const isUnchanged =
      track &&
      oldFence &&
      isSameCircle(oldFence, fence) &&
      (track.reported === 'enter') === (reported === 'enter');

    fences.push(fence);
    tracks[id] = isUnchanged
      ? { ...track, reported }
      : unknownTrack(reported, now);
  }
  return { ...detection, fences, tracks };
}
