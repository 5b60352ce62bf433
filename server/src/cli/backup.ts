import { existsSync, renameSync, rmSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { databaseFile } from '../core/database';
import type { Settings } from '../hosting/settings';
import { blaming, SetupError } from '../hosting/SetupError';
import { dataDirOf, storageName } from '../hosting/storage';

export async function backup(settings: Settings, file: string) {
  if (settings.DATABASE_URL) {
    throw new SetupError('DATABASE_URL is set: back up with pg_dump instead');
  }
  const source = databaseFile(dataDirOf(settings));
  if (!existsSync(source)) {
    throw new SetupError(`There is no database in ${storageName(settings)}`);
  }
  if (existsSync(file)) {
    throw new SetupError(`${file} exists already. Name a new file.`);
  }
  await blaming(`${file} cannot be written`, () => copyDatabase(source, file));
  console.log(`Wrote ${file}`);
}

function copyDatabase(source: string, file: string) {
  // Only a finished copy gets the name, so that half of one is never taken for a backup.
  const partial = `${file}.${process.pid}.partial`;
  // Not through `openDatabase`: a backup taken before an upgrade must not migrate.
  const database = new Sqlite(source);
  try {
    database.pragma('synchronous = FULL');
    database.prepare('vacuum into ?').run(partial);
    renameSync(partial, file);
  } finally {
    database.close();
    rmSync(partial, { force: true });
  }
}
