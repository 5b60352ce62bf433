import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@geofence/contract';
import type { Change } from '../core/change';
import { ApiError } from '../core/errors';
import type { Keys } from './keys';

export const CODE_LIMITS = {
  /** Roomy, because a whole site may sign in from one address. */
  address: { max: 1500, windowMs: HOUR_MS },
  number: { max: 5, windowMs: 15 * MINUTE_MS },
  numberDaily: { max: 15, windowMs: DAY_MS },
  unregistered: { max: 20, windowMs: DAY_MS },
};

type LimitName = keyof typeof CODE_LIMITS;

/** Counts one use against a limit. Gives 0 if it was allowed, or else the seconds to wait. */
export async function spend(
  { db, now }: Change,
  keys: Keys,
  limit: LimitName,
  subject = '',
) {
  const { max, windowMs } = CODE_LIMITS[limit];
  const keyHash = keys.hash(limit, subject);
  const window = await db
    .selectFrom('rateLimits')
    .select(['used', 'expiresAt'])
    .where('keyHash', '=', keyHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  const { used, expiresAt } = window ?? { used: 0, expiresAt: now + windowMs };
  if (used >= max) {
    return Math.ceil((expiresAt - now) / SECOND_MS);
  }
  const counted = { used: used + 1, expiresAt };
  await db
    .insertInto('rateLimits')
    .values({ keyHash, ...counted })
    .onConflict(conflict => conflict.column('keyHash').doUpdateSet(counted))
    .execute();
  return 0;
}

/** Throws, which also takes back what this request counted, when any limit is reached. */
export async function limitCodeRequest(
  change: Change,
  keys: Keys,
  phone: string,
  address: string,
) {
  const retryAfterS = Math.max(
    await spend(change, keys, 'address', address),
    await spend(change, keys, 'number', phone),
    await spend(change, keys, 'numberDaily', phone),
  );
  if (retryAfterS > 0) {
    throw new ApiError(
      'rate_limited',
      'Too many codes were requested. Try again later.',
      { retryAfterS },
    );
  }
}
