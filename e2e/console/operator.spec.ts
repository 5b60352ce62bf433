import { expect, test } from '../support/fixtures';
import {
  button,
  confirm,
  field,
  fill,
  heading,
  openTab,
  rows,
  save,
} from './steps';

test('an archived affiliation is read-only until it is restored', async ({
  server,
  admin,
  app,
  signIn,
}) => {
  await server.createGeofence(admin);
  const operator = await signIn((await server.operator()).user.phone);
  await rows(operator, 'affiliation').click();
  await fill(operator, { Name: 'Old site' });
  await save(operator);
  await rows(operator, 'affiliation', 'Old site').click();
  await confirm(operator, 'Archive affiliation', 'Archive');
  await expect(operator.getByText(/is read-only/)).toBeVisible();
  await expect(field(operator, 'Name')).toBeHidden();
  await expect(button(operator, 'Invite admin')).toBeHidden();

  await openTab(app, 'Geofences');
  await expect(app.getByText(/is read-only/)).toBeVisible();
  await expect(rows(app, 'geofence')).toHaveText([/Depot/]);
  await expect(button(app, /Depot|Add geofence/)).toBeHidden();

  await confirm(operator, 'Restore affiliation', 'Restore');
  await openTab(app, 'Members');
  await expect(button(app, 'Add member')).toBeVisible();
});

test('an operator takes an affiliation back, and signs out', async ({
  server,
  app,
  signIn,
}) => {
  const operator = await signIn((await server.operator()).user.phone);
  await rows(operator, 'affiliation').click();
  await confirm(operator, 'Remove Admin A', 'Remove');
  await expect(operator.getByText('No admin yet')).toBeVisible();

  await openTab(app, 'Members');
  await expect(heading(app, 'No affiliation to manage')).toBeVisible();

  await button(operator, 'Back').click();
  await confirm(operator, 'Sign out', 'Sign out');
  await expect(field(operator, 'Phone number')).toBeVisible();
});
