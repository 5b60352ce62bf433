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
  type EndReason,
} from '../store/slices/sessionSlice';
import type { Services } from './services';

interface AccountParts {
  send: Transport;
  sender: Sender;
  /** Starts or stops background work to suit whoever is now signed in. */
  onChange(): Promise<void>;
}

export function createAccount(
  { api, device, store }: Services,
  { send, sender, onChange }: AccountParts,
) {
  async function end(reason: EndReason) {
    const unsentCount = selectQueuedCount(store.getState());
    store.dispatch(signedOut({ reason, unsentCount }));
    store.dispatch(serverCache.util.resetApiState());
    await Promise.allSettled([
      store.save(),
      device.secrets.clear(),
      device.notifications.clear(),
      onChange(),
    ]);
  }

  /** Tries to send the queue, and tells how many events are left. */
  async function sendQueued() {
    await sender.sendNow();
    return selectQueuedCount(store.getState());
  }

  return {
    end,
    sendQueued,

    requestCode: (phone: string) =>
      send({ method: 'POST', url: '/auth/code', data: { phone } }),

    async signIn(phone: string, code: string) {
      await store.open();
      const reply = await send<SignInReply>({
        method: 'POST',
        url: '/auth/verify',
        data: { phone, code },
        isReply: hasTokens,
      });
      const access = await device.permissions.read();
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
      await sendQueued();
      // Offline, the sign-in still ends on this phone.
      await api
        .request({ method: 'POST', url: '/auth/logout' })
        .catch(() => undefined);
      if (store.getState().session.user) {
        await end('chosen');
      }
    },
  };
}
