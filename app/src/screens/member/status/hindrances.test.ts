import { hindrancesOf } from './hindrances';

const FULL = {
  precise: 'granted',
  background: 'granted',
  notifications: 'granted',
  anyLocation: true,
  locationOn: true,
  batteryRestricted: false,
};

test.each([
  ['nothing when all is allowed', {}, 'full', []],
  [
    'the location switch',
    { locationOn: false },
    'none',
    ['locationOff: settings'],
  ],
  [
    'one cause, not three, when location was never allowed',
    { anyLocation: false, precise: 'denied', background: 'denied' },
    'none',
    ['noLocation: ask'],
  ],
  [
    'precision, though Always is held',
    { precise: 'blocked' },
    'limited',
    ['approximate: settings'],
  ],
  [
    'a permission that can still be asked for',
    { background: 'denied' },
    'limited',
    ['noBackground: ask'],
  ],
  ['regions that the OS refused', {}, 'limited', ['notRegistered: null']],
  [
    'battery saving before notifications',
    { notifications: 'blocked', batteryRestricted: true },
    'full',
    ['battery: battery', 'noNotifications: settings'],
  ],
])('Member status names %s', (_name, access, status, expected) => {
  const found = hindrancesOf({ ...FULL, ...access }, status);
  expect(found.map(({ cause, remedy }) => `${cause}: ${remedy}`)).toEqual(
    expected,
  );
});
