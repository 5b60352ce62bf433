import { HOUR_MS } from '@geofence/contract';
import { expect } from '@playwright/test';
import { reportingMember } from './seed';
import { button, confirm, dialog, field, fill, openTab, rows } from './steps';

const LONG_PLACE = 'North-Eastern Regional Distribution and Returns Centre';
const LONG_PERSON = 'Member With A Remarkably Long Two-Part Surname';

/** Opens each of an admin's screens and sheets on a busy site, and calls `visit` there. */
export async function tourConsole({ server, admin, signIn }, visit) {
  const other = await server.createAffiliation(LONG_PLACE);
  await server.createAdmin(other.id, { phone: admin.user.phone });
  const app = await signIn(admin.user.phone);
  const depot = await server.createGeofence(admin);
  const far = await server.createGeofence(admin, {
    name: LONG_PLACE,
    latitude: 51.51,
    radiusM: 400,
  });
  const first = await reportingMember(server, admin, 'Member 1', depot);
  const second = await reportingMember(server, admin, LONG_PERSON, far);
  await server.createMember(admin, { displayName: 'Member 3' });
  await second.session.put('/me/device', { permissionState: 'limited' });
  await first.cross({ agoMs: HOUR_MS, initial: true });
  await first.cross();
  await second.cross();

  async function at(name: string, landmark) {
    await expect(landmark.first()).toBeVisible();
    await visit(app, name);
  }

  await at('home', rows(app, 'alert', LONG_PERSON));
  await openTab(app, 'History');
  await at('history', rows(app, 'event'));
  await button(app, /^Dates: /).click();
  await at('dates', dialog(app));
  await button(app, 'Close').click();
  await button(app, /^Member: /).click();
  await at('member chooser', app.getByRole('radio'));
  await button(app, 'Close').click();

  await openTab(app, 'Members');
  await at('members', rows(app, 'member'));
  await rows(app, 'member', LONG_PERSON).click();
  await fill(app, { 'Phone number': '555' });
  await button(app, 'Save').click();
  await at('member editor', app.getByText(/Enter the full number/));
  await button(app, /^Geofences/).click();
  await at('geofence chooser', app.getByRole('checkbox'));
  await button(app, 'Done').click();
  await button(app, 'Back').click();
  await at('discard', dialog(app));
  await button(app, 'Discard').click();

  await openTab(app, 'Geofences');
  await at('geofences', rows(app, 'geofence'));
  await rows(app, 'geofence', 'Depot').click();
  await at('geofence editor', app.locator('path.fence-circle'));
  await button(app, 'Back').click();
  await app.getByRole('radio', { name: 'Map' }).click();
  await at('map', app.locator('path.fence-circle'));

  await openTab(app, 'Settings');
  await at('alert settings', button(app, /^Site A/));
  await button(app, /^Site A/).click();
  await at('alert editor', field(app, 'Quiet from'));
}

/** The same for an operator's screens. */
export async function tourAffiliations({ server, signIn }, visit) {
  const { id } = await server.createAffiliation(LONG_PLACE);
  await server.createAdmin(id, { displayName: LONG_PERSON });
  const app = await signIn((await server.operator()).user.phone);

  await expect(rows(app, 'affiliation', LONG_PLACE)).toBeVisible();
  await visit(app, 'affiliations');
  await rows(app, 'affiliation', LONG_PLACE).click();
  await expect(button(app, /^Remove/)).toBeVisible();
  await visit(app, 'affiliation editor');
  await button(app, 'Invite admin').click();
  await expect(field(app, 'Phone number')).toBeVisible();
  await visit(app, 'admin invite');
  await button(app, 'Back').click();
  await confirm(app, 'Archive affiliation', 'Archive');
  await expect(button(app, 'Restore affiliation')).toBeVisible();
  await visit(app, 'archived');
}
