import notifee, { AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Notice, Notifications } from '../../types';
import { logFailure } from '../relay';
import { onOpen, tapData } from './taps';

/** Android silently drops new notifications once an app has 50 on show, or 25 on some phones. */
const MAX_ON_SHOW = 20;

/** Notifee reads the text as HTML on Android. */
const escapeHtml = (text: string) =>
  text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);

async function makeRoom() {
  const oldest = (await notifee.getDisplayedNotifications())
    .filter(({ notification }) => notification.data)
    .sort((a, b) => Number(b.date) - Number(a.date))
    .slice(MAX_ON_SHOW - 1)
    .flatMap(({ id }) => id ?? []);
  for (const id of oldest) {
    await notifee.cancelDisplayedNotification(id);
  }
}

async function showOnAndroid({ id, title, body, target }: Notice) {
  const channelId = await notifee.createChannel({
    id: 'crossings',
    name: 'Entries and exits',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await makeRoom();
  await notifee.displayNotification({
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data: tapData(target),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      // Android 7 has no channels.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      // Without an action, a tap does not open the app.
      pressAction: { id: 'default', launchActivity: 'default' },
    },
  });
}

async function showOnIos({ id, title, body, target }: Notice) {
  await notifee
    .displayNotification({
      id,
      title,
      body,
      data: tapData(target),
      ios: { sound: 'default' },
    })
    // iOS refuses when notifications are denied, which must not hold up the caller.
    .catch(logFailure);
}

export const notifications: Notifications = {
  show: Platform.OS === 'android' ? showOnAndroid : showOnIos,
  onOpen,
  clear: () => notifee.cancelDisplayedNotifications(),
};
