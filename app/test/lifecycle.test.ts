import { createPhone, os } from './fakePhone';
import { deferred, launchAdapters, settle } from './helpers';

function listening(phone, state: 'active' | 'background') {
  const { lifecycle } = launchAdapters(phone, state);
  const reasons: string[] = [];
  lifecycle.onWake(async reason => {
    reasons.push(reason);
  });
  return { lifecycle, reasons };
}

test('coming to the foreground wakes the app, which may then hold a request open', async () => {
  const phone = createPhone();
  const { lifecycle, reasons } = listening(phone, 'background');
  expect(lifecycle.isRunningFreely()).toBe(false);

  phone.setAppState('active');
  await settle();
  expect(reasons).toEqual(['foreground']);
  expect(lifecycle.isRunningFreely()).toBe(true);
});

test('the location switch wakes an app that has no screen', async () => {
  const phone = createPhone();
  const { reasons } = listening(phone, 'background');
  await settle();
  await phone.geolocation.report('providerchange', { enabled: false });
  await settle();

  expect(reasons).toEqual(['access']);
});

test('each reconnection wakes the app once, and nothing is probed', async () => {
  const probe = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('No probe is due'));
  const phone = createPhone();
  const { reasons } = listening(phone, 'active');
  await settle();
  for (const type of ['none', 'cellular', 'cellular', 'wifi']) {
    const isConnected = type !== 'none';
    phone.emit('netInfo.networkStatusDidChange', {
      type,
      isConnected,
      isInternetReachable: os === 'android' ? isConnected : undefined,
    });
  }
  await settle();

  expect(reasons).toEqual(['online', 'online']);
  expect(probe).not.toHaveBeenCalled();
  probe.mockRestore();
});

test('a periodic wake of a closed app lasts until the handler settles', async () => {
  const phone = createPhone();
  await launchAdapters(phone).lifecycle.setPeriodicWake(true);
  expect(phone.job.config).toEqual({
    minimumFetchInterval: 15,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });

  const { lifecycle } = launchAdapters(phone, 'background');
  const work = deferred();
  const handler = jest.fn(async () => {
    await lifecycle.setPeriodicWake(true);
    await work.promise;
  });
  lifecycle.onWake(handler);
  await settle();
  void phone.job.run();
  await settle();
  expect(handler.mock.calls).toEqual([['periodic']]);
  expect(phone.job.isRunning).toBe(true);

  work.resolve();
  await settle();
  expect(phone.job.isRunning).toBe(false);
});

test('a periodic wake that runs out of time is ended at once', async () => {
  const phone = createPhone();
  const { lifecycle, reasons } = listening(phone, 'active');
  await lifecycle.setPeriodicWake(true);
  await phone.job.run({ timeout: true });

  expect(phone.job.isRunning).toBe(false);
  expect(reasons).toEqual([]);
});

test('periodic wakes can be turned off and on again', async () => {
  const phone = createPhone();
  const { lifecycle } = listening(phone, 'active');
  await lifecycle.setPeriodicWake(true);
  await lifecycle.setPeriodicWake(false);
  expect(phone.job.config).toBeNull();

  await lifecycle.setPeriodicWake(true);
  expect(phone.job.config).not.toBeNull();
});

test('the boot id outlasts the process and changes with a reboot', async () => {
  const phone = createPhone();
  const boot = () => launchAdapters(phone).lifecycle.boot();
  const first = await boot();
  expect((await boot()).id).toBe(first.id);

  phone.bootCount++;
  phone.bootTimeS += 600;
  expect((await boot()).id).not.toBe(first.id);
});
