import { DAY_MS, HOUR_MS, MINUTE_MS } from '@geofence/contract';
import { testPhone } from '../../test/apiHelpers';
import { withSite } from '../../test/site';
import { loadKeys } from './keys';
import { CODE_LIMITS, spend } from './rateLimits';

const smsSender = { send: jest.fn() };
const site = withSite({ smsSender });
beforeEach(async () => {
  smsSender.send.mockReset().mockResolvedValue(undefined);
  await site.server.restart({ local: false });
});

const memberPhone = () => site.member.user.phone;
const stranger = index => testPhone(100 + index);
const ask = (phone = memberPhone(), headers = {}, server = site.server) =>
  server.api.send('POST', '/auth/code', { phone }, headers);
const verify = async (code, phone = memberPhone()) =>
  (await site.server.api.send('POST', '/auth/verify', { phone, code })).status;
const wrong = code => (code === '000000' ? '000001' : '000000');

async function textedCode(phone?) {
  expect((await ask(phone)).status).toBe(202);
  return /\d{6}/.exec(smsSender.send.mock.lastCall[1])[0];
}

test('the fixed code is refused outside local mode', async () => {
  expect(await verify('123456')).toBe(401);
});

test.each([
  [5 * MINUTE_MS - 1, 200],
  [5 * MINUTE_MS, 401],
])('a code that is %i ms old gets %i', async (ageMs, status) => {
  const code = await textedCode();
  site.now += ageMs;
  expect(await verify(code)).toBe(status);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const code = await textedCode();
  const refusals = Array.from({ length: tries }, () => verify(wrong(code)));
  expect(await Promise.all(refusals)).toEqual(Array(tries).fill(401));
  expect(await verify(code)).toBe(status);
});

test('a code fits one number, and neither is stored as it is', async () => {
  const code = await textedCode();
  const { db } = site.server.database;
  const [row] = await db.selectFrom('signInCodes').selectAll().execute();
  expect(row.codeHash).not.toContain(code);
  expect(row.phoneHash).not.toContain(memberPhone());
  expect(await verify(code, site.admin.user.phone)).toBe(401);
});

test('only the right code tells that a number is unknown or disabled', async () => {
  await site.editMember({ active: false });
  for (const [phone, status] of [
    [stranger(0), 404],
    [memberPhone(), 403],
  ]) {
    const code = await textedCode(phone);
    expect(await verify(wrong(code), phone)).toBe(401);
    expect(await verify(code, phone)).toBe(status);
  }
});

test('unregistered numbers share a daily total that shows in no reply and locks nobody out', async () => {
  for (let index = 0; index < 22; index++) {
    expect((await ask(stranger(index))).status).toBe(202);
  }
  await site.server.restart();
  await ask(stranger(22));
  expect(smsSender.send).toHaveBeenCalledTimes(20);
  expect(await verify(await textedCode())).toBe(200);
  site.now += DAY_MS;
  await ask(stranger(23));
  expect(smsSender.send.mock.lastCall[0]).toBe(stranger(23));
});

test('a number gets 15 codes a day', async () => {
  for (let count = 0; count < 15; count++) {
    expect((await ask()).status).toBe(202);
    site.now += HOUR_MS;
  }
  expect(await ask()).toMatchObject({
    status: 429,
    headers: { 'retry-after': String(9 * 3600) },
  });
  site.now += 9 * HOUR_MS;
  expect((await ask()).status).toBe(202);
});

test('a number’s limit is shared between servers and between ways of typing it', async () => {
  const peer = await site.startPeer({ local: false, smsSender });
  try {
    const statuses = [];
    for (let count = 0; count < 3; count++) {
      statuses.push((await ask()).status);
      statuses.push(
        (await ask(memberPhone().replace('+', '00 '), {}, peer)).status,
      );
    }
    expect(statuses).toEqual([202, 202, 202, 202, 202, 429]);
  } finally {
    await peer.stop();
  }
});

test('an address has room for a whole site, and only a trusted proxy can name another', async () => {
  const { max } = CODE_LIMITS.address;
  expect(max).toBeGreaterThanOrEqual(3 * 400);
  const keys = await loadKeys(site.server.database);
  await site.server.database.write(async db => {
    for (let used = 1; used < max; used++) {
      await spend(
        { db, now: site.now, outbox: [] },
        keys,
        'address',
        '127.0.0.1',
      );
    }
  });
  const forwarded = { 'x-forwarded-for': '192.0.2.1' };
  expect((await ask(stranger(0))).status).toBe(202);
  expect((await ask(stranger(1), forwarded)).status).toBe(429);

  await site.server.restart({ fastify: { trustProxy: '127.0.0.1' } });
  expect((await ask(stranger(1), forwarded)).status).toBe(202);
  expect((await ask()).status).toBe(429);
  site.now += HOUR_MS;
  expect((await ask()).status).toBe(202);
});

test('a gateway that fails gives 503', async () => {
  smsSender.send.mockRejectedValue(new Error('The gateway is away'));
  expect((await ask()).status).toBe(503);
});
