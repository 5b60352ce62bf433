import type { UserInput } from '@geofence/contract';
import {
  grant,
  managedBy,
  requireActiveAdmins,
  revoke,
} from '../affiliations/managers';
import { endSignIns, keepLatestSignIn } from '../auth/signIns';
import type { Change } from '../core/change';
import { optionalBit } from '../core/database/tables';
import { requireReach, type Caller } from '../core/scope';
import { assignGeofences } from '../geofences/assignments';
import { updateMonitoring } from '../geofences/monitoring';
import { clearPresence } from '../geofences/presence';
import {
  findUser,
  insertUser,
  nameColumns,
  requireFreePhone,
  type UserRow,
} from './records';

export async function createUser(change: Change, input: UserInput) {
  const { role = 'member', geofenceIds = [], affiliationId } = input;
  const { id } = await insertUser(change.db, { ...input, role });
  if (role === 'admin') {
    await grant(change.db, id, affiliationId);
  }
  await assignGeofences(change.db, id, affiliationId, geofenceIds);
  await updateMonitoring(change, { userId: id });
  return id;
}

export function editUser(
  change: Change,
  caller: Caller,
  id: string,
  given: Partial<UserInput>,
) {
  const { db } = change;
  return guarded(change, caller, id, async ({ user, managed }) => {
    const {
      displayName = user.displayName,
      phone = user.phone,
      role = user.role,
    } = given;
    const from = user.affiliationId ?? '';
    const { affiliationId = from, geofenceIds } = given;
    const hasMoved = affiliationId !== from;

    if (phone !== user.phone) {
      await requireFreePhone(db, phone);
      await endSignIns(change, id);
    }
    await db
      .updateTable('users')
      .set({
        ...nameColumns(displayName),
        phone,
        role,
        affiliationId,
        active: optionalBit(given.active),
      })
      .where('id', '=', id)
      .execute();

    if (role === 'member' && user.role === 'admin') {
      await revoke(db, id, managed);
      await keepLatestSignIn(change, id);
    }
    // A move between two affiliations that an admin manages only changes which is their own.
    if (
      role === 'admin' &&
      (user.role === 'member' || hasMoved) &&
      !managed.includes(affiliationId)
    ) {
      await revoke(db, id, [from]);
      await grant(db, id, affiliationId);
    }
    if (geofenceIds || hasMoved) {
      await assignGeofences(db, id, affiliationId, geofenceIds ?? []);
    }
    if (user.active && given.active === false) {
      await clearPresence(change, id);
    }
  });
}

export function deleteUser(change: Change, caller: Caller, id: string) {
  return guarded(change, caller, id, async ({ managed }) => {
    await change.db
      .updateTable('users')
      .set({ deleted: 1 })
      .where('id', '=', id)
      .execute();
    await revoke(change.db, id, managed);
    await endSignIns(change, id);
  });
}

/** What every change to a user must respect, and what must follow it. */
async function guarded(
  change: Change,
  caller: Caller,
  id: string,
  apply: (before: { user: UserRow; managed: string[] }) => Promise<void>,
) {
  const user = await findUser(change.db, id);
  const managed = await managedBy(change.db, id);
  requireReach(caller, managed);
  await apply({ user, managed });
  await requireActiveAdmins(change.db, managed);
  await updateMonitoring(change, { userId: id });
}
