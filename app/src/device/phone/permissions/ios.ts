import { AccuracyAuthorization } from 'react-native-background-geolocation';
import {
  check,
  checkNotifications,
  PERMISSIONS,
  type PermissionStatus as Answer,
  request,
  requestNotifications,
} from 'react-native-permissions';
import type { PermissionStatus } from '../../types';
import type { PlatformPermissions } from './types';

const { LOCATION_WHEN_IN_USE, LOCATION_ALWAYS } = PERMISSIONS.IOS;

const statusOf = (answer: Answer): PermissionStatus =>
  answer === 'granted' || answer === 'denied' ? answer : 'blocked';

export const iosPermissions: PlatformPermissions = {
  async readLocation({ accuracyAuthorization }) {
    const whileInUse = statusOf(await check(LOCATION_WHEN_IN_USE));
    const anyLocation = whileInUse === 'granted';
    const isApproximate =
      anyLocation && accuracyAuthorization === AccuracyAuthorization.Reduced;
    return {
      anyLocation,
      // A prompt can grant precision for one session only. For good, it takes Settings.
      precise: isApproximate ? 'blocked' : whileInUse,
      background: statusOf(await check(LOCATION_ALWAYS)),
    };
  },

  readNotifications: async () => statusOf((await checkNotifications()).status),

  request: {
    precise: () => request(LOCATION_WHEN_IN_USE),
    background: () => request(LOCATION_ALWAYS),
    notifications: () => requestNotifications(['alert', 'sound']),
  },
};
