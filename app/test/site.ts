import { startTestServer } from '../../server/test/startTestServer';
import { createPhone } from './fakePhone';

export const INSIDE = { latitude: 51.5, longitude: -0.12 };

/** Gives each test a real server with an admin, a fence and a member, and phones to go with it. */
export function siteForEachTest() {
  const phones: ReturnType<typeof createPhone>[] = [];

  async function start() {
    const server = await startTestServer();
    const admin = await server.createAdmin(
      (await server.createAffiliation()).id,
    );
    const fence = await server.createGeofence(admin, {
      name: 'Depot',
      ...INSIDE,
    });
    const member = await server.createMember(admin, {
      geofenceIds: [fence.id],
    });
    return {
      server,
      admin,
      fence,
      member,
      history: async () =>
        (await admin.get<{ items: unknown[] }>('/events')).items,
      newPhone(grants?: string[]) {
        phones.push(createPhone(grants));
        return phones.at(-1)!;
      },
      /** A crossing from some other phone of the member's. */
      async reportEntry() {
        const session = await server.signIn(member.phone);
        await session.post('/events', {
          id: crypto.randomUUID(),
          geofenceId: fence.id,
          type: 'enter',
          occurredAt: new Date().toISOString(),
        });
      },
    };
  }

  const site = {} as Awaited<ReturnType<typeof start>>;
  beforeEach(async () => Object.assign(site, await start()));
  afterEach(async () => {
    phones.splice(0).forEach(phone => phone.kill());
    await site.server.stop();
  });
  return site;
}
