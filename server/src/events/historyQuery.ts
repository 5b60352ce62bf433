import { sql, type Expression, type SqlBool } from 'kysely';
import { among, unindexed } from '../core/database/lists';
import type { Db } from '../core/database/tables';
import { wasEverAssigned } from '../geofences/assignments';
import { affiliationsOfGeofences } from '../geofences/records';
import { eventsInOrder } from './order';

/** `sortAt`, `seq` and `arrival`. */
type Position = [number, number, number];

interface HistoryFilter {
  /** Undefined for a member, whose own events are theirs wherever they happened. */
  affiliationIds?: string[];
  userId?: string;
  geofenceId?: string;
  start: number;
  end: number;
  before?: Position;
  count: number;
}

type Indexed = [
  'userId' | 'geofenceId' | 'affiliationId',
  string | Expression<string>,
];

/** Walks one index backwards for each source and merges the heads, so no range is ever sorted. */
export async function newestEvents(db: Db, given: HistoryFilter) {
  if (await rulesOutItsFence(db, given)) {
    return [];
  }
  // The fence implies its affiliation, and a needless condition would mislead the planner.
  const filter = given.geofenceId
    ? { ...given, affiliationIds: undefined }
    : given;
  const heads = await Promise.all([
    ...(await sources(db, filter)).map(source =>
      inPlace(db, filter, source).execute(),
    ),
    displaced(db, filter).execute(),
  ]);
  const arrivals = heads
    .flat()
    .sort(
      (a, b) => b.sortAt - a.sortAt || b.seq - a.seq || b.arrival - a.arrival,
    )
    .slice(0, filter.count)
    .map(({ arrival }) => arrival);
  if (arrivals.length === 0) {
    return [];
  }
  const rows = await db
    .selectFrom('events')
    .innerJoin('users', 'users.id', 'events.userId')
    .innerJoin('geofences', 'geofences.id', 'events.geofenceId')
    .selectAll('events')
    .select([
      'users.displayName as memberName',
      'geofences.name as geofenceName',
    ])
    .where('arrival', 'in', arrivals)
    .execute();
  return rows.sort(
    (a, b) => arrivals.indexOf(a.arrival) - arrivals.indexOf(b.arrival),
  );
}

/** Whether the fence is not the member's or not in these affiliations, so that a long walk would find nothing. */
async function rulesOutItsFence(
  db: Db,
  { userId, geofenceId, affiliationIds }: HistoryFilter,
) {
  if (!geofenceId) {
    return false;
  }
  if (userId && !(await wasEverAssigned(db, userId, geofenceId))) {
    return true;
  }
  const owners = await affiliationsOfGeofences(db, [geofenceId]);
  return !owners.some(id => affiliationIds?.includes(id) ?? true);
}

/** The narrowest index that the filter allows. */
async function sources(db: Db, filter: HistoryFilter): Promise<Indexed[]> {
  const { userId, geofenceId, affiliationIds = [], count } = filter;
  if (userId) {
    return [['userId', userId]];
  }
  if (geofenceId) {
    return [['geofenceId', geofenceId]];
  }
  const ids =
    affiliationIds.length > count
      ? await withNewestEvents(db, filter, affiliationIds)
      : affiliationIds;
  return ids.map(id => ['affiliationId', id]);
}

/** A page of 50 rows draws on 50 affiliations at most: those with the latest events. */
async function withNewestEvents(db: Db, filter: HistoryFilter, ids: string[]) {
  const newestOfOne = inPlace(db, { ...filter, count: 1 }, [
    'affiliationId',
    sql.ref('affiliations.id'),
  ])
    .clearSelect()
    .select('arrival');
  const newestOfEach = db
    .selectFrom('affiliations')
    .select(newestOfOne.as('arrival'))
    .where(among('id', ids));
  const rows = await eventsInOrder(db, 'desc')
    .limit(filter.count)
    .select('affiliationId')
    .where('arrival', 'in', newestOfEach)
    .execute();
  return rows.map(({ affiliationId }) => affiliationId);
}

const isBefore = (position: Position) =>
  sql<boolean>`("sortAt", seq, arrival) < (${sql.join(position)})`;

const isWithinDays = (
  time: 'occurredAt' | 'sortAt',
  { start, end }: HistoryFilter,
) => sql<boolean>`${sql.ref(time)} between ${start} and ${end - 1}`;

function inPlace(db: Db, filter: HistoryFilter, [column, id]: Indexed) {
  const { start, end, before } = filter;
  // One upper bound, so that a deep page starts its walk at the cursor.
  const upper: Position =
    before && before[0] < end ? before : [end, Number.MIN_SAFE_INTEGER, 0];
  return matching(db, filter, column)
    .where(column, '=', id)
    .where(unindexed(isWithinDays('occurredAt', filter)))
    .where('sortAt', '>=', start)
    .where(isBefore(upper));
}

/** An event that a wrong clock sorted outside these days still belongs to the day of its own time. */
function displaced(db: Db, filter: HistoryFilter) {
  const query = matching(db, filter)
    .where('displaced', '=', sql.lit(1))
    .where(isWithinDays('occurredAt', filter))
    .where(eb => eb.not(isWithinDays('sortAt', filter)));
  return filter.before ? query.where(isBefore(filter.before)) : query;
}

function matching(
  db: Db,
  { userId, geofenceId, affiliationIds, count }: HistoryFilter,
  walked?: Indexed[0],
) {
  const allowed = {
    userId: userId && [userId],
    geofenceId: geofenceId && [geofenceId],
    affiliationId: affiliationIds,
  };
  const conditions = Object.entries(allowed).flatMap(
    ([column, ids]): Expression<SqlBool> | [] =>
      ids && column !== walked ? unindexed(among(column, ids)) : [],
  );
  return eventsInOrder(db, 'desc')
    .limit(count)
    .select(['sortAt', 'seq', 'arrival'])
    .where('hidden', '=', sql.lit(0))
    .where(eb => eb.and(conditions));
}
