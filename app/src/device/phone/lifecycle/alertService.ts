import type { Lifecycle } from '../../types';
import PhoneSupport from '../specs/NativePhoneSupport';
import { wakes } from './wakes';

/** Undefined until the app has said what it wants. */
let wanted: Parameters<Lifecycle['keepAlive']>[0] | undefined;
let endTask: (() => void) | null = null;

export const isKeptAlive = () => endTask !== null;

/** Android refuses most starts from the background, so this is tried at every chance. */
export function resumeAlertService(): void {
  if (wanted && !isKeptAlive()) {
    PhoneSupport?.enableAlertService(wanted.title, wanted.body);
  }
}

export const keepAlive: Lifecycle['keepAlive'] = async notice => {
  wanted = notice;
  resumeAlertService();
  if (!notice) {
    PhoneSupport?.disableAlertService();
    endTask?.();
    endTask = null;
  }
};

/** The headless task of AlertService.kt, which runs for as long as one of these is pending. */
export async function runAlertService(): Promise<void> {
  if (wanted === null) {
    return;
  }
  await new Promise<void>(resolve => {
    endTask?.();
    endTask = resolve;
    void wakes.deliver('boot');
  });
}
