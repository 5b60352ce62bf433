import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import type { Engine } from './engine';
import type { Tables } from './tables';

const LOCK_WAIT_MS = 5000;
const MAX_CACHED_STATEMENTS = 500;
/** An event changes a few bytes on each of several pages, and whole pages are synced. */
const PAGE_BYTES = 1024;
/** The longer the log, the more often a page that changed many times is copied once. */
const CHECKPOINT_BYTES = 64 * 2 ** 20;
const OUTAGE =
  /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM|PROTOCOL)/;

export const databaseFile = (dataDir: string) =>
  join(dataDir, 'geofence.sqlite');

export function sqliteEngine(dataDir: string): Engine {
  const file = databaseFile(dataDir);
  if (!existsSync(file)) {
    // The file holds phone numbers and the signing secret.
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    closeSync(openSync(file, 'a', 0o600));
  }
  const sqlite = new Sqlite(file, { timeout: LOCK_WAIT_MS });
  // In WAL mode the default would not sync at each commit.
  sqlite.pragma('synchronous = FULL');
  // A statement that writes many rows would otherwise keep its undo log in a file.
  sqlite.pragma('temp_store = MEMORY');
  // An existing file keeps the size that it has.
  sqlite.pragma(`page_size = ${PAGE_BYTES}`);
  const pageBytes = Number(sqlite.pragma('page_size', { simple: true }));
  sqlite.pragma(`wal_autocheckpoint = ${CHECKPOINT_BYTES / pageBytes}`);

  const close = () => sqlite.close();
  const db = new Kysely<Tables>({
    dialect: new SqliteDialect({
      database: { prepare: statementCache(sqlite), close },
    }),
  });

  return {
    db,
    reserve: work => db.connection().execute(work),
    begin: sql`begin immediate`,
    textType: sql`text`,
    serialKeyType: sql`integer primary key`,
    afterMigration: () => switchToWal(sqlite),
    isOutage: error => OUTAGE.test(sqliteCode(error)),
    close,
  };
}

// By name, since the native module outlives the classes it was first loaded with.
const sqliteCode = (error: unknown) =>
  String((error as { code?: unknown } | undefined)?.code);

function statementCache(sqlite: Sqlite.Database) {
  const statements = new Map<string, Sqlite.Statement>();
  return (text: string) => {
    let statement = statements.get(text);
    if (!statement) {
      if (statements.size >= MAX_CACHED_STATEMENTS) {
        statements.clear();
      }
      statement = sqlite.prepare(text);
      statements.set(text, statement);
    }
    return statement;
  };
}

/** SQLite does not wait for this lock when two processes start together. */
async function switchToWal(sqlite: Sqlite.Database, triesLeft = 50) {
  try {
    sqlite.pragma('journal_mode = WAL');
  } catch (error) {
    if (sqliteCode(error) !== 'SQLITE_BUSY' || triesLeft === 0) {
      throw error;
    }
    await sleep(100);
    await switchToWal(sqlite, triesLeft - 1);
  }
}
