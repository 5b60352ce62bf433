import { SILENT_AFTER_MS, type UserDetail } from '@geofence/contract';
import { sql, type NotNull } from 'kysely';
import { timestamp } from '../core/clock';
import { among, groupBy, unindexed } from '../core/database/lists';
import type { Db } from '../core/database/tables';
import { byName } from '../core/paging';
import { findUser, userPresenter, type UserRow } from './records';

/** Like `userPresenter`, with each user's fences and presence. */
export async function detailPresenter(db: Db, now: number, rows: UserRow[]) {
  const toUser = await userPresenter(db, rows);
  const userIds = rows.map(({ id }) => id);
  const assignments = db
    .selectFrom('assignments')
    .innerJoin('geofences', 'geofences.id', 'assignments.geofenceId')
    .select('userId')
    .where(among('userId', userIds))
    .where('assigned', '=', 1)
    .where('deleted', '=', 0);
  // A row for each would come to tens of thousands where members have hundreds of fences.
  const assigned = await assignments
    .select(sql<string>`string_agg(id, ' ' order by name, id)`.as('ids'))
    .groupBy('userId')
    .execute();
  const idsByUser = new Map(assigned.map(({ userId, ids }) => [userId, ids]));
  const occupied = await assignments
    .select(['id', 'name', 'since'])
    .where(eb => unindexed(eb('inside', '=', 1)))
    .$narrowType<{ since: NotNull }>()
    .execute();
  const occupiedByUser = groupBy(occupied.sort(byName), ({ userId }) => userId);

  return (row: UserRow): UserDetail => ({
    ...toUser(row),
    geofenceIds: idsByUser.get(row.id)?.split(' ') ?? [],
    inside: (occupiedByUser.get(row.id) ?? []).map(({ id, name, since }) => ({
      geofenceId: id,
      geofenceName: name,
      since: timestamp(since),
    })),
    silent:
      row.role === 'member' && now - (row.lastSeenAt ?? now) >= SILENT_AFTER_MS,
  });
}

export async function readUserDetail(db: Db, now: number, id: string) {
  const row = await findUser(db, id);
  return (await detailPresenter(db, now, [row]))(row);
}
