import type { FastifyRequest } from 'fastify';
import { batched } from '../core/batched';
import { groupBy } from '../core/database/lists';
import { queryOverIds } from '../core/database/manyRows';
import type { Db } from '../core/database/tables';
import type { Caller } from '../core/scope';
import type { Services } from '../core/services';
import type { Identity, Keys } from './keys';
import type { LastSeen } from './lastSeen';
import { accountDisabled, isDisabled, unauthenticated } from './refusals';

interface Found {
  caller: Caller;
  lastSeenAt: number | null;
}

export function authenticator(
  { database, clock }: Services,
  keys: Keys,
  lastSeen: LastSeen,
) {
  const findCaller = batched<Identity, Found>(
    identities => findCallers(database.db, identities),
    database.isOutage,
  );

  return async ({ headers }: FastifyRequest): Promise<Caller> => {
    const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
    if (!token) {
      throw unauthenticated();
    }
    const identity = keys.readAccessToken(token);
    const { caller, lastSeenAt } = await findCaller(identity);
    if (clock.now() >= identity.expiresAt) {
      throw unauthenticated();
    }
    await lastSeen.note(caller.id, lastSeenAt);
    return caller;
  };
}

const readRights = queryOverIds((db, given) =>
  db
    .selectFrom(given)
    .innerJoin('users', 'users.id', 'given.id')
    .leftJoin('signIns', 'signIns.userId', 'users.id')
    .leftJoin('managers', 'managers.userId', 'users.id')
    .select([
      'users.id',
      'users.role',
      'users.affiliationId',
      'users.active',
      'users.deleted',
      'users.timeZone',
      'users.lastSeenAt',
      'signIns.id as signInId',
      'managers.affiliationId as managedId',
    ]),
);

async function findCallers(db: Db, identities: Identity[]) {
  const userIds = identities.map(({ userId }) => userId);
  const rows = await readRights(db, userIds);
  const rowsByUser = groupBy(rows, ({ id }) => id);

  return identities.map(({ userId, signInId }) => {
    const ofUser = rowsByUser.get(userId) ?? [];
    if (ofUser.some(isDisabled)) {
      return accountDisabled();
    }
    const ofDevice = ofUser.filter(row => row.signInId === signInId);
    if (!ofDevice[0]) {
      return unauthenticated();
    }
    const { id, role, affiliationId, timeZone, lastSeenAt } = ofDevice[0];
    const managedAffiliationIds = ofDevice.flatMap(row => row.managedId ?? []);
    return {
      caller: {
        id,
        signInId,
        role,
        affiliationId,
        managedAffiliationIds,
        timeZone,
      },
      lastSeenAt,
    };
  });
}
