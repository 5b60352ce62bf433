import { DAY_MS } from '@geofence/contract';
import { withSite } from '../../test/site';

const site = withSite();
const counts = () => site.admin.get(`/affiliations/${site.affiliationId}`);
const listed = () => site.admin.get(`/users/${site.member.user.id}`);

test.each([
  ['sign-out', () => site.member.post('/auth/logout')],
  ['unassignment', () => site.editMember({ geofenceIds: [] })],
  ['deactivating the member', () => site.editMember({ active: false })],
  [
    'deleting the member',
    () => site.admin.delete(`/users/${site.member.user.id}`),
  ],
  [
    'deactivating the fence',
    () => site.admin.put(`/geofences/${site.fence.id}`, { active: false }),
  ],
  [
    'deleting the fence',
    () => site.admin.delete(`/geofences/${site.fence.id}`),
  ],
  [
    'archiving',
    async () =>
      (await site.server.operator()).delete(
        `/affiliations/${site.affiliationId}`,
      ),
  ],
])('%s clears presence and invents no exit', async (_name, act) => {
  await site.send('enter', -1000);
  expect((await counts()).insideCount).toBe(1);
  await act();
  expect((await counts()).insideCount).toBe(0);
  expect(await site.history()).toMatchObject([{ type: 'enter' }]);
  expect(await site.alerts()).toHaveLength(1);
});

test('saving a member or a fence unchanged, or a limited permission, keeps presence', async () => {
  await site.send('enter', -1000);
  await site.editMember(await listed());
  await site.admin.put(`/geofences/${site.fence.id}`, site.fence);
  await site.member.put('/me/device', { permissionState: 'limited' });
  expect(await site.presence()).toEqual({
    inside: true,
    since: site.at(-1000),
  });
});

test('a phone that keeps reporting location off stores nothing more each time', async () => {
  const storedPauses = () =>
    site.server.database.db.selectFrom('pauses').selectAll().execute();
  await site.send('enter');
  for (const permissionState of ['full', 'none', 'none', 'none']) {
    site.now += 1000;
    await site.member.put('/me/device', { permissionState });
  }
  expect(await storedPauses()).toMatchObject([{ pausedAt: site.now - 2000 }]);
  expect(await site.outcome('enter', -500)).toBe('recorded');
  expect(await site.presence()).toBeNull();
});

test('a member inside several fences counts once, with the fences listed A to Z', async () => {
  const geofenceIds = [site.fence.id];
  for (const name of ['Gate 10', 'Gate 2', 'annex']) {
    geofenceIds.push(
      (await site.server.createGeofence(site.admin, { name })).id,
    );
  }
  await site.editMember({ geofenceIds });
  for (const geofenceId of geofenceIds) {
    await site.send('enter', 0, { geofenceId });
  }
  expect((await counts()).insideCount).toBe(1);
  expect(
    (await listed()).inside.map(({ geofenceName }) => geofenceName),
  ).toEqual(['annex', 'Depot', 'Gate 2', 'Gate 10']);
});

test('a phone is marked silent from 24 hours after it was last heard, until it is heard again', async () => {
  const marks = async () => {
    const { insideCount, silentInsideCount } = await counts();
    const [found] = (await site.admin.get('/users?q=member')).items;
    return [
      insideCount,
      silentInsideCount,
      found.silent,
      (await listed()).silent,
    ];
  };
  await site.send('enter');
  await site.moveTo(site.at(DAY_MS - 1));
  expect(await marks()).toEqual([1, 0, false, false]);
  site.now += 1;
  expect(await marks()).toEqual([1, 1, true, true]);
  await site.presence();
  expect(await marks()).toEqual([1, 0, false, false]);
});
