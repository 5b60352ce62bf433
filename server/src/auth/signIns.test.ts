import { DAY_MS, HOUR_MS, MINUTE_MS } from '@geofence/contract';
import { withSite } from '../../test/site';

const site = withSite();
const status = async session => (await session.send('GET', '/me')).status;

test('an access token lasts an hour', async () => {
  site.now += HOUR_MS - 1;
  expect(await status(site.member)).toBe(200);
  site.now += 1;
  expect(await status(site.member)).toBe(401);
});

test('a refresh token lasts a year from its last use', async () => {
  for (let year = 0; year < 2; year++) {
    site.now += 365 * DAY_MS - 1;
    await site.member.refresh();
  }
  site.now += 365 * DAY_MS;
  await expect(site.member.refresh()).rejects.toThrow('401');
});

test('neither kind of token passes for the other', async () => {
  const { accessToken, refreshToken } = site.member;
  Object.assign(site.member, {
    accessToken: refreshToken,
    refreshToken: accessToken,
  });
  expect(await status(site.member)).toBe(401);
  await expect(site.member.refresh()).rejects.toThrow('401');
});

test('a member’s new sign-in ends the older one and their presence', async () => {
  await site.send('enter', -1000);
  const older = site.member;
  site.member = await site.server.signIn(older.user.phone);
  await expect(older.refresh()).rejects.toThrow('401');
  expect(await site.presence()).toBeNull();
  expect(await site.history()).toMatchObject([{ type: 'enter' }]);
});

test('an admin signs out of one device at a time', async () => {
  const second = await site.server.signIn(site.admin.user.phone);
  await site.admin.post('/auth/logout');
  expect([await status(site.admin), await status(second)]).toEqual([401, 200]);
});

test('a new number ends the sign-ins, and the same one typed again does not', async () => {
  await site.editMember({ phone: site.member.user.phone.replace('+', '00') });
  expect(await status(site.member)).toBe(200);
  await site.editMember({ phone: '+1 202 555 0199' });
  expect(await status(site.member)).toBe(401);
  await expect(site.server.signIn(site.member.user.phone)).rejects.toThrow(
    '404',
  );
});

test('deactivation takes effect at once, and can be undone', async () => {
  await site.editMember({ active: false });
  expect(await site.outcome('enter')).toBe('account_disabled');
  await expect(site.member.refresh()).rejects.toThrow('account_disabled');
  await site.editMember({ active: true });
  expect(await site.outcome('enter')).toBe('recorded');
});

test.each([
  ['signInCodes', 5 * MINUTE_MS],
  ['rateLimits', DAY_MS],
  ['messages', 7 * DAY_MS],
  ['signIns', 365 * DAY_MS],
])('clean-up keeps %s for %i ms and no longer', async (table, lifeMs) => {
  await site.server.restart({
    local: false,
    smsSender: { send: async () => {} },
  });
  await site.server.api.post('/auth/code', { phone: site.member.user.phone });
  await site.send('enter');
  async function rowsAfter(ms) {
    site.now += ms;
    await site.server.restart();
    return site.server.database.db.selectFrom(table).selectAll().execute();
  }
  expect(await rowsAfter(lifeMs - 1)).not.toEqual([]);
  expect(await rowsAfter(1)).toEqual([]);
});
