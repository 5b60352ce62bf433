import { createPhone } from './fakePhone';
import { launchAdapters, settle } from './helpers';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('nothing keeps an iPhone app alive in the background', async () => {
  const phone = createPhone();
  const { lifecycle } = launchAdapters(phone, 'background');
  await lifecycle.keepAlive({ title: 'Listening', body: 'for alerts' });

  expect(lifecycle.isRunningFreely()).toBe(false);
});

test('periodic wakes begin once Background App Refresh is switched on', async () => {
  const phone = createPhone();
  phone.job.isRefused = true;
  await launchAdapters(phone).lifecycle.setPeriodicWake(true);
  await settle();
  expect(phone.job.config).toBeNull();

  phone.job.isRefused = false;
  phone.setAppState('active');
  await settle();
  expect(phone.job.config).not.toBeNull();
});

test('the boot is as old as the phone has been on', async () => {
  const phone = createPhone();
  const now = jest
    .spyOn(Date, 'now')
    .mockReturnValue(phone.bootTimeS * 1000 + 5000);

  expect((await launchAdapters(phone).lifecycle.boot()).ageMs).toBe(5000);
  now.mockRestore();
});

test('denied notifications do not fail the caller', async () => {
  const { notifications } = launchAdapters(createPhone([]));

  await expect(
    notifications.show({ id: '1', title: 'Entered', body: 'Depot' }),
  ).resolves.toBeUndefined();
});

test('the map needs no key', () => {
  createPhone().launch('active');

  expect(require('../src/device/phone/buildSettings').canShowMap).toBe(true);
});
