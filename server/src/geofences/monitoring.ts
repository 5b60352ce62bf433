import { expressionBuilder, type ExpressionBuilder } from 'kysely';
import { queueReloads } from '../alerts/messages';
import type { Change } from '../core/change';
import type { Db, Tables } from '../core/database/tables';
import { clearedPresence } from './presence';

/** The `pausedAt` of an assignment that has yet to be monitored. */
export const NEVER_MONITORED = Number.MIN_SAFE_INTEGER;

type Changed =
  { userId: string } | { geofenceId: string } | { affiliationId: string };
type Assignments = ExpressionBuilder<Tables, 'assignments'>;

/**
 * Call after any change to a member, a fence or an affiliation. Pauses and resumes
 * the assignments that it affects, and tells their phones to reload.
 */
export async function updateMonitoring(change: Change, changed: Changed) {
  const { db, now } = change;
  const eb: Assignments = expressionBuilder();
  const affected = affectedBy(eb, changed);
  const due = isDue(eb);
  const running = eb('pausedAt', 'is', null);
  const resuming = eb.and([affected, eb.not(running), due]);

  await queueReloads(change, await phonesToTell(db, changed));
  await db
    .updateTable('assignments')
    .set({ pausedAt: now, ...clearedPresence(now) })
    .where(eb.and([affected, running, eb.not(due)]))
    .execute();

  const endingPauses = eb.and([resuming, eb('pausedAt', '>', NEVER_MONITORED)]);
  await db
    .updateTable('assignments')
    .set({ resumedAt: now })
    .where(endingPauses)
    .execute();
  const pauseColumns = [
    'userId',
    'geofenceId',
    'pausedAt',
    'resumedAt',
  ] as const;
  await db
    .insertInto('pauses')
    .columns(pauseColumns)
    .expression(
      db.selectFrom('assignments').select(pauseColumns).where(endingPauses),
    )
    .execute();
  await db
    .updateTable('assignments')
    .set({ pausedAt: null })
    .where(resuming)
    .execute();
}

function affectedBy(eb: Assignments, changed: Changed) {
  return 'affiliationId' in changed
    ? eb(
        'geofenceId',
        'in',
        eb
          .selectFrom('geofences')
          .select('id')
          .where('affiliationId', '=', changed.affiliationId),
      )
    : eb.and(changed);
}

/** Whether an assignment ought to be monitored now. */
const isDue = (eb: Assignments) =>
  eb.and([
    eb('assigned', '=', 1),
    eb.exists(
      eb
        .selectFrom('geofences')
        .innerJoin('affiliations', 'affiliations.id', 'geofences.affiliationId')
        .innerJoin('users', 'users.affiliationId', 'geofences.affiliationId')
        .select('geofences.id')
        .whereRef('geofences.id', '=', 'assignments.geofenceId')
        .whereRef('users.id', '=', 'assignments.userId')
        .where('geofences.active', '=', 1)
        .where('geofences.deleted', '=', 0)
        .where('affiliations.status', '=', 'active')
        .where('users.role', '=', 'member')
        .where('users.deleted', '=', 0),
    ),
  ]);

function phonesToTell(db: Db, changed: Changed) {
  const devices = db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select(['signIns.id as signInId', 'signIns.pushToken']);
  if ('userId' in changed) {
    return devices.where('users.id', '=', changed.userId).execute();
  }
  const members = devices.where('users.role', '=', 'member');
  if ('affiliationId' in changed) {
    return members
      .where('users.affiliationId', '=', changed.affiliationId)
      .execute();
  }
  const assigned = db
    .selectFrom('assignments')
    .select('userId')
    .where('geofenceId', '=', changed.geofenceId)
    .where('assigned', '=', 1);
  return members.where('users.id', 'in', assigned).execute();
}
