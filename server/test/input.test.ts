import { withSite } from './site';

const site = withSite();

test.each([
  [65_536, 200, undefined],
  [65_537, 413, 'too_large'],
])('a body of %i bytes gets %i', async (bytes, status, code) => {
  const reply = await site.member.send('PUT', '/me/device', '{}'.padEnd(bytes));
  expect([reply.status, reply.body.error?.code]).toEqual([status, code]);
});

test.each([
  ['id', 'one'],
  ['geofenceId', null],
  ['type', 'dwell'],
  ['occurredAt', '2030-02-30T12:00:00Z'],
  ['occurredAt', '2030-06-15T12:00:00'],
  ['accuracyM', -1],
  ['initial', 'perhaps'],
  ['sentAt', {}],
  ['seq', 1.5],
])(
  'an event whose %s is %j gets a 400 that names the field',
  async (field, value) => {
    const { status, body } = await site.send('enter', 0, { [field]: value });
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  },
);

test.each([
  ['/events?from=15/06/2030', 'from'],
  ['/events?from=2030-06-15&to=2030-06-14', 'to'],
  ['/events?timeZone=Mars/Olympus', 'timeZone'],
  ['/events?limit=51', 'limit'],
  ['/events?cursor=abc', 'cursor'],
  ['/users?cursor=abc', 'cursor'],
  ['/users?q=%00', 'q'],
  ['/me/messages?wait=16', 'wait'],
])('%s gets a 400 that names %s', async (path, field) => {
  const { status, body } = await site.admin.send('GET', path);
  expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
});
