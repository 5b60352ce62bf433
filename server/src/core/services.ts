import type { FastifyBaseLogger } from 'fastify';
import type { Commit } from './change';
import type { Clock } from './clock';
import type { Database } from './database';

/** What every domain module is built from. */
export interface Services {
  database: Database;
  commit: Commit;
  clock: Clock;
  log: FastifyBaseLogger;
}
