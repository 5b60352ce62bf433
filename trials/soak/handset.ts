import { SECOND_MS } from '@geofence/contract';
import type { AxiosAdapter } from 'axios';
import type { Fix, WakeReason } from '../../app/src/device/types';
import { startRuntime, type Runtime } from '../../app/src/runtime/startRuntime';
import {
  FULL_ACCESS,
  newPhoneState,
} from '../../app/src/simulator/phone/phoneState';
import { SimulatedPhone } from '../../app/src/simulator/phone/SimulatedPhone';
import { GOOD_FIX_M, pointOf, spotAt } from './ground';
import { mortalDevice } from './mortalDevice';
import { latest, strikes, type World } from './world';

export type Handset = ReturnType<typeof createHandset>;

/** The member's phone, whose OS launches the app in the background whenever it has news. */
export function createHandset(world: World, transport: AxiosAdapter) {
  const { agenda, chance } = world;
  const now = () => agenda.now() + world.clockErrorMs;
  let process = { isAlive: false, tasks: 0, sightings: [] as number[] };
  let runtime: Runtime;

  const phone = new SimulatedPhone({
    state: {
      ...newPhoneState(pointOf(latest(world.stops))),
      access: FULL_ACCESS,
    },
    clock: { now, after: () => () => undefined, timeZone: () => 'UTC' },
    serverUrl: 'http://localhost',
    transport,
    prompt: async () => 'allow',
    newId() {
      const rank = world.births.size;
      const id = `00000000-0000-4000-8000-${String(rank).padStart(12, '0')}`;
      world.births.set(id, {
        at: agenda.now(),
        rank,
        clockErrorMs: world.clockErrorMs,
      });
      return id;
    },
    async measure() {
      const fix = spoilt(goodFix());
      if (isGood(fix) && process.tasks > 0) {
        process.sightings.push(agenda.now());
      }
      return fix;
    },
  });
  phone.onScreen = false;

  function fixWithin(accuracyM: number): Fix {
    world.fixTimes.set(now(), agenda.now());
    const spot = spotAt(
      chance,
      latest(world.stops),
      chance.between(0, accuracyM),
    );
    return { ...pointOf(spot), accuracyM, takenAt: now() };
  }
  const goodFix = () => fixWithin(chance.between(4, GOOD_FIX_M));
  const isGood = (fix: Fix | null) => fix && fix.accuracyM <= GOOD_FIX_M;

  function spoilt(fix: Fix) {
    if (strikes(world, 0.05)) {
      return null;
    }
    return strikes(world, 0.1) ? fixWithin(chance.span(50, 2000)) : fix;
  }

  function app() {
    if (!process.isAlive) {
      process = { isAlive: true, tasks: 0, sightings: [] };
      runtime = startRuntime(mortalDevice(world, phone, process));
    }
    return runtime;
  }

  /** Settles only if the process lives to the end of the work. */
  async function task(work: () => Promise<void>) {
    app();
    const own = process;
    own.tasks++;
    await work();
    if (--own.tasks === 0) {
      world.sightings.push(...own.sightings.splice(0));
    }
  }

  const hasQueued = () =>
    Object.keys(phone.state.rows).some(key => /^queue\/\d/.test(key));

  async function wake(reason: WakeReason) {
    const from = agenda.now();
    const wasEmpty = !hasQueued();
    const link = world.link;
    await task(() => phone.wake(reason));
    if (
      wasEmpty &&
      link === 'up' &&
      phone.state.online &&
      world.listDeliveredAt > from
    ) {
      world.syncs.push({ from, to: agenda.now() });
    }
  }

  /** The OS knows where the phone is, but may pass on a poor fix, or call twice. */
  function testRegions() {
    const at = agenda.now();
    const fix = goodFix();
    for (const found of phone.testRegions(fix)) {
      const callback = { ...found, fix: spoilt(fix) };
      const deliver = async () => {
        await task(() => phone.deliver([callback]));
        if (isGood(callback.fix)) {
          world.sightings.push(at);
        }
      };
      world.count('callbacks');
      void deliver();
      if (strikes(world, 0.05)) {
        agenda.after(chance.span(1, 5 * SECOND_MS), () => void deliver());
      }
    }
  }

  // The OS reports soon on regions that it has just been given.
  let known = phone.state.regions;
  phone.subscribe(() => {
    const { regions } = phone.state;
    if (regions !== known && regions.some(({ inside }) => inside === null)) {
      agenda.after(chance.span(SECOND_MS, 20 * SECOND_MS), testRegions);
    }
    known = regions;
  });

  const kill = () => void (process.isAlive = false);

  return {
    phone,
    app,
    hasQueued,
    kill,
    testRegions,
    wake: (reason: WakeReason) => void wake(reason),
    reboot() {
      kill();
      phone.reboot();
      world.reboots.push(agenda.now());
      void wake('boot');
    },
  };
}
