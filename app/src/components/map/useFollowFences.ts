import { useEffect, useEffectEvent, useRef } from 'react';
import type { Point, Region } from '../../device/types';
import { fenceBounds, tidyPoint, type Bounds } from './fenceBounds';

/**
 * Calls `show` when the fences move or change size, except after a move made on the map itself,
 * which would pull the view from under the finger. Returns the way to report such a move.
 */
export function useFollowFences(
  fences: Region[],
  show: (bounds: Bounds) => void,
  onMovePin?: (point: Point) => void,
) {
  const picked = useRef<Point>(null);
  const follow = useEffectEvent(() => {
    const isPicked = fences.some(
      ({ latitude, longitude }) =>
        latitude === picked.current?.latitude &&
        longitude === picked.current.longitude,
    );
    picked.current = null;
    if (!isPicked) {
      show(fenceBounds(fences));
    }
  });
  const shape = JSON.stringify(fenceBounds(fences));
  useEffect(() => follow(), [shape]);

  return (point: Point) => {
    picked.current = tidyPoint(point);
    onMovePin?.(picked.current);
  };
}
