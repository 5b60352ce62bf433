import { hash } from 'node:crypto';
import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type { Engine } from './engine';
import { takesManyRows } from './manyRows';
import type { Tables } from './tables';

// PostgreSQL keeps the plan of a statement that has a name. Planning a batch costs as much as running it.
const nameOf = (text: string) =>
  takesManyRows(text) ? hash('sha256', text, 'base64url') : undefined;

function preparing(client: pg.PoolClient, release = client.release) {
  const query = (text: string, values: unknown[]): unknown =>
    client.query({ text, values, name: nameOf(text) });
  return { query, release } as PostgresPoolClient;
}

export function postgresHandles(pool: pg.Pool): Pick<Engine, 'db' | 'reserve'> {
  const handleOn = (connect: () => Promise<PostgresPoolClient>) =>
    new Kysely<Tables>({
      dialect: new PostgresDialect({
        pool: { connect, end: () => pool.end() },
      }),
    });

  return {
    db: handleOn(async () => preparing(await pool.connect())),
    // Kysely's own `connection()` would hold each query back until the last was answered.
    async reserve(work) {
      const client = await pool.connect();
      const held = preparing(client, () => {});
      try {
        return await work(handleOn(async () => held));
      } finally {
        client.release();
      }
    },
  };
}
