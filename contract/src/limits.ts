export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MAX_PERSON_NAME_LENGTH = 50;
export const MAX_PLACE_NAME_LENGTH = 60;
export const MAX_SEARCH_LENGTH = 200;

export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 5000;
export const DEFAULT_RADIUS_M = 200;
/** Phones notice the edge of a smaller fence less reliably. */
export const RELIABLE_RADIUS_M = 200;
export const MAX_FENCES_PER_MEMBER = 1000;

export const SIGN_IN_CODE_LENGTH = 6;
export const PAGE_SIZE = 50;
export const MAX_HISTORY_DAYS = 92;
export const MAX_POLL_WAIT_S = 15;
export const MAX_MESSAGES_PER_POLL = 200;
export const MAX_BODY_BYTES = 64 * 1024;

export const DELAYED_AFTER_MS = 5 * MINUTE_MS;
export const SILENT_AFTER_MS = DAY_MS;
