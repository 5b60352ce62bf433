import { randomUUID } from 'node:crypto';
import { startTestServer } from './startTestServer';

/** Before each test: a server on a clock that the test moves, with an admin, a fence and a signed-in member. */
export function withSite(options = {}) {
  const site = { now: 0 } as Awaited<ReturnType<typeof open>> & { now: number };
  const at = (offsetMs: number) => new Date(site.now + offsetMs).toISOString();

  async function open() {
    const server = await startTestServer({
      clock: { now: () => site.now },
      ...options,
    });
    const { id: affiliationId } = await server.createAffiliation();
    const admin = await server.createAdmin(affiliationId);
    const fence = await server.createGeofence(admin);
    const { phone } = await server.createMember(admin, {
      geofenceIds: [fence.id],
    });
    const member = await server.signIn(phone);
    const send = (type, offsetMs = 0, extra = {}) =>
      site.member.send('POST', '/events', {
        id: randomUUID(),
        geofenceId: fence.id,
        type,
        occurredAt: at(offsetMs),
        ...extra,
      });
    return {
      server,
      affiliationId,
      admin,
      fence,
      member,
      at,
      send,
      /** Moves the clock further than an access token lasts. */
      async moveTo(time: string) {
        site.now = Date.parse(time);
        await admin.refresh();
        await site.member.refresh();
      },
      editMember: body => admin.put(`/users/${member.user.id}`, body),
      /** A second server on the same database and clock. The test stops it. */
      startPeer: (changed = {}) =>
        startTestServer({
          dataDir: server.dataDir,
          databaseUrl: server.databaseUrl,
          clock: { now: () => site.now },
          ...changed,
        }),
      outcome: async (type, offsetMs?, extra?) => {
        const { body } = await send(type, offsetMs, extra);
        return body.outcome ?? body.error.code;
      },
      history: async (query = '') =>
        (await admin.get(`/events?${query}`)).items,
      alerts: async () => (await admin.get('/me/messages')).items,
      presence: async () =>
        (await site.member.get('/me/assignments')).items[0].presence,
    };
  }

  beforeEach(async () => {
    site.now = Date.parse('2030-06-15T12:00:00Z');
    Object.assign(site, await open());
  });
  afterEach(() => site.server.stop());
  return site;
}
