import { DAY_MS } from '@geofence/contract';
import { withSite } from '../../test/site';

const site = withSite();
const prefs = () => `/alert-prefs/${site.affiliationId}`;
const alerted = async () => (await site.alerts()).map(({ type }) => type);

test('enter and exit are muted apart, and a muted alert is not sent later', async () => {
  await site.admin.put(prefs(), { onEnter: false });
  await site.send('enter');
  await site.send('exit');
  await site.admin.delete(prefs());
  await site.send('enter');
  expect(await alerted()).toEqual(['exit', 'enter']);
});

// New York skips 02:00–03:00 on 9 March 2031, and has 01:00–02:00 twice on 3 November 2030.
test.each([
  ['22:00', '07:00', '2031-03-09T02:59:59Z', ['2031-03-08']],
  ['22:00', '07:00', '2031-03-09T03:00:00Z', []],
  ['22:00', '07:00', '2031-03-09T10:59:59Z', []],
  ['22:00', '07:00', '2031-03-09T11:00:00Z', ['2031-03-09']],
  ['01:00', '02:30', '2031-03-09T07:00:00Z', ['2031-03-09']],
  ['01:00', '01:30', '2030-11-03T05:15:00Z', []],
  ['01:00', '01:30', '2030-11-03T05:30:00Z', ['2030-11-03']],
  ['01:00', '01:30', '2030-11-03T06:15:00Z', []],
])(
  'quiet from %s to %s in New York, an event at %s alerts for %j',
  async (quietStart, quietEnd, time, dates) => {
    await site.admin.put('/me/device', { timeZone: 'America/New_York' });
    await site.admin.put(prefs(), { quietStart, quietEnd });
    await site.moveTo(time);
    await site.send('enter');
    expect((await site.alerts()).map(({ payload }) => payload.date)).toEqual(
      dates,
    );
  },
);

test('equal or half-given quiet hours are refused, and change nothing', async () => {
  const saved = await site.admin.put(prefs(), {
    quietStart: '22:00',
    quietEnd: '7 am',
  });
  for (const quietEnd of ['10 pm', null]) {
    const { body } = await site.admin.send('PUT', prefs(), { quietEnd });
    expect(Object.keys(body.error.fields)).toEqual(['quietEnd']);
  }
  expect(await site.admin.get(prefs())).toEqual(saved);
});

test('each device acknowledges its own messages, and other affiliations get none', async () => {
  const { server, admin } = site;
  const second = await server.signIn(admin.user.phone);
  const foreign = await server.createAdmin(
    (await server.createAffiliation('Site B')).id,
  );
  await site.send('enter');
  const [own] = await site.alerts();
  const [other] = (await second.get('/me/messages')).items;
  await admin.post('/me/messages/ack', { ids: [own.id, other.id] });
  expect(await site.alerts()).toEqual([]);
  expect((await second.get('/me/messages')).items).toEqual([other]);
  expect((await foreign.get('/me/messages')).items).toEqual([]);
});

test('a message is offered for seven days', async () => {
  await site.send('enter');
  await site.moveTo(site.at(7 * DAY_MS - 1));
  expect(await alerted()).toEqual(['enter']);
  site.now += 1;
  expect(await alerted()).toEqual([]);
});

test.each([
  ['rejects', () => Promise.reject(new Error('Refused'))],
  [
    'throws',
    () => {
      throw new Error('Refused');
    },
  ],
  ['never answers', () => new Promise(() => {})],
])(
  'a push gateway that %s blocks no event and loses no alert',
  async (_name, fail) => {
    const send = jest.fn(fail);
    await site.server.restart({ pushGateway: { send } });
    expect(await site.outcome('enter')).toBe('recorded');
    expect(await site.outcome('exit')).toBe('recorded');
    expect(send).toHaveBeenCalledTimes(2);
    expect(await alerted()).toEqual(['enter', 'exit']);
  },
);

test('an event whose alert cannot be stored leaves nothing behind, and can be sent again', async () => {
  const rename = (from, to) =>
    site.server.database.db.schema.alterTable(from).renameTo(to).execute();
  await rename('messages', 'away');
  expect((await site.send('enter')).status).toBe(500);
  await rename('away', 'messages');
  expect([await site.history(), await site.presence()]).toEqual([[], null]);
  expect(await site.outcome('enter')).toBe('recorded');
  expect(await alerted()).toEqual(['enter']);
});
