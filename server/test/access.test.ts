import { randomUUID } from 'node:crypto';
import { withSite } from './site';

const declared = new Set<string>();
const site = withSite({
  beforeRoutes: async app => {
    app.addHook('onRoute', ({ config }) => {
      if (
        Array.isArray(config.route.access) ||
        !OPEN.includes(config.route.url)
      ) {
        declared.add(`${config.route.method} ${config.route.url}`);
      }
    });
  },
});

const OPEN = [
  '/health',
  '/config',
  '/auth/code',
  '/auth/verify',
  '/auth/refresh',
  '/demo',
  '/demo/clock',
];
const ANYONE = 'operator admin member foreignAdmin foreignMember';

// Who succeeds, with a request that names the first affiliation wherever it can.
const TABLE = {
  'POST /auth/logout': ANYONE,
  'GET /me': ANYONE,
  'PUT /me/device': ANYONE,
  'GET /me/assignments': 'member foreignMember',
  'GET /me/messages': ANYONE,
  'POST /me/messages/ack': ANYONE,
  'GET /geocode': 'admin foreignAdmin',
  'GET /affiliations': 'operator admin foreignAdmin',
  'POST /affiliations': 'operator',
  'GET /affiliations/:id': 'operator admin',
  'PUT /affiliations/:id': 'operator',
  'DELETE /affiliations/:id': 'operator',
  'GET /affiliations/:id/admins': 'operator admin',
  'POST /affiliations/:id/admins': 'operator',
  'DELETE /affiliations/:id/admins/:userId': 'operator',
  'GET /users': 'admin',
  'POST /users': 'admin',
  'GET /users/:id': 'admin member',
  'PUT /users/:id': 'admin',
  'DELETE /users/:id': 'admin',
  'GET /geofences': 'admin',
  'POST /geofences': 'admin',
  'GET /geofences/:id': 'admin',
  'PUT /geofences/:id': 'admin',
  'DELETE /geofences/:id': 'admin',
  'GET /alert-prefs': 'admin',
  'POST /alert-prefs': 'admin',
  'GET /alert-prefs/:affiliationId': 'admin',
  'PUT /alert-prefs/:affiliationId': 'admin',
  'DELETE /alert-prefs/:affiliationId': 'admin',
  'POST /events': 'member',
  'GET /events': 'admin member',
};

test('the table covers every route', () => {
  expect([...declared].sort()).toEqual(Object.keys(TABLE).sort());
});

test.each(Object.entries(TABLE))('%s is for: %s', async (route, allowed) => {
  const { server, admin, member, fence, affiliationId } = site;
  const foreignAdmin = await server.createAdmin(
    (await server.createAffiliation('Site B')).id,
  );
  const foreignMember = await server.signIn(
    (await server.createMember(foreignAdmin)).phone,
  );
  const callers = {
    operator: await server.operator(),
    admin,
    member,
    foreignAdmin,
    foreignMember,
  };
  const [method, url] = route.split(' ');
  const path = url
    .replace('users/:id', `users/${member.user.id}`)
    .replace('geofences/:id', `geofences/${fence.id}`)
    .replace(':userId', admin.user.id)
    .replace(/:\w+/, affiliationId);
  const body = {
    ...fence,
    id: randomUUID(),
    geofenceId: fence.id,
    type: 'enter',
    occurredAt: site.at(0),
    phone: '+12025550199',
    displayName: 'Member 99',
    ids: [],
  };
  const call = client =>
    client.send(
      method,
      `${path}?affiliationId=${affiliationId}&q=Paris`,
      method === 'GET' ? undefined : body,
    );

  expect((await call(server.api)).status).toBe(401);
  const names = allowed.split(' ');
  for (const name of Object.keys(callers).filter(
    other => !names.includes(other),
  )) {
    expect([name, (await call(callers[name])).body?.error?.code]).toEqual([
      name,
      'out_of_scope',
    ]);
  }
  for (const name of names) {
    expect([name, (await call(callers[name])).body?.error]).toEqual([
      name,
      undefined,
    ]);
  }
});
