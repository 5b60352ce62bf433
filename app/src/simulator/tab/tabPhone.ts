import { MINUTE_MS } from '@geofence/contract';
import { useSyncExternalStore } from 'react';
import { v7 as uuid } from 'uuid';
import { transport } from '../../device/browser/transport';
import { clock as realClock } from '../../device/clock';
import type { PermissionName } from '../../device/types';
import { newPhoneState, type PromptAnswer } from '../phone/phoneState';
import { SimulatedPhone } from '../phone/SimulatedPhone';
import type { SharedClock } from './sharedClock';

/** A short walk from the demo's first geofence. */
const START = { latitude: 38.9007, longitude: -77.0385 };
const WAKE_EVERY_MS = 15 * MINUTE_MS;

export interface Prompt {
  name: PermissionName;
  answer(answer: PromptAnswer): void;
}

/** The OS's own screens, which the shell draws. */
interface SystemScreens {
  showPrompt?(prompt: Prompt): void;
  showSettings?(): void;
}

export type TabPhone = ReturnType<typeof createTabPhone>;

/** A simulated phone that is kept in the browser's storage under its name. */
export function createTabPhone(name: string, sharedClock: SharedClock | null) {
  const key = `geofence/phone/${name}`;
  const stored = localStorage.getItem(key);
  const clock = sharedClock ?? realClock;
  const screens: SystemScreens = {};
  const phone = new SimulatedPhone({
    state: stored ? JSON.parse(stored) : newPhoneState(START),
    clock,
    serverUrl: location.origin,
    transport,
    newId: uuid,
    prompt: permission =>
      new Promise(answer => screens.showPrompt?.({ name: permission, answer })),
    openSettings: () => screens.showSettings?.(),
  });
  phone.subscribe(() => localStorage.setItem(key, JSON.stringify(phone.state)));

  const wakeLater = () =>
    clock.after(WAKE_EVERY_MS, () => {
      wakeLater();
      void phone.wake('periodic');
    });
  wakeLater();

  return { phone, screens, sharedClock };
}

export const usePhoneState = (phone: SimulatedPhone) =>
  useSyncExternalStore(phone.subscribe, () => phone.state);
