import type { PermissionState } from '@geofence/contract';
import type { Access, Regions } from '../device/types';
import { coalesced } from '../runtime/coalesced';
import type { Services } from '../runtime/services';
import { selectIsMember } from '../store/selectors';
import { monitoringChanged } from '../store/slices/monitoringSlice';
import { isSameCircle } from './assignments';
import type { Detector } from './detector';
import { chooseRegions } from './regionChoice';
import { mapTracks } from './tracks';

/** The best status that the phone's settings allow. */
export function allowedStatus(access: Access | null): PermissionState {
  if (!access?.anyLocation || !access.locationOn) {
    return 'none';
  }
  return access.precise === 'granted' && access.background === 'granted'
    ? 'full'
    : 'limited';
}

/** Brings the OS's regions in line with the chosen ones, and sets the status from the result. */
export function createRegistration(
  { store }: Services,
  regions: Regions,
  detector: Detector,
) {
  async function differences() {
    const registered = await regions.list();
    const chosen = chooseRegions(
      store.getState().monitoring,
      detector.position(),
      registered,
    );
    return {
      isEmpty: chosen.length === 0,
      surplus: registered.filter(
        old => !chosen.some(({ id }) => id === old.id),
      ),
      missing: chosen.filter(
        region =>
          !registered.some(
            old => old.id === region.id && isSameCircle(old, region),
          ),
      ),
    };
  }

  async function register() {
    const { isEmpty, surplus, missing } = await differences();
    if (surplus.length > 0) {
      await (isEmpty
        ? regions.stop()
        : regions.remove(surplus.map(({ id }) => id)));
    }
    if (missing.length === 0) {
      return true;
    }
    detector.change((detection, now) =>
      mapTracks(detection, (track, fence) =>
        track.unknown && missing.some(({ id }) => id === fence.id)
          ? { ...track, unknown: { ...track.unknown, registeredAt: now } }
          : track,
      ),
    );
    await regions.add(missing);
    return (await differences()).missing.length === 0;
  }

  return coalesced(async () => {
    const state = store.getState();
    const allowed = allowedStatus(state.phone.access);
    if (!selectIsMember(state)) {
      return regions.stop();
    }
    // Not stopped while location is off: the running library tells when it comes back on.
    if (allowed === 'none') {
      return;
    }
    const isRegistered = await register().catch(() => false);
    if (selectIsMember(store.getState())) {
      store.dispatch(
        monitoringChanged({ status: isRegistered ? allowed : 'limited' }),
      );
    }
  });
}
