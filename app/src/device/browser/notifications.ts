import type { AlertTarget, Notice, Notifications } from '../types';
import { notificationStatus } from './permissions';

const MAX_IN_PAGE = 3;

export type Tray = ReturnType<typeof createTray>;

/** Notices for the page to show, which the browser also announces while the tab is out of sight. */
export function createTray() {
  const listeners = new Set<() => void>();
  let notices: Notice[] = [];
  let onOpen: ((target: AlertTarget) => void) | undefined;

  function set(next: Notice[]) {
    notices = next.slice(0, MAX_IN_PAGE);
    listeners.forEach(listener => listener());
  }
  const without = ({ id }: Notice) => notices.filter(other => other.id !== id);
  const dismiss = (notice: Notice) => set(without(notice));

  function open(notice: Notice) {
    dismiss(notice);
    if (notice.target) {
      onOpen?.(notice.target);
    }
  }

  const notifications: Notifications = {
    async show(notice) {
      set([notice, ...without(notice)]);
      if (!document.hasFocus() && notificationStatus() === 'granted') {
        const { id: tag, title, body } = notice;
        const shown = new Notification(title, { body, tag });
        shown.onclick = () => {
          window.focus();
          shown.close();
          open(notice);
        };
      }
    },
    onOpen(handler) {
      onOpen = handler;
      return () => {
        onOpen = undefined;
      };
    },
    clear: async () => set([]),
  };

  return {
    notifications,
    open,
    dismiss,
    read: () => notices,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
