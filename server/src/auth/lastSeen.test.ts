import { HOUR_MS, MINUTE_MS } from '@geofence/contract';
import { until } from '../../test/ops/cliProcess';
import { withSite } from '../../test/site';

const site = withSite();
const lastSeenAt = async () =>
  (await site.admin.get(`/users/${site.member.user.id}`)).lastSeenAt;

test('a request is saved as of its own time, soon after its reply', async () => {
  const before = await lastSeenAt();
  site.now += 5 * MINUTE_MS;
  const sentAt = site.at(0);
  await site.send('enter');
  site.now += 5 * MINUTE_MS;
  await until(async () => (await lastSeenAt()) !== before);
  expect(await lastSeenAt()).toBe(sentAt);
});

test('a server that stops saves the requests that it has just answered', async () => {
  site.now += 5 * MINUTE_MS;
  await site.send('enter');
  await site.server.restart();
  expect(await lastSeenAt()).toBe(site.at(0));
});

test('a phone that was away for half a day is shown as back before its reply', async () => {
  await site.moveTo(site.at(12 * HOUR_MS));
  await site.send('enter');
  expect(await lastSeenAt()).toBe(site.at(0));
});

test('a waiting save does not undo a later time', async () => {
  site.now += 5 * MINUTE_MS;
  await site.send('enter');
  site.now += 5 * MINUTE_MS;
  site.member = await site.server.signIn(site.member.user.phone);
  await site.server.restart();
  expect(await lastSeenAt()).toBe(site.at(0));
});
