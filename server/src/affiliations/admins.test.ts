import { withSite } from '../../test/site';

const site = withSite();
const edit = async (session, { id }, body) =>
  (await session.send('PUT', `/users/${id}`, body)).status;
const withdraw = async ({ user }, affiliationId) =>
  (await site.server.operator()).delete(
    `/affiliations/${affiliationId}/admins/${user.id}`,
  );

async function alsoManaged() {
  const { id } = await site.server.createAffiliation('Annex');
  await site.server.createAdmin(id, { phone: site.admin.user.phone });
  return id;
}

test('promotion grants the user’s own affiliation, whatever the request says', async () => {
  const annex = await alsoManaged();
  await site.send('enter');
  expect(
    await site.editMember({ role: 'admin', managedAffiliationIds: [annex] }),
  ).toMatchObject({
    managedAffiliationIds: [site.affiliationId],
    inside: [],
  });
  expect((await site.member.get('/geofences')).items).toHaveLength(1);
  expect(await site.outcome('exit')).toBe('out_of_scope');
});

test('demotion takes the rights, the waiting alerts and all devices but the latest', async () => {
  const older = await site.server.createAdmin(site.affiliationId);
  site.now += 1000;
  const latest = await site.server.signIn(older.user.phone);
  await site.send('enter');
  await edit(site.admin, older.user, { role: 'member' });

  expect(await latest.get('/me')).toMatchObject({
    role: 'member',
    managedAffiliationIds: [],
  });
  expect((await latest.send('GET', '/users')).status).toBe(403);
  expect((await latest.get('/me/messages')).items).toMatchObject([
    { kind: 'reload' },
  ]);
  expect((await older.send('GET', '/me')).status).toBe(401);
});

test('admins neither make nor edit operators', async () => {
  const { user } = await site.server.operator();
  await expect(
    site.server.createMember(site.admin, { role: 'operator' }),
  ).rejects.toThrow('400');
  expect(await edit(site.admin, site.member.user, { role: 'operator' })).toBe(
    400,
  );
  expect(await edit(site.admin, user, { displayName: 'Renamed' })).toBe(403);
  expect((await site.admin.send('DELETE', `/users/${user.id}`)).status).toBe(
    403,
  );
});

test('editing an admin takes all their affiliations, and moving a member takes both', async () => {
  const colleague = await site.server.createAdmin(site.affiliationId);
  const affiliationId = await alsoManaged();
  expect(
    await edit(colleague, site.admin.user, { phone: '+12025550199' }),
  ).toBe(403);
  expect(
    (await colleague.send('DELETE', `/users/${site.admin.user.id}`)).status,
  ).toBe(403);
  expect(await edit(colleague, site.member.user, { affiliationId })).toBe(403);
  expect(
    await edit(site.admin, colleague.user, { displayName: 'Admin B' }),
  ).toBe(200);
});

test('fences are assigned within the member’s affiliation, and a refused edit changes nothing', async () => {
  const { id } = await site.server.createGeofence(site.admin, {
    affiliationId: await alsoManaged(),
  });
  const body = { displayName: 'Renamed', geofenceIds: [id] };
  expect(await edit(site.admin, site.member.user, body)).toBe(400);
  expect(await site.editMember({})).toMatchObject({
    displayName: site.member.user.displayName,
    geofenceIds: [site.fence.id],
  });
});

test('an inactive admin does not let the last active one leave', async () => {
  const { user } = await site.server.createAdmin(site.affiliationId);
  const leave = () => site.admin.delete(`/users/${site.admin.user.id}`);
  await edit(site.admin, user, { active: false });
  await expect(leave()).rejects.toThrow('409');
  await edit(site.admin, user, { active: true });
  await leave();
  await expect(site.admin.get('/me')).rejects.toThrow('account_disabled');
});

test('an invitation adds an affiliation to an admin’s own, and can be taken back', async () => {
  const annex = await alsoManaged();
  expect(await site.admin.get('/me')).toEqual(
    expect.objectContaining({
      displayName: site.admin.user.displayName,
      affiliationId: site.affiliationId,
      managedAffiliationIds: [site.affiliationId, annex].sort(),
    }),
  );
  await withdraw(site.admin, annex);
  await expect(site.admin.get(`/users?affiliationId=${annex}`)).rejects.toThrow(
    '403',
  );
  await expect(withdraw(site.admin, annex)).rejects.toThrow('404');
});

test('withdrawal hides the affiliation’s history and the alerts that were waiting', async () => {
  const annex = await alsoManaged();
  await site.send('enter');
  expect(await site.alerts()).toHaveLength(1);
  await withdraw(site.admin, site.affiliationId);
  expect([await site.alerts(), await site.history()]).toEqual([[], []]);
  expect((await site.admin.get('/me')).affiliationId).toBe(annex);
});

test('an admin with no affiliation left sees nothing', async () => {
  await site.send('enter');
  await withdraw(site.admin, site.affiliationId);
  for (const list of [
    'affiliations',
    'users',
    'geofences',
    'events',
    'alert-prefs',
  ]) {
    expect((await site.admin.get(`/${list}`)).items).toEqual([]);
  }
  expect(await edit(site.admin, site.admin.user, { role: 'member' })).toBe(403);
});

test('a member’s number cannot be invited, and the refusal names nobody', async () => {
  const { phone, displayName } = site.member.user;
  const invitation = site.server.createAdmin(site.affiliationId, { phone });
  await expect(invitation).rejects.toThrow('409');
  await expect(invitation).rejects.not.toThrow(displayName);
});

test('inviting an inactive admin is refused, with the cause', async () => {
  const { user } = await site.server.createAdmin(site.affiliationId);
  await site.admin.put(`/users/${user.id}`, { active: false });
  const { id } = await site.server.createAffiliation();
  const operator = await site.server.operator();
  const { status, body } = await operator.send(
    'POST',
    `/affiliations/${id}/admins`,
    user,
  );
  expect([status, body.error.fields.phone]).toEqual([
    409,
    expect.stringContaining('inactive'),
  ]);
});
