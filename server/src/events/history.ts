import {
  dayRangeSchema,
  PAGE_SIZE,
  parseDay,
  type CrossingEvent,
  type HistoryQuery,
  type Page,
} from '@geofence/contract';
import { number, string, tuple } from 'yup';
import { timestamp } from '../core/clock';
import type { Db } from '../core/database/tables';
import { parseInput } from '../core/input';
import { pageOf, readCursor } from '../core/paging';
import type { Caller } from '../core/scope';
import { knownZone, spanOfDays, wallClock } from '../core/zones';
import { newestEvents } from './historyQuery';

const whole = number().required().test(Number.isSafeInteger);
const day = string()
  .required()
  .test(value => parseDay(value) === value);
const cursorSchema = tuple([
  day,
  tuple([whole, whole, whole]).required(),
]).required();

interface Context {
  db: Db;
  now: number;
  caller: Caller;
  query: HistoryQuery;
  affiliationIds: string[];
}

export async function readHistory({
  db,
  now,
  caller,
  query,
  affiliationIds,
}: Context): Promise<Page<CrossingEvent>> {
  const zone = query.timeZone ? knownZone(query.timeZone) : caller.timeZone;
  // The cursor remembers which day was today, so that midnight does not cut a list short.
  const [today, before] = query.cursor
    ? readCursor(query.cursor, cursorSchema)
    : [wallClock(now, zone).day];
  const { to = today, limit = PAGE_SIZE } = query;
  const { from = to < today ? to : today } = query;
  parseInput(dayRangeSchema, { from, to });

  const whose =
    caller.role === 'member'
      ? {
          userId: caller.id,
          affiliationIds: query.affiliationId
            ? [query.affiliationId]
            : undefined,
        }
      : { userId: query.userId, affiliationIds };
  const rows = await newestEvents(db, {
    ...whose,
    ...spanOfDays(from, to, zone),
    geofenceId: query.geofenceId,
    before,
    count: limit + 1,
  });

  const { items, nextCursor } = pageOf(rows, limit, row => [
    today,
    [row.sortAt, row.seq, row.arrival],
  ]);
  return {
    items: items.map(row => ({
      id: row.id,
      userId: row.userId,
      affiliationId: row.affiliationId,
      geofenceId: row.geofenceId,
      type: row.type,
      occurredAt: timestamp(row.occurredAt),
      receivedAt: timestamp(row.receivedAt),
      accuracyM: row.accuracyM,
      delayed: row.delayed === 1,
      initial: row.initial === 1,
      memberName: row.memberName,
      geofenceName: row.geofenceName,
    })),
    nextCursor,
  };
}
