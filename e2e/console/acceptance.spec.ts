import { DAY_MS, HOUR_MS } from '@geofence/contract';
import { expectSide, test } from '../member/steps';
import { expect } from '../support/fixtures';
import { press, setOnline } from '../support/phone';
import { reportingMember } from './seed';
import {
  addAffiliation,
  button,
  choose,
  deleteMember,
  field,
  fill,
  heading,
  inviteAdmin,
  openTab,
  rows,
  save,
  scrollUntil,
} from './steps';

test('Operator creates the first admin', async ({ server, signIn }) => {
  const operator = await signIn((await server.operator()).user.phone);
  await expect(heading(operator, 'No affiliations yet')).toBeVisible();
  await addAffiliation(operator, 'Site A');
  await inviteAdmin(operator, 'Admin A', '+1 (202) 555-0177');

  const admin = await signIn('+12025550177');
  await expect(heading(admin, 'Console')).toBeVisible();
  await expect(rows(admin, 'affiliation')).toHaveText([
    /Site A.*No members yet/,
  ]);
});

test('Radius limits are enforced', async ({ admin, app }) => {
  await openTab(app, 'Geofences');
  await button(app, 'Add geofence').click();
  await expect(field(app, 'Radius in metres')).toHaveValue('200');
  await fill(app, {
    Name: 'Depot',
    Latitude: '51.5',
    Longitude: '-0.12',
    'Radius in metres': '50',
  });
  await button(app, 'Save').click();
  await expect(app.getByText('Radius must be 100–5,000 m')).toBeVisible();
  expect((await admin.get('/geofences')).items).toEqual([]);

  await fill(app, { 'Radius in metres': '300' });
  await save(app);
  await expect(rows(app, 'geofence')).toHaveText([/Depot.*300 m/]);
  await app.getByRole('radio', { name: 'Map' }).click();
  await expect(app.locator('path.fence-circle')).toBeInViewport();
});

test('Affiliations are kept separate', async ({ server, admin, app }) => {
  const siteB = await server.createAffiliation('Site B');
  const adminB = await server.createAdmin(siteB.id);
  for (const [owner, name] of [
    [admin, 'Member A'],
    [adminB, 'Member B'],
  ]) {
    const fence = await server.createGeofence(owner);
    await (await reportingMember(server, owner, name, fence)).cross();
  }

  await openTab(app, 'History');
  await expect(rows(app, 'event')).toHaveText([/Member A/]);
  await button(app, /^Affiliation: /).click();
  await expect(app.getByRole('radio')).toHaveText([
    /All affiliations/,
    /Site A/,
  ]);

  const path = `/events?affiliationId=${siteB.id}`;
  expect((await adminB.get(path)).items).toHaveLength(1);
  expect(await admin.send('GET', path)).toMatchObject({
    status: 403,
    body: { error: { code: 'out_of_scope' } },
  });
});

test('Own affiliation is listed first', async ({ server, signIn }) => {
  const teamM = await server.createAffiliation('Team M');
  const teamA = await server.createAffiliation('Team A');
  const teamZ = await server.createAffiliation('Team Z');
  const { phone } = (await server.createAdmin(teamZ.id)).user;
  await server.createAdmin(teamM.id, { phone });
  await server.createAdmin(teamA.id, { phone });

  await expect(rows(await signIn(phone), 'affiliation')).toHaveText([
    /Team Z/,
    /Team A/,
    /Team M/,
  ]);
});

test('History filter narrows results', async ({ server, admin, app }) => {
  const fence = await server.createGeofence(admin);
  const first = await reportingMember(server, admin, 'Member One', fence);
  const second = await reportingMember(server, admin, 'Member Two', fence);
  await first.crossOften(10, DAY_MS);
  await first.crossOften(70, HOUR_MS);
  await second.crossOften(40, HOUR_MS);
  const pageSizes = new Map();
  app.on('response', async response => {
    if (response.url().includes(`userId=${first.id}`)) {
      const { items } = await response.json().catch(() => ({}));
      pageSizes.set(response.url(), items?.length);
    }
  });

  await openTab(app, 'History');
  await expect(button(app, 'Dates: Today')).toBeVisible();
  await expect(rows(app, 'event', 'Member Two').first()).toBeVisible();
  await choose(app, 'Member', 'Member One');
  await expect.poll(() => [...pageSizes.values()]).toEqual([50]);
  await expect(rows(app, 'event', 'Member Two')).toHaveCount(0);

  await scrollUntil(app, 'event-list', async () =>
    expect(await rows(app, 'event').count()).toBe(70),
  );
  expect([...pageSizes.values()]).toEqual([50, 20]);
  await expect(rows(app, 'event', 'Member One')).toHaveCount(70);
  await expect(button(app, 'Load more')).toBeHidden();
});

test('Removed member loses access', async ({ phone, app }) => {
  await press(phone, 'Walk into Depot');
  await expectSide(phone, 'Inside');
  await expect(rows(app, 'alert')).toHaveText([/Member 1/]);
  expect(await watchedRegions(phone)).toHaveLength(1);

  await setOnline(phone, false);
  await deleteMember(app, 'Member 1');
  await expect(rows(app, 'member')).toHaveText([/Admin A/]);

  await setOnline(phone, true);
  await expect(phone.getByText(/switched off or removed/)).toBeVisible();
  await expect(field(phone, 'Phone number')).toBeVisible();
  await expect.poll(() => watchedRegions(phone)).toEqual([]);
  await openTab(app, 'History');
  await expect(rows(app, 'event')).toHaveText([/Member 1.*Depot.*Enter/]);
});

/** What the simulated phone's OS is monitoring. */
const watchedRegions = phone =>
  phone.evaluate(() => {
    const name = new URLSearchParams(location.search).get('phone');
    return JSON.parse(localStorage[`geofence/phone/${name}`]).regions;
  });
