import { Platform } from 'react-native';
import BackgroundFetch, {
  type HeadlessEvent,
} from 'react-native-background-fetch';
import { logFailure } from '../relay';
import { resumeAlertService } from './alertService';
import { headless, wakes } from './wakes';

/** Undefined until the app has said what it wants. */
let isWanted: boolean | undefined;
let isScheduled = false;

export async function runPeriodicWake({ taskId, timeout }: HeadlessEvent) {
  if (!timeout) {
    resumeAlertService();
    await wakes.deliver('periodic');
  }
  BackgroundFetch.finish(taskId);

  // A headless Android process can cancel the job only once the job has run in it.
  if (isWanted === false) {
    await BackgroundFetch.stop();
  }
}

export async function resumePeriodicWake(): Promise<void> {
  // iOS hands over the refresh that launched the app only after this, so it cannot wait to be asked.
  const isDue = isWanted ?? Platform.OS === 'ios';
  // Android keeps the job through restarts, and scheduling it again would end the run in progress.
  if (!isDue || isScheduled || headless.current) {
    return;
  }
  isScheduled = true;
  try {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: 15,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => runPeriodicWake({ taskId, timeout: false }),
      taskId => runPeriodicWake({ taskId, timeout: true }),
    );
  } catch (refusal) {
    // Background App Refresh is switched off. Region events still arrive.
    isScheduled = false;
    logFailure(refusal);
  }
}

export async function setPeriodicWake(enabled: boolean): Promise<void> {
  isWanted = enabled;
  if (enabled) {
    await resumePeriodicWake();
  } else {
    isScheduled = false;
    await BackgroundFetch.stop();
  }
}
