import { LOCAL_CODE } from '../../server/src/auth/routes';
import { os } from './fakePhone';
import { eventually, launchApp, settle } from './helpers';
import { INSIDE, siteForEachTest } from './site';

const site = siteForEachTest();

const mockLoaded = jest.fn();
jest.mock('../src/App', () => mockLoaded('App'));
jest.mock('../src/theme', () => mockLoaded('theme'));
jest.mock('@react-navigation/native', () => mockLoaded('navigation'));

async function signedInPhone(phoneNumber: string, grants?: string[]) {
  const phone = site.newPhone(grants);
  const { runtime } = launchApp(phone, 'active', site.server.url);
  await runtime.account.signIn(phoneNumber, LOCAL_CODE);
  await runtime.refresh();
  return phone;
}

/** The OS starts a dead app for one event. Resolves when the app lets the OS suspend it. */
async function wakeFor(phone, event: () => Promise<void>) {
  const { Root } = launchApp(phone, 'background', site.server.url);
  phone.geolocation.openTasks.clear();
  if (os === 'ios') {
    const { render } = require('@testing-library/react-native/pure');
    render(require('react').createElement(Root));
  }
  await settle();
  await event();
  await settle();
  await eventually(() => {
    expect(phone.geolocation.openTasks.size).toBe(0);
    expect(phone.job.isRunning).toBe(false);
  });
  phone.kill();
}

function enter(phone) {
  phone.position = INSIDE;
  return phone.geolocation.cross(site.fence.id, 'ENTER');
}

test('a geofence event starts the closed app and reaches the server, with no screen loaded', async () => {
  const phone = await signedInPhone(site.member.phone);
  await wakeFor(phone, () => enter(phone));

  expect(await site.history()).toMatchObject([
    {
      userId: site.member.id,
      geofenceName: 'Depot',
      type: 'enter',
      initial: false,
      delayed: false,
    },
  ]);
  expect(phone.tray.shown()).toHaveLength(1);
  expect(phone.prompts).toEqual([]);
  expect(mockLoaded).not.toHaveBeenCalled();
});

test('a crossing made while the server is down is on disk, and goes out at a later periodic wake', async () => {
  const phone = await signedInPhone(site.member.phone);
  await site.server.halt();
  await wakeFor(phone, () => enter(phone));
  await site.server.restart();
  expect(await site.history()).toEqual([]);

  const later = Date.now() + 15 * 60_000;
  const now = jest.spyOn(Date, 'now').mockReturnValue(later);
  await wakeFor(phone, phone.job.run);
  const history = await site.admin.get(`/events?from=${day(-1)}&to=${day(1)}`);
  now.mockRestore();

  expect(history).toMatchObject({ items: [{ type: 'enter', delayed: true }] });
});

const day = (offset: number) =>
  new Date(Date.now() + offset * 86_400_000).toISOString().slice(0, 10);

test('a periodic wake stops monitoring a member who was removed', async () => {
  const phone = await signedInPhone(site.member.phone);
  expect(phone.geolocation.enabled).toBe(true);
  await site.admin.delete(`/users/${site.member.id}`);
  await wakeFor(phone, phone.job.run);

  expect(phone.geolocation.enabled).toBe(false);
  expect(phone.geolocation.geofences.size).toBe(0);
  expect(phone.job.config).toBeNull();
  expect(phone.keychain.items.size).toBe(0);
});

test('a periodic wake stops monitoring an affiliation that was archived', async () => {
  const phone = await signedInPhone(site.member.phone);
  const operator = await site.server.operator();
  await operator.delete(`/affiliations/${site.member.affiliationId}`);
  await wakeFor(phone, phone.job.run);

  expect(phone.geolocation.enabled).toBe(false);
});

test('monitoring follows the location switch while the app is closed', async () => {
  const phone = await signedInPhone(site.member.phone);
  const flip = (enabled: boolean) =>
    wakeFor(phone, () =>
      phone.geolocation.report('providerchange', { enabled }),
    );
  const reported = async () =>
    (await site.admin.get(`/users/${site.member.id}`)).permissionState;

  phone.locationOn = false;
  await flip(false);
  expect(await reported()).toBe('none');
  expect(phone.geolocation.enabled).toBe(true);

  phone.locationOn = true;
  await flip(true);
  expect(await reported()).toBe('full');
});

test('an admin’s closed app shows an alert, and never touches location', async () => {
  const phone = await signedInPhone(site.admin.user.phone, ['notifications']);
  if (os === 'android') {
    expect(phone.service.tasks).toBe(1);
    launchApp(phone, 'background', site.server.url);
    void phone.service.start();
    await site.reportEntry();
  } else {
    phone.kill();
    await site.reportEntry();
    await wakeFor(phone, phone.job.run);
  }

  await eventually(() => expect(phone.tray.shown()).toHaveLength(1));
  expect(JSON.stringify(phone.tray.shown())).toContain(site.member.displayName);
  expect(
    ['ready', 'startGeofences', 'getCurrentPosition'].flatMap(phone.called),
  ).toEqual([]);
  expect(phone.prompts).toEqual([]);
});
