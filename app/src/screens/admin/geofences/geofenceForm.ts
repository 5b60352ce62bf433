import {
  DEFAULT_RADIUS_M,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  parseMetres,
  type Geofence,
  type GeofenceInput,
} from '@geofence/contract';
import type { Control } from 'react-hook-form';

/** Numbers are held as text, so that what was typed stays as it was typed. */
export const geofenceValues = (affiliationId: string, fence?: Geofence) => ({
  affiliationId,
  name: fence?.name ?? '',
  latitude: fence ? degreesText(fence.latitude) : '',
  longitude: fence ? degreesText(fence.longitude) : '',
  radiusM: String(fence?.radiusM ?? DEFAULT_RADIUS_M),
  active: fence?.active ?? true,
});

export interface GeofenceFieldProps {
  control: Control<ReturnType<typeof geofenceValues>, unknown, GeofenceInput>;
}

/** Six decimals place a point to about ten centimetres. */
export const degreesText = (degrees: number) =>
  String(Number(degrees.toFixed(6)));

/** The radius that the slider and the circle show, also while the text is unfinished or out of range. */
export const drawnRadius = (typed: string) =>
  Math.min(MAX_RADIUS_M, Math.max(MIN_RADIUS_M, parseMetres(typed) || 0));
