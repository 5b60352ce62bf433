export const ERROR_STATUS = {
  invalid: 400,
  code_refused: 401,
  unauthenticated: 401,
  account_disabled: 403,
  out_of_scope: 403,
  archived: 403,
  not_registered: 404,
  not_found: 404,
  timeout: 408,
  conflict: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  error: {
    code: ErrorCode;
    message: string;
    /** What is wrong with each named field of the request. */
    fields?: Record<string, string>;
  };
}
