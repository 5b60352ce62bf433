import type { ProviderChangeEvent } from 'react-native-background-geolocation';
import type { Access, PermissionName } from '../../types';

export interface PlatformPermissions {
  readLocation(
    provider: ProviderChangeEvent,
  ): Promise<Pick<Access, 'precise' | 'background' | 'anyLocation'>>;
  readNotifications(): Promise<Access['notifications']>;
  request: Record<PermissionName, () => Promise<unknown>>;
}
