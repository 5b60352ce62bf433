import { randomUUID } from 'node:crypto';
import { withSite } from '../../test/site';

const site = withSite();

test.each([
  ['America/New_York', '2030-03-10', '2030-03-10T05:00Z', 23],
  ['America/New_York', '2029-11-04', '2029-11-04T04:00Z', 25],
  // Havana's clocks change at midnight.
  ['America/Havana', '2030-03-10', '2030-03-10T05:00Z', 23],
  ['America/Havana', '2029-11-04', '2029-11-04T04:00Z', 25],
  ['Australia/Lord_Howe', '2030-04-07', '2030-04-06T13:00Z', 24.5],
  ['Pacific/Kiritimati', '2030-01-01', '2029-12-31T10:00Z', 24],
])(
  'in %s, %s starts at %s and lasts %d hours',
  async (timeZone, day, start, hours) => {
    const first = Date.parse(start) - site.now;
    const last = first + hours * 3_600_000 - 1;
    await site.send('enter', first - 1);
    await site.send('exit', first);
    await site.send('enter', last);
    await site.send('exit', last + 1);

    const rows = await site.history(
      `from=${day}&to=${day}&timeZone=${timeZone}`,
    );
    expect(rows.map(row => row.occurredAt)).toEqual([
      site.at(last),
      site.at(first),
    ]);
    await site.admin.put('/me/device', { timeZone });
    expect(await site.history(`from=${day}&to=${day}`)).toEqual(rows);
  },
);

test('today’s pages carry on past midnight', async () => {
  await site.send('enter');
  await site.send('exit');
  const { nextCursor } = await site.admin.get('/events?limit=1');
  await site.moveTo('2030-06-16T00:01Z');
  expect(await site.history(`cursor=${nextCursor}`)).toMatchObject([
    { type: 'enter' },
  ]);
  expect(await site.history()).toEqual([]);
});

test('an event that its seq puts out of place keeps the day of its own time', async () => {
  const hoursAgo = [26, 27, 2, 25, 3, 1];
  for (const [seq, hours] of hoursAgo.entries()) {
    await site.send(seq % 2 ? 'exit' : 'enter', -hours * 3_600_000, { seq });
  }
  const listed = async query =>
    (await site.history(query)).map(
      row => (site.now - Date.parse(row.occurredAt)) / 3_600_000,
    );
  expect(await listed('')).toEqual([1, 3, 2]);
  expect(await listed('to=2030-06-14')).toEqual([25, 27, 26]);
  expect(await listed('from=2030-06-14')).toEqual(hoursAgo.toReversed());
});

test('a member who moved away can be named, for the events they left behind', async () => {
  const { server, member } = site;
  const stayer = await server.createAdmin(site.affiliationId);
  const { id: affiliationId } = await server.createAffiliation('Annex');
  await server.createAdmin(affiliationId, { phone: site.admin.user.phone });
  const gate = await server.createGeofence(site.admin, {
    affiliationId,
    name: 'Gate',
  });
  await site.editMember({ affiliationId, geofenceIds: [gate.id] });
  await site.send('enter', -1000);
  await site.send('enter', 0, { geofenceId: gate.id });

  const places = async (session, query) =>
    (await session.get(`/events?${query}`)).items.map(row => row.geofenceName);
  expect(await places(site.admin, '')).toEqual(['Gate', 'Depot']);
  expect(await places(member, '')).toEqual(['Gate', 'Depot']);
  expect(await places(stayer, `userId=${member.user.id}`)).toEqual(['Depot']);
  for (const [session, query] of [
    [stayer, `affiliationId=${affiliationId}`],
    [stayer, `geofenceId=${gate.id}`],
    [stayer, `userId=${randomUUID()}`],
    [member, `userId=${stayer.user.id}`],
  ]) {
    await expect(places(session, query)).rejects.toThrow('out_of_scope');
  }
});

test('pages with fewer rows than the admin has affiliations miss none', async () => {
  const { server, admin } = site;
  const minutesAgo = [[1, 2, 3, 9], [], [4, 4], [4, 8], [5], [6, 7, 10]];
  for (const minutes of minutesAgo) {
    const { id: affiliationId } = await server.createAffiliation();
    await server.createAdmin(affiliationId, { phone: admin.user.phone });
    const fence = await server.createGeofence(admin, { affiliationId });
    const { phone } = await server.createMember(admin, {
      affiliationId,
      geofenceIds: [fence.id],
    });
    site.member = await server.signIn(phone);
    for (const [n, ago] of minutes.toReversed().entries()) {
      await site.send(n % 2 ? 'exit' : 'enter', -ago * 60_000, {
        geofenceId: fence.id,
      });
    }
  }

  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await admin.get(`/events?limit=2&cursor=${cursor}`);
    paged.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(paged).toHaveLength(12);
  expect(paged).toEqual(await site.history());
});

test('a fence narrows a member’s or an affiliation’s events, also once it is unassigned', async () => {
  const { server, admin, fence, member } = site;
  const { id: annexId } = await server.createAffiliation('Annex');
  await server.createAdmin(annexId, { phone: admin.user.phone });
  const yard = await server.createGeofence(admin, {
    affiliationId: site.affiliationId,
    name: 'Yard',
  });
  await site.send('enter');
  await site.editMember({ geofenceIds: [] });

  const counts = [];
  for (const query of [
    `geofenceId=${fence.id}&userId=${member.user.id}`,
    `geofenceId=${yard.id}&userId=${member.user.id}`,
    `geofenceId=${fence.id}&affiliationId=${site.affiliationId}`,
    `geofenceId=${fence.id}&affiliationId=${annexId}`,
    `geofenceId=${fence.id}&affiliationId=${annexId}&userId=${member.user.id}`,
  ]) {
    counts.push((await site.history(query)).length);
  }
  expect(counts).toEqual([1, 0, 1, 0, 0]);
});

test('a deleted fence keeps its name, and takes the events from before', async () => {
  await site.admin.delete(`/geofences/${site.fence.id}`);
  expect(await site.outcome('enter', -1)).toBe('recorded');
  expect(await site.outcome('exit')).toBe('out_of_scope');
  expect(await site.history(`geofenceId=${site.fence.id}`)).toMatchObject([
    { geofenceName: 'Depot' },
  ]);
  expect(await site.alerts()).toEqual([]);
});

test('an event from before the assignment and the first sign-in counts, however old', async () => {
  const occurredAt = '2001-01-01T00:00:00.000Z';
  await site.send('enter', 0, { occurredAt });
  expect(await site.presence()).toEqual({ inside: true, since: occurredAt });
});

test('another member’s equal id hides nothing', async () => {
  const id = randomUUID();
  await site.send('enter', 0, { id });
  const { phone } = await site.server.createMember(site.admin, {
    geofenceIds: [site.fence.id],
  });
  site.member = await site.server.signIn(phone);
  expect(await site.outcome('enter', 0, { id })).toBe('recorded');
  expect(await site.outcome('exit', 0, { id: id.toUpperCase() })).toBe(
    'duplicate',
  );
  expect(await site.alerts()).toHaveLength(2);
});

test.each([
  [-30_000, -31_000],
  [-30_001, -1000],
  [30_000, 0],
  [30_001, -1000],
])(
  'from a clock %i ms off, an event a second old is dated %i ms',
  async (offMs, datedMs) => {
    await site.send('enter', offMs - 1000, { sentAt: site.at(offMs) });
    expect(await site.history()).toMatchObject([
      { occurredAt: site.at(datedMs), delayed: false },
    ]);
  },
);
