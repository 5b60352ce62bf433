import type { Clock } from './clock';
import type { Database } from './database';
import type { Db } from './database/tables';
import type { Push, SendPush } from './pushGateway';

/** One transaction: its handle, its time, and the pushes to send if it commits. */
export interface Change {
  db: Db;
  now: number;
  outbox: Push[];
}

export type Commit = <Result>(
  work: (change: Change) => Promise<Result>,
) => Promise<Result>;

export const committer =
  (database: Database, clock: Clock, push: SendPush): Commit =>
  async work => {
    const outbox: Push[] = [];
    const result = await database.write(db =>
      work({ db, now: clock.now(), outbox }),
    );
    outbox.forEach(push);
    return result;
  };
