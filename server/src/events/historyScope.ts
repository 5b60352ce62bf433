import type { HistoryQuery } from '@geofence/contract';
import { among, unindexed } from '../core/database/lists';
import type { Db } from '../core/database/tables';
import { outOfScope } from '../core/errors';
import { namedOrManaged, type Caller } from '../core/scope';
import { wasEverAssigned } from '../geofences/assignments';
import { affiliationsOfGeofences } from '../geofences/records';

interface Context {
  db: Db;
  caller: Caller;
  query: HistoryQuery;
}

/** The affiliations that a history request covers. Refuses a filter that names anything out of reach. */
export async function historyScope(context: Context) {
  const isAllowed =
    context.caller.role === 'member' ? namesOnlyOwn : namesOnlyManaged;
  if (!(await isAllowed(context))) {
    throw outOfScope();
  }
  return context.caller.role === 'member' ? [] : namedOrManaged(context);
}

async function namesOnlyManaged({
  db,
  caller,
  query: { userId, geofenceId },
}: Context) {
  const managed = caller.managedAffiliationIds;
  if (geofenceId) {
    const owners = await affiliationsOfGeofences(db, [geofenceId]);
    if (!owners.some(id => managed.includes(id))) {
      return false;
    }
  }
  return !userId || hasBelongedTo(db, userId, managed);
}

async function namesOnlyOwn({ db, caller, query }: Context) {
  const { userId = caller.id, affiliationId, geofenceId } = query;
  if (
    userId !== caller.id ||
    (affiliationId && !(await hasBelongedTo(db, userId, [affiliationId])))
  ) {
    return false;
  }
  return !geofenceId || wasEverAssigned(db, userId, geofenceId);
}

/** Whether a user, even a deleted one, is in one of these affiliations or left events there. */
async function hasBelongedTo(db: Db, userId: string, affiliationIds: string[]) {
  const isThere = db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where(among('affiliationId', affiliationIds));
  const leftEvents = db
    .selectFrom('events')
    .select('id')
    .where('userId', '=', userId)
    .where(unindexed(among('affiliationId', affiliationIds)))
    .limit(1);
  return Boolean(
    (await isThere.executeTakeFirst()) ?? (await leftEvents.executeTakeFirst()),
  );
}
