import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import { openSettings } from 'react-native-permissions';
import type { Permissions } from '../../types';
import { androidPermissions } from './android';
import { iosPermissions } from './ios';

const platform =
  Platform.OS === 'android' ? androidPermissions : iosPermissions;

export async function readLocationAccess() {
  const provider = await BackgroundGeolocation.getProviderState();
  const held = await platform.readLocation(provider);
  return { ...held, locationOn: provider.enabled };
}

export const permissions: Permissions = {
  async read() {
    const [location, notifications, batteryRestricted] = await Promise.all([
      readLocationAccess(),
      platform.readNotifications(),
      notifee.isBatteryOptimizationEnabled(),
    ]);
    return { ...location, notifications, batteryRestricted };
  },

  async request(name) {
    // Asked for alone, background location is ignored by Android and only provisional on iOS.
    if (name === 'background' && !(await readLocationAccess()).anyLocation) {
      await platform.request.precise();
      if (!(await readLocationAccess()).anyLocation) {
        return;
      }
    }
    await platform.request[name]();
  },

  openSettings: page =>
    page === 'battery'
      ? notifee.openBatteryOptimizationSettings()
      : openSettings('application'),
};
