import { LOCAL_CODE } from '../../server/src/auth/routes';
import { os } from './fakePhone';
import { eventually, launchApp } from './helpers';
import { INSIDE, siteForEachTest } from './site';

const site = siteForEachTest();
const PATIENCE = { timeout: 20_000 };

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native reports a prop or a child that a phone would reject through these.
let complaints: jest.SpyInstance[];
let unmount: (() => void) | undefined;
beforeEach(() => {
  complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});
afterEach(() => {
  unmount?.();
  const calls = complaints.flatMap(spy => spy.mock.calls.splice(0));
  expect(calls).toEqual([]);
});

/** Mounts what index.js registered. React is loaded anew with each process, and so is its tester. */
function mount({ Root }) {
  const { render, fireEvent } = require('@testing-library/react-native/pure');
  const screen = render(require('react').createElement(Root));
  // The app's own work ends when it will, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  unmount = screen.unmount;

  const see = (text: string | RegExp) =>
    screen.findAllByText(text, {}, PATIENCE);
  const press = async (name: string | RegExp, role = 'button') =>
    fireEvent.press(
      (
        await screen.findAllByRole(role, { name, disabled: false }, PATIENCE)
      )[0],
    );
  const type = async (label: string, text: string) =>
    fireEvent.changeText(
      await screen.findByLabelText(label, {}, PATIENCE),
      text,
    );

  async function signIn(phoneNumber: string) {
    await type('Phone number', phoneNumber);
    await press('Send code');
    await type('Six-digit code', LOCAL_CODE);
    await press('Sign in');
  }
  return { screen, see, press, type, signIn };
}

const open = phone => mount(launchApp(phone, 'active', site.server.url));

test('a member signs in, grants each permission, and sees a crossing', async () => {
  const phone = site.newPhone([]);
  const { see, press, signIn } = open(phone);
  await signIn(site.member.phone);
  await press('Allow location');
  await press('Allow in background');
  await press('Allow notifications');
  await see(/Active/);
  await see('Outside');

  phone.position = INSIDE;
  await phone.geolocation.cross(site.fence.id, 'ENTER');
  await eventually(async () => expect(await site.history()).toHaveLength(1));
  if (os === 'android') {
    await press('Battery settings');
  }
  await press('History', 'tab');
  await see('Enter');

  expect(phone.prompts).toEqual([
    'approximate+precise',
    'always',
    'notifications',
  ]);
  expect(phone.settingsOpened).toEqual(os === 'android' ? ['battery'] : []);
});

test('an admin is asked only for notifications, and uses every tab and editor', async () => {
  const phone = site.newPhone([]);
  const { screen, see, press, type, signIn } = open(phone);
  await signIn(site.admin.user.phone);
  await press('Allow notifications');
  await site.reportEntry();
  await eventually(() => expect(phone.tray.shown()).toHaveLength(1));

  await press('History', 'tab');
  await see('Enter');
  await press('Members', 'tab');
  await press(new RegExp(site.member.displayName));
  await see('Edit member');
  await press('Back');
  await press('Settings', 'tab');
  await press(/Site A/);
  await see('Enter alerts');
  await press('Back');
  await press('Geofences', 'tab');
  await press(/Depot/);
  await screen.findByLabelText('Radius slider', {}, PATIENCE);
  await type('Radius in metres', '300');
  await press('Save');

  await eventually(async () =>
    expect(await site.admin.get(`/geofences/${site.fence.id}`)).toMatchObject({
      radiusM: 300,
    }),
  );
  expect(phone.prompts).toEqual(['notifications']);
});

test('an alert tapped while the app is closed opens that member’s history', async () => {
  const phone = site.newPhone(['notifications']);
  const { runtime } = launchApp(phone, 'active', site.server.url);
  await runtime.account.signIn(site.admin.user.phone, LOCAL_CODE);
  await site.reportEntry();
  await eventually(() => expect(phone.tray.shown()).toHaveLength(1));

  const app = launchApp(phone, 'background', site.server.url);
  await phone.tray.tap(phone.tray.shown()[0].id);
  const { screen, see } = mount(app);
  phone.setAppState('active');

  await see('Event history');
  expect(
    await screen.findByLabelText(
      `Member: ${site.member.displayName}`,
      {},
      PATIENCE,
    ),
  ).toBeTruthy();
});
