import { expect } from '@playwright/test';
import {
  addMember,
  button,
  field,
  heading,
  openTab,
  rows,
} from '../console/steps';
import {
  allowNotifications,
  expectNotices,
  letTenMinutesPass,
  press,
  restart,
  setOnline,
  tapMapCentre,
  tapNotice,
} from '../support/phone';
import { enterCode, requestCode } from '../support/signIn';
import {
  answerStep,
  expectMonitoring,
  expectQueued,
  expectSide,
  test,
} from './steps';

const NEW_NUMBER = '+1 202 555 0177';

test('Unregistered number is refused', async ({ server, openPhone }) => {
  await server.operator();
  const phone = await openPhone();
  await requestCode(phone, NEW_NUMBER);
  await enterCode(phone);
  await expect(phone.getByRole('alert')).toContainText(
    'This number is not registered. Contact your administrator.',
  );
  await phone.reload();
  await expect(field(phone, 'Phone number')).toBeVisible();
});

test('New member is sent to permission setup', async ({
  server,
  admin,
  signIn,
}) => {
  await server.createGeofence(admin);
  const app = await signIn(admin.user.phone);
  await addMember(app, {
    name: 'Member 1',
    phone: NEW_NUMBER,
    geofences: ['Depot'],
  });
  const phone = await signIn(NEW_NUMBER);
  await expect(heading(phone, 'Permission setup')).toBeVisible();
  await expect(phone.getByText('Step 1 of 3')).toBeVisible();
});

test('Denied background location limits monitoring', async ({
  member,
  signIn,
  app,
}) => {
  const phone = await signIn(member.phone);
  await answerStep(phone, 'Allow location');
  await answerStep(phone, 'Allow in background', 'Don’t allow');
  await expect(phone.getByRole('alert')).toContainText('Not allowed');
  await expect(button(phone, 'Open settings')).toBeVisible();
  await button(phone, 'Continue').click();
  await allowNotifications(phone);

  await expectMonitoring(phone, 'Limited');
  await expect(phone.getByText('Background location is off')).toBeVisible();
  await openTab(app, 'Members');
  await expect(rows(app, 'member', 'Member 1')).toContainText('Limited');
});

test('Entering a fence alerts the admin', async ({ phone, app }) => {
  await allowNotifications(app);
  await press(phone, 'Walk into Depot');
  await expectSide(phone, 'Inside');
  await expectNotices(phone, [/You entered Depot/]);

  await tapNotice(app, 'Member 1 entered Depot');
  await expect(rows(app, 'event')).toHaveText([/Member 1.*Depot.*Enter/]);
  await expect(rows(app, 'event')).not.toContainText('Delayed');
});

test('Repeated entry is debounced', async ({ phone, app }) => {
  await tapMapCentre(phone);
  await expectSide(phone, 'Inside');
  await tapMapCentre(phone);
  // After a restart the OS announces the same place as an entry again.
  await restart(phone);
  await tapMapCentre(phone);
  // Events go in order, so a second entry would have arrived before this exit.
  await press(phone, 'Walk out of Depot');
  await expect(rows(app, 'alert', 'Exit')).toBeVisible();

  await openTab(app, 'History');
  await expect(rows(app, 'event')).toHaveText([/Exit/, /Enter/]);
});

test('Queued offline events are flagged as delayed', async ({ phone, app }) => {
  await allowNotifications(app);
  await press(phone, 'Walk into Depot');
  await expectNotices(app, [/entered/]);
  await expectQueued(phone, 0);

  await setOnline(phone, false);
  await press(phone, 'Walk out of Depot');
  await expectQueued(phone, 1);
  await letTenMinutesPass(phone);
  await setOnline(phone, true);
  await expectQueued(phone, 0);

  await openTab(app, 'History');
  await expect(rows(app, 'event')).toHaveText([/Delayed.*Exit/, /Enter/]);
  // Alerts come in order, so one for the exit would lie between these two.
  await press(phone, 'Walk into Depot');
  await expectNotices(app, [/entered/, /entered/]);
});
