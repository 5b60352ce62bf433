import { sql } from 'kysely';
import { queryOver, type Given } from '../core/database/manyRows';
import { eventsInOrder } from './order';
import type { Report } from './report';

export type Standing = Awaited<ReturnType<typeof readStandings>>[number];

/** All that the usual report is judged by, for many members in one query. */
export const readStandings = queryOver(
  (db, given: Given<Pick<Report, 'id' | 'userId' | 'geofenceId'>>) =>
    db
      .selectFrom(given)
      .leftJoin('users', 'users.id', 'given.userId')
      .leftJoin('assignments', join =>
        join
          .onRef('assignments.userId', '=', 'given.userId')
          .onRef('assignments.geofenceId', '=', 'given.geofenceId'),
      )
      .leftJoin('geofences', 'geofences.id', 'assignments.geofenceId')
      .leftJoin('events as repeated', join =>
        join
          .onRef('repeated.id', '=', 'given.id')
          .onRef('repeated.userId', '=', 'given.userId'),
      )
      .leftJoin('events as last', join =>
        join.on(
          'last.arrival',
          '=',
          eventsInOrder(db, 'desc')
            .select('arrival')
            .where('userId', '=', sql.ref<string>('given.userId'))
            .limit(sql.lit(1)),
        ),
      )
      .select([
        'given.userId',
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
      ]),
);
