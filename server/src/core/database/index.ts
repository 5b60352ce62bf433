import { sql, type RawBuilder } from 'kysely';
import type { Engine } from './engine';
import { migrate } from './migrate';
import { postgresEngine } from './postgres';
import { sqliteEngine } from './sqlite';
import type { Db } from './tables';

export { databaseFile } from './sqlite';

export interface Database extends Pick<Engine, 'isOutage' | 'openChannel'> {
  /** For reads. Inside `write`, use the handle that it gives. */
  db: Db;
  /**
   * Runs `work` in a transaction, and resolves once that is on disk. Writes take
   * turns, on both engines and across processes, so what `work` reads stays true
   * until it commits.
   */
  write<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Gives a turn to a write on another connection, so that this one never blocks on its lock. */
  inTurn<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Resolves when the writes begun so far have ended. */
  drain(): Promise<void>;
  close(): Promise<void>;
}

export interface Location {
  dataDir: string;
  /** PostgreSQL. Without it, SQLite in `dataDir`. */
  databaseUrl?: string;
}

/** An outage that another connection met. */
export class Outage extends Error {}

const engineAt = ({ dataDir, databaseUrl }: Location) =>
  databaseUrl ? postgresEngine(databaseUrl) : sqliteEngine(dataDir);

/** Creates the database or brings its schema up to date. */
export async function openDatabase(location: Location) {
  const engine = engineAt(location);
  const database = databaseOn(engine);
  try {
    await database.write(connection => migrate(connection, engine));
    await engine.afterMigration?.();
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

/** A further connection to a database that has been opened. */
export const connectDatabase = (location: Location) =>
  databaseOn(engineAt(location));

function databaseOn(engine: Engine): Database {
  let lastWrite: Promise<void> = Promise.resolve();

  // Waiting here keeps writers from filling the pool while they wait for the lock.
  const inTurn: Database['inTurn'] = work => {
    const result = lastWrite.then(work);
    lastWrite = result.then(ignore, ignore);
    return result;
  };

  return {
    db: engine.db,
    isOutage: error => error instanceof Outage || engine.isOutage(error),
    openChannel: engine.openChannel,
    write: work =>
      inTurn(() =>
        engine.reserve(connection => transact(connection, engine.begin, work)),
      ),
    inTurn,
    drain: () => lastWrite,
    async close() {
      await lastWrite;
      await engine.close();
    },
  };
}

const ignore = () => {};

async function transact<Result>(
  db: Db,
  begin: RawBuilder<unknown>,
  work: (db: Db) => Promise<Result>,
) {
  try {
    await begin.execute(db);
    const result = await work(db);
    await sql`commit`.execute(db);
    return result;
  } catch (error) {
    // A full disk or a lost connection has rolled back already.
    await sql`rollback`.execute(db).catch(ignore);
    throw error;
  }
}
