import { showToast } from '../../components/common/toast';
import { i18n } from '../../i18n';
import type { Permissions } from '../types';

const STATUSES = {
  granted: 'granted',
  default: 'denied',
  denied: 'blocked',
} as const;

// Safari on iPhones has no Notification outside installed web apps.
export const notificationStatus = () =>
  STATUSES[globalThis.Notification?.permission ?? 'denied'];

export const permissions: Permissions = {
  read: async () => ({
    precise: 'blocked',
    background: 'blocked',
    notifications: notificationStatus(),
    anyLocation: false,
    locationOn: false,
    batteryRestricted: false,
  }),
  async request(name) {
    if (name === 'notifications' && notificationStatus() === 'denied') {
      await Notification.requestPermission();
    }
  },
  // A page cannot open the browser's settings.
  openSettings: async () => showToast(i18n.t('member.notice.siteSettings')),
};
