import {
  type Config,
  DesiredAccuracy,
  LocationFilterPolicy,
  LogLevel,
  PersistMode,
} from 'react-native-background-geolocation';

/** The library prompts for whatever it is told to expect and does not hold. */
export function libraryConfig(held: 'Always' | 'WhenInUse'): Config {
  return {
    app: { stopOnTerminate: false, startOnBoot: true, enableHeadless: true },

    geolocation: {
      locationAuthorizationRequest: held,
      disableLocationAuthorizationAlert: true,
      showsBackgroundLocationIndicator: false,
      desiredAccuracy: DesiredAccuracy.High,
      // It would track continuously, in a foreground service.
      geofenceModeHighAccuracy: false,
      // A region is watched only while its centre is this near: four times the largest fence.
      geofenceProximityRadius: 20_000,
      // The library learns that the phone is inside from this, and needs that to report the exit.
      geofenceInitialTriggerEntry: true,
      // Detection weighs each fix itself, and a phone at rest repeats its position.
      filter: { policy: LocationFilterPolicy.PassThrough, useKalman: false },
      allowIdenticalLocations: true,
    },

    // No trail: nothing is stored, logged or uploaded, and motion is never asked for.
    persistence: {
      persistMode: PersistMode.None,
      maxRecordsToPersist: 0,
      disableProviderChangeRecord: true,
    },
    logger: { debug: false, logLevel: LogLevel.Off },
    http: { autoSync: false },
    activity: { disableMotionActivityUpdates: true },
  };
}
