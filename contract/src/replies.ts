import type {
  Affiliation,
  AssignedGeofence,
  Day,
  EventType,
  Role,
  Timestamp,
  User,
} from './records';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface SignInReply extends Tokens {
  user: User;
}

export interface AssignmentsReply extends Page<AssignedGeofence> {
  affiliation: Affiliation;
}

export const EVENT_OUTCOMES = ['recorded', 'debounced', 'duplicate'] as const;

export interface EventReceipt {
  id: string;
  outcome: (typeof EVENT_OUTCOMES)[number];
  delayed: boolean;
}

export interface AlertPayload {
  eventId: string;
  userId: string;
  date: Day;
}

export interface AlertMessage {
  id: string;
  kind: 'alert';
  payload: AlertPayload;
  memberName: string;
  geofenceName: string;
  type: EventType;
  occurredAt: Timestamp;
}

export interface ReloadMessage {
  id: string;
  kind: 'reload';
}

export type PushMessage = AlertMessage | ReloadMessage;

/** `GET /config`: what the browser build needs before anyone signs in. */
export interface PublicConfig {
  local: boolean;
  /** Whether `/demo` and `/demo/clock` exist. */
  demo: boolean;
  /** Empty means no tiles. */
  mapTileUrl: string;
}

/** `GET /demo/clock`, and `POST /demo/clock {advanceMs}`. */
export interface DemoClock {
  /** How far the shared clock runs ahead of real time. */
  offsetMs: number;
}

/** `GET /demo`: the demo's accounts that still exist. */
export interface DemoAccounts {
  items: { phone: string; displayName: string; role: Role }[];
}
