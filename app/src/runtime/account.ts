import type { SignInReply } from '@geofence/contract';
import { hasTokens, storeTokens } from '../api/client';
import { serverCache } from '../api/serverCache';
import type { Transport } from '../api/transport';
import { allowedStatus } from '../monitoring/registration';
import type { Sender } from '../monitoring/sender';
import { selectQueuedCount } from '../store/selectors';
import { phoneChanged } from '../store/slices/phoneSlice';
import {
  signedIn,
  signedOut,
  signOutSettled,
  type EndReason,
} from '../store/slices/sessionSlice';
import type { Services } from './services';

interface AccountParts {
  send: Transport;
  sender: Sender;
  serverSignOut(): Promise<void>;
  stopMonitoring(): Promise<void>;
  /** Starts or stops background work to suit whoever is now signed in. */
  onChange(): Promise<void>;
}

export function createAccount(
  { device, store }: Services,
  { send, sender, serverSignOut, stopMonitoring, onChange }: AccountParts,
) {
  async function end(reason: EndReason) {
    const unsentCount = selectQueuedCount(store.getState());
    store.dispatch(signedOut({ reason, unsentCount }));
    store.dispatch(serverCache.util.resetApiState());
    await Promise.allSettled([
      store.save(),
      reason === 'chosen' ? undefined : device.secrets.clear(),
      device.notifications.clear(),
      onChange(),
    ]);
  }

  return {
    end,

    requestCode: (phone: string) =>
      send({ method: 'POST', url: '/auth/code', data: { phone } }),

    async signIn(phone: string, code: string) {
      await store.open();
      // The last chance, since the new tokens take the place of the old.
      await serverSignOut();
      // Were the last user still on disk, a restart would send their events with the new tokens.
      await store.save();
      const reply = await send<SignInReply>({
        method: 'POST',
        url: '/auth/verify',
        data: { phone, code },
        isReply: hasTokens,
      });
      const access = await device.permissions.read();
      store.dispatch(signOutSettled());
      await storeTokens(device.secrets, reply);
      store.dispatch(phoneChanged({ access }));
      store.dispatch(
        signedIn({
          user: reply.user,
          signInId: device.newId(),
          setupDone:
            allowedStatus(access) === 'full' &&
            access.notifications === 'granted',
        }),
      );
      await store.save().finally(() => void onChange());
    },

    async signOut() {
      store.dispatch(phoneChanged({ signingOut: true }));
      await Promise.allSettled([stopMonitoring(), sender.sendNow()]);
      store.dispatch(phoneChanged({ signingOut: false }));
      if (store.getState().session.user) {
        await end('chosen');
      }
    },
  };
}
