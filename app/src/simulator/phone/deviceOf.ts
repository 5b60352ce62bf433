import axios, { type AxiosAdapter } from 'axios';
import type { Device, Notifications, Regions } from '../../device/types';
import { MAX_REGIONS } from '../../monitoring/regionChoice';
import { accessAfter } from './phoneState';
import type { AppHandlers, SimulatedPhone } from './SimulatedPhone';

const MAX_NOTICES = 50;

/** Launches a new process on the phone, and gives the adapters that it runs on. */
export function deviceOf(phone: SimulatedPhone): Device {
  const { clock, newId, prompt, openSettings, serverUrl } = phone.options;
  const app: AppHandlers = (phone.app = {});

  return {
    clock,
    newId,
    network: { serverUrl, transport: radioOf(phone) },
    regions: regionsOf(phone, app),
    notifications: notificationsOf(phone, app),
    lifecycle: {
      onWake: handler => void (app.onWake = handler),
      setPeriodicWake: async periodicWake => phone.update({ periodicWake }),
      keepAlive: async notice => phone.update({ keptAlive: notice !== null }),
      isRunningFreely: () => phone.onScreen,
      boot: async () => ({ id: String(phone.state.bootCount), ageMs: 0 }),
    },
    permissions: {
      read: async () => phone.state.access,
      async request(name) {
        if (phone.state.access[name] === 'denied') {
          const answer = await prompt(name);
          phone.update({
            access: accessAfter(phone.state.access, name, answer),
          });
        }
      },
      openSettings: async page => openSettings?.(page),
    },
    secrets: {
      read: async () => phone.state.secret,
      write: async secret => phone.update({ secret }),
      clear: async () => phone.update({ secret: null }),
    },
    storage: {
      readAll: async () => phone.state.rows,
      async write(changes) {
        const kept = Object.entries({ ...phone.state.rows, ...changes }).filter(
          (row): row is [string, string] => row[1] !== null,
        );
        phone.update({ rows: Object.fromEntries(kept) });
      },
    },
  };
}

function radioOf(phone: SimulatedPhone): AxiosAdapter {
  const transport =
    phone.options.transport ?? axios.getAdapter(axios.defaults.adapter);
  const needNetwork = () => {
    if (!phone.state.online) {
      throw new Error('The phone is offline');
    }
  };
  return async request => {
    needNetwork();
    const reply = await transport(request);
    needNetwork();
    return reply;
  };
}

function regionsOf(phone: SimulatedPhone, app: AppHandlers): Regions {
  const without = (ids: string[]) =>
    phone.state.regions.filter(({ id }) => !ids.includes(id));
  return {
    list: async () => phone.state.regions,
    async add(added) {
      if (!phone.canWatch) {
        return;
      }
      const regions = without(added.map(({ id }) => id)).concat(
        added.map(region => ({
          ...region,
          inside:
            phone.state.regions.find(({ id }) => id === region.id)?.inside ??
            null,
        })),
      );
      if (regions.length > MAX_REGIONS) {
        throw new Error(`The OS watches at most ${MAX_REGIONS} regions`);
      }
      phone.update({ regions });
      if (!phone.options.measure) {
        // The OS reports where the phone stands to a region that it has just been given.
        void phone.deliver(phone.testRegions(phone.currentFix()));
      }
    },
    remove: async ids => phone.update({ regions: without(ids) }),
    stop: async () => phone.update({ regions: [] }),
    async requestFix(timeoutMs) {
      const { measure = async () => phone.currentFix() } = phone.options;
      return phone.canLocate ? measure(timeoutMs) : null;
    },
    onCallback: handler => void (app.onCallback = handler),
  };
}

function notificationsOf(
  phone: SimulatedPhone,
  app: AppHandlers,
): Notifications {
  return {
    async show(notice) {
      if (phone.state.access.notifications === 'granted') {
        const others = phone.state.notices.filter(({ id }) => id !== notice.id);
        phone.update({ notices: [notice, ...others].slice(0, MAX_NOTICES) });
      }
    },
    onOpen(handler) {
      const { unopenedTap } = phone.state;
      app.onOpen = handler;
      if (unopenedTap) {
        phone.update({ unopenedTap: null });
        handler(unopenedTap);
      }
      return () => void (app.onOpen = undefined);
    },
    clear: async () => phone.update({ notices: [] }),
  };
}
