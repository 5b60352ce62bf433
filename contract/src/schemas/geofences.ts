import { object, type InferType } from 'yup';
import { MAX_PLACE_NAME_LENGTH, MAX_RADIUS_M, MIN_RADIUS_M } from '../limits';
import { parseDegrees, parseMetres } from '../typedInput';
import { flag, id, name, parsedNumber, searchText } from './fields';

const RADIUS_MESSAGE = `Radius must be ${MIN_RADIUS_M}–${MAX_RADIUS_M.toLocaleString(
  'en-US',
)} m`;

function degrees(label: string, hemispheres: 'NS' | 'EW', max: number) {
  const message = `${label} must be a number from −${max} to ${max}`;
  return parsedNumber(typed => parseDegrees(typed, hemispheres), message)
    .min(-max, message)
    .max(max, message);
}

export const centreSchema = object({
  latitude: degrees('Latitude', 'NS', 90),
  longitude: degrees('Longitude', 'EW', 180),
});

export const geofenceSchema = centreSchema.shape({
  affiliationId: id.required('Choose an affiliation'),
  name: name(MAX_PLACE_NAME_LENGTH),
  radiusM: parsedNumber(parseMetres, RADIUS_MESSAGE)
    .min(MIN_RADIUS_M, RADIUS_MESSAGE)
    .max(MAX_RADIUS_M, RADIUS_MESSAGE)
    .integer('Radius must be a whole number of metres')
    .optional(),
  active: flag,
});

export const newGeofenceSchema = geofenceSchema.shape({ draftId: id });

export const geofenceListSchema = object({ affiliationId: id });

export const geocodeSchema = object({
  q: searchText.required('Enter a town or coordinates'),
});

export type GeofenceInput = InferType<typeof geofenceSchema>;
export type NewGeofence = InferType<typeof newGeofenceSchema>;
