import type { Point, Region } from '../device/types';
import { beyondEdgeM } from './geometry';
import { EXIT_MARGIN_M } from './reading';
import type { Detection } from './tracks';

/** iOS watches no more than this for one app. */
export const MAX_REGIONS = 20;

/**
 * The regions for the OS to watch: occupied fences first, then the nearest by their edge.
 * Without a position, those already registered stay.
 */
export function chooseRegions(
  { fences, tracks }: Detection,
  position: Point | null,
  registered: Region[],
): Region[] {
  const registeredIds = new Set(registered.map(region => region.id));
  return fences
    .map(fence => ({
      fence,
      occupied: tracks[fence.id]?.reported === 'enter',
      farness: position
        ? beyondEdgeM(position, fence)
        : Number(!registeredIds.has(fence.id)),
    }))
    .sort(
      (a, b) =>
        Number(b.occupied) - Number(a.occupied) || a.farness - b.farness,
    )
    .slice(0, MAX_REGIONS)
    .map(({ fence: { id, latitude, longitude, radiusM }, occupied }) => ({
      id,
      latitude,
      longitude,
      // The OS then calls where leaving is decided, and not at every wobble on the edge.
      radiusM: occupied ? radiusM + EXIT_MARGIN_M : radiusM,
    }));
}
