import { createClient } from '../api/client';
import { failureOf, isFinal } from '../api/failure';
import type { Transport } from '../api/transport';
import { signOutSettled } from '../store/slices/sessionSlice';
import { coalesced } from './coalesced';
import type { Services } from './services';

/**
 * Tells the server of a sign-out, then drops the tokens. Until that has happened the
 * server counts the member as inside, so each wake tries again.
 */
export function createServerSignOut(
  { device: { secrets }, store }: Services,
  send: Transport,
) {
  const owedSignIn = () => store.getState().session.unsettledSignInId;

  async function settle() {
    await secrets.clear();
    store.dispatch(signOutSettled());
    await store.save();
  }

  const api = createClient({
    send,
    secrets,
    currentSignIn: owedSignIn,
    onSignInEnded: settle,
  });

  return coalesced(async () => {
    const signInId = owedSignIn();
    if (!signInId) {
      return;
    }
    const isOver = await api
      .request({ method: 'POST', url: '/auth/logout' })
      .then(
        () => true,
        error => isFinal(failureOf(error)),
      );
    if (isOver && owedSignIn() === signInId) {
      await settle().catch(() => undefined);
    }
  });
}
