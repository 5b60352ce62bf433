import { among } from '../core/database/lists';
import type { Db } from '../core/database/tables';
import { ApiError } from '../core/errors';

export async function managedBy(db: Db, userId: string) {
  const rows = await db
    .selectFrom('managers')
    .select('affiliationId')
    .where('userId', '=', userId)
    .orderBy('affiliationId')
    .execute();
  return rows.map(({ affiliationId }) => affiliationId);
}

export async function grant(db: Db, userId: string, affiliationId: string) {
  await db
    .insertInto('managers')
    .values({ userId, affiliationId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function revoke(db: Db, userId: string, affiliationIds: string[]) {
  await db
    .deleteFrom('managers')
    .where('userId', '=', userId)
    .where(among('affiliationId', affiliationIds))
    .execute();
}

/** Call after a change, which this undoes if it left one of these with no active admin. */
export async function requireActiveAdmins(db: Db, affiliationIds: string[]) {
  const staffed = await db
    .selectFrom('managers')
    .innerJoin('users', 'users.id', 'managers.userId')
    .select('managers.affiliationId')
    .distinct()
    .where(among('managers.affiliationId', affiliationIds))
    .where('users.active', '=', 1)
    .execute();
  if (staffed.length < affiliationIds.length) {
    throw new ApiError(
      'conflict',
      'An affiliation needs at least one active admin. Add another admin first.',
    );
  }
}
