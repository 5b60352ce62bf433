import type { AssignedGeofence } from '@geofence/contract';
import { timestamp } from '../core/clock';
import { among } from '../core/database/lists';
import type { Db } from '../core/database/tables';
import { invalidField } from '../core/errors';
import { byName } from '../core/paging';
import { NEVER_MONITORED } from './monitoring';
import { existingGeofences, toGeofence } from './records';

/** Replaces a user's fences, which must all be in `affiliationId`. Call `updateMonitoring` after it. */
export async function assignGeofences(
  db: Db,
  userId: string,
  affiliationId: string,
  geofenceIds: string[],
) {
  const wanted = [...new Set(geofenceIds)];
  const found = await existingGeofences(db)
    .where(among('id', wanted))
    .where('affiliationId', '=', affiliationId)
    .execute();
  if (found.length < wanted.length) {
    throw invalidField(
      'geofenceIds',
      'Choose geofences that exist in the member’s affiliation',
    );
  }

  await db
    .updateTable('assignments')
    .set({ assigned: 0 })
    .where('userId', '=', userId)
    .execute();
  if (wanted.length > 0) {
    await db
      .insertInto('assignments')
      .values(
        wanted.map(geofenceId => ({
          userId,
          geofenceId,
          pausedAt: NEVER_MONITORED,
        })),
      )
      .onConflict(conflict =>
        conflict.columns(['userId', 'geofenceId']).doUpdateSet({ assigned: 1 }),
      )
      .execute();
  }
}

export async function wasEverAssigned(
  db: Db,
  userId: string,
  geofenceId: string,
) {
  const row = await db
    .selectFrom('assignments')
    .select('userId')
    .where('userId', '=', userId)
    .where('geofenceId', '=', geofenceId)
    .executeTakeFirst();
  return row !== undefined;
}

/** The fences that a member's phone should watch now. */
export async function monitoredGeofences(
  db: Db,
  userId: string,
): Promise<AssignedGeofence[]> {
  const rows = await existingGeofences(db)
    .innerJoin('assignments', 'assignments.geofenceId', 'geofences.id')
    .select(['inside', 'since'])
    .where('userId', '=', userId)
    .where('pausedAt', 'is', null)
    .execute();
  return rows.sort(byName).map(row => ({
    ...toGeofence(row),
    presence:
      row.since === null
        ? null
        : { inside: row.inside === 1, since: timestamp(row.since) },
  }));
}
