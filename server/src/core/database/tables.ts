import type {
  AffiliationStatus,
  EventType,
  PermissionState,
  PushMessage,
  Role,
} from '@geofence/contract';
import type { Generated, Kysely } from 'kysely';

/** Booleans are integers and times are milliseconds, so that both engines read alike. */
export type Bit = 0 | 1;
export const bit = (value: boolean): Bit => (value ? 1 : 0);
/** In an update, undefined leaves a column as it is. */
export const optionalBit = (value?: boolean) =>
  value === undefined ? value : bit(value);

export interface Tables {
  settings: { name: string; value: string };

  affiliations: {
    id: string;
    name: string;
    status: AffiliationStatus;
    createdAt: number;
    createdBy: string;
  };

  users: {
    id: string;
    phone: string;
    displayName: string;
    searchName: string;
    sortName: string;
    role: Role;
    affiliationId: string | null;
    active: Bit;
    deleted: Generated<Bit>;
    permissionState: Generated<PermissionState>;
    timeZone: string | null;
    lastSeenAt: number | null;
  };

  /** An admin's right to one affiliation, and their alert preference for it. */
  managers: {
    userId: string;
    affiliationId: string;
    onEnter: Generated<Bit>;
    onExit: Generated<Bit>;
    quietStart: string | null;
    quietEnd: string | null;
  };

  geofences: {
    id: string;
    affiliationId: string;
    name: string;
    latitude: number;
    longitude: number;
    radiusM: number;
    active: Bit;
    deleted: Generated<Bit>;
    updatedAt: number;
  };

  /** A member and a fence. The row outlives the assignment, to judge late events. */
  assignments: {
    userId: string;
    geofenceId: string;
    assigned: Generated<Bit>;
    /** When monitoring stopped, or null while it runs. */
    pausedAt: number | null;
    /** The end of the latest row in `pauses`. */
    resumedAt: number | null;
    /** Presence: null when nothing is known. */
    inside: Bit | null;
    since: number | null;
    clearedAt: number | null;
    /** The position of the newest report, debounced ones included. */
    newestSortAt: number | null;
    newestSeq: number | null;
  };

  /** Past spells in which an assignment was not monitored. Cleared presence leaves one of no length. */
  pauses: {
    userId: string;
    geofenceId: string;
    pausedAt: number;
    resumedAt: number;
  };

  /** Ordered by `sortAt`, then `seq`, then `arrival`. */
  events: {
    arrival: Generated<number>;
    id: string;
    userId: string;
    signInId: string;
    affiliationId: string;
    geofenceId: string;
    type: EventType;
    occurredAt: number;
    receivedAt: number;
    accuracyM: number | null;
    delayed: Bit;
    initial: Bit;
    seq: number;
    sortAt: number;
    /** `sortAt` differs from `occurredAt`, because `seq` overruled the clock. */
    displaced: Bit;
    /** Debounced, and so kept out of history. */
    hidden: Bit;
  };

  /** One signed-in device. */
  signIns: {
    id: string;
    userId: string;
    refreshHash: string;
    previousRefreshHash: string | null;
    refreshedAt: number;
    pushToken: string | null;
  };

  messages: {
    signInId: string;
    id: string;
    kind: PushMessage['kind'];
    /** The affiliation that the reader must still manage. Null for a reload. */
    affiliationId: string | null;
    json: string;
    createdAt: number;
  };

  signInCodes: {
    phoneHash: string;
    codeHash: string;
    triesLeft: number;
    expiresAt: number;
  };

  rateLimits: { keyHash: string; used: number; expiresAt: number };
}

export type Db = Kysely<Tables>;
