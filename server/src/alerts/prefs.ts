import {
  alertPrefSchema,
  type AlertPref,
  type AlertPrefInput,
} from '@geofence/contract';
import { among } from '../core/database/lists';
import { bit, type Db } from '../core/database/tables';
import { notFound } from '../core/errors';
import { parseInput } from '../core/input';

export const DEFAULT_PREF = {
  onEnter: true,
  onExit: true,
  quietStart: null,
  quietEnd: null,
};

export async function listPrefs(
  db: Db,
  userId: string,
  affiliationIds: string[],
): Promise<AlertPref[]> {
  const rows = await db
    .selectFrom('managers')
    .selectAll()
    .where('userId', '=', userId)
    .where(among('affiliationId', affiliationIds))
    .orderBy('affiliationId')
    .execute();
  return rows.map(row => ({
    ...row,
    onEnter: row.onEnter === 1,
    onExit: row.onExit === 1,
  }));
}

export const readPref = async (db: Db, userId: string, affiliationId: string) =>
  (await listPrefs(db, userId, [affiliationId]))[0] ??
  notFound('alert setting');

/** Quiet hours are judged as they will stand, so one bound can change alone. */
export async function changePref(
  db: Db,
  userId: string,
  affiliationId: string,
  given: AlertPrefInput,
): Promise<AlertPref> {
  const pref = { ...(await readPref(db, userId, affiliationId)), ...given };
  const { quietStart, quietEnd } = parseInput(alertPrefSchema, pref);
  await db
    .updateTable('managers')
    .set({
      onEnter: bit(pref.onEnter),
      onExit: bit(pref.onExit),
      quietStart,
      quietEnd,
    })
    .where('userId', '=', userId)
    .where('affiliationId', '=', affiliationId)
    .execute();
  return pref;
}
