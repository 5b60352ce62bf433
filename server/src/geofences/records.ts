import {
  DEFAULT_RADIUS_M,
  type Geofence,
  type NewGeofence,
} from '@geofence/contract';
import type { Selectable } from 'kysely';
import type { Change } from '../core/change';
import { timestamp } from '../core/clock';
import { among } from '../core/database/lists';
import { bit, type Db, type Tables } from '../core/database/tables';
import { notFound } from '../core/errors';
import { recordId } from '../core/recordId';
import { updateMonitoring } from './monitoring';

export const toGeofence = (row: Selectable<Tables['geofences']>): Geofence => ({
  id: row.id,
  affiliationId: row.affiliationId,
  name: row.name,
  latitude: row.latitude,
  longitude: row.longitude,
  radiusM: row.radiusM,
  active: row.active === 1,
  updatedAt: timestamp(row.updatedAt),
});

export const existingGeofences = (db: Db) =>
  db
    .selectFrom('geofences')
    .selectAll('geofences')
    .where('geofences.deleted', '=', 0);

export const readGeofence = async (db: Db, id: string) =>
  toGeofence(
    (await existingGeofences(db).where('id', '=', id).executeTakeFirst()) ??
      notFound('geofence'),
  );

/** The affiliations that own these fences, deleted ones included. */
export async function affiliationsOfGeofences(
  db: Db,
  geofenceIds: string[] = [],
) {
  const rows = await db
    .selectFrom('geofences')
    .select('affiliationId')
    .distinct()
    .where(among('id', geofenceIds))
    .execute();
  return rows.map(({ affiliationId }) => affiliationId);
}

export async function createGeofence(
  change: Change,
  { draftId, ...input }: NewGeofence,
) {
  const { db, now } = change;
  const { radiusM = DEFAULT_RADIUS_M, active = true } = input;
  const id = recordId(input.affiliationId, draftId);
  const values = { ...input, radiusM, active: bit(active), updatedAt: now };
  await db
    .insertInto('geofences')
    .values({ ...values, id })
    .onConflict(conflict => conflict.column('id').doUpdateSet(values))
    .execute();
  // A draft sent again may have been assigned since.
  await updateMonitoring(change, { geofenceId: id });
  return readGeofence(db, id);
}
