import type { RawBuilder } from 'kysely';
import type { Db } from './tables';

/** Short notes between the server processes that share a database. */
export interface Channel {
  publish(note: string): Promise<void>;
  /** `onReconnect` says that notes may have been missed. */
  subscribe(
    onNote: (note: string) => void,
    onReconnect: () => void,
  ): Promise<void>;
  close(): Promise<void>;
}

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  db: Db;
  /** Runs `work` with a handle that stays on one connection. */
  reserve<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Starts a transaction that holds the database's one write lock. */
  begin: RawBuilder<unknown>;
  /** Text that compares byte by byte. */
  textType: RawBuilder<unknown>;
  /** A primary key that numbers rows as they are inserted. */
  serialKeyType: RawBuilder<unknown>;
  /** Runs once the schema is known to be ours, so that a refused database is left as it was. */
  afterMigration?(): Promise<void>;
  /** Whether an error is the database being full, busy or away, rather than a fault in a query. */
  isOutage(error: unknown): boolean;
  openChannel?(): Channel;
  close(): unknown;
}
