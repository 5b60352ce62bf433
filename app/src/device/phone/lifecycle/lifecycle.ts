import { AppState, Settings } from 'react-native';
import type { Boot, Lifecycle } from '../../types';
import PhoneSupport from '../specs/NativePhoneSupport';
import { isKeptAlive, keepAlive } from './alertService';
import { setPeriodicWake } from './periodicWake';
import { wakes } from './wakes';

async function boot(): Promise<Boot> {
  if (PhoneSupport) {
    // Android starts the app when it restores the regions.
    return { id: String(PhoneSupport.bootCount()), ageMs: 0 };
  }
  // Saved by LaunchTasks.swift before JavaScript starts.
  const bootedAt = Number(Settings.get('bootTime') ?? 0) * 1000;
  return { id: String(bootedAt), ageMs: Math.max(0, Date.now() - bootedAt) };
}

export const lifecycle: Lifecycle = {
  onWake: wakes.setHandler,
  setPeriodicWake,
  keepAlive,
  isRunningFreely: () =>
    AppState.currentState !== 'background' || isKeptAlive(),
  boot,
};
