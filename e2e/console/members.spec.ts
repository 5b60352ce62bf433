import { DAY_MS } from '@geofence/contract';
import { expect, test } from '../support/fixtures';
import { setOnline } from '../support/phone';
import { reportingMember } from './seed';
import {
  button,
  dialog,
  field,
  fill,
  heading,
  openMember,
  openTab,
  rows,
  save,
  toggleGeofences,
} from './steps';

async function startMember(app, name: string, phone: string) {
  await openTab(app, 'Members');
  await button(app, 'Add member').click();
  await fill(app, { Name: name, 'Phone number': phone });
}

test('adds members in a row, from numbers as people type them', async ({
  server,
  admin,
  app,
}) => {
  const fence = await server.createGeofence(admin);
  await startMember(app, '  Zoë   <b>One</b> ', '001 (202) 555-0171');
  await toggleGeofences(app, ['Depot']);
  await button(app, 'Save and add another').click();
  await expect(field(app, 'Name')).toHaveValue('');
  await expect(field(app, 'Name')).toBeFocused();
  await fill(app, { Name: 'Member Two', 'Phone number': '+1 202 555 0172' });
  await save(app);

  await expect(rows(app, 'member')).toHaveCount(3);
  await fill(app, { 'Search by name or number': 'ZOE' });
  await expect(rows(app, 'member')).toHaveText([
    /Zoë <b>One<\/b>Never signed in\+12025550171/,
  ]);
  await fill(app, { 'Search by name or number': '555 0172' });
  await expect(rows(app, 'member')).toHaveText([/Member Two/]);
  const { items } = await admin.get('/users?q=Two');
  expect(items[0].geofenceIds).toEqual([fence.id]);
});

test('a failed save says why, and keeps what was typed', async ({
  admin,
  app,
}) => {
  await startMember(app, 'Member One', '555 0171');
  await button(app, 'Save').click();
  await expect(field(app, 'Phone number')).toHaveAccessibleDescription(
    /Enter the full number/,
  );

  await fill(app, { 'Phone number': admin.user.phone });
  await button(app, 'Save').click();
  await expect(field(app, 'Phone number')).toHaveAccessibleDescription(
    'This number is already registered',
  );

  await fill(app, { 'Phone number': '+1 202 555 0171' });
  await setOnline(app, false);
  await button(app, 'Save').click();
  await expect(app.getByText('Not saved')).toBeVisible();
  await expect(field(app, 'Name')).toHaveValue('Member One');

  await setOnline(app, true);
  await save(app);
  await expect(rows(app, 'member', 'Member One')).toBeVisible();
});

test('asks before typed text is discarded', async ({ app }) => {
  await startMember(app, 'Member One', '');
  await button(app, 'Back').click();
  await button(app, 'Keep editing').click();
  await expect(field(app, 'Name')).toHaveValue('Member One');

  await button(app, 'Back').click();
  await button(app, 'Discard').click();
  await expect(heading(app, 'Members')).toBeVisible();
  await expect(rows(app, 'member')).toHaveText([/Admin A/]);
});

test('saving leaves alone what another admin changed meanwhile', async ({
  server,
  admin,
  app,
}) => {
  const { id } = await server.createMember(admin, { displayName: 'Old name' });
  await openMember(app, 'Old name');
  await admin.put(`/users/${id}`, { active: false });
  await fill(app, { Name: 'New name' });
  await save(app);
  await expect(rows(app, 'member', 'New name')).toContainText('Inactive');
});

test('moving a member swaps their geofences for those of the new affiliation', async ({
  server,
  admin,
  signIn,
}) => {
  const siteB = await server.createAffiliation('Site B');
  await server.createAdmin(siteB.id, { phone: admin.user.phone });
  const depot = await server.createGeofence(admin);
  const yard = await server.createGeofence(admin, {
    affiliationId: siteB.id,
    name: 'Yard',
  });
  const { id } = await server.createMember(admin, {
    displayName: 'Mover',
    geofenceIds: [depot.id],
  });

  const app = await signIn(admin.user.phone);
  await openMember(app, 'Mover');
  await button(app, 'Affiliation Site A').click();
  await app.getByRole('radio', { name: 'Site B' }).click();
  await toggleGeofences(app, ['Yard']);
  await save(app);

  await expect(rows(app, 'member')).toHaveText([/Admin A/]);
  expect(await admin.get(`/users/${id}`)).toMatchObject({
    affiliationId: siteB.id,
    geofenceIds: [yard.id],
  });
});

test('the last admin is told why they cannot be deleted', async ({ app }) => {
  await openMember(app, 'Admin A');
  await button(app, 'Delete member').click();
  await button(app, 'Delete').click();
  await expect(dialog(app).getByRole('alert')).toContainText(/admin/);
});

test('shows who is inside, and whose phone cannot be relied on', async ({
  server,
  admin,
  signIn,
}) => {
  const fence = await server.createGeofence(admin);
  await (await reportingMember(server, admin, 'Member 1', fence)).cross();
  const off = await reportingMember(server, admin, 'Member 2', fence);
  await server.advanceClock(DAY_MS + 1000);
  await off.session.refresh();
  await off.session.put('/me/device', { permissionState: 'none' });

  const app = await signIn(admin.user.phone);
  await expect(rows(app, 'affiliation')).toContainText(
    /1 of \d members inside1 silent for 24 h/,
  );
  await button(app, 'Members of Site A').click();
  await expect(rows(app, 'member', 'Member 1')).toContainText(
    /Silent for 24 h.*Inside Depot since.*Last heard a day ago/,
  );
  await expect(rows(app, 'member', 'Member 2')).toContainText('Off');
});

test('a list that cannot be loaded offers to try again', async ({ app }) => {
  await expect(rows(app, 'affiliation')).toBeVisible();
  await setOnline(app, false);
  await openTab(app, 'Members');
  await expect(heading(app, 'No connection')).toBeVisible();
  await setOnline(app, true);
  await button(app, 'Try again').click();
  await expect(rows(app, 'member')).toHaveText([/Admin A/]);
});
