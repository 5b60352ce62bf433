import { HOUR_MS } from '@geofence/contract';
import { expect, test } from '../support/fixtures';
import { allowNotifications, setOnline, tapNotice } from '../support/phone';
import { reportingMember, serverNow } from './seed';
import { button, field, fill, openTab, rows, save } from './steps';

async function twoMembers(server, admin) {
  const fence = await server.createGeofence(admin);
  return [
    await reportingMember(server, admin, 'Member 1', fence),
    await reportingMember(server, admin, 'Member 2', fence),
  ];
}

async function expectHistoryOf(app, name: string) {
  await expect(button(app, `Member: ${name}`)).toBeVisible();
  await expect(button(app, 'Dates: Today')).toBeVisible();
  await expect(rows(app, 'event')).toHaveText([new RegExp(name)]);
}

async function openSettings(app) {
  await openTab(app, 'Settings');
  await button(app, /^Site A/).click();
}

test('an alert updates the console, and opens that member’s day', async ({
  server,
  admin,
  app,
}) => {
  await allowNotifications(app);
  await expect(app.getByText('Notifications are off')).toBeHidden();
  for (const member of await twoMembers(server, admin)) {
    await member.cross();
  }
  await expect(rows(app, 'alert')).toHaveText([/Member 2/, /Member 1/]);
  await expect(app.getByLabel('Inside now: 2')).toBeVisible();

  await rows(app, 'alert', 'Member 2').click();
  await expectHistoryOf(app, 'Member 2');

  await openSettings(app);
  await tapNotice(app, 'Member 1');
  await expectHistoryOf(app, 'Member 1');
});

test('a tap that starts the app opens that member’s day', async ({
  server,
  admin,
  app,
}) => {
  await allowNotifications(app);
  for (const member of await twoMembers(server, admin)) {
    await member.cross();
  }
  await expect(rows(app, 'alert')).toHaveCount(2);
  await tapNotice(app, 'Member 1', { afterClosing: true });
  await expectHistoryOf(app, 'Member 1');
});

test('a summary opens everyone’s recent history', async ({
  server,
  admin,
  app,
}) => {
  await allowNotifications(app);
  await setOnline(app, false);
  for (const member of await twoMembers(server, admin)) {
    await member.crossOften(3, 0);
  }
  await setOnline(app, true);
  await tapNotice(app, '6 ');
  await expect(button(app, 'Member: All members')).toBeVisible();
  await expect(rows(app, 'event')).toHaveCount(6);
});

test('quiet hours and switches mute alerts, but not history', async ({
  server,
  admin,
  app,
}) => {
  const [first, second] = await twoMembers(server, admin);
  const now = await serverNow(server);
  const zone = await app.evaluate(
    () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
  const hour = (offset: number) =>
    new Date(now + offset * HOUR_MS).toLocaleTimeString('en-US', {
      hour: 'numeric',
      timeZone: zone,
    });

  await openSettings(app);
  await fill(app, { 'Quiet from': hour(-1) });
  await button(app, 'Save').click();
  await expect(field(app, 'Quiet until')).toHaveAccessibleDescription(
    'Quiet hours need both a start and an end',
  );
  await fill(app, { 'Quiet until': hour(2) });
  await save(app);
  await expect(button(app, /^Site A/)).toContainText(
    /quiet from \d\d:00 to \d\d:00/,
  );
  await first.cross();

  await openSettings(app);
  await fill(app, { 'Quiet from': '', 'Quiet until': '' });
  await app.getByRole('switch', { name: 'Exit alerts' }).click();
  await save(app);
  await expect(button(app, 'Site A Entries only')).toBeVisible();
  await first.cross();
  await second.cross();

  await openTab(app, 'Home');
  await expect(rows(app, 'alert')).toHaveText([/Member 2/]);
  await openTab(app, 'History');
  await expect(rows(app, 'event')).toHaveCount(3);
});

test('a tap asks before it discards an unsaved form', async ({
  server,
  admin,
  app,
}) => {
  await allowNotifications(app);
  const [member] = await twoMembers(server, admin);
  await member.cross();
  await openSettings(app);
  await fill(app, { 'Quiet from': '22:00' });
  await tapNotice(app, 'Member 1');
  await button(app, 'Discard').click();
  await expectHistoryOf(app, 'Member 1');
});
