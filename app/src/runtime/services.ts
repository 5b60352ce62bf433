import type { ApiClient } from '../api/client';
import type { Device } from '../device/types';
import type { AppStore } from '../store/store';

/** What each part of the runtime is built from. */
export interface Services {
  device: Device;
  store: AppStore;
  api: ApiClient;
}
