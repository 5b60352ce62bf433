import type { Place } from '@geofence/contract';
import Sqlite from 'better-sqlite3';
import { TIERS } from './ranking';

export type Match = 'whole' | 'prefix';
export type PlaceIndex = ReturnType<typeof openPlaceIndex>;

const MAX_RESULTS = 8;
const LAST_CHARACTER = '\u{10FFFF}';

const range = (name: string, match: Match) => ({
  first: name,
  last: match === 'whole' ? name : name + LAST_CHARACTER,
});

/** Lookups in the read-only index. Names are given in `nameForm`. */
export function openPlaceIndex(file: string) {
  const index = new Sqlite(file, { readonly: true });
  const selectAreas = index
    .prepare<object, number>(
      'select area from area_names where name between :first and :last',
    )
    .pluck();
  const selectTowns = index.prepare<object, Place>(`
    select towns.name || ', ' || areas.label as label, latitude, longitude
    from (
      select town, area, max(weight) as weight from town_names
      where tier = :tier and name between :first and :last
        and (:areas is null or area in (select value from json_each(:areas)))
      group by town order by weight desc, town limit ${MAX_RESULTS}
    ) as best
    join towns on towns.id = best.town
    join areas on areas.id = best.area
    order by best.weight desc, best.town
  `);

  return {
    /** The areas that answer to every one of the names, or null (anywhere) if none is given. */
    findAreas(names: string[], match: Match) {
      let shared: number[] | null = null;
      for (const name of names) {
        const areas = new Set(selectAreas.all(range(name, match)));
        shared = (shared ?? [...areas]).filter((id: number) => areas.has(id));
      }
      return shared;
    },

    /** The best towns for each kind of match in turn, heaviest name first. */
    findTowns(name: string, matches: Match[], areaIds: number[] | null) {
      const areas = areaIds && JSON.stringify(areaIds);
      const found = new Map<string, Place>();
      for (const match of matches) {
        for (const tier of TIERS) {
          const query = { tier, areas, ...range(name, match) };
          for (const place of selectTowns.all(query)) {
            found.set(JSON.stringify(place), place);
            if (found.size === MAX_RESULTS) {
              return [...found.values()];
            }
          }
        }
      }
      return [...found.values()];
    },
  };
}
