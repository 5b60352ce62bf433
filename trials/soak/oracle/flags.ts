import { MINUTE_MS } from '@geofence/contract';
import type { Site, World } from '../world';
import { pausesOf } from './history';
import { anyWithin, describe, fail, TIME_SLACK_MS, type Row } from './truth';

/** Checks each row's times, its delayed flag and its alert. */
export function checkFlags(
  world: World,
  site: Site,
  rows: Row[],
  alerted: string[],
) {
  for (const row of rows) {
    const { trueAt, arrivedAt } = row;
    const complain = (what: string) =>
      fail(world, 'flags', trueAt, `${describe(row)} ${what}`);
    const occurredAt = Date.parse(row.occurredAt);
    const clockJumped = anyWithin(world.clockJumps, trueAt, arrivedAt);

    if (Date.parse(row.receivedAt) !== arrivedAt) {
      complain('has the wrong time of receipt');
    }
    if (clockJumped) {
      world.count('rows excused their time: the clock jumped');
    } else if (Math.abs(occurredAt - trueAt) > TIME_SLACK_MS) {
      complain(`is dated ${row.occurredAt}`);
    }
    if (row.delayed !== arrivedAt - occurredAt > 5 * MINUTE_MS) {
      complain('has the wrong delayed flag');
    }

    const pauses = pausesOf(site);
    const isSilent =
      row.initial ||
      row.delayed ||
      (!clockJumped && anyWithin(pauses, trueAt + TIME_SLACK_MS, arrivedAt));
    const mayBeSilent =
      isSilent ||
      clockJumped ||
      anyWithin(pauses, trueAt - TIME_SLACK_MS, arrivedAt);
    const alerts = alerted.filter(id => id === row.id).length;
    if (alerts > (isSilent ? 0 : 1) || (alerts === 0 && !mayBeSilent)) {
      complain(`gave ${alerts} alerts`);
    }
    world.count(row.delayed ? 'rows delayed' : 'rows on time');
  }
}

export function checkAlertsHaveRows(
  world: World,
  rows: Row[],
  alerted: string[],
) {
  for (const id of alerted) {
    world.count('alerts checked');
    if (!rows.some(row => row.id === id)) {
      fail(
        world,
        'flags',
        world.agenda.now(),
        `The alert for ${id} has no row`,
      );
    }
  }
}
