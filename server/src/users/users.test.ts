import { withSite } from '../../test/site';

const site = withSite();
const names = async q =>
  (await site.admin.get(`/users?q=${encodeURIComponent(q)}`)).items.map(
    user => user.displayName,
  );

test('search ignores case and accents, takes numbers as typed, and sorts as people expect', async () => {
  await site.server.createMember(site.admin, {
    displayName: 'Équipe 10',
    phone: '0044 (0)20 7946 0958',
  });
  await site.server.createMember(site.admin, { displayName: 'equipe 2' });
  expect(await names('EQUIPE')).toEqual(['equipe 2', 'Équipe 10']);
  expect(await names('020 7946')).toEqual(['Équipe 10']);
  expect(await names('%')).toEqual([]);
});

test('a number clashes until its holder is deleted', async () => {
  const { id, phone } = site.member.user;
  const create = () => site.server.createMember(site.admin, { phone });
  await expect(create()).rejects.toThrow('409');
  await site.admin.delete(`/users/${id}`);
  expect((await create()).id).not.toBe(id);
});

test('an admin’s own affiliation comes first, and a moved member’s events stay behind', async () => {
  const other = await site.server.createAffiliation('Annex');
  await site.server.createAdmin(other.id, { phone: site.admin.user.phone });
  await site.send('enter');
  await site.admin.put(`/users/${site.member.user.id}`, {
    affiliationId: other.id,
  });
  expect((await site.admin.get('/affiliations')).items).toMatchObject([
    { name: 'Site A', insideCount: 0 },
    { name: 'Annex', memberCount: 1, insideCount: 0 },
  ]);
  expect(await site.history()).toMatchObject([
    { affiliationId: site.affiliationId },
  ]);
});

test('pages neither repeat nor skip among equal names while users come and go', async () => {
  const create = displayName =>
    site.server.createMember(site.admin, { displayName });
  const created = await Promise.all(
    Array.from({ length: 55 }, () => create('Équipe 😀')),
  );
  const first = await site.admin.get('/users?q=e');
  await create('Early');
  await site.admin.delete(`/users/${first.items.at(-1).id}`);
  const rest = await site.admin.get(`/users?q=e&cursor=${first.nextCursor}`);

  expect([first.items.length, rest.nextCursor]).toEqual([50, null]);
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual([
    ...created.map(({ id }) => id).sort(),
    site.member.user.id,
  ]);
});

test.each(['%', '_', '!', '\\', "'; --", '<b>'])(
  '%s is plain text in a name and a search',
  async sign => {
    const displayName = `Crew ${sign} B`;
    await site.server.createMember(site.admin, { displayName });
    expect(await names(sign)).toEqual([displayName]);
  },
);

test('a deleted member’s number passes on nothing', async () => {
  const { id, phone } = site.member.user;
  await site.send('enter');
  await site.admin.delete(`/users/${id}`);
  await site.server.createMember(site.admin, { phone });
  const heir = await site.server.signIn(phone);
  expect((await heir.get('/events')).items).toEqual([]);
  expect((await heir.get('/me/assignments')).items).toEqual([]);
  expect(await site.outcome('exit')).toBe('account_disabled');
});
