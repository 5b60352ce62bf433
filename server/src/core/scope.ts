import type { Role } from '@geofence/contract';
import { among } from './database/lists';
import type { Db } from './database/tables';
import { archived, notFound, outOfScope } from './errors';

/** The signed-in user, as stored at the time of the request. */
export interface Caller {
  id: string;
  signInId: string;
  role: Role;
  affiliationId: string | null;
  managedAffiliationIds: string[];
  timeZone: string | null;
}

/** Operators reach every affiliation, admins those they manage, and members none. */
export function requireReach(caller: Caller, affiliationIds: string[]) {
  const managed = new Set(caller.managedAffiliationIds);
  const isReached = (id: string) =>
    caller.role === 'operator' || managed.has(id);
  if (!affiliationIds.every(isReached)) {
    throw outOfScope();
  }
}

export async function requireUnarchived(db: Db, affiliationIds: string[]) {
  const found = await db
    .selectFrom('affiliations')
    .select('status')
    .where(among('id', affiliationIds))
    .execute();
  if (found.length < new Set(affiliationIds).size) {
    notFound('affiliation');
  }
  if (found.some(({ status }) => status === 'archived')) {
    throw archived();
  }
}

/** The scope of a list: the affiliation that its filter names, or else all that the caller manages. */
export const namedOrManaged = ({
  caller,
  query,
}: {
  caller: Caller;
  query: { affiliationId?: string };
}) =>
  query.affiliationId ? [query.affiliationId] : caller.managedAffiliationIds;
