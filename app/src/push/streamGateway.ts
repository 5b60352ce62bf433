import {
  MAX_POLL_WAIT_S,
  SECOND_MS,
  type AlertMessage,
  type Page,
  type PushMessage,
} from '@geofence/contract';
import type { Unsubscribe } from '../device/types';
import { coalesced } from '../runtime/coalesced';
import type { Services } from '../runtime/services';
import { alertsAcknowledged, alertsShown } from '../store/slices/alertsSlice';
import type { PushGateway } from './gateway';
import { alertNotice, summaryNotice } from './notices';

/** More alerts than this at once are a backlog, and become one notification. */
const MAX_SEPARATE_ALERTS = 3;

/** Delivers through the server's own message stream, as a long poll. */
export function createStreamGateway({ api, device, store }: Services) {
  const handlers = new Set<(message: PushMessage) => void>();
  let longPoll: AbortController | undefined;
  let cancelRetry: Unsubscribe | undefined;
  let isCatchingUp = false;
  let backlogCount = 0;

  const currentSignIn = () => store.getState().session.signInId;

  const fetchMessages = (wait: number, signal?: AbortSignal) =>
    api.request<Page<PushMessage>>({
      url: '/me/messages',
      params: { wait },
      waitMs: wait * SECOND_MS,
      signal,
      isReply: body => Array.isArray(body.items),
    });

  async function show(alerts: AlertMessage[]) {
    const signInId = currentSignIn();
    const isBacklog = backlogCount > 0 || alerts.length > MAX_SEPARATE_ALERTS;
    backlogCount += isBacklog ? alerts.length : 0;
    const notices = isBacklog
      ? [summaryNotice(backlogCount)]
      : alerts.map(alertNotice);
    // Without permission to notify, the alerts still show inside the app.
    await Promise.allSettled(
      notices.map(notice => device.notifications.show(notice)),
    );
    if (currentSignIn() === signInId) {
      store.dispatch(alertsShown(alerts));
    } else {
      await device.notifications.clear();
    }
  }

  async function deliver({ items, nextCursor }: Page<PushMessage>) {
    const { unacknowledgedIds } = store.getState().alerts;
    const unseen = items.filter(({ id }) => !unacknowledgedIds.includes(id));
    const alerts = unseen.filter(message => message.kind === 'alert');
    if (alerts.length > 0) {
      await show(alerts);
    }
    backlogCount = nextCursor ? backlogCount : 0;
    unseen.forEach(message => handlers.forEach(handler => handler(message)));
    if (items.length > 0) {
      const ids = items.map(({ id }) => id);
      // A full disk must not hold back the alerts behind these.
      await store.save().catch(() => undefined);
      await api.request({
        method: 'POST',
        url: '/me/messages/ack',
        data: { ids },
      });
      store.dispatch(alertsAcknowledged(ids));
    }
    if (!nextCursor && unacknowledgedIds.length > 0) {
      // The server holds none of these now, though the reply to their acknowledgement was lost.
      store.dispatch(alertsAcknowledged(unacknowledgedIds));
    }
  }

  const shouldListen = () =>
    Boolean(store.getState().session.user) &&
    device.lifecycle.isRunningFreely();

  const poll = coalesced(async (): Promise<void> => {
    const wait = isCatchingUp || !shouldListen() ? 0 : MAX_POLL_WAIT_S;
    const { signal } = (longPoll = new AbortController());
    isCatchingUp = false;
    cancelRetry?.();
    try {
      let page = await fetchMessages(wait, wait ? signal : undefined);
      await deliver(page);
      while (page.nextCursor) {
        page = await fetchMessages(0);
        await deliver(page);
      }
      if (shouldListen()) {
        void poll();
      }
    } catch {
      if (shouldListen()) {
        cancelRetry = device.clock.after(
          MAX_POLL_WAIT_S * SECOND_MS,
          () => void catchUp(),
        );
      }
    }
  });

  /** Fetches what is waiting now. A poll left open from before may be on a dead connection. */
  function catchUp() {
    isCatchingUp = true;
    longPoll?.abort();
    return poll();
  }

  const gateway: PushGateway = {
    async register() {
      await catchUp();
      return `stream:${currentSignIn()}`;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    onOpen: handler => device.notifications.onOpen(handler),
  };

  function stop() {
    backlogCount = 0;
    longPoll?.abort();
  }

  return { ...gateway, stop };
}
