import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';
import type { Database } from './database';
import type { Db } from './database/tables';
import type { Push, PushGateway } from './pushGateway';

/** One transaction: its handle, its time, and the pushes to send if it commits. */
export interface Change {
  db: Db;
  now: number;
  outbox: Push[];
}

export type Commit = <Result>(
  work: (change: Change) => Promise<Result>,
) => Promise<Result>;

export function committer(
  database: Database,
  clock: Clock,
  gateway: PushGateway,
  log: FastifyBaseLogger,
): Commit {
  async function send({ token, payload }: Push) {
    try {
      await gateway.send(token, payload);
    } catch (err) {
      log.error({ err, messageId: payload.id }, 'A push could not be sent');
    }
  }

  return async work => {
    const outbox: Push[] = [];
    const result = await database.write(db =>
      work({ db, now: clock.now(), outbox }),
    );
    outbox.forEach(send);
    return result;
  };
}
