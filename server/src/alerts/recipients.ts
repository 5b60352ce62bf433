import type { EventType } from '@geofence/contract';
import type { Change } from '../core/change';
import { timestamp } from '../core/clock';
import { among, groupBy } from '../core/database/lists';
import { wallClock } from '../core/zones';
import { newMessageId, queueMessages, type OutgoingMessage } from './messages';

export interface Crossing {
  report: { id: string; userId: string; type: EventType; occurredAt: number };
  affiliationId: string;
  memberName: string;
  geofenceName: string;
}

/** Queues an alert for each device of each admin who wants it now. */
export async function queueAlerts(change: Change, crossings: Crossing[]) {
  if (crossings.length === 0) {
    return;
  }
  const { db, now } = change;
  const devices = await db
    .selectFrom('managers')
    .innerJoin('users', 'users.id', 'managers.userId')
    .innerJoin('signIns', 'signIns.userId', 'managers.userId')
    .select([
      'managers.affiliationId',
      'onEnter',
      'onExit',
      'quietStart',
      'quietEnd',
    ])
    .select(['timeZone', 'signIns.id as signInId', 'pushToken'])
    .where(
      among('managers.affiliationId', [
        ...new Set(crossings.map(({ affiliationId }) => affiliationId)),
      ]),
    )
    .where('users.active', '=', 1)
    .execute();
  const listening = groupBy(
    devices.filter(
      device => !isQuiet(device, wallClock(now, device.timeZone).time),
    ),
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
}

/** From the start up to, but not including, the end, which may be on the next day. */
function isQuiet({ quietStart, quietEnd }: QuietHours, time: string) {
  if (!quietStart || !quietEnd) {
    return false;
  }
  return quietStart < quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}
