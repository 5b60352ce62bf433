import { configureStore, type Reducer } from '@reduxjs/toolkit';
import {
  persistReducer,
  persistStore,
  type PersistConfig,
  type Persistor,
} from 'redux-persist';
import type { ApiClient } from '../api/client';
import { serverCache } from '../api/serverCache';
import type { Storage } from '../device/types';
import { coalesced } from '../runtime/coalesced';
import { createRowStorage } from './rowStorage';
import { alertsSlice } from './slices/alertsSlice';
import { deliverySlice } from './slices/deliverySlice';
import { monitoringSlice } from './slices/monitoringSlice';
import { phoneChanged, phoneSlice } from './slices/phoneSlice';
import { queueSlice } from './slices/queueSlice';
import { sessionSlice } from './slices/sessionSlice';

/** Raise it with a migration whenever a stored slice changes shape. */
const FORMAT_VERSION = 1;

export function createStore(storage: Storage, api: ApiClient) {
  const rows = createRowStorage(storage);

  function persisted<State>(slice: { name: string; reducer: Reducer<State> }) {
    const config: PersistConfig<State> & { deserialize: boolean } = {
      key: slice.name,
      keyPrefix: '',
      version: FORMAT_VERSION,
      storage: rows.engine,
      serialize: false,
      deserialize: false,
      // After its timeout redux-persist would start empty and overwrite what is stored.
      timeout: 0,
    };
    return persistReducer(config, slice.reducer) as Reducer<State>;
  }

  const reducer = {
    session: persisted(sessionSlice),
    monitoring: persisted(monitoringSlice),
    queue: persisted(queueSlice),
    delivery: persisted(deliverySlice),
    alerts: persisted(alertsSlice),
    phone: phoneSlice.reducer,
    serverCache: serverCache.reducer,
  };
  const store = configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: api },
        // Both checks walk the whole queue at every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverCache.middleware),
  });

  let persistor: Persistor | undefined;

  /** Reads what is stored, once. After a failure, the next call tries again. */
  const open = coalesced(async () => {
    if (persistor) {
      return;
    }
    try {
      await rows.load().catch(rows.load);
    } catch (error) {
      store.dispatch(phoneChanged({ storage: 'unreadable' }));
      throw error;
    }
    await new Promise<void>(resolve => {
      persistor = persistStore(store, null, resolve);
    });
    store.dispatch(phoneChanged({ storage: 'ready' }));
  });

  /** Resolves once the state as it was at the call is on disk. */
  const save = coalesced(async () => {
    if (!persistor) {
      throw new Error('Storage has not been read');
    }
    try {
      // Staging is synchronous, so the commit sees every slice at the same moment.
      await Promise.all([persistor.flush(), rows.commit()]);
    } catch (error) {
      store.dispatch(phoneChanged({ storage: 'unwritable' }));
      throw error;
    }
    store.dispatch(phoneChanged({ storage: 'ready' }));
  });

  return { ...store, open, save };
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore['getState']>;
