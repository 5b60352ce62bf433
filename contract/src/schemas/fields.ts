import { boolean, number, string } from 'yup';
import { MAX_SEARCH_LENGTH } from '../limits';
import { parsePhone } from '../typedInput';

// Control characters and half surrogates cannot be stored or shown faithfully.
const SHOWABLE = /^[^\p{Cc}\p{Cs}]*$/u;

const singleSpaced = (value: unknown) =>
  typeof value === 'string'
    ? value.normalize('NFC').replace(/\s+/g, ' ').trim()
    : value;

export const text = (message: string) =>
  string().typeError(message).nonNullable(message);

/** Text in the form that `parse` gives it. Text that `parse` cannot read fails with `message`. */
export const parsedText = (
  parse: (typed: string) => string | null,
  message: string,
) =>
  text(message)
    .transform(value =>
      typeof value === 'string' ? (parse(value) ?? value) : value,
    )
    .test('form', message, value => value == null || parse(value) !== null);

/** A number, or text that `parse` reads as one. */
export const parsedNumber = (
  parse: (typed: string) => number,
  message: string,
) =>
  number()
    .transform((_cast, given) =>
      typeof given === 'string' ? parse(given) : given,
    )
    .typeError(message)
    .required(message);

export function name(maxLength: number) {
  const message = `Name must be 1–${maxLength} characters`;
  return text(message)
    .transform(singleSpaced)
    .required(message)
    .test('length', message, value => [...(value ?? '')].length <= maxLength)
    .test(
      'visible',
      message,
      value => value == null || /[^\p{Cf}\u3164 ]/u.test(value),
    )
    .matches(SHOWABLE, 'Name has a character that cannot be shown');
}

const PHONE_MESSAGE =
  'Enter the full number with its country code, such as +1 202 555 0100';
export const phone = parsedText(parsePhone, PHONE_MESSAGE).required(
  PHONE_MESSAGE,
);

export const id = text('Must be an id').matches(
  /^[\w-]{1,64}$/,
  'Must be an id',
);

export const flag = boolean()
  .typeError('Must be true or false')
  .nonNullable('Must be true or false');

export function choice<Option extends string>(options: readonly Option[]) {
  const message = `Must be one of: ${options.join(', ')}`;
  return text(message).oneOf(options, message);
}

export function wholeNumber(min: number, max: number) {
  const message = `Must be a whole number from ${min} to ${max}`;
  return number()
    .typeError(message)
    .nonNullable(message)
    .integer(message)
    .min(min, message)
    .max(max, message);
}

export const searchText = text('Search must be text')
  .transform(singleSpaced)
  .max(MAX_SEARCH_LENGTH, `Search takes up to ${MAX_SEARCH_LENGTH} characters`)
  .matches(SHOWABLE, 'Search has a character that cannot be shown');

export const cursor = text('Must be a cursor').matches(
  /^[\w-]{1,1024}$/,
  'Must be a cursor from an earlier page',
);

const ZONE_MESSAGE = 'Must be a time zone, such as Europe/Paris';
export const timeZone = text(ZONE_MESSAGE).matches(
  /^[\w+\-/]{1,64}$/,
  ZONE_MESSAGE,
);
