import type { Regions } from '../device/types';
import type { Services } from '../runtime/services';
import { monitoringChanged } from '../store/slices/monitoringSlice';
import { phoneChanged } from '../store/slices/phoneSlice';
import type { Detector } from './detector';
import { allowedStatus } from './registration';
import { CALLBACK_FIX_AGE_MS, mapTracks, unknownTrack } from './tracks';

/**
 * Makes every fence unknown after a time in which the OS was not watching, so that a move
 * made during that time is recorded as an initial state and not as a crossing just now.
 */
export async function noticeGaps(
  { device, store }: Services,
  regions: Regions,
  detector: Detector,
  cameToForeground: boolean,
) {
  const [access, boot, registered] = await Promise.all([
    device.permissions.read(),
    device.lifecycle.boot(),
    regions.list(),
  ]);
  const { status, bootId } = store.getState().monitoring;
  const allowed = allowedStatus(access);

  const wasUnwatched =
    status === 'none' ||
    allowed === 'none' ||
    (status === 'full'
      ? registered.length === 0 && boot.id === bootId
      : allowed === 'full' || cameToForeground);

  if (wasUnwatched) {
    detector.change((detection, now) =>
      mapTracks(detection, track => unknownTrack(track.reported, now)),
    );
  } else if (boot.id !== bootId) {
    detector.change((detection, now) => {
      const registeredAt = now - boot.ageMs;
      const since = registeredAt - CALLBACK_FIX_AGE_MS;
      return mapTracks(detection, track => ({
        ...track,
        unknown: { since, registeredAt },
      }));
    });
  }
  store.dispatch(phoneChanged({ access }));
  store.dispatch(monitoringChanged({ bootId: boot.id, status: allowed }));
}
