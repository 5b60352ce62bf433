import type { EventReport } from '@geofence/contract';
import { createAgenda } from './agenda';
import { seededChance } from './chance';
import type { Circle, Spot } from './ground';

const START = Date.UTC(2030, 0, 7);

export const SABOTAGES = ['durability', 'idempotency', 'ordering'] as const;
export type Sabotage = (typeof SABOTAGES)[number];

export interface Violation {
  property: 'history' | 'order' | 'flags' | 'agreement' | 'privacy';
  detail: string;
}

/** A fence as the admin left it at `at`. */
export interface Edition extends Circle {
  at: number;
  assigned: boolean;
  active: boolean;
}

export interface Site {
  id: string;
  name: string;
  /** Oldest first. */
  editions: Edition[];
}

export const latest = <Item>(items: Item[]) => items.at(-1) as Item;
export const isWatched = (edition: Edition) =>
  edition.assigned && edition.active;

export type World = ReturnType<typeof createWorld>;

/** One episode's conditions, and the record of what really happened. All times are true times. */
export function createWorld(seed: number, sabotage?: Sabotage) {
  const tally: Record<string, number> = {};
  return {
    agenda: createAgenda(START),
    chance: seededChance(seed),
    sabotage,
    hasFaults: false,
    clockErrorMs: 0,
    link: 'up' as 'up' | 'portal' | 'serverDown',

    sites: [] as Site[],
    /** The member stays at each until the next. */
    stops: [{ x: 0, y: 0, at: START }] as (Spot & { at: number })[],
    /** When each fix was measured, by its time on the phone's clock. */
    fixTimes: new Map<number, number>(),
    /** When the good fixes were measured that the app was left to finish with. */
    sightings: [] as number[],
    /** Wakes that began with nothing queued, got the list of fences and ran to their end. */
    syncs: [] as { from: number; to: number }[],
    listDeliveredAt: 0,
    reboots: [] as number[],
    clockJumps: [] as number[],
    /** Each id that the phone made. */
    births: new Map<
      string,
      { at: number; rank: number; clockErrorMs: number }
    >(),
    /** Each event as it first reached the server with a valid token. */
    arrivals: new Map<
      string,
      EventReport & { at: number; wasRefused: boolean }
    >(),

    violations: [] as Violation[],
    tally,
    count(what: string) {
      tally[what] = (tally[what] ?? 0) + 1;
    },
  };
}

export const strikes = (world: World, probability: number) =>
  world.hasFaults && world.chance.happens(probability);
