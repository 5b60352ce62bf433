const TASK_ID = 'react-native-background-fetch';

/** RNBackgroundFetch. */
export function fakeBackgroundFetch(phone) {
  const job = { config: null, isRunning: false, isRefused: false };

  const module = {
    async configure(config) {
      if (job.isRefused) {
        throw new Error('Background App Refresh is off');
      }
      job.config = config;
      // Scheduling again ends the run in progress.
      job.isRunning = false;
    },
    stop: async () => (job.config = null),
    finish: () => (job.isRunning = false),
  };

  async function run({ timeout = false } = {}) {
    job.isRunning = true;
    const event = { taskId: TASK_ID, timeout };
    await (phone.isHeadless()
      ? phone.runHeadlessTask('BackgroundFetch', event)
      : phone.emit('fetch', event));
  }
  return Object.assign(job, { module, run });
}

/** The app's own Android module, with AlertService.kt. */
export function fakePhoneSupport(phone) {
  const service = { notice: null as unknown, tasks: 0, hasMapsKey: true };

  async function start() {
    service.tasks++;
    await phone.runHeadlessTask('AlertService', {});
    service.tasks--;
  }

  const module = {
    bootCount: () => phone.bootCount,
    hasMapsKey: () => service.hasMapsKey,
    enableAlertService(title: string, body: string) {
      service.notice = { title, body };
      if (phone.appState === 'active') {
        void start();
      }
    },
    disableAlertService: () => (service.notice = null),
  };
  return Object.assign(service, { module, start });
}
