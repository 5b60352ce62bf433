import { withSite } from './site';

const site = withSite();
const draft = { draftId: 'first-form', name: 'Yard' };
const namesAt = async (session, path) =>
  (await session.get(path)).items.map(({ name }) => name);

test('a geofence draft sent twice at once makes one geofence', async () => {
  const send = () => site.server.createGeofence(site.admin, draft);
  const [first, second] = await Promise.all([send(), send()]);
  expect(second).toEqual(first);
  expect(await namesAt(site.admin, '/geofences')).toEqual(['Depot', 'Yard']);
});

test('an edited draft changes its geofence, and assigned phones reload', async () => {
  const { id } = await site.server.createGeofence(site.admin, draft);
  await site.editMember({ geofenceIds: [id] });
  const waiting = async () => (await site.member.get('/me/messages')).items;
  await site.member.post('/me/messages/ack', {
    ids: (await waiting()).map(message => message.id),
  });

  await site.server.createGeofence(site.admin, { ...draft, radiusM: 900 });
  expect(await waiting()).toMatchObject([{ kind: 'reload' }]);
  expect((await site.member.get('/me/assignments')).items).toMatchObject([
    { id, radiusM: 900 },
  ]);
});

test('the same draft id in another affiliation is another geofence', async () => {
  const { id } = await site.server.createAffiliation('Annex');
  const stranger = await site.server.createAdmin(id);
  await site.server.createGeofence(site.admin, draft);
  await site.server.createGeofence(stranger, { ...draft, name: 'Gate' });
  expect(await namesAt(site.admin, '/geofences')).toEqual(['Depot', 'Yard']);
  expect(await namesAt(stranger, '/geofences')).toEqual(['Gate']);
});

test('a draft does not bring back a deleted geofence', async () => {
  const { id } = await site.server.createGeofence(site.admin, draft);
  await site.admin.delete(`/geofences/${id}`);
  await expect(site.server.createGeofence(site.admin, draft)).rejects.toThrow(
    '404',
  );
  expect(await namesAt(site.admin, '/geofences')).toEqual(['Depot']);
});

test('a record posted whole, with no draft id, is copied', async () => {
  await site.admin.post('/geofences', site.fence);
  expect(await namesAt(site.admin, '/geofences')).toEqual(['Depot', 'Depot']);
});

test('an affiliation draft renames its affiliation until that is archived', async () => {
  const operator = await site.server.operator();
  const send = name =>
    operator.send('POST', '/affiliations', { ...draft, name });
  const { body: first } = await send('Yard');
  expect((await send('Wharf')).body).toEqual({ ...first, name: 'Wharf' });

  await operator.delete(`/affiliations/${first.id}`);
  expect((await send('Yard')).body.error.code).toBe('archived');
  expect(await namesAt(operator, '/affiliations')).toEqual(['Site A', 'Wharf']);
});
