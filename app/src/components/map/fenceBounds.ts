import type { Point, Region } from '../../device/types';

const METRES_PER_DEGREE = 111_320;
/** Web maps end here, since their projection cannot show the poles. */
const MAX_LATITUDE = 85;
const DECIMALS = 6;

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const onMap = (latitude: number) =>
  Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, latitude));

function boundsOf({ latitude, longitude, radiusM }: Region): Bounds {
  const height = radiusM / METRES_PER_DEGREE;
  const width = height / Math.cos((onMap(latitude) * Math.PI) / 180);
  return {
    south: onMap(latitude) - height,
    west: longitude - width,
    north: onMap(latitude) + height,
    east: longitude + width,
  };
}

/** The smallest box around every circle, or the inhabited world when there is none. */
export function fenceBounds(fences: Region[]): Bounds {
  if (fences.length === 0) {
    return { south: -50, west: -130, north: 65, east: 150 };
  }
  return fences.map(boundsOf).reduce((all, one) => ({
    south: Math.min(all.south, one.south),
    west: Math.min(all.west, one.west),
    north: Math.max(all.north, one.north),
    east: Math.max(all.east, one.east),
  }));
}

/** A point picked on a map, which repeats sideways, as a person would write it down. */
export const tidyPoint = ({ latitude, longitude }: Point): Point => ({
  latitude: Number(onMap(latitude).toFixed(DECIMALS)),
  longitude: Number(
    (longitude - 360 * Math.round(longitude / 360)).toFixed(DECIMALS),
  ),
});
