import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, statSync } from 'node:fs';
import { request } from 'node:http';
import { findPostgres, startPostgres } from '../../../scripts/checks/postgres';
import { databaseFile, openDatabase } from '../../src/core/database';
import { apiClient } from '../apiClient';
import { afterTest, tempDir, until } from './cliProcess';
import {
  busySite,
  crossing,
  emptySite,
  siteAt,
  startLoad,
  storedIds,
} from './site';

async function expectKept(admin, acknowledged: string[]) {
  const { events, alerts } = await storedIds(admin);
  expect(events).toEqual(expect.arrayContaining(acknowledged));
  expect(alerts).toEqual(events);
}

/** Under load, `fail` must give 503s, and after `mend` the refused events must go through. */
async function expectRecovery({ admin, member, geofenceIds }, fail, mend) {
  const load = startLoad(member, geofenceIds);
  await load.reach(30);
  await fail();
  const refused = await load.ended;
  expect(refused.map(last => last?.status)).toEqual(geofenceIds.map(() => 503));
  await mend();
  for (const { event } of refused) {
    await until(
      async () => (await member.send('POST', '/events', event)).status === 200,
    );
  }
  await expectKept(admin, [
    ...load.acknowledged,
    ...refused.map(({ event }) => event.id),
  ]);
}

test('kill -9 under load loses no acknowledged event and no alert', async () => {
  const { server, admin, member, geofenceIds, restart } = await busySite(
    await emptySite(),
  );
  const load = startLoad(member, geofenceIds);
  await load.reach(100);
  await server.stop('SIGKILL');
  await load.ended;
  await restart();
  await expectKept(admin, load.acknowledged);
});

test('SIGTERM answers a long poll and a half-sent event, then exits cleanly', async () => {
  const site = await emptySite();
  const { server, admin, member, geofenceIds, restart } = await busySite(site);
  // The server's "100 Continue" shows that it has begun the request.
  async function begin(method, path, { accessToken }, headers = {}) {
    const sent = request(server.url + path, {
      method,
      headers: {
        authorization: `Bearer ${accessToken}`,
        expect: '100-continue',
        ...headers,
      },
    });
    const status = once(sent, 'response').then(([r]) => r.resume().statusCode);
    await once(sent, 'continue');
    return { sent, status };
  }
  const poll = await begin('GET', '/me/messages?wait=15', admin);
  poll.sent.end();
  const post = await begin('POST', '/events', member, {
    'content-type': 'application/json',
  });

  const ended = server.stop('SIGTERM');
  expect(await poll.status).toBe(200);
  const event = crossing(geofenceIds[0]);
  post.sent.end(JSON.stringify(event));
  expect(await post.status).toBe(200);
  expect((await ended).status).toBe(0);
  await restart();
  await expectKept(admin, [event.id]);
});

test('a database newer than the server is refused and left as it was', async () => {
  const site = await emptySite();
  const database = await openDatabase(site.location);
  await database.db
    .insertInto('kysely_migration')
    .values({ name: '9999-future', timestamp: '2099-01-01T00:00:00.000Z' })
    .execute();
  const snapshot = async () =>
    site.location.databaseUrl
      ? database.db.selectFrom('settings').selectAll().execute()
      : readFileSync(databaseFile(site.location.dataDir)).toString('base64');
  afterTest(database.close);
  const before = await snapshot();
  expect(await site.run(['serve', '--local'])).toEqual({
    status: 1,
    output: expect.stringContaining('newer than this server'),
  });
  expect(await snapshot()).toEqual(before);
});

if (process.env.TEST_DATABASE_URL) {
  test('a database restart gives 503, and the server recovers by itself', async () => {
    const cluster = await startPostgres(findPostgres());
    afterTest(cluster.remove);
    const site = siteAt({ dataDir: tempDir(), databaseUrl: cluster.url });
    await expectRecovery(await busySite(site), cluster.crash, cluster.start);
  });
} else {
  test('a backup taken under load is private, and restores with its sign-ins', async () => {
    const site = await emptySite();
    const { admin, member, geofenceIds } = await busySite(site);
    const load = startLoad(member, geofenceIds);
    await load.reach(50);
    const before = [...load.acknowledged];
    const dataDir = tempDir();
    const file = databaseFile(dataDir);
    expect((await site.run(['backup', file])).status).toBe(0);
    expect((await load.stop()).filter(Boolean)).toEqual([]);
    expect(statSync(file).mode.toString(8)).toMatch(/600$/);
    expect((await site.run(['backup', file])).output).toMatch('exists already');

    const { url } = await siteAt({ dataDir }).serve(['--local']);
    await expectKept(
      apiClient(url, () => admin.accessToken),
      before,
    );
  });

  // Only Linux can change the limits of a running process.
  if (process.platform === 'linux') {
    test('a full disk gives 503, and the server recovers by itself', async () => {
      const busy = await busySite(await emptySite());
      const limitFiles = (size: string) => () =>
        execFileSync('prlimit', [
          `--pid=${busy.server.child.pid}`,
          `--fsize=${size}:`,
        ]);
      await expectRecovery(busy, limitFiles('0'), limitFiles('unlimited'));
    });
  }
}
