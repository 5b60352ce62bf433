import { createPhone } from './fakePhone';
import { launchAdapters, settle } from './helpers';

const notice = { title: 'Listening', body: 'for alerts' };

function adminPhone(state: 'active' | 'background') {
  const phone = createPhone(['notifications']);
  const { lifecycle } = launchAdapters(phone, state);
  lifecycle.onWake(async () => {});
  return { phone, lifecycle };
}

describe('the alert service', () => {
  test('keeps the app running freely in the background until it is ended', async () => {
    const { phone, lifecycle } = adminPhone('active');
    await lifecycle.keepAlive(notice);
    await lifecycle.keepAlive(notice);
    phone.closeActivity();
    expect(phone.service).toMatchObject({ notice, tasks: 1 });
    expect(lifecycle.isRunningFreely()).toBe(true);

    await lifecycle.keepAlive(null);
    await settle();
    expect(phone.service).toMatchObject({ notice: null, tasks: 0 });
    expect(lifecycle.isRunningFreely()).toBe(false);
  });

  test('refused in the background, starts when the app is next opened', async () => {
    const { phone, lifecycle } = adminPhone('background');
    await lifecycle.keepAlive(notice);
    expect(lifecycle.isRunningFreely()).toBe(false);

    phone.setAppState('active');
    expect(phone.service.tasks).toBe(1);
  });

  test('started twice, holds one task', async () => {
    const { phone } = adminPhone('background');
    void phone.service.start();
    void phone.service.start();
    await settle();

    expect(phone.service.tasks).toBe(1);
  });

  test('ends at once if it starts after sign-out', async () => {
    const { phone, lifecycle } = adminPhone('background');
    await lifecycle.keepAlive(null);
    await phone.service.start();

    expect(lifecycle.isRunningFreely()).toBe(false);
  });
});

test('a headless process hears of boot and reconnection, and leaves the library running as it is', async () => {
  const phone = createPhone();
  const { lifecycle, regions } = launchAdapters(phone, 'background');
  const reasons: string[] = [];
  lifecycle.onWake(async reason => {
    reasons.push(reason);
  });

  await phone.geolocation.report('boot');
  await phone.geolocation.report('connectivitychange', { connected: false });
  await phone.geolocation.report('connectivitychange', { connected: true });
  await phone.geolocation.report('location');

  expect(reasons).toEqual(['boot', 'online']);
  expect(await regions.requestFix(5000)).not.toBeNull();
  expect(phone.called('ready')).toEqual([]);
});

test('before Android 10, foreground location includes the background', async () => {
  const phone = createPhone(['approximate', 'precise']);
  phone.apiLevel = 28;

  expect(await launchAdapters(phone).permissions.read()).toMatchObject({
    background: 'granted',
  });
});

test('the battery button opens the list of exemptions', async () => {
  const phone = createPhone();
  await launchAdapters(phone).permissions.openSettings('battery');

  expect(phone.settingsOpened).toEqual(['battery']);
});

test.each([true, false])(
  'the map is offered only with a Maps key (%s)',
  hasMapsKey => {
    const phone = createPhone();
    phone.service.hasMapsKey = hasMapsKey;
    phone.launch('active');

    expect(require('../src/device/phone/buildSettings').canShowMap).toBe(
      hasMapsKey,
    );
  },
);
