import { randomUUID } from 'node:crypto';
import { setImmediate as letAppRun } from 'node:timers/promises';
import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type EventType,
} from '@geofence/contract';
import type { Fix, Region } from '../../app/src/device/types';
import { newPhoneState } from '../../app/src/simulator/phone/phoneState';
import { SimulatedPhone } from '../../app/src/simulator/phone/SimulatedPhone';
import { startOutside } from './startOutside';
import type { TraceRow } from './trace';

const AWAKE_MS = 25 * SECOND_MS;
const WAKE_EVERY_MS = 15 * MINUTE_MS;

/** Runs the app's monitoring on a recording, showing it no more than a phone's OS would. */
export async function replayTrace(
  rows: TraceRow[],
  circle: Omit<Region, 'id'>,
) {
  const [first, last] = [rows[0], rows.at(-1)];
  if (!first || !last) {
    throw new Error('The recording has no fixes');
  }
  const events: { type: EventType; occurredAt: string; detectedAt: string }[] =
    [];
  const cost = { fixRequests: 0, awakeMs: 0, periodicWakes: 0 };
  const running: Promise<void>[] = [];
  let now = first.loggedAt;
  let awakeUntil = now;
  let nextRow = 0;

  function advanceTo(time: number) {
    now = Math.max(now, time);
  }

  function logRow({ loggedAt, ...fix }: TraceRow): Fix {
    nextRow += 1;
    advanceTo(loggedAt);
    const callbacks = phone.testRegions(fix);
    if (callbacks.length > 0) {
      awakeUntil = now + AWAKE_MS;
      running.push(phone.deliver(callbacks));
    }
    return fix;
  }

  async function measure(timeoutMs: number) {
    await letAppRun();
    const askedAt = now;
    const deadline = Math.min(now + timeoutMs, awakeUntil);
    const restingAt = now + SECOND_MS;
    const row = rows[nextRow] ?? {
      ...last!,
      takenAt: restingAt,
      loggedAt: restingAt,
    };
    const fix = row.loggedAt <= deadline ? logRow(row) : null;
    advanceTo(fix ? now : deadline);
    cost.fixRequests += 1;
    cost.awakeMs += now - askedAt;
    await letAppRun();
    return fix;
  }

  const phone: SimulatedPhone = new SimulatedPhone({
    state: newPhoneState(first),
    clock: {
      now: () => now,
      after: () => () => undefined,
      timeZone: () => 'UTC',
    },
    serverUrl: 'http://127.0.0.1',
    newId: randomUUID,
    prompt: async () => 'allow',
    measure,
  });
  const store = await startOutside(phone, { ...circle, id: 'site' });
  store.subscribe(() => {
    const queued = Object.values(store.getState().queue).flatMap(
      page => page.events ?? [],
    );
    for (const { payload } of queued.slice(events.length)) {
      const { type, occurredAt } = payload;
      events.push({
        type,
        occurredAt,
        detectedAt: new Date(now).toISOString(),
      });
    }
  });

  let wakeAt = now + WAKE_EVERY_MS;
  while (wakeAt <= last.loggedAt + HOUR_MS) {
    const row = rows[nextRow];
    if (row && row.loggedAt <= wakeAt) {
      logRow(row);
    } else {
      advanceTo(wakeAt);
      wakeAt += WAKE_EVERY_MS;
      awakeUntil = now + AWAKE_MS;
      cost.periodicWakes += 1;
      running.push(phone.wake('periodic'));
    }
    while (running.length > 0) {
      await running.shift();
    }
  }
  return { events, cost };
}
