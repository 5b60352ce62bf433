import { ValidationError, type AnyObjectSchema } from 'yup';
import { ApiError } from './errors';

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/**
 * No field takes a nested object. Emptying them lets yup refuse the field by name,
 * where a key such as "toString" would make it throw.
 */
const flattened = (value: unknown, isListItem = false): unknown => {
  if (Array.isArray(value) && !isListItem) {
    return value.map(item => flattened(item, true));
  }
  return isObject(value) ? {} : value;
};

/** The schema's fields of `given`, as the schema casts them. Others are ignored. */
export function parseInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  given: unknown = {},
): Schema['__outputType'] {
  if (!isObject(given) || Array.isArray(given)) {
    const message = 'The body must be a JSON object';
    throw new ApiError('invalid', message, { fields: { body: message } });
  }
  const known: Record<string, unknown> = {};
  for (const field in schema.fields) {
    if (given[field] !== undefined) {
      known[field] = flattened(given[field]);
    }
  }
  try {
    return schema.validateSync(known, {
      abortEarly: false,
      disableStackTrace: true,
    });
  } catch (error) {
    throw ValidationError.isError(error) ? refusal(error) : error;
  }
}

/** A form that leaves a filter blank sends `?userId=`, which means no filter. */
export const withoutBlanks = (query: unknown) =>
  Object.fromEntries(
    Object.entries(query ?? {}).filter(([, value]) => value !== ''),
  );

function refusal({ inner, message }: ValidationError) {
  const fields: Record<string, string> = {};
  for (const problem of inner) {
    fields[problem.path?.replace(/\[.*/, '') || 'body'] ??= problem.message;
  }
  return new ApiError('invalid', inner[0]?.message ?? message, { fields });
}
