import { createPhone, os } from './fakePhone';
import { launchAdapters } from './helpers';

function newPhone(grants: string[] = []) {
  const phone = createPhone(grants);
  return { phone, permissions: launchAdapters(phone).permissions };
}

test('reading prompts for nothing and does not start the location library', async () => {
  const { phone, permissions } = newPhone();

  expect(await permissions.read()).toEqual({
    precise: 'denied',
    background: 'denied',
    notifications: 'denied',
    anyLocation: false,
    locationOn: true,
    batteryRestricted: os === 'android',
  });
  expect(phone.prompts).toEqual([]);
  expect(phone.called('ready')).toEqual([]);
});

test('each permission has a prompt of its own', async () => {
  const { phone, permissions } = newPhone();
  await permissions.request('precise');
  await permissions.request('background');
  await permissions.request('notifications');

  expect(phone.prompts).toEqual([
    'approximate+precise',
    'always',
    'notifications',
  ]);
  expect(await permissions.read()).toMatchObject({
    precise: 'granted',
    background: 'granted',
    notifications: 'granted',
  });
});

test('background location is asked for only after foreground location is granted', async () => {
  const { phone, permissions } = newPhone();
  phone.willGrant = [];
  await permissions.request('background');
  expect(phone.prompts).toEqual(['approximate+precise']);

  phone.willGrant = ['approximate', 'precise'];
  await permissions.request('background');
  expect(phone.prompts.slice(1)).toEqual(['approximate+precise', 'always']);
});

test('a refusal for good reads as blocked until it is granted in Settings', async () => {
  const { phone, permissions } = newPhone(['approximate', 'precise']);
  phone.willGrant = [];
  await permissions.request('background');
  await permissions.request('notifications');
  expect(await permissions.read()).toMatchObject({
    background: 'blocked',
    notifications: 'blocked',
  });

  await permissions.openSettings('app');
  phone.held.always = true;
  expect(phone.settingsOpened).toEqual(['application']);
  expect(await permissions.read()).toMatchObject({ background: 'granted' });
});

test('Always without precision is some location, but not precise', async () => {
  const { permissions } = newPhone(['approximate', 'always']);

  expect(await permissions.read()).toMatchObject({
    anyLocation: true,
    background: 'granted',
    precise: os === 'ios' ? 'blocked' : 'denied',
  });
});

test('the location switch is read apart from the permissions', async () => {
  const { phone, permissions } = newPhone(['approximate', 'precise', 'always']);
  phone.locationOn = false;

  expect(await permissions.read()).toMatchObject({ locationOn: false });
});
