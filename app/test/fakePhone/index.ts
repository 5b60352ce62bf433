import { randomBytes } from 'node:crypto';
import { Platform } from 'react-native';
import { fakeBackgroundFetch, fakePhoneSupport } from './background';
import { fakeGeolocation } from './geolocation';
import { fakeNotifee } from './notifee';
import { fakePermissions } from './permissions';
import { fakeKeychain, fakeStorage } from './stores';

export const os = Platform.OS;
const ALL_GRANTS = ['approximate', 'precise', 'always', 'notifications'];

/** The native side of a phone. Every library's own JavaScript runs on top of it. */
export function createPhone(grants: string[] = ALL_GRANTS) {
  const endOfTask = new Map<number, () => void>();
  let process: { native: typeof import('react-native') } | undefined;
  let hasActivity = false;

  const phone = {
    os,
    apiLevel: 35,
    appState: 'background',
    bootCount: 1,
    bootTimeS: Math.floor(Date.now() / 1000) - 3600,
    held: Object.fromEntries(grants.map(grant => [grant, true])),
    willGrant: ALL_GRANTS,
    locationOn: true,
    position: { latitude: 51.6, longitude: -0.12 },
    prompts: [] as string[],
    settingsOpened: [] as string[],
    /** Every native call, as `Module.method`. */
    calls: [] as { name: string; args: unknown[] }[],

    isHeadless: () => os === 'android' && !hasActivity,
    emit: (name: string, body: unknown) =>
      process?.native.DeviceEventEmitter.emit(name, body),
    /** Resolves when JavaScript tells Android that the task is over. */
    runHeadlessTask: (name: string, data: unknown) =>
      new Promise<void>(resolve => {
        const id = endOfTask.size;
        endOfTask.set(id, resolve);
        process?.native.AppRegistry.startHeadlessTask(id, name, data);
      }),
  };
  const parts = {
    geolocation: fakeGeolocation(phone),
    tray: fakeNotifee(phone),
    storage: fakeStorage(),
    keychain: fakeKeychain(),
    job: fakeBackgroundFetch(phone),
    service: fakePhoneSupport(phone),
  };

  const modules = {
    RNBackgroundGeolocation: parts.geolocation.module,
    NotifeeApiModule: parts.tray.module,
    RNAsyncStorage: parts.storage.module,
    RNKeychainManager: parts.keychain.module,
    RNBackgroundFetch: parts.job.module,
    RNPermissions: fakePermissions(phone),
    RNCNetInfo: {
      configure() {},
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    },
    RNMapsAirModule: {},
    RNGetRandomValues: {
      getRandomBase64: length => randomBytes(length).toString('base64'),
    },
    AppState: {
      getConstants: () => ({ initialAppState: phone.appState }),
      getCurrentAppState() {},
    },
    ...(os === 'android'
      ? {
          PhoneSupport: parts.service.module,
          HeadlessJsTaskSupport: {
            notifyTaskFinished: id => endOfTask.get(id)?.(),
          },
        }
      : {
          SettingsManager: {
            getConstants: () => ({ settings: { bootTime: phone.bootTimeS } }),
          },
        }),
  };

  /** Records calls, and leaves those of a killed process unanswered. */
  function connect(moduleName: string, module: object, caller: unknown) {
    const methods = { addListener() {}, removeListeners() {}, ...module };
    return Object.fromEntries(
      Object.entries(methods).map(([name, method]) => [
        name,
        typeof method !== 'function'
          ? method
          : (...args) => {
              if (process !== caller) {
                return new Promise(() => {});
              }
              phone.calls.push({ name: `${moduleName}.${name}`, args });
              return module[name]?.(...args);
            },
      ]),
    );
  }

  function setAppState(state: string) {
    phone.appState = state;
    hasActivity ||= state === 'active';
    phone.emit('appStateDidChange', { app_state: state });
  }

  function closeActivity() {
    setAppState('background');
    hasActivity = false;
    parts.geolocation.hasListeners &&= os === 'ios';
  }

  function kill() {
    closeActivity();
    process = undefined;
    parts.geolocation.hasListeners = false;
    parts.service.tasks = 0;
  }

  /** Starts a new process with nothing loaded, and gives a test of whether it still lives. */
  function launch(state: 'active' | 'background') {
    kill();
    setAppState(state);
    jest.resetModules();
    const started = (process = { native: require('react-native') });
    const { NativeModules } = started.native;
    for (const [name, module] of Object.entries(modules)) {
      NativeModules[name] = connect(name, module, started);
    }
    NativeModules.PlatformConstants = {
      getConstants: () => ({ Version: phone.apiLevel, isTesting: true }),
    };
    return () => process === started;
  }

  const called = (name: string) =>
    phone.calls
      .filter(call => call.name.endsWith(`.${name}`))
      .map(call => call.args);

  return Object.assign(phone, parts, {
    called,
    closeActivity,
    kill,
    launch,
    setAppState,
    modules,
  });
}
