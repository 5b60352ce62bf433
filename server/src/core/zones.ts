import { DAY_FORMAT, MINUTE_MS, type Day } from '@geofence/contract';
import moment from 'moment-timezone';
import { invalidField } from './errors';

const ZONES = new Map(
  moment.tz.names().map(name => [name.toLowerCase(), name]),
);

export function knownZone(name: string) {
  const zone = ZONES.get(name.toLowerCase());
  if (!zone) {
    throw invalidField('timeZone', 'Must be a time zone, such as Europe/Paris');
  }
  return zone;
}

/** The day and the HH:mm that a clock in `zone` shows. No zone means UTC. */
export function wallClock(time: number, zone: string | null) {
  const minutesWest = (zone && moment.tz.zone(zone)?.utcOffset(time)) || 0;
  const shown = new Date(time - minutesWest * MINUTE_MS).toISOString();
  return { day: shown.slice(0, 10), time: shown.slice(11, 16) };
}

/** From the start of the first day up to, but not including, the start of the day after the last. */
export function spanOfDays(from: Day, to: Day, zone: string | null) {
  const startOf = (day: Day, daysLater: number) =>
    moment
      .tz(
        moment.utc(day, DAY_FORMAT).add(daysLater, 'days').toArray(),
        zone ?? 'UTC',
      )
      .valueOf();
  return { start: startOf(from, 0), end: startOf(to, 1) };
}
