import { SECOND_MS } from '@geofence/contract';
import type { Point, Regions } from '../device/types';
import { ownCrossingNotice } from '../push/notices';
import { coalesced } from '../runtime/coalesced';
import type { Services } from '../runtime/services';
import { selectQueueOwner } from '../store/selectors';
import { monitoringChanged } from '../store/slices/monitoringSlice';
import { eventQueued } from '../store/slices/queueSlice';
import { LOOK_MS, weigh, type Crossing, type Evidence } from './detection';
import { alignToClock, isInDoubt, type Detection } from './tracks';

/** Phones measure at most once a second. */
const MAX_FIXES_PER_LOOK = LOOK_MS / SECOND_MS;

export type Detector = ReturnType<typeof createDetector>;

/** Applies evidence to the stored detection state, and queues the crossings that it shows. */
export function createDetector({ device, store }: Services, regions: Regions) {
  const { clock } = device;
  // Kept in memory only, to rank the fences.
  let position: Point | null = null;

  function change(update: (detection: Detection, now: number) => Detection) {
    const now = clock.now();
    const aligned = alignToClock(store.getState().monitoring, now);
    const { fences, tracks, newestFixAt, clockAt } = update(aligned, now);
    store.dispatch(monitoringChanged({ fences, tracks, newestFixAt, clockAt }));
  }

  function enqueue({ fence, type, at, accuracyM, initial }: Crossing) {
    const state = store.getState();
    const id = device.newId();
    const payload = {
      id,
      geofenceId: fence.id,
      type,
      occurredAt: new Date(at).toISOString(),
      accuracyM: Math.round(accuracyM),
      initial,
      seq: state.delivery.nextSeq,
    };
    store.dispatch(
      eventQueued({
        owner: selectQueueOwner(state),
        event: { eventId: id, payload, attempts: 0 },
      }),
    );
  }

  /** State and queue change in one tick, so that they reach the disk in one write. */
  async function consider(evidence: Evidence[]) {
    const crossings: Crossing[] = [];
    for (const piece of evidence) {
      change((detection, now) => {
        const result = weigh(detection, piece, now);
        if (piece.fix && piece.fix.takenAt >= detection.newestFixAt) {
          position = piece.fix;
        }
        crossings.push(...result.crossings);
        return result.detection;
      });
    }
    crossings.forEach(enqueue);
    await Promise.allSettled([
      store.save(),
      ...crossings
        .filter(crossing => !crossing.initial)
        .map(crossing =>
          device.notifications.show(ownCrossingNotice(crossing)),
        ),
    ]);
  }

  async function takeFix(timeoutMs = LOOK_MS) {
    const fix = await regions.requestFix(timeoutMs).catch(() => null);
    if (fix) {
      await consider([{ fix }]);
    }
    return fix !== null;
  }

  /** Asks for fixes until nothing is in doubt, or the wake's time is used up. */
  const settle = coalesced(async () => {
    const startedAt = clock.now();
    for (let taken = 0; taken < MAX_FIXES_PER_LOOK; taken++) {
      const leftMs = LOOK_MS - Math.abs(clock.now() - startedAt);
      const isWorthIt = leftMs > 0 && isInDoubt(store.getState().monitoring);
      if (!isWorthIt || !(await takeFix(leftMs))) {
        return;
      }
    }
  });

  return {
    change,
    consider,
    settle,
    takeFix,
    position: () => position,
    forgetPosition() {
      position = null;
    },
  };
}
