import type { FastifyBaseLogger } from 'fastify';
import type { Commit } from './change';
import type { Clock } from './clock';
import type { Database } from './database';
import type { SendPush } from './pushGateway';

/** What every domain module is built from. */
export interface Services {
  database: Database;
  commit: Commit;
  push: SendPush;
  clock: Clock;
  log: FastifyBaseLogger;
}
