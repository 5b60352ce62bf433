import type { EventType } from '@geofence/contract';
import { sql } from 'kysely';
import type { Change } from '../core/change';
import { timestamp } from '../core/clock';
import { groupBy } from '../core/database/lists';
import { queryOverIds } from '../core/database/manyRows';
import { wallClock } from '../core/zones';
import { newMessageId, queueMessages, type OutgoingMessage } from './messages';

export interface Crossing {
  report: { id: string; userId: string; type: EventType; occurredAt: number };
  affiliationId: string;
  memberName: string;
  geofenceName: string;
}

const readAdminDevices = queryOverIds((db, given) =>
  db
    .selectFrom(given)
    .innerJoin('managers', 'managers.affiliationId', 'given.id')
    .innerJoin('users', 'users.id', 'managers.userId')
    .innerJoin('signIns', 'signIns.userId', 'managers.userId')
    .select(['managers.affiliationId', 'onEnter', 'onExit'])
    .select(['quietStart', 'quietEnd', 'timeZone'])
    .select(['signIns.id as signInId', 'pushToken'])
    .where('users.active', '=', sql.lit(1)),
);

/** Queues an alert for each device of each admin who wants it now. */
export async function queueAlerts(change: Change, crossings: Crossing[]) {
  const { db, now } = change;
  const affiliationIds = crossings.map(each => each.affiliationId);
  const devices = await readAdminDevices(db, affiliationIds);
  const listening = groupBy(
    devices.filter(device => !isQuiet(device, now)),
    ({ affiliationId }) => affiliationId,
  );

  const alerts = crossings.flatMap(
    ({
      report: { id, userId, type, occurredAt },
      affiliationId,
      memberName,
      geofenceName,
    }) =>
      (listening.get(affiliationId) ?? [])
        .filter(device => (type === 'enter' ? device.onEnter : device.onExit))
        .map(({ signInId, pushToken, timeZone }): OutgoingMessage => ({
          token: { signInId, pushToken },
          affiliationId,
          payload: {
            id: newMessageId(now),
            kind: 'alert',
            payload: {
              eventId: id,
              userId,
              date: wallClock(occurredAt, timeZone).day,
            },
            memberName,
            geofenceName,
            type,
            occurredAt: timestamp(occurredAt),
          },
        })),
  );
  await queueMessages(change, alerts);
}

interface QuietHours {
  quietStart: string | null;
  quietEnd: string | null;
  timeZone: string | null;
}

/** From the start up to, but not including, the end, which may be on the next day. */
function isQuiet({ quietStart, quietEnd, timeZone }: QuietHours, now: number) {
  if (!quietStart || !quietEnd) {
    return false;
  }
  const { time } = wallClock(now, timeZone);
  return quietStart < quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}
