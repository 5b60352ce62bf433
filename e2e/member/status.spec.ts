import { expect } from '@playwright/test';
import { button, dialog, heading, openTab, rows } from '../console/steps';
import {
  letTenMinutesPass,
  press,
  setOnline,
  setSwitch,
} from '../support/phone';
import { signInAs } from '../support/signIn';
import {
  allowEverything,
  expectMonitoring,
  expectQueued,
  expectSide,
  test,
} from './steps';

async function enterOffline(phone) {
  await setOnline(phone, false);
  await press(phone, 'Walk into Depot');
  await expectQueued(phone, 1);
}

async function expectOwnHistory(phone, events: RegExp[]) {
  await openTab(phone, 'History');
  await expect(rows(phone, 'event')).toHaveText(events);
}

test('a queued event survives a reload, and is sent once', async ({
  phone,
}) => {
  await enterOffline(phone);
  await phone.reload();
  await expectQueued(phone, 1);
  await expectSide(phone, 'Inside');
  await expect(phone.getByText('No connection')).toBeVisible();

  await setOnline(phone, true);
  await expectQueued(phone, 0);
  await expectOwnHistory(phone, [/Depot.*Enter/]);
});

test('signing out warns of unsent events, which go out at the next sign-in', async ({
  member,
  phone,
}) => {
  await enterOffline(phone);
  await button(phone, 'Sign out').click();
  await expect(dialog(phone)).toContainText('1 event has not been sent');
  await dialog(phone).getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.getByText('1 event is still on this phone')).toBeVisible();

  await setOnline(phone, true);
  await signInAs(phone, member.phone);
  await expectSide(phone, 'Inside');
  await expectQueued(phone, 0);
  await openTab(phone, 'History');
  await expect(
    rows(phone, 'event').filter({ hasNotText: 'Initial' }),
  ).toHaveText([/Depot.*Enter/]);
});

test('a refused event is counted, with its reason', async ({
  admin,
  member,
  phone,
}) => {
  await setOnline(phone, false);
  await admin.put(`/users/${member.id}`, { geofenceIds: [] });
  await letTenMinutesPass(phone);
  await press(phone, 'Walk into Depot');
  await expectQueued(phone, 1);
  await setOnline(phone, true);

  await expect(phone.getByRole('alert')).toHaveText(
    /1 event was refused.+\(1\)/,
  );
  await expect(heading(phone, 'No geofences yet')).toBeVisible();
  await button(phone, 'Dismiss').click();
  await expect(phone.getByRole('alert')).toBeHidden();
});

test('the status follows the phone’s settings, and names the cause', async ({
  phone,
}) => {
  for (const [setting, isOn, state, cause] of [
    ['Location services', false, 'Off', 'Location is switched off'],
    ['Precise location', false, 'Limited', 'Precise location is off'],
    ['Notifications', false, 'Active', 'Notifications are off'],
    ['Battery saver', true, 'Active', 'Battery saving may pause monitoring'],
  ]) {
    await setSwitch(phone, setting, isOn);
    await expect(phone.getByText(cause)).toBeVisible();
    await expectMonitoring(phone, state);
    await setSwitch(phone, setting, !isOn);
    await expect(phone.getByText(cause)).toBeHidden();
    await expectMonitoring(phone, 'Active');
  }
});

test('permissions that were passed over can be granted later', async ({
  member,
  signIn,
}) => {
  const phone = await signIn(member.phone);
  for (const step of [
    'Precise location',
    'Background location',
    'Notifications',
  ]) {
    await heading(phone, step).waitFor();
    await button(phone, 'Not now').click();
  }
  await expectMonitoring(phone, 'Off');
  await button(phone, 'Review permissions').first().click();
  await allowEverything(phone);
  await expectSide(phone, 'Outside');
});
