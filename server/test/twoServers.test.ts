import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { HOUR_MS } from '@geofence/contract';
import { sql } from 'kysely';
import { openEventStream } from '../src/alerts/eventStream';
import { openDatabase } from '../src/core/database';
import { apiClient } from './apiClient';
import { withSite } from './site';
import { startTestServer } from './startTestServer';
import { createTestDatabase } from './testDatabase';

// Two SQLite handles in one thread would block each other, so there the server is its own peer.
const site = withSite();

test('servers that share a database debounce together and answer each other’s polls', async () => {
  const peer = site.server.databaseUrl ? await site.startPeer() : undefined;
  const { url } = peer || site.server;
  try {
    const poll = apiClient(url, () => site.admin.accessToken).get(
      '/me/messages?wait=15',
    );
    const enter = client =>
      client.post('/events', {
        id: randomUUID(),
        geofenceId: site.fence.id,
        type: 'enter',
        occurredAt: site.at(0),
      });
    const elsewhere = apiClient(url, () => site.member.accessToken);
    const receipts = await Promise.all(
      [site.member, elsewhere, site.member, elsewhere].map(enter),
    );
    expect(
      receipts.filter(({ outcome }) => outcome === 'recorded'),
    ).toHaveLength(1);
    expect((await poll).items).toHaveLength(1);
  } finally {
    await peer?.stop();
  }
});

if (process.env.TEST_DATABASE_URL) {
  test('servers that start together on an empty database migrate once and share a secret', async () => {
    const { remove, ...location } = await createTestDatabase();
    const servers = await Promise.all(
      [1, 2, 3, 4].map(() => startTestServer(location)),
    );
    try {
      const { accessToken, user } = await servers[0].operator();
      for (const { url } of servers) {
        expect((await apiClient(url, () => accessToken).get('/me')).id).toBe(
          user.id,
        );
      }
    } finally {
      await Promise.all(servers.map(server => server.stop()));
      await remove();
    }
  });

  describe('a poll on another server', () => {
    let database;
    let stream;
    beforeEach(async () => {
      database = await openDatabase(site.server);
      stream = await openEventStream(database);
    });
    afterEach(async () => {
      await stream.close();
      await database.close();
    });

    /** Runs `act` once the poll has found nothing new. The wait outlasts the test, so only a wake can end it. */
    async function newAlertsAfter(act) {
      const { id } = await database.db
        .selectFrom('signIns')
        .select('id')
        .where('userId', '=', site.admin.user.id)
        .executeTakeFirstOrThrow();
      const known = (await site.alerts()).length;
      let onRead;
      const hasRead = new Promise(resolve => (onRead = resolve));
      const poll = stream.poll(id, HOUR_MS, new EventEmitter(), async () => {
        const items = (await site.alerts()).slice(known);
        onRead();
        return { items };
      });
      await hasRead;
      await act();
      return (await poll).items.map(({ type }) => type);
    }

    test('is woken by an alert', async () => {
      expect(await newAlertsAfter(() => site.send('enter'))).toEqual(['enter']);
    });

    test('catches up when its lost connection returns, and is woken again', async () => {
      const cutListeners = sql`select pg_terminate_backend(pid, 30000) from pg_stat_activity
        where datname = current_database() and query like 'listen %'`;
      const missed = await newAlertsAfter(async () => {
        expect((await cutListeners.execute(database.db)).rows).toHaveLength(2);
        await site.send('enter');
      });
      expect(missed).toEqual(['enter']);
      expect(await newAlertsAfter(() => site.send('exit'))).toEqual(['exit']);
    });
  });
}
