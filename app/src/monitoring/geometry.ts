import type { Point } from '../device/types';

const EARTH_RADIUS_M = 6_371_008.8;
const radians = (degrees: number) => (degrees * Math.PI) / 180;

function distanceM(a: Point, b: Point) {
  const haversine =
    Math.sin(radians(b.latitude - a.latitude) / 2) ** 2 +
    Math.cos(radians(a.latitude)) *
      Math.cos(radians(b.latitude)) *
      Math.sin(radians(b.longitude - a.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** How far a point lies beyond a circle's edge; negative within it. */
export const beyondEdgeM = (
  point: Point,
  circle: Point & { radiusM: number },
) => distanceM(point, circle) - circle.radiusM;
