import { sql } from 'kysely';
import pg from 'pg';
import type { Engine } from './engine';
import { postgresChannel } from './postgresChannel';
import { postgresHandles } from './postgresHandles';

const WRITE_LOCK = 0x67656f66;
const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 20_000;

// Compiling a write takes longer than running it, and holds the lock meanwhile.
const BEGIN = `begin isolation level read committed; set local jit = off;
  select pg_advisory_xact_lock(${WRITE_LOCK})`;

// SQLSTATE classes: connection, transaction state, sign-in, missing database,
// rollback, resources, locks, shutdown and system.
const OUTAGE_STATE = /^(08|25|28|3D|40|53|55|57|58)/;
// The driver reports a lost connection with a message and no code.
const OUTAGE_MESSAGE = /Connection terminated|timeout|not queryable/;

export function postgresEngine(databaseUrl: string): Engine {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config: pg.ClientConfig = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // A frozen process must not keep the write lock from the others.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    types,
  };
  const pool = new pg.Pool({ ...config, pipeline: true });
  // A lost connection fails its own query and is then replaced. With no
  // listener it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  return {
    ...postgresHandles(pool),
    begin: sql.raw(BEGIN),
    textType: sql`text collate "C"`,
    serialKeyType: sql`bigserial primary key`,
    isOutage,
    openChannel: () => postgresChannel(config, pool),
    close: () => pool.end(),
  };
}

function isOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return OUTAGE_STATE.test(error.code ?? '');
  }
  const { code = '', message = '' } = error as NodeJS.ErrnoException;
  return /^E(?!RR_)[A-Z_]+$/.test(code) || OUTAGE_MESSAGE.test(message);
}
