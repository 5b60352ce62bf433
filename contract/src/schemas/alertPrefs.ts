import { object, type InferType } from 'yup';
import { parseClockTime } from '../typedInput';
import { flag, parsedText } from './fields';

const quietBound = parsedText(parseClockTime, 'Enter a time such as 22:00')
  .transform(value =>
    typeof value === 'string' && !value.trim() ? null : value,
  )
  .nullable();

/** The fields one by one, for a change that gives only some of them. */
export const alertPrefFieldsSchema = object({
  onEnter: flag,
  onExit: flag,
  quietStart: quietBound,
  quietEnd: quietBound,
});

/** A whole preference, whose quiet hours have both bounds or neither. */
export const alertPrefSchema = alertPrefFieldsSchema.test(
  'quiet hours',
  ({ quietStart, quietEnd }, { createError }) => {
    if (!quietStart !== !quietEnd) {
      return createError({
        path: quietStart ? 'quietEnd' : 'quietStart',
        message: 'Quiet hours need both a start and an end',
      });
    }
    if (quietStart && quietStart === quietEnd) {
      return createError({
        path: 'quietEnd',
        message: 'Quiet hours must end at another time than they start',
      });
    }
    return true;
  },
);

export type AlertPrefInput = InferType<typeof alertPrefSchema>;
