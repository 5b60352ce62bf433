import { randomUUID } from 'node:crypto';
import { busySite, crossing, emptySite } from './site';

test('answers, refusals and alerts come back from the thread that stores events', async () => {
  const { admin, member, geofenceIds } = await busySite(await emptySite());
  const poll = admin.get('/me/messages?wait=15');
  const event = crossing(geofenceIds[0]);
  const replies = await Promise.all(
    [event, event, crossing(randomUUID())].map(body =>
      member.send('POST', '/events', body),
    ),
  );

  expect(
    replies.map(({ body }) => body.outcome ?? body.error.code).sort(),
  ).toEqual(['duplicate', 'out_of_scope', 'recorded']);
  expect((await poll).items).toMatchObject([
    { payload: { eventId: event.id } },
  ]);
});

test('admins can write while events are being stored', async () => {
  const { admin, member, geofenceIds } = await busySite(await emptySite());
  const replies = await Promise.all(
    geofenceIds.flatMap(id => [
      member.send('POST', '/events', crossing(id)),
      admin.send('PUT', `/geofences/${id}`, { name: 'Renamed' }),
    ]),
  );
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
});
