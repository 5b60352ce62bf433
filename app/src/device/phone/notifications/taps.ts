import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import type { AlertTarget, Notifications } from '../../types';

/** Android may report one tap both as an event and as the notification that launched the app. */
const reported = new Set<unknown>();
let handler: ((target: AlertTarget) => void) | null = null;
let waiting: AlertTarget | null = null;

/** The data that a notification carries for its tap. */
export function tapData(target: AlertTarget | undefined): Notification['data'] {
  return target ? { tapId: uuid(), target: JSON.stringify(target) } : {};
}

function reportTap(notification: Notification | undefined) {
  const { tapId, target } = notification?.data ?? {};
  if (typeof target === 'string' && !reported.has(tapId)) {
    reported.add(tapId);
    waiting = JSON.parse(target);
    handOver();
  }
}

function handOver() {
  if (handler && waiting) {
    const target = waiting;
    waiting = null;
    handler(target);
  }
}

async function onEvent({ type, detail }: Event) {
  if (type === EventType.PRESS) {
    reportTap(detail.notification);
  }
}

export function listenForTaps(): void {
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
}

/** iOS always sends an event. Android drops it if JavaScript is still starting. */
export async function collectLaunchTap(): Promise<void> {
  if (Platform.OS === 'android') {
    reportTap((await notifee.getInitialNotification())?.notification);
  }
}

export const onOpen: Notifications['onOpen'] = newHandler => {
  handler = newHandler;
  handOver();
  return () => {
    if (handler === newHandler) {
      handler = null;
    }
  };
};
