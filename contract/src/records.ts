export const ROLES = ['operator', 'admin', 'member'] as const;
export const PERMISSION_STATES = ['full', 'limited', 'none'] as const;
export const EVENT_TYPES = ['enter', 'exit'] as const;
export const AFFILIATION_STATUSES = ['active', 'archived'] as const;

export type Role = (typeof ROLES)[number];
export type PermissionState = (typeof PERMISSION_STATES)[number];
export type EventType = (typeof EVENT_TYPES)[number];
export type AffiliationStatus = (typeof AFFILIATION_STATUSES)[number];

/** ISO 8601 in UTC. */
export type Timestamp = string;
/** A calendar day, YYYY-MM-DD. */
export type Day = string;

export interface Affiliation {
  id: string;
  name: string;
  status: AffiliationStatus;
  createdAt: Timestamp;
  createdBy: string;
}

/** An affiliation as its admins see it. Operators get no counts. */
export interface CountedAffiliation extends Affiliation {
  memberCount: number;
  /** Distinct members inside any of its fences. */
  insideCount: number;
  /** How many of those inside have a phone that has gone silent. */
  silentInsideCount: number;
}

export interface User {
  id: string;
  authUid: string;
  phone: string;
  displayName: string;
  role: Role;
  /** Null for operators. */
  affiliationId: string | null;
  managedAffiliationIds: string[];
  active: boolean;
  deleted: boolean;
  permissionState: PermissionState;
  /** Null until the first sign-in. */
  lastSeenAt: Timestamp | null;
}

/** A user as `/users` shows them to an admin. */
export interface UserDetail extends User {
  geofenceIds: string[];
  inside: { geofenceId: string; geofenceName: string; since: Timestamp }[];
  /** The member's phone was once heard from, but not in the last 24 hours. */
  silent: boolean;
}

export interface Geofence {
  id: string;
  affiliationId: string;
  name: string;
  latitude: number;
  longitude: number;
  radiusM: number;
  active: boolean;
  updatedAt: Timestamp;
}

export interface Presence {
  inside: boolean;
  since: Timestamp;
}

export interface AssignedGeofence extends Geofence {
  presence: Presence | null;
}

export interface CrossingEvent {
  id: string;
  userId: string;
  affiliationId: string;
  geofenceId: string;
  type: EventType;
  occurredAt: Timestamp;
  receivedAt: Timestamp;
  accuracyM: number | null;
  delayed: boolean;
  initial: boolean;
  memberName: string;
  geofenceName: string;
}

export interface AlertPref {
  userId: string;
  affiliationId: string;
  onEnter: boolean;
  onExit: boolean;
  quietStart: string | null;
  quietEnd: string | null;
}

export interface Place {
  label: string;
  latitude: number;
  longitude: number;
}
