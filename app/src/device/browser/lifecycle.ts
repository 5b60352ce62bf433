import type { Lifecycle } from '../types';

export const createLifecycle = (): Lifecycle => ({
  onWake(handler) {
    addEventListener('online', () => handler('online'));
    document.addEventListener('visibilitychange', () => {
      if (!document.hidden) {
        void handler('foreground');
      }
    });
  },
  // An open tab keeps polling even when hidden, and nothing can wake a closed one.
  isRunningFreely: () => true,
  setPeriodicWake: async () => undefined,
  keepAlive: async () => undefined,
  boot: async () => ({ id: 'browser', ageMs: 0 }),
});
