import type { Place } from '@geofence/contract';
import { readCoordinates } from './coordinates';
import { nameForm } from './nameForm';
import type { Match, PlaceIndex } from './placeIndex';

interface Reading {
  town: string;
  areas: string[];
  matches: Match[];
}

const MAX_AREA_WORDS = 3;
const MAX_ADDRESS_PARTS = 6;

const partsOf = (text: string) =>
  text
    .split(/[,，、،]/)
    .map(nameForm)
    .filter(Boolean)
    .slice(-MAX_ADDRESS_PARTS);

/** The ways to understand a query, likeliest first. */
function* readingsOf(query: string): Generator<Reading> {
  const [town, ...areas] = partsOf(query);
  if (!town) {
    return;
  }
  const matches: Match[] = ['whole', 'prefix'];
  yield { town, areas, matches };

  // "Paris Texas", without the comma.
  const words = town.split(' ');
  for (let n = 1; n < words.length && n <= MAX_AREA_WORDS; n++) {
    yield {
      town: words.slice(0, -n).join(' '),
      areas: [words.slice(-n).join(' '), ...areas],
      matches,
    };
  }

  // A postal address gives its town, once house numbers, postcodes and the street are dropped.
  const address = partsOf(query.replace(/(?<![^\s,])[^\s,\d]*\d[^\s,]*/g, ''));
  for (const [at, part] of address.entries()) {
    yield { town: part, areas: address.slice(at + 1), matches: ['whole'] };
  }
}

export function searchPlaces(index: PlaceIndex, query: string): Place[] {
  const points = readCoordinates(query);
  if (points.length > 0) {
    return points;
  }
  for (const { town, areas, matches } of readingsOf(query)) {
    // Whole area names come first, or "Jackson, MI" would land in Mississippi.
    for (const areaMatch of ['whole', 'prefix'] as const) {
      const areaIds = index.findAreas(areas, areaMatch);
      const towns =
        areaIds?.length === 0 ? [] : index.findTowns(town, matches, areaIds);
      if (towns.length > 0) {
        return towns;
      }
    }
  }
  return [];
}
