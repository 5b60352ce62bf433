import { tableOf } from '../core/database/manyRows';
import type { Db } from '../core/database/tables';
import type { Report } from './report';

export type Standing = Awaited<ReturnType<typeof readStandings>>[number];

/** All that the usual report is judged by, for many members in one query. */
export function readStandings(db: Db, reports: Report[]) {
  const batch = tableOf(
    reports.map(({ id, userId, geofenceId }) => ({ id, userId, geofenceId })),
  );
  return db
    .selectFrom(batch.as('batch'))
    .leftJoin('users', 'users.id', 'batch.userId')
    .leftJoin('assignments', join =>
      join
        .onRef('assignments.userId', '=', 'batch.userId')
        .onRef('assignments.geofenceId', '=', 'batch.geofenceId'),
    )
    .leftJoin('geofences', 'geofences.id', 'assignments.geofenceId')
    .leftJoin('events as repeated', join =>
      join
        .onRef('repeated.id', '=', 'batch.id')
        .onRef('repeated.userId', '=', 'batch.userId'),
    )
    .leftJoin('events as last', join =>
      join.on('last.arrival', '=', eb =>
        eb
          .selectFrom('events')
          .select('events.arrival')
          .whereRef('events.userId', '=', 'batch.userId')
          .orderBy('events.sortAt', 'desc')
          .orderBy('events.seq', 'desc')
          .orderBy('events.arrival', 'desc')
          .limit(1),
      ),
    )
    .select([
      'batch.userId',
      'users.displayName as memberName',
      'geofences.name as geofenceName',
      'geofences.affiliationId',
      'assignments.pausedAt',
      'assignments.resumedAt',
      'assignments.inside',
      'assignments.since',
      'assignments.clearedAt',
      'assignments.newestSortAt',
      'assignments.newestSeq',
      'repeated.delayed as repeatWasDelayed',
      'last.signInId as lastSignInId',
      'last.seq as lastSeq',
      'last.sortAt as lastSortAt',
    ])
    .execute();
}
