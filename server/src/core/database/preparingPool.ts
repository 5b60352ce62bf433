import { hash } from 'node:crypto';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { takesManyRows } from './manyRows';

// PostgreSQL keeps the plan of a statement that has a name. Planning a batch costs more than running it.
const nameOf = (text: string) =>
  takesManyRows(text) ? hash('sha256', text, 'base64url') : undefined;

/** The pool as Kysely uses it, which by itself prepares nothing. */
export const preparingPool = (pool: pg.Pool): PostgresPool => ({
  async connect() {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]): unknown =>
      client.query({ text, values, name: nameOf(text) });
    return {
      query: query as PostgresPoolClient['query'],
      release: client.release,
    };
  },
  end: () => pool.end(),
});
