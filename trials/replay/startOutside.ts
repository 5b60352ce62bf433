import type { User } from '@geofence/contract';
import type { Region } from '../../app/src/device/types';
import { startRuntime } from '../../app/src/runtime/startRuntime';
import { deviceOf } from '../../app/src/simulator/phone/deviceOf';
import type { SimulatedPhone } from '../../app/src/simulator/phone/SimulatedPhone';
import { monitoringChanged } from '../../app/src/store/slices/monitoringSlice';
import { signedIn } from '../../app/src/store/slices/sessionSlice';

const MEMBER: User = {
  id: 'member',
  authUid: 'member',
  phone: '+12025550100',
  displayName: 'Member',
  role: 'member',
  affiliationId: 'affiliation',
  managedAffiliationIds: [],
  active: true,
  deleted: false,
  permissionState: 'full',
  lastSeenAt: null,
};

/** Launches the app offline, signed in, and knowing that the member is outside the fence. */
export async function startOutside(phone: SimulatedPhone, fence: Region) {
  const { state } = phone;
  phone.onScreen = false;
  phone.update({
    online: false,
    periodicWake: true,
    secret: JSON.stringify({ accessToken: 'unused', refreshToken: 'unused' }),
    regions: [{ ...fence, inside: false }],
    access: {
      ...state.access,
      anyLocation: true,
      precise: 'granted',
      background: 'granted',
    },
  });
  const { store } = startRuntime(deviceOf(phone));
  await store.open();
  store.dispatch(
    signedIn({ user: MEMBER, signInId: 'replay', setupDone: true }),
  );
  store.dispatch(
    monitoringChanged({
      status: 'full',
      bootId: String(state.bootCount),
      fences: [{ ...fence, name: 'Site' }],
      tracks: { [fence.id]: { reported: null, unknown: null, held: null } },
      newestFixAt: phone.options.clock.now(),
    }),
  );
  return store;
}
