import { setImmediate, setTimeout } from 'node:timers/promises';
import type { Device } from '../src/device/types';
import type { Runtime } from '../src/runtime/startRuntime';
import type { createPhone } from './fakePhone';

type Phone = ReturnType<typeof createPhone>;
type AppState = 'active' | 'background';

/** Lets everything that needs no timer and no network run to its end. */
export const settle = () => setImmediate();

/** Repeats an assertion until it holds; for work that crosses the network. */
export async function eventually(assertion: () => unknown) {
  for (let tries = 1; ; tries++) {
    try {
      return await assertion();
    } catch (error) {
      if (tries === 1000) {
        throw error;
      }
      await setTimeout(20);
    }
  }
}

/** A new process with the adapters alone. */
export function launchAdapters(phone: Phone, state: AppState = 'active') {
  phone.launch(state);
  const { phoneDevice } = require('../src/device/phone');
  require('../src/device/phone/listenToPhone').listenToPhone();
  return phoneDevice as Device & { regions: NonNullable<Device['regions']> };
}

/** A new process that starts from index.js and talks to the given server until it is killed. */
export function launchApp(phone: Phone, state: AppState, serverUrl: string) {
  const isAlive = phone.launch(state);
  const send = require('axios').getAdapter('fetch');
  const whileAlive = () => (isAlive() ? undefined : new Promise(() => {}));
  require('../src/device/phone').phoneDevice.network = {
    serverUrl,
    async transport(request) {
      await whileAlive();
      return send(request).finally(whileAlive);
    },
  };

  const { AppRegistry } = require('react-native');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  const start = jest.spyOn(
    require('../src/runtime/startRuntime'),
    'startRuntime',
  );
  require('../index');

  const [[, provideRoot]] = register.mock.calls;
  return {
    runtime: start.mock.results[0].value as Runtime,
    Root: provideRoot(),
  };
}

export function deferred() {
  let resolve!: () => void;
  const promise = new Promise<void>(done => (resolve = done));
  return { promise, resolve };
}
