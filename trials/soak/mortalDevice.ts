import { SECOND_MS } from '@geofence/contract';
import type { Device } from '../../app/src/device/types';
import { deviceOf } from '../../app/src/simulator/phone/deviceOf';
import type { SimulatedPhone } from '../../app/src/simulator/phone/SimulatedPhone';
import { strikes, type World } from './world';

const KILL_CHANCE = 0.002;

export interface AppProcess {
  isAlive: boolean;
}

/** A device whose calls take time, and never settle once the process has been killed. */
export function mortalDevice(
  world: World,
  phone: SimulatedPhone,
  process: AppProcess,
): Device {
  const { agenda, chance } = world;
  const { clock, lifecycle, network, regions, storage, ...rest } =
    deviceOf(phone);

  function survives(where: string, probability = KILL_CHANCE) {
    if (process.isAlive && strikes(world, probability)) {
      process.isAlive = false;
      world.count(`kills ${where}`);
    }
    return process.isAlive;
  }

  async function pause(where: string, delayMs: number, probability?: number) {
    await agenda.sleep(delayMs);
    if (!survives(where, probability)) {
      await new Promise(() => undefined);
    }
  }

  /** The process may die before the call takes effect, or before it hears the result. */
  const mortal =
    <Args extends unknown[], Result>(
      call: (...args: Args) => Promise<Result>,
      where = 'in another call',
    ) =>
    async (...args: Args) => {
      await pause(where, chance.span(1, 50));
      return call(...args).finally(() => pause(where, 1));
    };

  async function write(changes: Record<string, string | null>) {
    const values = Object.entries(changes).filter(
      ([key, value]) =>
        value !== null &&
        !(world.sabotage === 'durability' && key.startsWith('queue/')),
    );
    await storage.write(Object.fromEntries(values));
    const removals = Object.entries(changes).filter(
      ([, value]) => value === null,
    );
    if (removals.length > 0) {
      await pause('in a write', 1, 10 * KILL_CHANCE);
      await storage.write(Object.fromEntries(removals));
    }
  }

  return {
    ...rest,
    clock: {
      ...clock,
      after(delayMs, action) {
        let isWanted = true;
        if (strikes(world, 0.7)) {
          world.count('frozen timers');
        } else {
          agenda.after(delayMs, () => isWanted && process.isAlive && action());
        }
        return () => void (isWanted = false);
      },
    },
    lifecycle: {
      ...lifecycle,
      boot: mortal(lifecycle.boot),
      keepAlive: mortal(lifecycle.keepAlive),
      setPeriodicWake: mortal(lifecycle.setPeriodicWake),
    },
    network: {
      ...network,
      transport: network.transport && mortal(network.transport, 'in a request'),
    },
    notifications: {
      ...rest.notifications,
      show: mortal(rest.notifications.show),
    },
    permissions: { ...rest.permissions, read: mortal(rest.permissions.read) },
    regions: regions && {
      ...regions,
      list: mortal(regions.list),
      add: mortal(regions.add),
      remove: mortal(regions.remove),
      async requestFix(timeoutMs) {
        await pause(
          'in a fix',
          Math.min(timeoutMs, chance.span(SECOND_MS, 5 * SECOND_MS)),
        );
        return regions.requestFix(timeoutMs);
      },
    },
    secrets: {
      read: mortal(rest.secrets.read),
      write: mortal(rest.secrets.write, 'in a write'),
      clear: mortal(rest.secrets.clear, 'in a write'),
    },
    storage: {
      readAll: mortal(storage.readAll),
      write: mortal(write, 'in a write'),
    },
  };
}
