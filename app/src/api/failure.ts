import {
  ERROR_STATUS,
  type ErrorBody,
  type ErrorCode,
} from '@geofence/contract';

/** Why a request failed. `unreachable` covers every answer that is not this API's own. */
export interface ApiFailure {
  code: ErrorCode | 'unreachable';
  message: string;
  fields?: Record<string, string>;
}

export class RequestError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(failure.message);
  }
}

export const failureOf = (error: unknown): ApiFailure =>
  error instanceof RequestError
    ? error.failure
    : { code: 'unreachable', message: String(error) };

/** The error in a reply, if this API wrote it. A proxy's or a portal's page gives null. */
export function ownError(status: number, body: unknown): ApiFailure | null {
  const error = (body as Partial<ErrorBody> | null)?.error;
  return error && ERROR_STATUS[error.code] === status ? error : null;
}

const PASSING: ApiFailure['code'][] = [
  'unreachable',
  'unauthenticated',
  'account_disabled',
  'timeout',
  'rate_limited',
  'internal',
  'unavailable',
];

/** Whether the request itself was refused, so that sending it again can never help. */
export const isFinal = (failure: ApiFailure) => !PASSING.includes(failure.code);
