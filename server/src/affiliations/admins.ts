import type { PersonInput } from '@geofence/contract';
import type { Change } from '../core/change';
import type { Db } from '../core/database/tables';
import { ApiError, notFound } from '../core/errors';
import { assignGeofences } from '../geofences/assignments';
import {
  existingUsers,
  findByPhone,
  findUser,
  insertUser,
  readUser,
  userPresenter,
} from '../users/records';
import { grant, managedBy, revoke } from './managers';

export async function listAdmins(db: Db, affiliationId: string) {
  const rows = await existingUsers(db)
    .innerJoin('managers', 'managers.userId', 'users.id')
    .where('managers.affiliationId', '=', affiliationId)
    .orderBy('sortName')
    .orderBy('users.id')
    .execute();
  return rows.map(await userPresenter(db, rows));
}

/** Creates an admin, or adds the affiliation to those of the admin who has this number. */
export async function inviteAdmin(
  { db }: Change,
  affiliationId: string,
  person: PersonInput,
) {
  const holder = await findByPhone(db, person.phone);
  if (holder?.role === 'admin' && !holder.active) {
    // Switching them back on would also reopen the affiliations that switched them off.
    const message =
      'This admin is inactive. An admin of theirs must reactivate them first.';
    throw new ApiError('conflict', message, { fields: { phone: message } });
  }
  const { id } =
    holder?.role === 'admin'
      ? holder
      : await insertUser(db, { ...person, role: 'admin', affiliationId });
  await grant(db, id, affiliationId);
  await keepOwnAmongManaged(db, id);
  return readUser(db, id);
}

/** An admin who is left with no affiliation keeps their account, and sees nothing. */
export async function withdrawAdmin(
  { db }: Change,
  affiliationId: string,
  userId: string,
) {
  if (!(await managedBy(db, userId)).includes(affiliationId)) {
    notFound('admin');
  }
  await revoke(db, userId, [affiliationId]);
  await keepOwnAmongManaged(db, userId);
}

async function keepOwnAmongManaged(db: Db, userId: string) {
  const managed = await managedBy(db, userId);
  const own = (await findUser(db, userId)).affiliationId;
  const [affiliationId] = managed;
  if (affiliationId && !managed.some(id => id === own)) {
    await db
      .updateTable('users')
      .set({ affiliationId })
      .where('id', '=', userId)
      .execute();
    await assignGeofences(db, userId, affiliationId, []);
  }
}
