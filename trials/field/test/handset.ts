import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import axios from 'axios';
import { startRuntime } from '../../../app/src/runtime/startRuntime';
import { deviceOf } from '../../../app/src/simulator/phone/deviceOf';
import {
  FULL_ACCESS,
  newPhoneState,
} from '../../../app/src/simulator/phone/phoneState';
import { SimulatedPhone } from '../../../app/src/simulator/phone/SimulatedPhone';
import { selectQueuedCount } from '../../../app/src/store/selectors';
import { LOCAL_CODE } from '../../../server/src/auth/routes';

const http = axios.getAdapter('http');
const QUIET_TURNS = 5;

/** A phone in a pocket, running the real app. Its timers fire only when a test says so. */
export class Handset extends SimulatedPhone {
  /** How far its clock is ahead of true time. */
  skewMs = 0;
  onScreen = false;
  requests = [];
  /** Every call that the app made to the OS, by a name such as `regions.add`. */
  calls = [];
  /** By the same names: stand-ins, given the real call and its arguments. */
  faults = {};
  /** Sits between the phone and the server. */
  network = (_request, forward) => forward();
  timers = new Set();
  openRequests = 0;

  constructor(serverUrl, trueClock, position) {
    super({
      serverUrl,
      state: { ...newPhoneState(position), access: FULL_ACCESS },
      newId: randomUUID,
      prompt: async () => 'allow',
      transport: request => this.carry(request),
      clock: {
        now: () => trueClock.now() + this.skewMs,
        timeZone: () => 'UTC',
        after: (delayMs, action) => {
          const timer = { at: this.now() + delayMs, action };
          this.timers.add(timer);
          return () => this.timers.delete(timer);
        },
      },
    });
    this.launch();
  }

  now() {
    return this.options.clock.now();
  }

  async carry(request) {
    this.requests.push(request);
    this.openRequests += 1;
    try {
      return await this.network(request, () => http(request));
    } finally {
      this.openRequests -= 1;
    }
  }

  /** Kills the process, whose calls to the OS then never return, and starts another. */
  launch() {
    const device = deviceOf(this);
    const { app } = this;
    this.timers.clear();
    for (const [partName, part] of Object.entries(device)) {
      for (const [method, real] of Object.entries(part)) {
        const name = `${partName}.${method}`;
        if (partName !== 'clock' && typeof real === 'function') {
          part[method] = (...args) => {
            if (this.app !== app) {
              return new Promise(() => undefined);
            }
            this.calls.push(name);
            return this.faults[name]?.(real, ...args) ?? real(...args);
          };
        }
      }
    }
    this.runtime = startRuntime(device);
  }

  /** Waits for the work that the app left running. */
  async idle() {
    for (let quiet = 0; quiet < QUIET_TURNS;) {
      await nextTurn();
      quiet = this.openRequests > 0 ? 0 : quiet + 1;
    }
  }

  async wake(reason) {
    await super.wake(reason);
    await this.idle();
  }

  async deliver(callbacks) {
    await super.deliver(callbacks);
    await this.idle();
  }

  async fireDueTimers() {
    for (const timer of [...this.timers].filter(({ at }) => at <= this.now())) {
      this.timers.delete(timer);
      timer.action();
    }
    await this.idle();
  }

  async signIn({ phone }) {
    await this.runtime.account.signIn(phone, LOCAL_CODE);
    await this.idle();
  }

  async signOut() {
    await this.runtime.account.signOut();
    await this.idle();
  }

  /** Moves the phone without the OS noticing. */
  carryTo(point, accuracyM = 10) {
    this.update({ position: { ...point, accuracyM } });
  }

  /** What the receiver answers from now on, in place of the true position. */
  measures(answer) {
    this.options.measure = answer && (async () => answer());
  }

  fix(point, accuracyM = 10, ageMs = 0) {
    return { ...point, accuracyM, takenAt: this.now() - ageMs };
  }

  /** A callback that need not agree with where the phone is. */
  announce(type, fence, fix) {
    return this.deliver([{ regionId: fence.id, type, fix }]);
  }

  get appState() {
    return this.runtime.store.getState();
  }

  get queuedCount() {
    return selectQueuedCount(this.appState);
  }

  get storedEvents() {
    return Object.entries(this.state.rows)
      .filter(([key]) => key.startsWith('queue/'))
      .flatMap(([, json]) => JSON.parse(json).events ?? [])
      .map(({ payload }) => payload);
  }

  /** In the order of their first attempts. */
  get sentSeqs() {
    const attempts = this.requestsTo('/events');
    return [...new Set(attempts.map(({ data }) => JSON.parse(data).seq))];
  }

  get noticeTitles() {
    return this.state.notices.map(({ title }) => title).reverse();
  }

  callCount(name) {
    return this.calls.filter(call => call === name).length;
  }

  requestsTo(url) {
    return this.requests.filter(request => request.url === url);
  }
}
