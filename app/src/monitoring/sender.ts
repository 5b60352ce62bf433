import { EVENT_OUTCOMES, type EventReceipt } from '@geofence/contract';
import { failureOf, isFinal, type ApiFailure } from '../api/failure';
import type { Unsubscribe } from '../device/types';
import { coalesced } from '../runtime/coalesced';
import type { Services } from '../runtime/services';
import { selectOldestQueued } from '../store/selectors';
import { eventRefused } from '../store/slices/deliverySlice';
import {
  attemptFailed,
  eventAnswered,
  type QueuedEvent,
} from '../store/slices/queueSlice';
import { backoffMs, waitMs } from './backoff';

export type Sender = ReturnType<typeof createSender>;

/** Works through the signed-in user's queue, oldest first. */
export function createSender({ api, device: { clock }, store }: Services) {
  let isUrgent = false;
  let cancelTimer: Unsubscribe | undefined;

  const oldest = () => selectOldestQueued(store.getState());
  const timeLeftMs = () =>
    waitMs(store.getState().delivery.retryAt, clock.now());

  const post = ({ payload }: QueuedEvent): Promise<ApiFailure | null> =>
    api
      .request<EventReceipt>({
        method: 'POST',
        url: '/events',
        data: () => ({
          ...payload,
          sentAt: new Date(clock.now()).toISOString(),
        }),
        isReply: ({ id, outcome }) =>
          id === payload.id && EVENT_OUTCOMES.some(known => known === outcome),
      })
      .then(() => null, failureOf);

  async function drain() {
    for (let next = oldest(); next; next = oldest()) {
      const { pageKey, event } = next;
      await store.save();
      if (oldest()?.event !== event) {
        continue;
      }
      const failure = await post(event);
      if (failure && !isFinal(failure)) {
        const retryAt = clock.now() + backoffMs(event.attempts);
        store.dispatch(attemptFailed({ pageKey, retryAt }));
        break;
      }
      store.dispatch(eventAnswered(pageKey));
      if (failure) {
        store.dispatch(eventRefused(failure.message));
      }
    }
    await store.save();
  }

  const sendIfDue = coalesced(async () => {
    const isDue = isUrgent || timeLeftMs() === 0;
    isUrgent = false;
    if (isDue) {
      // Storage that cannot be written shows in the phone's state; the events wait in memory.
      await drain().catch(() => undefined);
    }
    cancelTimer?.();
    if (oldest()) {
      cancelTimer = clock.after(
        timeLeftMs() || backoffMs(0),
        () => void sendIfDue(),
      );
    }
  });

  return {
    sendIfDue,
    sendNow() {
      isUrgent = true;
      return sendIfDue();
    },
  };
}
