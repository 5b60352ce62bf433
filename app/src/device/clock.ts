import type { Clock } from './types';

export const clock: Clock = {
  now: () => Date.now(),
  after(delayMs, action) {
    const timer = setTimeout(action, delayMs);
    return () => clearTimeout(timer);
  },
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
