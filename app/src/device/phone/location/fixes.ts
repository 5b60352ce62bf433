import BackgroundGeolocation, {
  type Location,
} from 'react-native-background-geolocation';
import type { Fix } from '../../types';
import { prepareLibrary } from './library';

/** A receiver that is already running measures once a second. */
const MEASURING_INTERVAL_MS = 1000;
/** The OS may answer from its cache before it has measured anything. */
const MAX_REQUESTS = 3;
/** The library waits for a fix this good. Any fix is evidence, so none is waited out. */
const ANY_ACCURACY_M = 100_000;

export function toFix(location: Location | null | undefined): Fix | null {
  if (!location?.coords) {
    return null;
  }
  const { latitude, longitude, accuracy } = location.coords;
  // `timestamp` may be satellite time. `recorded_at` is the phone's, and `age` is in seconds.
  const takenAt = Math.round(
    new Date(location.recorded_at).getTime() - location.age * 1000,
  );
  // iOS marks an invalid position with a negative accuracy, and Android an unknown one with zero.
  return accuracy > 0 && Number.isFinite(latitude + longitude + takenAt)
    ? { latitude, longitude, accuracyM: accuracy, takenAt }
    : null;
}

function measure(timeoutMs: number): Promise<Fix | null> {
  return BackgroundGeolocation.getCurrentPosition({
    samples: 1,
    maximumAge: 0,
    desiredAccuracy: ANY_ACCURACY_M,
    timeout: Math.ceil(timeoutMs / 1000),
    persist: false,
  }).then(toFix, () => null);
}

export async function requestFix(timeoutMs: number): Promise<Fix | null> {
  const askedAt = Date.now();
  if (!(await prepareLibrary()).canLocate) {
    return null;
  }
  for (let request = 0; request < MAX_REQUESTS; request++) {
    const leftMs = askedAt + timeoutMs - Date.now();
    const fix = leftMs > 0 ? await measure(leftMs) : null;
    if (!fix || fix.takenAt >= askedAt - MEASURING_INTERVAL_MS) {
      return fix;
    }
  }
  return null;
}
