import { SECOND_MS, type DemoClock } from '@geofence/contract';
import axios from 'axios';
import { clock as realClock } from '../../device/clock';
import type { Clock } from '../../device/types';

const CLOCK_URL = '/demo/clock';
const FOLLOW_EVERY_MS = 2 * SECOND_MS;

export interface SharedClock extends Clock {
  advance(ms: number): Promise<void>;
}

/** Real time plus the server's offset. It is no part of the phone, so it needs no phone network. */
export async function joinSharedClock(): Promise<SharedClock> {
  const otherTabs = new BroadcastChannel(CLOCK_URL);
  const timers = new Set<() => void>();
  let offsetMs = 0;
  const now = () => realClock.now() + offsetMs;

  function adopt({ data }: { data: DemoClock }) {
    // A slow reply must not turn the clock back.
    if (data.offsetMs > offsetMs) {
      offsetMs = data.offsetMs;
      timers.forEach(rearm => rearm());
    }
  }

  const follow = () => axios.get<DemoClock>(CLOCK_URL).then(adopt);
  await follow();
  otherTabs.onmessage = adopt;
  // Other browsers hear no broadcast. While the server is down, the clock runs on as it is.
  setInterval(() => follow().catch(() => undefined), FOLLOW_EVERY_MS);

  return {
    ...realClock,
    now,
    after(delayMs, action) {
      const dueAt = now() + delayMs;
      let disarm: (() => void) | undefined;
      function cancel() {
        disarm?.();
        timers.delete(rearm);
      }
      function rearm() {
        disarm?.();
        disarm = realClock.after(dueAt - now(), () => {
          cancel();
          action();
        });
      }
      timers.add(rearm);
      rearm();
      return cancel;
    },
    async advance(advanceMs) {
      const reply = await axios.post<DemoClock>(CLOCK_URL, { advanceMs });
      adopt(reply);
      otherTabs.postMessage(reply.data);
    },
  };
}
