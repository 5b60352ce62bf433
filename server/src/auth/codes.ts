import { randomInt } from 'node:crypto';
import { MINUTE_MS, SIGN_IN_CODE_LENGTH } from '@geofence/contract';
import type { Change } from '../core/change';
import type { Keys } from './keys';

export const CODE_LIFE_MINUTES = 5;
const TRIES_PER_CODE = 5;

const hashes = (keys: Keys, phone: string, code: string) => ({
  phoneHash: keys.hash('phone', phone),
  codeHash: keys.hash('code', `${phone} ${code}`),
});

/** Makes a code for this number, in place of any earlier one. */
export async function issueCode(
  { db, now }: Change,
  keys: Keys,
  phone: string,
) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  const row = {
    ...hashes(keys, phone, code),
    triesLeft: TRIES_PER_CODE,
    expiresAt: now + CODE_LIFE_MINUTES * MINUTE_MS,
  };
  await db
    .insertInto('signInCodes')
    .values(row)
    .onConflict(conflict => conflict.column('phoneHash').doUpdateSet(row))
    .execute();
  return code;
}

/** Whether the code is right. A right one is used up, and a wrong one costs a try. */
export async function redeemCode(
  { db, now }: Change,
  keys: Keys,
  phone: string,
  code: string,
) {
  const { phoneHash, codeHash } = hashes(keys, phone, code);
  const tried = await db
    .updateTable('signInCodes')
    .set(eb => ({ triesLeft: eb('triesLeft', '-', 1) }))
    .where('phoneHash', '=', phoneHash)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', now)
    .returning('codeHash')
    .executeTakeFirst();
  if (tried?.codeHash !== codeHash) {
    return false;
  }
  await db
    .deleteFrom('signInCodes')
    .where('phoneHash', '=', phoneHash)
    .execute();
  return true;
}
