import { sql } from 'kysely';
import { unindexed } from '../core/database/lists';
import type { Db } from '../core/database/tables';
import { NO_SEQ, type Report } from './report';
import type { Standing } from './standing';

type Direction = 'asc' | 'desc';

export const eventsInOrder = (db: Db, direction: Direction) =>
  db
    .selectFrom('events')
    .orderBy('sortAt', direction)
    .orderBy('seq', direction)
    .orderBy('arrival', direction);

const eventsOf = (db: Db, userId: string, direction: Direction) =>
  eventsInOrder(db, direction)
    .select(['arrival', 'sortAt', 'type', 'hidden'])
    .where('userId', '=', userId)
    .limit(1);

/**
 * Where a report goes in the member's history: at its time, unless that would put it
 * before a lower `seq` or after a higher one from the same sign-in.
 */
export async function sortTime(db: Db, report: Report, standing: Standing) {
  const { userId, signInId, seq, occurredAt } = report;
  const { lastSignInId, lastSeq, lastSortAt } = standing;
  if (seq === NO_SEQ || lastSeq === null || lastSortAt === null) {
    return occurredAt;
  }
  if (lastSignInId === signInId && lastSeq !== NO_SEQ && lastSeq < seq) {
    return Math.max(occurredAt, lastSortAt);
  }

  const numbered = (direction: Direction) =>
    eventsOf(db, userId, direction)
      .where('signInId', '=', signInId)
      .where('seq', '>', NO_SEQ);
  const lower = await numbered('desc')
    .where('seq', '<', seq)
    .where('sortAt', '>', occurredAt)
    .executeTakeFirst();
  if (lower) {
    return lower.sortAt;
  }
  const higher = await numbered('asc')
    .where('seq', '>', seq)
    .where('sortAt', '<', occurredAt)
    .executeTakeFirst();
  return higher?.sortAt ?? occurredAt;
}

/** The reports for the same fence just before and just after this place in history. */
export async function neighbours(
  db: Db,
  { userId, geofenceId, seq }: Report,
  sortAt: number,
) {
  const beside = (direction: Direction, comparison: '<=' | '>') =>
    eventsOf(db, userId, direction)
      .where(eb => unindexed(eb('geofenceId', '=', geofenceId)))
      .where(
        sql<boolean>`("sortAt", seq) ${sql.raw(comparison)} (${sortAt}, ${seq})`,
      )
      .executeTakeFirst();
  const before = await beside('desc', '<=');
  // A pause clears presence, so what follows it repeats nothing from before it.
  const pause =
    before &&
    (await db
      .selectFrom('pauses')
      .select('pausedAt')
      .where('userId', '=', userId)
      .where('geofenceId', '=', geofenceId)
      .where('pausedAt', '>=', before.sortAt)
      .where('pausedAt', '<', sortAt)
      .executeTakeFirst());
  return {
    before: pause ? undefined : before,
    after: await beside('asc', '>'),
  };
}
