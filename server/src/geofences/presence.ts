import { sql } from 'kysely';
import type { Change } from '../core/change';

/** No exit is made up, and events from before `now` can no longer set presence. */
export const clearedPresence = (now: number) => ({
  inside: null,
  since: null,
  clearedAt: now,
});

/** Call before the member's permission state becomes `none`. */
export async function clearPresence({ db, now }: Change, userId: string) {
  const at = sql<number>`cast(${now} as bigint)`;
  // A pause of no length, so that a late event is not debounced across the clearing.
  await db
    .insertInto('pauses')
    .columns(['userId', 'geofenceId', 'pausedAt', 'resumedAt'])
    .expression(
      db
        .selectFrom('assignments')
        .innerJoin('users', 'users.id', 'userId')
        .select(['userId', 'geofenceId', at.as('pausedAt'), at.as('resumedAt')])
        .where('userId', '=', userId)
        .where('pausedAt', 'is', null)
        // A phone that stays off says so at every wake, and one pause covers them all.
        .where(eb =>
          eb('permissionState', '<>', 'none').or('since', 'is not', null),
        ),
    )
    .execute();
  await db
    .updateTable('assignments')
    .set(clearedPresence(now))
    .where('userId', '=', userId)
    .execute();
}
