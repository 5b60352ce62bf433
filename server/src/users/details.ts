import { SILENT_AFTER_MS, type UserDetail } from '@geofence/contract';
import { timestamp } from '../core/clock';
import { among, groupBy } from '../core/database/lists';
import type { Db } from '../core/database/tables';
import { byName } from '../core/paging';
import { findUser, userPresenter, type UserRow } from './records';

/** Like `userPresenter`, with each user's fences and presence. */
export async function detailPresenter(db: Db, now: number, rows: UserRow[]) {
  const toUser = await userPresenter(db, rows);
  const assignments = await db
    .selectFrom('assignments')
    .innerJoin('geofences', 'geofences.id', 'assignments.geofenceId')
    .select(['userId', 'id', 'name', 'inside', 'since'])
    .where(
      among(
        'userId',
        rows.map(({ id }) => id),
      ),
    )
    .where('assigned', '=', 1)
    .where('deleted', '=', 0)
    .execute();
  const byUser = groupBy(assignments.sort(byName), ({ userId }) => userId);

  return (row: UserRow): UserDetail => {
    const assigned = byUser.get(row.id) ?? [];
    return {
      ...toUser(row),
      geofenceIds: assigned.map(({ id }) => id),
      inside: assigned.flatMap(({ id, name, inside, since }) =>
        inside && since !== null
          ? { geofenceId: id, geofenceName: name, since: timestamp(since) }
          : [],
      ),
      silent:
        row.role === 'member' &&
        now - (row.lastSeenAt ?? now) >= SILENT_AFTER_MS,
    };
  };
}

export async function readUserDetail(db: Db, now: number, id: string) {
  const row = await findUser(db, id);
  return (await detailPresenter(db, now, [row]))(row);
}
