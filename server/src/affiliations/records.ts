import type {
  Affiliation,
  AffiliationInput,
  NewAffiliation,
} from '@geofence/contract';
import type { Change } from '../core/change';
import { timestamp } from '../core/clock';
import { among } from '../core/database/lists';
import type { Db } from '../core/database/tables';
import { archived, notFound } from '../core/errors';
import { byName } from '../core/paging';
import { recordId } from '../core/recordId';
import { updateMonitoring } from '../geofences/monitoring';

/** These affiliations, or else all, A to Z. */
export async function listAffiliations(
  db: Db,
  ids?: string[],
): Promise<Affiliation[]> {
  const all = db.selectFrom('affiliations').selectAll();
  const rows = await (ids ? all.where(among('id', ids)) : all).execute();
  return rows
    .sort(byName)
    .map(row => ({ ...row, createdAt: timestamp(row.createdAt) }));
}

export const readAffiliation = async (db: Db, id: string) =>
  (await listAffiliations(db, [id]))[0] ?? notFound('affiliation');

export async function createAffiliation(
  change: Change,
  { draftId, name, status = 'active' }: NewAffiliation,
  createdBy: string,
) {
  const { db, now } = change;
  const id = recordId(createdBy, draftId);
  const [earlier] = await listAffiliations(db, [id]);
  if (earlier?.status === 'archived') {
    throw archived();
  }
  if (earlier) {
    return changeAffiliation(change, id, { name, status });
  }
  await db
    .insertInto('affiliations')
    .values({ id, name, status, createdAt: now, createdBy })
    .execute();
  return readAffiliation(db, id);
}

export async function changeAffiliation(
  change: Change,
  id: string,
  given: Partial<AffiliationInput>,
) {
  const changed = { ...(await readAffiliation(change.db, id)), ...given };
  await change.db
    .updateTable('affiliations')
    .set({ name: changed.name, status: changed.status })
    .where('id', '=', id)
    .execute();
  await updateMonitoring(change, { affiliationId: id });
  return changed;
}
