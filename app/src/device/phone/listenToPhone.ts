import { AppRegistry, AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import BackgroundGeolocation, {
  type GeofenceEvent,
  type HeadlessEvent,
} from 'react-native-background-geolocation';
import { resumeAlertService, runAlertService } from './lifecycle/alertService';
import { listenForReconnects } from './lifecycle/connectivity';
import { resumePeriodicWake, runPeriodicWake } from './lifecycle/periodicWake';
import { headless, wakes } from './lifecycle/wakes';
import { prepareLibrary } from './location/library';
import { reportGeofenceEvent } from './location/regions';
import { collectLaunchTap, listenForTaps } from './notifications/taps';
import { logFailure } from './relay';

async function onHeadlessEvent({ name, params }: HeadlessEvent) {
  // An event can be overtaken by the user opening the app.
  headless.current = AppState.currentState !== 'active';
  if (name === 'geofence') {
    await reportGeofenceEvent(params as GeofenceEvent);
  } else if (name === 'boot') {
    await wakes.deliver('boot');
  } else if (name === 'providerchange') {
    await wakes.deliver('access');
  } else if (name === 'connectivitychange' && params.connected) {
    await wakes.deliver('online');
  }
}

/** Android's JavaScript outlives its screen, so this is due each time that one appears. */
async function attachToScreen() {
  headless.current = false;
  resumeAlertService();
  await Promise.all([
    prepareLibrary({ reattach: true }),
    resumePeriodicWake(),
    collectLaunchTap(),
  ]).catch(logFailure);
}

/** Routes every call from the OS to the adapters. It must run as the bundle loads. */
export function listenToPhone(): void {
  BackgroundGeolocation.onGeofence(reportGeofenceEvent);
  BackgroundGeolocation.onProviderChange(() => wakes.deliver('access'));
  listenForReconnects(() => wakes.deliver('online'));
  listenForTaps();

  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void attachToScreen();
      void wakes.deliver('foreground');
    }
  });

  if (Platform.OS === 'android') {
    BackgroundGeolocation.registerHeadlessTask(onHeadlessEvent);
    BackgroundFetch.registerHeadlessTask(runPeriodicWake);
    AppRegistry.registerHeadlessTask('AlertService', () => runAlertService);
  }

  // iOS holds back the event that relaunched the app until the library is ready.
  if (Platform.OS === 'ios' || AppState.currentState === 'active') {
    void attachToScreen();
  }
}
