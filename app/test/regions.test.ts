import { createPhone, os } from './fakePhone';
import { locationAt } from './fakePhone/geolocation';
import { deferred, launchAdapters, settle } from './helpers';

const depot = { id: 'depot', latitude: 51.5, longitude: -0.12, radiusM: 200 };
const yard = { ...depot, id: 'yard', latitude: 51.52 };

async function monitoringPhone() {
  const phone = createPhone();
  const { regions } = launchAdapters(phone);
  await regions.add([depot, yard]);
  return { phone, regions };
}

describe('registering', () => {
  test('watches both directions, through termination and reboots, and keeps no trail', async () => {
    const { phone, regions } = await monitoringPhone();

    expect(await regions.list()).toEqual([depot, yard]);
    expect(phone.geolocation.geofences.get('depot')).toMatchObject({
      notifyOnEntry: true,
      notifyOnExit: true,
    });
    expect(phone.geolocation.config).toMatchObject({
      app: { stopOnTerminate: false, startOnBoot: true, enableHeadless: true },
      geolocation: { geofenceModeHighAccuracy: false },
      persistence: { persistMode: 0 },
      logger: { logLevel: 0 },
      activity: { disableMotionActivityUpdates: true },
    });
    expect(phone.geolocation.config.http.url).toBeUndefined();
    expect(phone.prompts).toEqual([]);
  });

  test('replaces a region by its id without restarting the library', async () => {
    const { phone, regions } = await monitoringPhone();
    await regions.add([{ ...depot, radiusM: 260 }]);

    expect(await regions.list()).toEqual([{ ...depot, radiusM: 260 }, yard]);
    expect(phone.called('startGeofences')).toHaveLength(1);
  });

  test('removes only the regions named, and none for an empty list', async () => {
    const { regions } = await monitoringPhone();
    await regions.remove([]);
    await regions.remove(['depot']);

    expect(await regions.list()).toEqual([yard]);
  });

  test('forgets every region on stopping', async () => {
    const { phone, regions } = await monitoringPhone();
    await regions.stop();

    expect(phone.geolocation.enabled).toBe(false);
    expect(phone.geolocation.geofences.size).toBe(0);
  });

  test('neither lists nor revives what a stopped library still stores', async () => {
    const { phone, regions } = await monitoringPhone();
    phone.geolocation.enabled = false;
    expect(await regions.list()).toEqual([]);

    await regions.add([yard]);
    expect(await regions.list()).toEqual([yard]);
  });

  test('lists nothing while location is off, but keeps listening for the switch', async () => {
    const { phone } = await monitoringPhone();
    phone.locationOn = false;
    const { regions } = launchAdapters(phone);
    await settle();

    expect(await regions.list()).toEqual([]);
    expect(phone.geolocation).toMatchObject({
      enabled: true,
      hasListeners: true,
    });
  });

  test.each([
    [[]],
    [['approximate']],
    [['approximate', 'always']],
    [['approximate', 'precise']],
  ])(
    'stops, and never prompts, once the permissions are cut to %j',
    async grants => {
      const { phone } = await monitoringPhone();
      phone.held = Object.fromEntries(grants.map(grant => [grant, true]));
      const { regions } = launchAdapters(phone);
      await regions.add([depot]);
      const fix = await regions.requestFix(5000);

      expect(await regions.list()).toEqual([]);
      expect(fix !== null).toBe(grants.includes('precise'));
      expect(phone.prompts).toEqual([]);
    },
  );
});

describe('callbacks', () => {
  test('one that relaunches the app waits for the handler, under a background task', async () => {
    const { phone } = await monitoringPhone();
    const { regions } = launchAdapters(phone, 'background');
    const delivery = phone.geolocation.cross('depot', 'EXIT');
    await settle();

    const work = deferred();
    const handler = jest.fn(() => work.promise);
    regions.onCallback(handler);
    await settle();
    expect(handler.mock.calls).toEqual([
      [
        {
          regionId: 'depot',
          type: 'exit',
          fix: {
            ...phone.position,
            accuracyM: 10,
            takenAt: expect.any(Number),
          },
        },
      ],
    ]);
    expect(phone.geolocation.openTasks.size).toBe(1);
    expect(phone.called('finishHeadlessTask')).toEqual([]);

    work.resolve();
    await delivery;
    await settle();
    expect(phone.geolocation.openTasks.size).toBe(0);
    expect(phone.called('finishHeadlessTask')).toHaveLength(
      os === 'android' ? 1 : 0,
    );
  });

  test('keep coming when the screen is closed and opened again', async () => {
    const { phone, regions } = await monitoringPhone();
    const types: string[] = [];
    regions.onCallback(async ({ type }) => {
      types.push(type);
    });

    phone.closeActivity();
    await phone.geolocation.cross('depot', 'ENTER');
    phone.setAppState('active');
    await settle();
    await phone.geolocation.cross('depot', 'EXIT');
    await settle();

    expect(types).toEqual(['enter', 'exit']);
  });

  test('a failing handler still ends the background task', async () => {
    const { phone, regions } = await monitoringPhone();
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    regions.onCallback(() => Promise.reject(new Error('Disk full')));
    await phone.geolocation.cross('depot', 'ENTER');
    await settle();

    expect(warn).toHaveBeenCalledWith('Error: Disk full');
    expect(phone.geolocation.openTasks.size).toBe(0);
    warn.mockRestore();
  });

  test.each([
    ['no position', undefined],
    ['an invalid position', locationAt({ ...depot, accuracy: -1 })],
    ['an undated position', { ...locationAt(depot), recorded_at: undefined }],
  ])('one with %s arrives without a fix', async (_, location) => {
    const { phone, regions } = await monitoringPhone();
    const handler = jest.fn(async () => {});
    regions.onCallback(handler);
    await phone.geolocation.report('geofence', {
      identifier: 'depot',
      action: 'ENTER',
      location,
    });
    await settle();

    expect(handler).toHaveBeenCalledWith({
      regionId: 'depot',
      type: 'enter',
      fix: null,
    });
  });
});

describe('fixes', () => {
  test('are dated by the phone, whatever the satellites say, and are not stored', async () => {
    const { phone, regions } = await monitoringPhone();
    const location = locationAt(depot, {
      ageS: -60.25,
      satelliteOffsetMs: 600_000,
    });
    phone.geolocation.answers.push(location);

    const fix = await regions.requestFix(20_000);

    expect(fix?.takenAt).toBe(Date.parse(location.recorded_at) + 60_250);
    const [[options]] = phone.called('getCurrentPosition');
    expect(options).toMatchObject({ persist: false, samples: 1 });
    expect(options.timeout).toBeLessThanOrEqual(20);
  });

  test('a cached position is passed over for a new one', async () => {
    const { phone, regions } = await monitoringPhone();
    phone.geolocation.answers.push(locationAt(depot, { ageS: 300 }));

    expect(await regions.requestFix(20_000)).toMatchObject(phone.position);
  });

  test('are null when the OS only repeats an old one, or times out', async () => {
    const { phone, regions } = await monitoringPhone();
    phone.geolocation.answers = Array(50).fill(
      locationAt(depot, { ageS: 300 }),
    );
    expect(await regions.requestFix(20_000)).toBeNull();

    phone.geolocation.answers = [new Error('408')];
    expect(await regions.requestFix(20_000)).toBeNull();
  });
});
