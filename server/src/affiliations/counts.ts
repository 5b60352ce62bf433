import {
  SILENT_AFTER_MS,
  type Affiliation,
  type CountedAffiliation,
} from '@geofence/contract';
import { sql } from 'kysely';
import { among } from '../core/database/lists';
import type { Db } from '../core/database/tables';

export async function withCounts(
  db: Db,
  now: number,
  affiliations: Affiliation[],
): Promise<CountedAffiliation[]> {
  // Presence is cleared when a member moves, so it is always in their own affiliation.
  const isInside = sql`id in (select "userId" from assignments where inside = 1)`;
  const isSilent = sql`"lastSeenAt" <= ${now - SILENT_AFTER_MS}`;
  const rows = await db
    .selectFrom('users')
    .select([
      'affiliationId',
      sql<number>`count(*)`.as('memberCount'),
      sql<number>`count(*) filter (where ${isInside})`.as('insideCount'),
      sql<number>`count(*) filter (where ${isSilent} and ${isInside})`.as(
        'silentInsideCount',
      ),
    ])
    .where(
      among(
        'affiliationId',
        affiliations.map(({ id }) => id),
      ),
    )
    .where('deleted', '=', 0)
    .where('role', '=', 'member')
    .groupBy('affiliationId')
    .execute();

  const counts = new Map(
    rows.map(({ affiliationId, ...counted }) => [affiliationId, counted]),
  );
  const nobody = { memberCount: 0, insideCount: 0, silentInsideCount: 0 };
  return affiliations.map(affiliation => ({
    ...affiliation,
    ...(counts.get(affiliation.id) ?? nobody),
  }));
}
