import { centreSchema, plainText, type Place } from '@geofence/contract';

const SEPARATOR = /\s*[,;/]\s*|\s+/g;
// 51°30'26.6"N, as map sites show it. `plainText` turns a double prime into two primes.
const SEXAGESIMAL =
  /(\d+)° ?([0-5]?\d(?:[.,]\d+)?)['′’](?: ?([0-5]?\d(?:[.,]\d+)?)(?:["”]|['′’]{2}))?/g;

const decimal = (digits = '0') => Number(digits.replace(',', '.'));

const withDecimalDegrees = (text: string) =>
  text.replace(SEXAGESIMAL, (_all, degrees, minutes, seconds) =>
    (
      decimal(degrees) +
      decimal(minutes) / 60 +
      decimal(seconds) / 3600
    ).toFixed(6),
  );

/**
 * Pasted coordinates, latitude first. A comma may part the two or be a decimal mark, so each
 * split is tried, and text that reads in two ways gives both.
 */
export function readCoordinates(typed: string): Place[] {
  const text = withDecimalDegrees(plainText(typed)).replace(
    /^[([]\s*|\s*[)\]]$/g,
    '',
  );
  const separators = [...text.matchAll(SEPARATOR)];
  // Town names are turned away here, before the slower check of each split.
  if (/[^\d\s.,;/°+−NSEW-]/i.test(text) || separators.length > 7) {
    return [];
  }
  return separators
    .map(({ 0: separator, index }) => ({
      latitude: text.slice(0, index),
      longitude: text.slice(index + separator.length),
    }))
    .filter(halves => centreSchema.isValidSync(halves))
    .map(halves => {
      const { latitude, longitude } = centreSchema.cast(halves);
      return { label: `${latitude}, ${longitude}`, latitude, longitude };
    });
}
