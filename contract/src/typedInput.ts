import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { plainText } from './text';

/** A number as people type it, in E.164, or null if it is no international number. */
export function parsePhone(typed: string): string | null {
  const compact = plainText(typed)
    .replace(/[\s()[\]./\-\u2010-\u2015\u2212]/g, '')
    .replace(/^00/, '+');
  const number = parsePhoneNumberFromString(compact, { extract: false });
  return number?.isPossible() && !number.ext ? number.number : null;
}

/** "300", "300 m", "1,000", "1 000" or "1.5 km" in metres, or NaN. */
export function parseMetres(typed: string): number {
  const [, digits = '', unit] =
    /^([\d.,' ]+?) ?(m|metres?|meters?|km)?$/i.exec(plainText(typed)) ?? [];
  if (unit?.toLowerCase() === 'km') {
    return Math.round(Number(digits.replace(',', '.')) * 1000);
  }
  // No radius is under 100 m, so "1.000" can only mean a thousand.
  const isGrouped = /^\d{1,2}[.,' ]\d{3}$/.test(digits);
  return parseDecimal(isGrouped ? digits.replace(/\D/, '') : digits);
}

/** "51.5", "51,5", "−0.12" or "0.12° W" in degrees, or NaN. `hemispheres` is positive then negative. */
export function parseDegrees(typed: string, hemispheres: 'NS' | 'EW'): number {
  const [, digits = '', letter] =
    /^(.+?) ?°? ?([NSEW])?$/.exec(plainText(typed).toUpperCase()) ?? [];
  const degrees = parseDecimal(digits);
  if (!letter) {
    return degrees;
  }
  if (degrees < 0 || !hemispheres.includes(letter)) {
    return NaN;
  }
  return letter === hemispheres[0] ? degrees : -degrees;
}

/** "9:00", "9.00", "0900", "9" or "9:30 pm" as HH:mm, or null. */
export function parseClockTime(typed: string): string | null {
  const [, hourText, minutes = '00', half] =
    /^(\d{1,2})h?(?:[:. ]?([0-5]\d)(?::00)?)? ?(?:([ap])\.? ?m?\.?)?$/.exec(
      plainText(typed).toLowerCase(),
    ) ?? [];
  const isMidnight = !half && hourText === '24' && minutes === '00';
  const typedHour = isMidnight ? 0 : Number(hourText);
  if (half ? !(typedHour >= 1 && typedHour <= 12) : !(typedHour <= 23)) {
    return null;
  }
  const hour = half ? (typedHour % 12) + (half === 'p' ? 12 : 0) : typedHour;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

function parseDecimal(text: string): number {
  const decimal = text.replace(/[\u2010-\u2015\u2212]/, '-').replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(decimal) ? Number(decimal) : NaN;
}
