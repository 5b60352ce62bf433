import { randomUUID } from 'node:crypto';
import { withSite } from '../../test/site';

const site = withSite();
const types = rows => rows.map(({ type }) => type);

test('concurrent repeats make one row and one alert', async () => {
  const id = randomUUID();
  const outcomes = await Promise.all(
    [{ id }, { id }, { id }].map(extra => site.outcome('enter', 0, extra)),
  );
  expect(outcomes.sort()).toEqual(['duplicate', 'duplicate', 'recorded']);
  expect(await site.outcome('enter')).toBe('debounced');
  await site.server.restart();
  expect(await site.history()).toHaveLength(1);
  expect(await site.alerts()).toHaveLength(1);
});

test('an event that cannot be stored leaves no alert and no change of presence', async () => {
  await site.send('enter', -1000);
  const { schema } = site.server.database.db;
  await schema
    .createIndex('refusing')
    .on('events')
    .column('userId')
    .unique()
    .execute();
  expect(await site.outcome('exit')).toBe('internal');
  expect(types(await site.alerts())).toEqual(['enter']);
  expect((await site.presence()).inside).toBe(true);

  await schema.dropIndex('refusing').execute();
  expect(await site.outcome('exit')).toBe('recorded');
  expect(types(await site.alerts())).toEqual(['enter', 'exit']);
});

test('only an event over five minutes late is delayed, and it does not alert', async () => {
  expect((await site.send('enter', -300_001)).body.delayed).toBe(true);
  expect((await site.send('exit', -300_000)).body.delayed).toBe(false);
  expect(types(await site.alerts())).toEqual(['exit']);
});

test('a slow clock is corrected, and a time after its own sending never alerts', async () => {
  await site.send('enter', -601_000, { sentAt: site.at(-600_000) });
  await site.send('exit', 3_600_000, { sentAt: site.at(0) });
  expect((await site.history()).map(row => row.occurredAt)).toEqual([
    site.at(0),
    site.at(-1000),
  ]);
  expect(types(await site.alerts())).toEqual(['enter']);
});

test('the higher seq is the newer event, whatever the times say', async () => {
  await site.send('enter', 0, { seq: 1 });
  await site.send('exit', -60_000, { seq: 2 });
  expect(types(await site.history())).toEqual(['exit', 'enter']);
  expect((await site.presence()).inside).toBe(false);
});

test('a late opposite event silently reveals the debounced one after it', async () => {
  await site.send('enter', -3000);
  await site.send('enter', -1000);
  await site.send('exit', -2000);
  expect(types(await site.history())).toEqual(['enter', 'exit', 'enter']);
  expect((await site.presence()).inside).toBe(true);
  expect(await site.alerts()).toHaveLength(1);
});

test.each([
  [
    'unassignment',
    on =>
      site.admin.put(`/users/${site.member.user.id}`, {
        geofenceIds: on ? [site.fence.id] : [],
      }),
    'out_of_scope',
  ],
  [
    'deactivating the fence',
    active => site.admin.put(`/geofences/${site.fence.id}`, { active }),
    'out_of_scope',
  ],
  [
    'archiving',
    async on =>
      (await site.server.operator()).put(
        `/affiliations/${site.affiliationId}`,
        { status: on ? 'active' : 'archived' },
      ),
    'archived',
  ],
])(
  '%s keeps earlier events for history and refuses later ones',
  async (_name, monitor, code) => {
    await monitor(false);
    site.now += 2000;
    expect(await site.outcome('enter', -3000)).toBe('recorded');
    expect(await site.outcome('exit', -1000)).toBe(code);
    await monitor(true);
    expect(await site.outcome('exit', -1000)).toBe('out_of_scope');
    expect(await site.presence()).toBeNull();
    expect(await site.alerts()).toEqual([]);
    expect((await site.member.get('/me/messages')).items).toMatchObject([
      { kind: 'reload' },
    ]);
  },
);

test('a late entry is no repeat of one from before the fence was paused', async () => {
  const monitor = async active => {
    site.now += 2000;
    await site.admin.put(`/geofences/${site.fence.id}`, { active });
  };
  await site.send('enter');
  await monitor(false);
  await monitor(true);
  await monitor(false);
  expect(await site.outcome('enter', -1000)).toBe('recorded');
});

test('a late entry is no repeat of one from before location was switched off', async () => {
  await site.send('enter');
  for (const permissionState of ['full', 'none', 'full', 'none']) {
    site.now += 2000;
    await site.member.put('/me/device', { permissionState });
  }
  expect(await site.outcome('enter', -1000)).toBe('recorded');
  expect(await site.presence()).toBeNull();
});

test('cleared presence returns only with a later event', async () => {
  await site.send('enter', -2000);
  await site.member.put('/me/device', { permissionState: 'none' });
  await site.send('enter', -1000);
  expect(await site.presence()).toBeNull();
  expect(await site.outcome('enter', 0, { initial: true })).toBe('recorded');
  expect((await site.admin.get('/affiliations')).items[0].insideCount).toBe(1);
  expect(await site.alerts()).toHaveLength(1);
});

test('pages neither repeat nor skip while events arrive, and cover at most 92 days', async () => {
  for (let count = 0; count < 60; count++) {
    await site.send(count % 2 ? 'exit' : 'enter');
  }
  const first = await site.admin.get('/events');
  await site.send('enter');
  const rest = await site.history(`cursor=${first.nextCursor}`);
  expect([first.items.length, rest.length]).toEqual([50, 10]);
  expect(new Set([...first.items, ...rest].map(({ id }) => id)).size).toBe(60);
  expect(await site.history('from=2030-03-16')).toHaveLength(50);
  expect((await site.admin.send('GET', '/events?from=2030-03-15')).status).toBe(
    400,
  );
});

test('quiet hours wrap midnight on the admin’s wall clock', async () => {
  await site.admin.put('/me/device', { timeZone: 'Pacific/Auckland' });
  await site.admin.put(`/alert-prefs/${site.affiliationId}`, {
    quietStart: '23:00',
    quietEnd: '0:01',
  });
  await site.send('enter');
  site.now += 60_000;
  await site.send('exit');
  const alerts = await site.alerts();
  expect(alerts).toMatchObject([
    { type: 'exit', payload: { date: '2030-06-16' } },
  ]);
  await site.admin.post('/me/messages/ack', { ids: [alerts[0].id] });
  expect(await site.alerts()).toEqual([]);
});
