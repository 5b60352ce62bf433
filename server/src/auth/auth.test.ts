import { withSite } from '../../test/site';

const texts = [];
const site = withSite({
  smsSender: { send: async (_to, text) => texts.push(text) },
});
const post = (path, body, headers?) =>
  site.server.api.send('POST', path, body, headers);
const verify = async (code, headers?) =>
  (await post('/auth/verify', { phone: site.member.user.phone, code }, headers))
    .status;
const askForCode = () => post('/auth/code', { phone: site.member.user.phone });

test('the fixed code works only straight from this machine', async () => {
  expect(await verify('123456', { 'x-forwarded-for': '192.0.2.1' })).toBe(401);
  for (const host of [
    'example.org',
    '127.0.0.1.example.org',
    'localhost:1@example.org',
  ]) {
    expect(await verify('123456', { host })).toBe(401);
  }
  expect(await verify('123456')).toBe(200);
  expect((await site.member.send('GET', '/me')).status).toBe(401);
});

test('real codes work once, and their limit outlasts a restart', async () => {
  await site.server.restart({ local: false });
  for (let count = 0; count < 5; count++) {
    expect((await askForCode()).status).toBe(202);
  }
  const [code] = /\d{6}/.exec(texts.at(-1));
  expect([await verify(code), await verify(code)]).toEqual([200, 401]);
  await site.server.restart();
  expect(await askForCode()).toMatchObject({
    status: 429,
    headers: { 'retry-after': '900' },
  });
});

test('an old refresh token works until its successor is used, then ends the sign-in', async () => {
  const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });
  site.now += 3_600_000;
  expect((await site.member.send('GET', '/me')).status).toBe(401);
  await refresh(site.member);
  const third = await refresh((await refresh(site.member)).body);
  expect(third.status).toBe(200);
  expect((await refresh(site.member)).status).toBe(401);
  expect((await refresh(third.body)).status).toBe(401);
});

test('a deleted member is refused at once, and keeps their history', async () => {
  await site.send('enter');
  await site.admin.delete(`/users/${site.member.user.id}`);
  expect(await site.outcome('exit')).toBe('account_disabled');
  expect(
    (await post('/auth/refresh', { refreshToken: site.member.refreshToken }))
      .status,
  ).toBe(403);
  expect(await verify('123456')).toBe(403);
  expect(await site.history(`userId=${site.member.user.id}`)).toHaveLength(1);
});

test('the last active admin cannot step down', async () => {
  for (const body of [{ active: false }, { role: 'member' }]) {
    expect(
      (await site.admin.send('PUT', `/users/${site.admin.user.id}`, body))
        .status,
    ).toBe(409);
  }
});
