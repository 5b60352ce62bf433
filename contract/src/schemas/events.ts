import { number, object, type InferType } from 'yup';
import { countDays, parseDay } from '../days';
import { MAX_HISTORY_DAYS, PAGE_SIZE } from '../limits';
import { EVENT_TYPES } from '../records';
import {
  choice,
  cursor,
  flag,
  id,
  parsedText,
  text,
  timeZone,
  wholeNumber,
} from './fields';

const ISO_TIME =
  /^(\d{4})-(\d\d)-(\d\d)T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

function isTimestamp(value: string) {
  const [, year, month, day] = ISO_TIME.exec(value) ?? [];
  // Date.parse would roll 30 February over into March.
  const lastDay = new Date(Date.UTC(Number(year), Number(month), 0));
  return Number(day) <= lastDay.getUTCDate() && !isNaN(Date.parse(value));
}

const TIME_MESSAGE = 'Must be an ISO 8601 time with a zone';
const timestamp = text(TIME_MESSAGE).test(
  'time',
  TIME_MESSAGE,
  value => value == null || isTimestamp(value),
);

export const eventSchema = object({
  id: text('Must be a UUID')
    .lowercase()
    .matches(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, 'Must be a UUID')
    .required(),
  geofenceId: id.required(),
  type: choice(EVENT_TYPES).required(),
  occurredAt: timestamp.required(),
  accuracyM: number()
    .typeError('Must be a number of metres')
    .min(0)
    .max(Number.MAX_SAFE_INTEGER)
    .nullable(),
  initial: flag,
  sentAt: timestamp,
  seq: wholeNumber(0, Number.MAX_SAFE_INTEGER),
});

const day = parsedText(parseDay, 'Enter a date as YYYY-MM-DD');

export const dayRangeSchema = object({ from: day, to: day }).test(
  'range',
  ({ from, to }, { createError }) => {
    const days = from && to ? countDays(from, to) : 1;
    if (days < 1) {
      return createError({
        path: 'to',
        message: 'The last day must not be before the first',
      });
    }
    if (days > MAX_HISTORY_DAYS) {
      return createError({
        path: 'to',
        message: `Choose at most ${MAX_HISTORY_DAYS} days`,
      });
    }
    return true;
  },
);

export const historySchema = dayRangeSchema.shape({
  timeZone,
  userId: id,
  affiliationId: id,
  geofenceId: id,
  cursor,
  limit: wholeNumber(1, PAGE_SIZE),
});

export type EventReport = InferType<typeof eventSchema>;
export type HistoryQuery = InferType<typeof historySchema>;
