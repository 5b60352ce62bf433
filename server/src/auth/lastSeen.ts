import { MINUTE_MS, SECOND_MS, SILENT_AFTER_MS } from '@geofence/contract';
import { batched } from '../core/batched';
import { queryOver, type Given } from '../core/database/manyRows';
import type { Services } from '../core/services';

const PRECISION_MS = MINUTE_MS;
const SAVE_EVERY_MS = 5 * SECOND_MS;
/** A request waits for the save only when admins may otherwise be told that its phone is silent. */
const URGENT_AFTER_MS = SILENT_AFTER_MS / 2;

export type LastSeen = ReturnType<typeof keepLastSeen>;

/** Saves when users were last heard from, without a commit for each request. */
export function keepLastSeen({ database, clock, log }: Services) {
  const unsaved = new Map<string, number>();

  const save = batched(async (calls: void[]) => {
    const sightings = [...unsaved].map(([id, at]) => ({ id, at }));
    unsaved.clear();
    if (sightings.length > 0) {
      await database
        .write(db => storeSightings(db, sightings))
        // Reads keep working on a full disk.
        .catch((error: Error) =>
          log.warn(`Last-seen times were not saved: ${error.message}`),
        );
    }
    return calls;
  }, database.isOutage);
  const saving = setInterval(save, SAVE_EVERY_MS).unref();

  return {
    async note(userId: string, storedAt: number | null) {
      const now = clock.now();
      const age = now - (storedAt ?? 0);
      if (age >= PRECISION_MS) {
        unsaved.set(userId, now);
      }
      if (age >= URGENT_AFTER_MS) {
        await save();
      }
    },
    close() {
      clearInterval(saving);
      return save();
    },
  };
}

const storeSightings = queryOver(
  (db, given: Given<{ id: string; at: number }>) =>
    db
      .updateTable('users')
      .from(given)
      .set(eb => ({ lastSeenAt: eb.ref('given.at') }))
      .whereRef('users.id', '=', 'given.id')
      .where(eb =>
        eb('lastSeenAt', 'is', null).or('lastSeenAt', '<', eb.ref('given.at')),
      ),
);
