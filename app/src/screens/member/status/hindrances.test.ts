import { FULL_ACCESS } from '../../../simulator/phone/phoneState';
import { hindrancesOf } from './hindrances';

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
  const found = hindrancesOf({ ...FULL_ACCESS, ...access }, status);
  expect(found.map(({ cause, remedy }) => `${cause}: ${remedy}`)).toEqual(
    expected,
  );
});
