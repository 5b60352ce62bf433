import type { Change } from '../core/change';

/** No exit is made up, and events from before `now` can no longer set presence. */
export const clearedPresence = (now: number) => ({
  inside: null,
  since: null,
  clearedAt: now,
});

export async function clearPresence({ db, now }: Change, userId: string) {
  await db
    .updateTable('assignments')
    .set(clearedPresence(now))
    .where('userId', '=', userId)
    .execute();
  // A pause of no length, so that a late event is not debounced across the clearing.
  await db
    .insertInto('pauses')
    .columns(['userId', 'geofenceId', 'pausedAt', 'resumedAt'])
    .expression(
      db
        .selectFrom('assignments')
        .select([
          'userId',
          'geofenceId',
          'clearedAt as pausedAt',
          'clearedAt as resumedAt',
        ])
        .where('userId', '=', userId)
        .where('pausedAt', 'is', null),
    )
    .execute();
}
