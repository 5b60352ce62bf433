import type { Point, Region } from '../../device/types';

export interface MapFence extends Region {
  name: string;
}

export interface FenceMapProps {
  fences: MapFence[];
  onPressFence?(id: string): void;
  /** Gives the first fence a pin, which a drag or a tap on the map moves. */
  onMovePin?(point: Point): void;
}
