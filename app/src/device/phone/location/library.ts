import { Platform } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import { headless } from '../lifecycle/wakes';
import { readLocationAccess } from '../permissions/permissions';
import { libraryConfig } from './config';

let applied: { held: string; done: Promise<unknown> } | null = null;

async function configure(held: 'Always' | 'WhenInUse') {
  if (applied?.held !== held) {
    // `ready` attaches the listeners and resumes monitoring. A headless process needs neither.
    const config = libraryConfig(held);
    const done = headless.current
      ? BackgroundGeolocation.setConfig(config)
      : BackgroundGeolocation.ready(config);
    applied = { held, done };
  }
  await applied.done.catch(error => {
    applied = null;
    throw error;
  });
}

export async function stopLibrary(): Promise<void> {
  await BackgroundGeolocation.stop();
  await BackgroundGeolocation.removeGeofences();
}

/** What the OS would let the library do now without a prompt. */
export async function readAbilities() {
  const [{ precise, background, locationOn }, { enabled }] = await Promise.all([
    readLocationAccess(),
    BackgroundGeolocation.getState(),
  ]);
  // While location is switched off, iOS reports every permission as refused.
  const holdsAlways =
    Platform.OS === 'ios' && !locationOn
      ? enabled
      : precise === 'granted' && background === 'granted';
  const holdsPrecise = holdsAlways || precise === 'granted';

  return {
    holdsAlways,
    holdsPrecise,
    canLocate: holdsPrecise && locationOn,
    canMonitor: holdsAlways && locationOn,
    isRunning: enabled,
  };
}

/**
 * Brings the library into line with the permissions held. Without precise location, as on an
 * admin's phone, it is left alone. Android drops the listeners with each activity: `reattach`.
 */
export async function prepareLibrary({ reattach = false } = {}) {
  if (reattach && Platform.OS === 'android') {
    applied = null;
  }
  const abilities = await readAbilities();
  if (abilities.isRunning && !abilities.holdsAlways) {
    await stopLibrary();
  }
  if (abilities.holdsPrecise) {
    await configure(abilities.holdsAlways ? 'Always' : 'WhenInUse');
  }
  return abilities;
}
