import type { Town } from './geoNames';
import { nameForm } from './nameForm';

// What people call a country beyond the names that Intl knows.
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['Great Britain', 'Britain'],
  NL: ['Holland', 'The Netherlands'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
};

const countryName = (
  code: string,
  language: string,
  style: 'long' | 'short' = 'long',
) =>
  new Intl.DisplayNames(language, { type: 'region', style }).of(code) ?? code;

function initials(name: string) {
  const words = nameForm(name).split(' ');
  return words.length > 1 ? words.map(word => word[0]).join('') : '';
}

/** The region and country around a town: their label, and all that people may type for them. */
export function describeArea({ countryCode, regionCode, regionName }: Town) {
  const country = countryName(countryCode, 'en');
  const { language } = new Intl.Locale(`und-${countryCode}`).maximize();
  const names = [
    country,
    countryCode,
    countryName(countryCode, 'en', 'short'),
    countryName(countryCode, language),
    ...(COUNTRY_ALIASES[countryCode] ?? []),
    regionName ?? '',
    initials(regionName ?? ''),
    /^[A-Z]+$/.test(regionCode) ? regionCode : '',
  ];
  return {
    label: regionName ? `${regionName}, ${country}` : country,
    names: new Set(names.map(nameForm).filter(Boolean)),
  };
}
