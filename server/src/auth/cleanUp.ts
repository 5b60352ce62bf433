import type { Change } from '../core/change';
import { endSignIns, SIGN_IN_LIFE_MS } from './signIns';

export async function removeExpiredCredentials(change: Change) {
  const { db, now } = change;
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('rateLimits').where('expiresAt', '<=', now).execute();
  const expired = await db
    .selectFrom('signIns')
    .select(['id', 'userId'])
    .where('refreshedAt', '<=', now - SIGN_IN_LIFE_MS)
    .execute();
  for (const { id, userId } of expired) {
    await endSignIns(change, userId, id);
  }
}
