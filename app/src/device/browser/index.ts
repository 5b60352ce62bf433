import { v7 as uuid } from 'uuid';
import { clock } from '../clock';
import type { Device } from '../types';
import { createLifecycle } from './lifecycle';
import { createTray } from './notifications';
import { permissions } from './permissions';
import { followOtherTabs, secrets, storage } from './storage';
import { transport } from './transport';

/** An ordinary browser tab: a whole console, but no geofences. */
export function createBrowserDevice() {
  const tray = createTray();
  followOtherTabs();
  const device: Device = {
    clock,
    lifecycle: createLifecycle(),
    network: { serverUrl: location.origin, transport },
    notifications: tray.notifications,
    permissions,
    regions: null,
    secrets,
    storage,
    newId: uuid,
  };
  return { device, tray };
}
