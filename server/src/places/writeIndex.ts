import Sqlite from 'better-sqlite3';
import { describeArea } from './areas';
import type { Town } from './geoNames';
import { nameForm } from './nameForm';
import { nameWeight, tierOf } from './ranking';

const SCHEMA = `
  create table areas (id integer primary key, label text);
  create table area_names (name text, area integer, primary key (name, area)) without rowid;
  create table towns (id integer primary key, name text, latitude real, longitude real);
  create table town_names (
    tier integer, name text, town integer, area integer, weight integer,
    primary key (tier, name, town)
  ) without rowid;
`;

const saintSpellings = (name: string) => [
  name,
  name.replace(/^(saint|sankt) /, 'st '),
  name.replace(/^st /, 'saint '),
];

/** Writes the SQLite file that `openPlaceIndex` reads. */
export function writeIndex(towns: Iterable<Town>, file: string) {
  // Built in memory, so that the file is written once, compact.
  const index = new Sqlite(':memory:').exec(SCHEMA);
  const addArea = index.prepare('insert into areas (label) values (?)');
  const addAreaName = index.prepare('insert into area_names values (?, ?)');
  const addTown = index.prepare('insert into towns values (null, ?, ?, ?)');
  const addTownName = index.prepare(
    'insert into town_names values (?, ?, ?, ?, ?)',
  );
  const areaIds = new Map<string, number | bigint>();

  function areaOf(town: Town) {
    const key = `${town.countryCode}.${town.regionCode}`;
    if (!areaIds.has(key)) {
      const { label, names } = describeArea(town);
      const id = addArea.run(label).lastInsertRowid;
      names.forEach(name => addAreaName.run(name, id));
      areaIds.set(key, id);
    }
    return areaIds.get(key);
  }

  index.transaction(() => {
    for (const town of towns) {
      const area = areaOf(town);
      const id = addTown.run(
        town.name,
        town.latitude,
        town.longitude,
      ).lastInsertRowid;
      const ownNames = [town.name, town.asciiName]
        .map(nameForm)
        .flatMap(saintSpellings);
      const names = new Set([...ownNames, ...town.otherNames.map(nameForm)]);
      names.delete('');
      for (const name of names) {
        const weight = nameWeight(town.population, ownNames.includes(name));
        addTownName.run(tierOf(weight), name, id, area, weight);
      }
    }
  })();
  index.prepare('vacuum into ?').run(file);
  index.close();
}
