import { resolve } from 'node:path';
import { openDatabase, type Location } from '../core/database';
import type { Db } from '../core/database/tables';
import { readSetting } from '../core/settings';
import type { Mode } from './mode';
import type { Settings } from './settings';
import { blaming, SetupError } from './SetupError';

/** The demo has a folder of its own, so that trying it leaves the real one empty. */
export const dataDirOf = ({ DATA_DIR }: Settings, demo = false) =>
  resolve(DATA_DIR ?? (demo ? 'data/demo' : 'data'));

/** Where the data is, as messages name it. */
export const storageName = (settings: Settings, demo = false) =>
  settings.DATABASE_URL
    ? 'DATABASE_URL'
    : `DATA_DIR (${dataDirOf(settings, demo)})`;

export const locationOf = (settings: Settings, demo = false): Location => ({
  dataDir: dataDirOf(settings, demo),
  databaseUrl: settings.DATABASE_URL,
});

export const openStorage = (settings: Settings, demo = false) =>
  blaming(`The database in ${storageName(settings, demo)} cannot be used`, () =>
    openDatabase(locationOf(settings, demo)),
  );

/** Demo accounts and the demo's moved clock must never meet an organisation's data. */
export async function keepDemoApart(
  db: Db,
  settings: Settings,
  { local, demo }: Mode,
) {
  const where = storageName(settings, demo);
  const holdsDemo = (await readSetting(db, 'demoSeeded')) !== undefined;
  if (holdsDemo && !local) {
    throw new SetupError(
      `${where} holds demo data, which is served only with --local. Choose an empty database.`,
    );
  }
  if (
    demo &&
    !holdsDemo &&
    (await db.selectFrom('affiliations').select('id').limit(1).execute()).length
  ) {
    throw new SetupError(
      `${where} holds real data, so the demo will not add to it. Choose an empty database.`,
    );
  }
}
