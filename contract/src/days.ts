import moment from 'moment';
import type { Day } from './records';
import { plainText } from './text';

export const DAY_FORMAT = 'YYYY-MM-DD';

/** A year-first date as YYYY-MM-DD, or null. Day-first and month-first dates are ambiguous. */
export function parseDay(typed: string): Day | null {
  const [, year, month, date] =
    /^(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})$/.exec(plainText(typed)) ?? [];
  const day = moment.utc([Number(year), Number(month) - 1, Number(date)]);
  return year && day.isValid() ? day.format(DAY_FORMAT) : null;
}

/** The number of days from one to the other, both included. */
export const countDays = (from: Day, to: Day) =>
  moment.utc(to, DAY_FORMAT).diff(moment.utc(from, DAY_FORMAT), 'days') + 1;
