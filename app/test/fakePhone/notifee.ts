const EVENT = 'app.notifee.notification-event';
const PRESS = 1;
const ANDROID_LIMIT = 25;

/** NotifeeApiModule and the notification tray. */
export function fakeNotifee(phone) {
  const shown = new Map();
  let launchTap = null;
  let postCount = 0;

  const module = {
    ANDROID_API_LEVEL: 35,
    createChannel: async () => undefined,
    async displayNotification(notification) {
      if (phone.os === 'ios' && !phone.held.notifications) {
        throw new Error('Notifications are not allowed for this application');
      }
      if (phone.os === 'ios' || shown.size < ANDROID_LIMIT) {
        const { id } = notification;
        shown.set(id, { id, notification, date: String(++postCount) });
      }
    },
    getDisplayedNotifications: async () => [...shown.values()],
    cancelAllNotificationsWithIds: async ids =>
      ids.forEach(id => shown.delete(id)),
    cancelDisplayedNotifications: async () => shown.clear(),
    getInitialNotification: async () => launchTap,
    isBatteryOptimizationEnabled: async () => true,
    openBatteryOptimizationSettings: async () =>
      phone.settingsOpened.push('battery'),
  };

  return {
    module,
    shown: () => [...shown.values()].map(({ notification }) => notification),

    /** Android reports a tap as an event, unless that is lost, and keeps it in the activity's intent. */
    async tap(id: string, { losesEvent = false } = {}) {
      const detail = { notification: shown.get(id).notification };
      shown.delete(id);
      launchTap = detail;
      if (phone.os === 'ios' || phone.appState === 'active') {
        phone.emit(EVENT, { type: PRESS, detail });
      } else if (!losesEvent) {
        await phone.runHeadlessTask(EVENT, { type: PRESS, detail });
      }
    },
  };
}
