import {
  ERROR_STATUS,
  type ErrorBody,
  type ErrorCode,
} from '@geofence/contract';

interface Details {
  fields?: Record<string, string>;
  retryAfterS?: number;
}

/** A refusal that the client is meant to read. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }

  get status(): number {
    return ERROR_STATUS[this.code];
  }

  get body(): ErrorBody {
    const { code, message } = this;
    return { error: { code, message, fields: this.details.fields } };
  }
}

export const invalidField = (field: string, message: string) =>
  new ApiError('invalid', message, { fields: { [field]: message } });

export const notFound = (what: string): never => {
  throw new ApiError('not_found', `This ${what} does not exist.`);
};

export const outOfScope = () =>
  new ApiError('out_of_scope', 'You do not have access to this.');

export const archived = () =>
  new ApiError('archived', 'This affiliation is archived and read-only.');
