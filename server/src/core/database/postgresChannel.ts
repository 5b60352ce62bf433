import pg from 'pg';
import type { Channel } from './engine';

const CHANNEL = 'geofence_wake';
const RECONNECT_MS = 1000;

/** LISTEN and NOTIFY, on a connection of its own that comes back by itself. */
export function postgresChannel(
  config: pg.ClientConfig,
  pool: pg.Pool,
): Channel {
  let listener: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let isClosed = false;

  const subscribe: Channel['subscribe'] = async (onNote, onReconnect) => {
    const client = new pg.Client(config);
    listener = client;
    client.on('notification', ({ payload }) => onNote(payload ?? ''));
    client.on('error', () => client.end());
    client.once('end', () => {
      if (!isClosed) {
        retry = setTimeout(() => subscribe(onNote, onReconnect), RECONNECT_MS);
      }
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      onReconnect();
    } catch {
      await client.end();
    }
  };

  return {
    subscribe,
    async publish(note) {
      await pool.query('select pg_notify($1, $2)', [CHANNEL, note]);
    },
    async close() {
      isClosed = true;
      clearTimeout(retry);
      await listener?.end();
    },
  };
}
