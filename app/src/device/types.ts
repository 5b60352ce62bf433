import type { AlertPayload, EventType } from '@geofence/contract';
import type { AxiosAdapter } from 'axios';

export type Unsubscribe = () => void;

export interface Point {
  latitude: number;
  longitude: number;
}

export interface Fix extends Point {
  accuracyM: number;
  /** When the position was measured, on the phone's clock. */
  takenAt: number;
}

export interface Region extends Point {
  id: string;
  radiusM: number;
}

export interface RegionCallback {
  regionId: string;
  type: EventType;
  /** Null when the OS gave no usable position. */
  fix: Fix | null;
}

/** The OS's region monitoring. Nothing here may prompt for a permission. */
export interface Regions {
  /** What the OS is really watching; empty while monitoring is stopped. */
  list(): Promise<Region[]>;
  /** Starts monitoring if need be. A region replaces any other with its id. */
  add(regions: Region[]): Promise<void>;
  remove(ids: string[]): Promise<void>;
  /** Drops every region and ends monitoring. */
  stop(): Promise<void>;
  /** The next position measured, or null. It settles without JavaScript timers. */
  requestFix(timeoutMs: number): Promise<Fix | null>;
  /** The OS keeps the app running until the handler settles. */
  onCallback(handler: (callback: RegionCallback) => Promise<void>): void;
}

export type PermissionName = 'precise' | 'background' | 'notifications';
/** `denied` can be asked for again; `blocked` changes only in the OS's settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Access extends Record<PermissionName, PermissionStatus> {
  /** Any location permission is held, if only approximate or while in use. */
  anyLocation: boolean;
  /** The phone's location switch. */
  locationOn: boolean;
  /** The OS may silence the app to save battery. */
  batteryRestricted: boolean;
}

export interface Permissions {
  /** Never prompts. */
  read(): Promise<Access>;
  request(name: PermissionName): Promise<void>;
  openSettings(page: 'app' | 'battery'): Promise<void>;
}

export interface Storage {
  /** Rejects rather than answer with less than is stored. */
  readAll(): Promise<Record<string, string>>;
  /** Stores all the given values or none, then removes the keys given as null. */
  write(changes: Record<string, string | null>): Promise<void>;
}

/** Holds the refresh token. Rejects while the keychain is locked. */
export interface Secrets {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** What a tap opens: one member's day, or all of history for a summary. */
export type AlertTarget = Partial<AlertPayload>;

export interface Notice {
  /** A notice replaces any other with its id. */
  id: string;
  /** Title and body are plain text. */
  title: string;
  body: string;
  target?: AlertTarget;
}

export interface Notifications {
  show(notice: Notice): Promise<void>;
  /** A tap that came before the handler, as at a cold start, is delivered to it once. */
  onOpen(handler: (target: AlertTarget) => void): Unsubscribe;
  clear(): Promise<void>;
}

export type WakeReason =
  | 'periodic'
  | 'boot'
  | 'foreground'
  | 'online'
  /** A permission or the location switch changed. */
  | 'access';

export interface Boot {
  /** Differs after each reboot of the phone. */
  id: string;
  /** How long the OS may have been watching regions since then without waking the app. */
  ageMs: number;
}

export interface Lifecycle {
  /** The OS keeps the app running until the handler settles. */
  onWake(handler: (reason: WakeReason) => Promise<void>): void;
  /** Turns the wake-up every 15 minutes on or off. */
  setPeriodicWake(enabled: boolean): Promise<void>;
  /** Keeps the process running in the background where the OS allows it; null ends that. */
  keepAlive(notice: Pick<Notice, 'title' | 'body'> | null): Promise<void>;
  /** Whether the app is on screen or kept alive, and so may hold a request open. */
  isRunningFreely(): boolean;
  boot(): Promise<Boot>;
}

export interface Clock {
  now(): number;
  /** May fire late or never while the app is in the background. */
  after(delayMs: number, action: () => void): Unsubscribe;
  timeZone(): string;
}

export interface Network {
  serverUrl: string;
  /** Replaces the platform's HTTP transport. */
  transport?: AxiosAdapter;
}

/** Everything that the app needs from the phone. */
export interface Device {
  clock: Clock;
  lifecycle: Lifecycle;
  network: Network;
  notifications: Notifications;
  permissions: Permissions;
  /** Null where nothing can be monitored, as in a browser without the simulated phone. */
  regions: Regions | null;
  secrets: Secrets;
  storage: Storage;
  /** A UUID. Ones that rise with time share a page of the server's index, which makes them cheaper to store. */
  newId(): string;
}
