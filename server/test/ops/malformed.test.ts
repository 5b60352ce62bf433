import fc from 'fast-check';
import type { Route } from '../../src/core/route';
import { startTestServer } from '../startTestServer';
import { afterTest } from './cliProcess';
import { crossing } from './site';

const SECRET = 'Hidden';
const ODD = [
  '',
  '\0',
  '\ud800',
  "' or 1=1--",
  '%',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '__proto__',
  1e308,
  -1,
  { toString: 1 },
];

test('no malformed request gives a 500 or shows another affiliation', async () => {
  const routes: Route[] = [];
  const server = await startTestServer({
    movableClock: false,
    async beforeRoutes(app) {
      app.addHook('onRoute', ({ config }) => {
        routes.push(config.route);
      });
    },
  });
  afterTest(server.stop);
  async function populate(name: string) {
    const { id } = await server.createAffiliation(name);
    const admin = await server.createAdmin(id, { displayName: name });
    const fence = await server.createGeofence(admin, { name });
    const { phone } = await server.createMember(admin, {
      displayName: name,
      geofenceIds: [fence.id],
    });
    const member = await server.signIn(phone);
    await member.post('/events', crossing(fence.id));
    return {
      admin,
      member,
      ids: [id, fence.id, member.user.id, admin.user.id],
    };
  }
  const other = await populate(SECRET);
  const own = await populate('Site A');
  const wellFormed = {
    ...crossing(own.ids[1]),
    affiliationId: own.ids[0],
    name: 'Depot',
    displayName: 'Member',
    phone: '+12025550188',
    latitude: 1,
    longitude: 1,
  };

  const ids = fc.constantFrom(...other.ids, ...own.ids);
  const junk = fc.oneof(
    ids,
    fc.array(ids),
    fc.constantFrom(...ODD),
    fc.jsonValue({ maxDepth: 2 }),
    fc
      .jsonValue()
      .map(value => Buffer.from(JSON.stringify(value)).toString('base64url')),
  );
  const asText = value =>
    typeof value === 'string' ? value : JSON.stringify(value);
  const fieldsOf = schema =>
    fc.dictionary(
      fc.constantFrom(
        'extra',
        ...Object.keys(schema?.fields ?? {}).filter(name => name !== 'wait'),
      ),
      junk,
      { maxKeys: 2 },
    );

  expect(routes.length).toBeGreaterThan(25);
  for (const { method, url, query, body } of routes) {
    // Fresh for each route, since some of them end a sign-in.
    const sessions = await Promise.allSettled(
      [own.admin, own.member].map(({ user }) => server.signIn(user.phone)),
    );
    const tokens = sessions.flatMap(({ value }) => value?.accessToken ?? []);
    const requests = fc.record({
      token: fc.oneof(
        { weight: 4, arbitrary: fc.constantFrom(...tokens) },
        fc.nat(200).map(at => tokens[0].slice(0, at)),
      ),
      param: fc.oneof(ids, fc.webSegment()),
      search: fieldsOf(query),
      sent: fc.oneof(
        {
          weight: 4,
          arbitrary: fieldsOf(body).map(given => ({ ...wellFormed, ...given })),
        },
        junk,
      ),
    });
    await fc.assert(
      fc.asyncProperty(requests, async ({ token, param, search, sent }) => {
        const pairs = Object.entries(search).map(([name, value]) => [
          name,
          asText(value),
        ]);
        const path = `${url.replace(/:\w+/g, () => param)}?${new URLSearchParams(pairs)}`;
        const reply = await server.api.send(
          method,
          path,
          method === 'GET' ? undefined : sent,
          { authorization: `Bearer ${token}` },
        );
        expect(reply.status).toBeLessThan(500);
        expect(JSON.stringify(reply.body ?? '')).not.toContain(SECRET);
      }),
      { seed: 6, numRuns: 40 },
    );
  }
  expect(
    (await other.admin.get('/users')).items.map(user => user.displayName),
  ).toEqual([SECRET, SECRET]);
  expect((await other.admin.get('/geofences')).items).toMatchObject([
    { name: SECRET },
  ]);
});
