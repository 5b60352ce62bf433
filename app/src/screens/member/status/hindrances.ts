import type { PermissionState } from '@geofence/contract';
import type { Access, PermissionName } from '../../../device/types';

/** `ask` goes through Permission setup, since each prompt must follow its explanation. */
type Remedy = 'ask' | 'settings' | 'battery' | null;

/** What keeps monitoring from its best, most serious first, each with the way to mend it. */
export function hindrancesOf(access: Access, status: PermissionState) {
  const lacks = (name: PermissionName) => access[name] !== 'granted';
  const grant = (name: PermissionName): Remedy =>
    access[name] === 'denied' ? 'ask' : 'settings';
  const { locationOn, anyLocation, batteryRestricted } = access;

  const candidates = [
    ['locationOff', 'error', !locationOn, 'settings'],
    ['noLocation', 'error', !anyLocation, grant('precise')],
    [
      'approximate',
      'warning',
      anyLocation && lacks('precise'),
      grant('precise'),
    ],
    [
      'noBackground',
      'warning',
      anyLocation && lacks('background'),
      grant('background'),
    ],
    [
      'notRegistered',
      'warning',
      status === 'limited' && !lacks('precise') && !lacks('background'),
      null,
    ],
    ['battery', 'info', batteryRestricted, 'battery'],
    ['noNotifications', 'info', lacks('notifications'), grant('notifications')],
  ] as const;
  return candidates
    .filter(([, , applies]) => applies)
    .map(([cause, tone, , remedy]) => ({ cause, tone, remedy }));
}
