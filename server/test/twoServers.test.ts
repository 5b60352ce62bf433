import { randomUUID } from 'node:crypto';
import { apiClient } from './apiClient';
import { withSite } from './site';
import { startTestServer } from './startTestServer';

// Two SQLite handles in one thread would block each other, so there the server is its own peer.
const site = withSite();

test('servers that share a database debounce together and answer each other’s polls', async () => {
  const { dataDir, databaseUrl } = site.server;
  const peer =
    databaseUrl &&
    (await startTestServer({
      dataDir,
      databaseUrl,
      clock: { now: () => site.now },
    }));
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
