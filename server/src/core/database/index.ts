import { Kysely, sql } from 'kysely';
import type { Engine } from './engine';
import { migrate } from './migrate';
import { postgresEngine } from './postgres';
import { sqliteEngine } from './sqlite';
import type { Db, Tables } from './tables';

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
  /** Resolves when the writes begun so far have ended. */
  drain(): Promise<void>;
  close(): Promise<void>;
}

interface Location {
  dataDir: string;
  /** PostgreSQL. Without it, SQLite in `dataDir`. */
  databaseUrl?: string;
}

export async function openDatabase({
  dataDir,
  databaseUrl,
}: Location): Promise<Database> {
  const engine = databaseUrl
    ? postgresEngine(databaseUrl)
    : sqliteEngine(dataDir);
  const db = new Kysely<Tables>({ dialect: engine.dialect });
  let lastWrite: Promise<void> = Promise.resolve();

  const database: Database = {
    db,
    isOutage: engine.isOutage,
    openChannel: engine.openChannel,
    write(work) {
      // Waiting here keeps writers from filling the pool while they wait for the lock.
      const result = lastWrite.then(() =>
        db
          .connection()
          .execute(connection => transact(connection, engine, work)),
      );
      lastWrite = result.then(ignore, ignore);
      return result;
    },
    drain: () => lastWrite,
    async close() {
      await lastWrite;
      await db.destroy();
    },
  };

  try {
    await database.write(connection => migrate(connection, engine));
    await engine.afterMigration?.();
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

const ignore = () => {};

async function transact<Result>(
  db: Db,
  engine: Engine,
  work: (db: Db) => Promise<Result>,
) {
  try {
    await engine.begin.execute(db);
    const result = await work(db);
    await sql`commit`.execute(db);
    return result;
  } catch (error) {
    // A full disk or a lost connection has rolled back already.
    await sql`rollback`.execute(db).catch(ignore);
    throw error;
  }
}
