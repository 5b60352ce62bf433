import { createClient, type ApiClient } from '../api/client';
import { createTransport } from '../api/transport';
import type { Device, PermissionName } from '../device/types';
import { createMonitor, type Trigger } from '../monitoring/monitor';
import { createSender } from '../monitoring/sender';
import type { PushGateway } from '../push/gateway';
import { createStreamGateway } from '../push/streamGateway';
import { phoneChanged } from '../store/slices/phoneSlice';
import { setupFinished } from '../store/slices/sessionSlice';
import { createStore, type AppStore } from '../store/store';
import { createAccount } from './account';
import { createServerSignOut } from './serverSignOut';
import { createUpkeep } from './upkeep';

/** The app without its screens. */
export interface Runtime {
  device: Device;
  store: AppStore;
  api: ApiClient;
  push: PushGateway;
  account: Omit<ReturnType<typeof createAccount>, 'end'>;
  /** Reads storage if need be, takes a fix, sends the queue and syncs. Never rejects. */
  refresh(): Promise<void>;
  /** Shows the OS's prompt, and resolves once `phone.access` holds the answer. */
  requestPermission(name: PermissionName): Promise<void>;
  finishSetup(): Promise<void>;
}

// Failures show in the store's state, and the next wake tries again.
const ignoreFailure = () => undefined;

export function startRuntime(device: Device): Runtime {
  const send = createTransport(device.network, online =>
    store.dispatch(phoneChanged({ online })),
  );
  const api: ApiClient = createClient({
    send,
    secrets: device.secrets,
    currentSignIn: () => store.getState().session.signInId,
    onSignInEnded: reason => account.end(reason),
  });
  const store = createStore(device.storage, api);
  store.dispatch(phoneChanged({ serverUrl: device.network.serverUrl }));

  const services = { api, device, store };
  const sender = createSender(services);
  const monitor =
    device.regions && createMonitor(services, device.regions, sender);
  const push = createStreamGateway(services);
  const serverSignOut = createServerSignOut(services, send);
  const upkeep = createUpkeep(services, {
    monitor,
    push,
    sender,
    serverSignOut,
  });
  const wake = (trigger: Trigger) => upkeep.run(trigger).catch(ignoreFailure);
  const account = createAccount(services, {
    send,
    sender,
    serverSignOut,
    stopMonitoring: async () => monitor?.stop(),
    onChange: () => wake('foreground'),
  });

  device.lifecycle.onWake(wake);
  device.regions?.onCallback(async callback => {
    await monitor
      ?.onCallback(callback)
      .then(upkeep.reportStatusChange)
      .catch(ignoreFailure);
  });
  push.onMessage(message => {
    if (message.kind === 'reload') {
      void wake('reload');
    }
  });

  void (device.lifecycle.isRunningFreely()
    ? wake('foreground')
    : store.open().catch(ignoreFailure));

  return {
    ...services,
    push,
    account,
    refresh: () => wake('refresh'),
    async requestPermission(name) {
      await device.permissions.request(name);
      store.dispatch(phoneChanged({ access: await device.permissions.read() }));
      void wake('access');
    },
    async finishSetup() {
      store.dispatch(setupFinished());
      await store.save().catch(ignoreFailure);
    },
  };
}
