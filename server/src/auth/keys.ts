import { createHmac, randomBytes } from 'node:crypto';
import { HOUR_MS, SECOND_MS } from '@geofence/contract';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Database } from '../core/database';
import { readSetting, writeSetting } from '../core/settings';
import { unauthenticated } from './refusals';

const ACCESS_LIFE_MS = HOUR_MS;
/** Only the signature is remembered. Rights are read afresh for each request. */
const VERIFIED_TOKENS_KEPT = 10_000;

/** A token says who is calling and from which device, and nothing about their rights. */
export interface Identity {
  userId: string;
  signInId: string;
}

interface Claims {
  sub: string;
  sid: string;
  exp?: number;
  nonce?: string;
}

export type Keys = Awaited<ReturnType<typeof loadKeys>>;

/** Everything that derives from the server's secret, which is made at the first start. */
export async function loadKeys(database: Database) {
  const secret = await database.write(async db => {
    const stored = await readSetting(db, 'signingSecret');
    const made = randomBytes(32).toString('base64url');
    if (!stored) {
      await writeSetting(db, 'signingSecret', made);
    }
    return stored ?? made;
  });
  const hash = (purpose: string, text: string) =>
    createHmac('sha256', secret)
      .update(`${purpose}:${text}`)
      .digest('base64url');
  const access = tokenKind(hash('key', 'access'));
  const refresh = tokenKind(hash('key', 'refresh'));

  return {
    hash,
    accessToken: (identity: Identity, now: number) =>
      access.sign(identity, {
        exp: Math.ceil((now + ACCESS_LIFE_MS) / SECOND_MS),
      }),
    /** The same `seed` gives the same token. */
    refreshToken: (identity: Identity, seed: string) =>
      refresh.sign(identity, { nonce: hash('nonce', seed) }),
    readAccessToken: access.read,
    readRefreshToken: refresh.read,
  };
}

function tokenKind(key: string) {
  // Expiry is judged by the server's clock, not the library's.
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  const verify = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    cache: VERIFIED_TOKENS_KEPT,
  });

  function claimsOf(token: string): Claims {
    try {
      return verify(token);
    } catch {
      throw unauthenticated();
    }
  }

  return {
    sign: ({ userId, signInId }: Identity, extra: Partial<Claims>) =>
      sign({ sub: userId, sid: signInId, ...extra }),
    read(token: string) {
      const { sub, sid, exp = Infinity } = claimsOf(token);
      return { userId: sub, signInId: sid, expiresAt: exp * SECOND_MS };
    },
  };
}
