import { randomBytes } from 'node:crypto';
import {
  DAY_MS,
  MAX_MESSAGES_PER_POLL,
  type Page,
  type PushMessage,
} from '@geofence/contract';
import { sql } from 'kysely';
import type { Change } from '../core/change';
import { among } from '../core/database/lists';
import { insertRows, queryOverIds } from '../core/database/manyRows';
import type { Db } from '../core/database/tables';
import { pageOf } from '../core/paging';
import type { DeviceToken, Push } from '../core/pushGateway';
import type { Caller } from '../core/scope';

const MESSAGE_LIFE_MS = 7 * DAY_MS;

const processTag = randomBytes(6).toString('hex');
let made = 0;

/** Ids sort by age. They never repeat, even after a restored backup, since phones show each id once. */
export function newMessageId(now: number) {
  const sortable = (value: number) => value.toString(36).padStart(9, '0');
  return `${sortable(now)}-${sortable(++made)}-${processTag}`;
}

export interface OutgoingMessage extends Push {
  affiliationId: string | null;
}

export async function queueMessages(
  { db, now, outbox }: Change,
  messages: OutgoingMessage[],
) {
  await insertRows(
    db,
    'messages',
    messages.map(({ token, payload, affiliationId }) => ({
      signInId: token.signInId,
      id: payload.id,
      kind: payload.kind,
      affiliationId,
      json: JSON.stringify(payload),
      createdAt: now,
    })),
  );
  messages.forEach(message => outbox.push(message));
}

const deleteReloads = queryOverIds((db, given) =>
  db
    .deleteFrom('messages')
    .where('signInId', 'in', db.selectFrom(given).select('given.id'))
    .where('kind', '=', sql.lit('reload')),
);

/** A device keeps one reload. It gets a new id, so that acknowledging the last one does not drop it. */
export async function queueReloads(change: Change, devices: DeviceToken[]) {
  const signInIds = devices.map(({ signInId }) => signInId);
  await deleteReloads(change.db, signInIds);
  await queueMessages(
    change,
    devices.map(token => ({
      token,
      payload: { id: newMessageId(change.now), kind: 'reload' },
      affiliationId: null,
    })),
  );
}

/** The oldest messages of a device. Alerts are checked against the admin's rights as they are now. */
export async function readMessages(
  db: Db,
  now: number,
  caller: Caller,
): Promise<Page<PushMessage>> {
  const managed = db
    .selectFrom('managers')
    .innerJoin('users', 'users.id', 'managers.userId')
    .select('managers.affiliationId')
    .where('users.id', '=', caller.id)
    .where('users.active', '=', 1);
  const rows = await db
    .selectFrom('messages')
    .select('json')
    .where('signInId', '=', caller.signInId)
    .where('createdAt', '>', now - MESSAGE_LIFE_MS)
    .where(eb =>
      eb('affiliationId', 'is', null).or('affiliationId', 'in', managed),
    )
    .orderBy('id')
    .limit(MAX_MESSAGES_PER_POLL + 1)
    .execute();
  const messages = rows.map(({ json }): PushMessage => JSON.parse(json));
  return pageOf(messages, MAX_MESSAGES_PER_POLL, ({ id }) => [id]);
}

export async function deleteMessages(db: Db, signInId: string, ids: string[]) {
  await db
    .deleteFrom('messages')
    .where('signInId', '=', signInId)
    .where(among('id', ids))
    .execute();
}

export async function removeExpiredMessages({ db, now }: Change) {
  await db
    .deleteFrom('messages')
    .where('createdAt', '<=', now - MESSAGE_LIFE_MS)
    .execute();
}
