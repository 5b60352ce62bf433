import BackgroundGeolocation, {
  type GeofenceEvent,
} from 'react-native-background-geolocation';
import type { RegionCallback, Regions } from '../../types';
import { createRelay } from '../relay';
import { requestFix, toFix } from './fixes';
import { prepareLibrary, readAbilities, stopLibrary } from './library';

const callbacks = createRelay<RegionCallback>();

export function reportGeofenceEvent(event: GeofenceEvent): Promise<void> {
  return callbacks.deliver({
    regionId: event.identifier,
    type: event.action === 'EXIT' ? 'exit' : 'enter',
    fix: toFix(event.location),
  });
}

export const regions: Regions = {
  async list() {
    // The library lists its database, whether or not the OS is watching.
    const { isRunning, canMonitor } = await readAbilities();
    if (!isRunning || !canMonitor) {
      return [];
    }
    const geofences = await BackgroundGeolocation.getGeofences();
    return geofences.map(({ identifier, latitude, longitude, radius }) => ({
      id: identifier,
      latitude,
      longitude,
      radiusM: radius,
    }));
  },

  async add(added) {
    const { isRunning, canMonitor } = await prepareLibrary();
    if (added.length === 0 || !canMonitor) {
      return;
    }
    if (!isRunning) {
      // Starting would revive whatever an interrupted stop left behind.
      await BackgroundGeolocation.removeGeofences();
    }
    await BackgroundGeolocation.addGeofences(
      added.map(({ id, latitude, longitude, radiusM }) => ({
        identifier: id,
        latitude,
        longitude,
        radius: radiusM,
        notifyOnEntry: true,
        notifyOnExit: true,
      })),
    );
    if (!isRunning) {
      await BackgroundGeolocation.startGeofences();
    }
  },

  async remove(ids) {
    // To the library, an empty list means all of them.
    if (ids.length > 0) {
      await BackgroundGeolocation.removeGeofences(ids);
    }
  },

  stop: stopLibrary,
  requestFix,
  onCallback: callbacks.setHandler,
};
