import type { Point } from '../../app/src/device/types';
import type { Chance } from './chance';

/** Metres east and north of the town's centre. The oracle shares no geometry with the app. */
export interface Spot {
  x: number;
  y: number;
}

export interface Circle extends Spot {
  radiusM: number;
}

/** A good fix is wrong by no more than this. */
export const GOOD_FIX_M = 20;

const CENTRE = { latitude: -33.5, longitude: -70.5 };
const METRES_PER_DEGREE = 111_195;

/** Finds the town's coordinates in text. No time, id or count looks like them. */
export const coordinatesIn = (text: string) =>
  text.match(/-(33|70)\.\d+/g) ?? [];

export const pointOf = ({ x, y }: Spot): Point => ({
  latitude: CENTRE.latitude + y / METRES_PER_DEGREE,
  longitude:
    CENTRE.longitude +
    x / METRES_PER_DEGREE / Math.cos((CENTRE.latitude * Math.PI) / 180),
});

export const pastEdgeM = (spot: Spot, circle: Circle) =>
  Math.hypot(spot.x - circle.x, spot.y - circle.y) - circle.radiusM;

export function spotAt(chance: Chance, from: Spot, distanceM: number): Spot {
  const bearing = chance.between(0, 2 * Math.PI);
  return {
    x: from.x + distanceM * Math.cos(bearing),
    y: from.y + distanceM * Math.sin(bearing),
  };
}

/** Close enough together that some overlap. */
export const someCircle = (chance: Chance): Circle => ({
  ...spotAt(chance, { x: 0, y: 0 }, chance.between(0, 2000)),
  radiusM: Math.round(chance.between(100, 500)),
});

/** Within a fence, about its edge, or away from it. */
export function someSpot(chance: Chance, near: Circle) {
  const { radiusM } = near;
  const [low, high] = chance.oneOf([
    [0, radiusM],
    [0, radiusM],
    [radiusM - 30, radiusM + 100],
    [radiusM + 100, 2500],
  ] as const);
  return spotAt(chance, near, chance.between(low, high));
}
