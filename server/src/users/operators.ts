import { personSchema, type PersonInput } from '@geofence/contract';
import type { Database } from '../core/database';
import { parseInput } from '../core/input';
import { findByPhone, insertUser, nameColumns, readUser } from './records';

/**
 * Creates an operator, or restores the access of the one who has this number.
 * Takes the number and name as typed. A member's or admin's number is a conflict.
 */
export async function addOperator(database: Database, typed: PersonInput) {
  const person = parseInput(personSchema, typed);
  return database.write(async db => {
    const holder = await findByPhone(db, person.phone);
    if (holder?.role !== 'operator') {
      const { id } = await insertUser(db, {
        ...person,
        role: 'operator',
        affiliationId: null,
      });
      return { user: await readUser(db, id), created: true };
    }
    await db
      .updateTable('users')
      .set({ ...nameColumns(person.displayName), active: 1 })
      .where('id', '=', holder.id)
      .execute();
    return { user: await readUser(db, holder.id), created: false };
  });
}
