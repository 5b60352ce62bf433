import { randomUUID } from 'node:crypto';
import { DAY_MS, type SignInReply, type Tokens } from '@geofence/contract';
import type { Change } from '../core/change';
import { ApiError } from '../core/errors';
import { clearPresence } from '../geofences/presence';
import { readUser } from '../users/records';
import type { Identity, Keys } from './keys';
import { accountDisabled, isDisabled, unauthenticated } from './refusals';

export const SIGN_IN_LIFE_MS = 365 * DAY_MS;

/** Signs in a number whose code has been checked. A refusal is returned, so that the code stays spent. */
export async function startSignIn(
  change: Change,
  keys: Keys,
  phone: string,
): Promise<SignInReply | ApiError> {
  const { db, now } = change;
  const user = await db
    .selectFrom('users')
    .select(['id', 'role', 'active', 'deleted'])
    .where('phone', '=', phone)
    .orderBy('deleted')
    .executeTakeFirst();
  if (!user) {
    return new ApiError(
      'not_registered',
      'This number is not registered. Contact your administrator.',
    );
  }
  if (isDisabled(user)) {
    return accountDisabled();
  }
  if (user.role === 'member') {
    await endSignIns(change, user.id);
  }

  const identity = { userId: user.id, signInId: randomUUID() };
  const tokens = tokensFor(keys, identity, randomUUID(), now);
  await db
    .insertInto('signIns')
    .values({
      id: identity.signInId,
      userId: user.id,
      refreshHash: keys.hash('refresh', tokens.refreshToken),
      refreshedAt: now,
    })
    .execute();
  await db
    .updateTable('users')
    .set({ lastSeenAt: now })
    .where('id', '=', user.id)
    .execute();
  return { ...tokens, user: await readUser(db, user.id) };
}

/**
 * A token always has the same successor, so a lost reply or two refreshes at once
 * end in the same place. A refusal is returned, so that ending the sign-in commits.
 */
export async function refreshSignIn(
  change: Change,
  keys: Keys,
  token: string,
): Promise<Tokens | ApiError> {
  const { db, now } = change;
  const identity = keys.readRefreshToken(token);
  const { userId, signInId } = identity;
  const found = await db
    .selectFrom('users')
    .leftJoin('signIns', join => join.on('signIns.id', '=', signInId))
    .select([
      'active',
      'deleted',
      'refreshHash',
      'previousRefreshHash',
      'refreshedAt',
    ])
    .where('users.id', '=', userId)
    .executeTakeFirst();
  if (found && isDisabled(found)) {
    return accountDisabled();
  }

  const hash = keys.hash('refresh', token);
  const isLive =
    hash === found?.refreshHash || hash === found?.previousRefreshHash;
  if (!isLive || now - Number(found?.refreshedAt) >= SIGN_IN_LIFE_MS) {
    // It is signed, so it was once valid: it has expired, or two devices hold it.
    await endSignIns(change, userId, signInId);
    return unauthenticated();
  }

  const tokens = tokensFor(keys, identity, token, now);
  await db
    .updateTable('signIns')
    .set({
      refreshHash: keys.hash('refresh', tokens.refreshToken),
      previousRefreshHash: hash,
      refreshedAt: now,
    })
    .where('id', '=', signInId)
    .execute();
  return tokens;
}

/** Ends one of a user's sign-ins, or all. A member's phone then no longer monitors. */
export async function endSignIns(
  change: Change,
  userId: string,
  signInId?: string,
) {
  const all = change.db.deleteFrom('signIns').where('userId', '=', userId);
  const chosen = signInId ? all.where('id', '=', signInId) : all;
  const { numDeletedRows } = await chosen.executeTakeFirstOrThrow();
  if (numDeletedRows > 0) {
    await clearPresence(change, userId);
    await change.db
      .updateTable('users')
      .set({ permissionState: 'none' })
      .where('id', '=', userId)
      .where('role', '=', 'member')
      .execute();
  }
}

/** For an admin who becomes a member, and so may keep one device. */
export async function keepLatestSignIn({ db }: Change, userId: string) {
  const latest = db
    .selectFrom('signIns')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('refreshedAt', 'desc')
    .limit(1);
  await db
    .deleteFrom('signIns')
    .where('userId', '=', userId)
    .where('id', 'not in', latest)
    .execute();
}

const tokensFor = (
  keys: Keys,
  identity: Identity,
  seed: string,
  now: number,
): Tokens => ({
  accessToken: keys.accessToken(identity, now),
  refreshToken: keys.refreshToken(identity, seed),
});
