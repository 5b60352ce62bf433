import {
  checkMultiple,
  checkNotifications,
  PERMISSIONS,
  type PermissionStatus as Answer,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type { PermissionName, PermissionStatus } from '../../types';
import type { PlatformPermissions } from './types';

const {
  ACCESS_COARSE_LOCATION: COARSE,
  ACCESS_FINE_LOCATION: FINE,
  ACCESS_BACKGROUND_LOCATION: BACKGROUND,
} = PERMISSIONS.ANDROID;

/** Android tells that it will not ask again only in answer to a request. */
const lastAnswers = new Map<PermissionName, Answer>();

function statusOf(name: PermissionName, isHeld: boolean): PermissionStatus {
  if (isHeld) {
    lastAnswers.delete(name);
    return 'granted';
  }
  return lastAnswers.get(name) === 'blocked' ? 'blocked' : 'denied';
}

export const androidPermissions: PlatformPermissions = {
  async readLocation() {
    const held = await checkMultiple([COARSE, FINE, BACKGROUND]);
    const anyLocation = held[COARSE] === 'granted' || held[FINE] === 'granted';
    return {
      anyLocation,
      precise: statusOf('precise', held[FINE] === 'granted'),
      // Before Android 10 it is `unavailable`, and comes with the others.
      background: statusOf(
        'background',
        anyLocation && held[BACKGROUND] !== 'denied',
      ),
    };
  },

  async readNotifications() {
    const { status } = await checkNotifications();
    return statusOf('notifications', status === 'granted');
  },

  request: {
    // Android 12 ignores a request for precise location without approximate.
    precise: async () =>
      lastAnswers.set('precise', (await requestMultiple([COARSE, FINE]))[FINE]),
    background: async () =>
      lastAnswers.set('background', await request(BACKGROUND)),
    notifications: async () =>
      lastAnswers.set('notifications', (await requestNotifications()).status),
  },
};
