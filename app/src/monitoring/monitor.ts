import type { AssignmentsReply } from '@geofence/contract';
import type { RegionCallback, Regions, WakeReason } from '../device/types';
import { coalesced } from '../runtime/coalesced';
import type { Services } from '../runtime/services';
import { selectIsMember, selectQueuedCount } from '../store/selectors';
import { monitoringChanged } from '../store/slices/monitoringSlice';
import { adoptAssignments } from './assignments';
import { createDetector } from './detector';
import { noticeGaps } from './gaps';
import { createRegistration } from './registration';
import type { Sender } from './sender';
import { isInDoubt } from './tracks';

export type Trigger = WakeReason | 'refresh' | 'reload';

/** A member's phone: turns callbacks and wakes into queued events and registered regions. */
export function createMonitor(
  services: Services,
  regions: Regions,
  sender: Sender,
) {
  const { api, device, store } = services;
  const detector = createDetector(services, regions);
  const register = createRegistration(services, regions, detector);
  // Callbacks wait here for as long as storage cannot be read.
  const inbox: RegionCallback[] = [];
  let cameToForeground = false;

  const state = () => store.getState().monitoring;
  const canLocate = () =>
    selectIsMember(store.getState()) && state().status !== 'none';

  const takeInCallbacks = coalesced(async () => {
    await store.open();
    if (selectIsMember(store.getState())) {
      const foreground = cameToForeground;
      cameToForeground = false;
      // A callback must count even when the OS will not say how things stand.
      await noticeGaps(services, regions, detector, foreground).catch(
        () => undefined,
      );
    }
    const callbacks = inbox.splice(0);
    const timeOf = ({ fix }: RegionCallback) => fix?.takenAt ?? Infinity;
    await detector.consider(
      callbacks.sort((a, b) => timeOf(a) - timeOf(b) || 0),
    );
  });

  async function settleAndRegister() {
    // Registered first as well, since the OS may end the wake during the wait for a fix.
    await register();
    if (canLocate() && isInDoubt(state())) {
      await detector.settle();
      await register();
    }
  }

  const loadAssignments = coalesced(async () => {
    const before = store.getState();
    const { affiliation, items } = await api.request<AssignmentsReply>({
      url: '/me/assignments',
      isReply: body => Array.isArray(body.items) && 'affiliation' in body,
    });
    const presenceIsCurrent =
      selectQueuedCount(before) === 0 &&
      store.getState().delivery.nextSeq === before.delivery.nextSeq;
    const known = state().tracks;
    detector.change((detection, now) =>
      adoptAssignments(detection, items, presenceIsCurrent, now),
    );
    store.dispatch(
      monitoringChanged({ affiliation, lastSyncAt: device.clock.now() }),
    );
    return Object.entries(state().tracks).some(
      ([id, { unknown }]) => unknown && unknown !== known[id]?.unknown,
    );
  });

  return {
    async onCallback(callback: RegionCallback) {
      inbox.push(callback);
      await takeInCallbacks();
      await Promise.allSettled([sender.sendIfDue(), settleAndRegister()]);
      await sender.sendIfDue();
    },

    /** All that a wake can do without the network. */
    async observe(trigger: Trigger) {
      cameToForeground ||= trigger === 'foreground';
      await takeInCallbacks();
      const wantsFix = trigger === 'periodic' || trigger === 'refresh';
      if (wantsFix && canLocate() && !isInDoubt(state())) {
        await detector.takeFix();
      }
      await settleAndRegister();
    },

    async sync() {
      const hasNewUnknowns = await loadAssignments();
      await (hasNewUnknowns ? settleAndRegister() : register());
    },

    async stop() {
      detector.forgetPosition();
      await register();
    },
  };
}
