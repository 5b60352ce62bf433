import { DAY_MS, HOUR_MS } from '@geofence/contract';
import { expect, test } from '../support/fixtures';
import { reportingMember } from './seed';
import {
  button,
  choose,
  chooseDays,
  field,
  heading,
  openTab,
  rows,
  scrollUntil,
} from './steps';

test('groups events by day, marks them, and filters by geofence', async ({
  server,
  admin,
  app,
}) => {
  const depot = await server.createGeofence(admin);
  const yard = await server.createGeofence(admin, { name: 'Yard' });
  const member = await reportingMember(server, admin, 'Member 1', depot);
  await member.cross({ agoMs: DAY_MS });
  await member.cross({ agoMs: HOUR_MS });
  await (
    await reportingMember(server, admin, 'Member 2', yard)
  ).cross({ initial: true });

  await openTab(app, 'History');
  await expect(rows(app, 'event')).toHaveText([
    /Member 2.*YardInitial.*Enter/,
    /Member 1.*Depot.*Delayed.*Exit/,
  ]);
  await choose(app, 'Dates', 'Last 7 days');
  await choose(app, 'Geofence', 'Depot');
  await expect(rows(app, 'event')).toHaveText([/Exit/, /Enter/]);
  await expect(heading(app, 'Yesterday')).toBeVisible();

  await button(app, 'Reset filters').click();
  await expect(rows(app, 'event')).toHaveText([/Yard/, /Depot/]);
});

test('alerts leave a long history alone until its reader is back at the top', async ({
  server,
  admin,
  app,
}) => {
  const fence = await server.createGeofence(admin);
  const earlier = await reportingMember(server, admin, 'Member 1', fence);
  const latest = await reportingMember(server, admin, 'Member 2', fence);
  await earlier.crossOften(250, HOUR_MS);
  let laterPages = 0;
  app.on('request', request => {
    laterPages += Number(request.url().includes('cursor='));
  });

  await openTab(app, 'History');
  await expect(button(app, 'Load more')).toBeAttached();
  await scrollUntil(app, 'event-list', async () =>
    expect(await button(app, 'Load more').count()).toBe(0),
  );
  laterPages = 0;
  const acknowledged = app.waitForResponse('**/me/messages/ack');
  await latest.cross();
  await acknowledged;
  // The filters' own list reloads at the same moment as the events would.
  await app.waitForResponse('**/geofences');

  await app.getByTestId('event-list').evaluate(list => (list.scrollTop = 0));
  await latest.cross();
  await expect(rows(app, 'event', 'Member 2')).toHaveCount(2);
  expect(laterPages).toBe(0);
});

test('takes 92 typed days, and says what is wrong with other dates', async ({
  app,
}) => {
  await openTab(app, 'History');
  for (const [last, problem] of [
    ['2025-04-03', 'Choose at most 92 days'],
    ['2024-12-31', 'The last day must not be before the first'],
    ['2/4/2025', 'Enter a date as YYYY-MM-DD'],
  ]) {
    await chooseDays(app, '2025-01-01', last);
    await expect(field(app, 'Last day')).toHaveAccessibleDescription(problem);
    await button(app, 'Close').click();
  }
  await chooseDays(app, '2025/1/1', '2025.4.2');
  await expect(button(app, 'Dates: 1 Jan – 2 Apr')).toBeVisible();
  await expect(heading(app, 'No events')).toBeVisible();
});
