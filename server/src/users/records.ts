import { randomUUID } from 'node:crypto';
import {
  searchForm,
  type PersonInput,
  type Role,
  type User,
} from '@geofence/contract';
import type { Selectable } from 'kysely';
import { timestamp } from '../core/clock';
import { among, groupBy } from '../core/database/lists';
import { bit, type Db, type Tables } from '../core/database/tables';
import { ApiError, notFound } from '../core/errors';

export type UserRow = Selectable<Tables['users']>;

const MAX_SORT_NAME_LENGTH = 120;

export function nameColumns(displayName: string) {
  const searchName = searchForm(displayName);
  // A number's length goes before it, so that "Member 2" precedes "Member 10".
  const sortable = searchName.replace(
    /0*(\d+)/g,
    (_all, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
  const sortName = [...sortable].slice(0, MAX_SORT_NAME_LENGTH).join('');
  return { displayName, searchName, sortName };
}

export const existingUsers = (db: Db) =>
  db.selectFrom('users').selectAll('users').where('users.deleted', '=', 0);

export const findUser = async (db: Db, id: string) =>
  (await existingUsers(db).where('id', '=', id).executeTakeFirst()) ??
  notFound('user');

export const findByPhone = (db: Db, phone: string) =>
  existingUsers(db).where('phone', '=', phone).executeTakeFirst();

export async function requireFreePhone(db: Db, phone: string) {
  if (await findByPhone(db, phone)) {
    const message = 'This number is already registered';
    throw new ApiError('conflict', message, { fields: { phone: message } });
  }
}

interface NewUser extends PersonInput {
  role: Role;
  affiliationId: string | null;
  active?: boolean;
}

export async function insertUser(db: Db, user: NewUser) {
  const { phone, displayName, role, affiliationId, active = true } = user;
  await requireFreePhone(db, phone);
  return db
    .insertInto('users')
    .values({
      id: randomUUID(),
      phone,
      ...nameColumns(displayName),
      role,
      affiliationId,
      active: bit(active),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Reads what the records of these users need, and gives the function that makes them. */
export async function userPresenter(db: Db, rows: UserRow[]) {
  const managers = await db
    .selectFrom('managers')
    .select(['userId', 'affiliationId'])
    .where(
      among(
        'userId',
        rows.map(({ id }) => id),
      ),
    )
    .orderBy('affiliationId')
    .execute();
  const managed = groupBy(managers, ({ userId }) => userId);

  return (row: UserRow): User => ({
    id: row.id,
    // This server is its own identity provider, so the two ids are one.
    authUid: row.id,
    phone: row.phone,
    displayName: row.displayName,
    role: row.role,
    affiliationId: row.affiliationId,
    managedAffiliationIds:
      managed.get(row.id)?.map(({ affiliationId }) => affiliationId) ?? [],
    active: row.active === 1,
    deleted: row.deleted === 1,
    permissionState: row.permissionState,
    lastSeenAt: row.lastSeenAt === null ? null : timestamp(row.lastSeenAt),
  });
}

export async function readUser(db: Db, id: string) {
  const row = await findUser(db, id);
  return (await userPresenter(db, [row]))(row);
}
