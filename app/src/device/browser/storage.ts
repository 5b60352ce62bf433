import type { Secrets, Storage } from '../types';

const ROWS = 'geofence/rows';
const SECRET = 'geofence/secret';
const SIGN_IN_ROW = 'session/signInId';

const parseRows = (json: string | null): Record<string, string> =>
  JSON.parse(json ?? '{}');

/** All rows share one item, which makes a write atomic. */
export const storage: Storage = {
  readAll: async () => parseRows(localStorage.getItem(ROWS)),
  async write(changes) {
    const rows = { ...parseRows(localStorage.getItem(ROWS)), ...changes };
    localStorage.setItem(
      ROWS,
      JSON.stringify(rows, (_key, value) => value ?? undefined),
    );
  },
};

/** Read anew each time, so that no tab presents a token that another has already rotated. */
export const secrets: Secrets = {
  read: async () => localStorage.getItem(SECRET),
  write: async secret => localStorage.setItem(SECRET, secret),
  clear: async () => localStorage.removeItem(SECRET),
};

/** Tabs share one sign-in, so a tab starts afresh when another signs in or out. */
export function followOtherTabs() {
  const signInOf = (json: string | null) =>
    JSON.parse(parseRows(json)[SIGN_IN_ROW] ?? 'null');
  addEventListener('storage', ({ key, oldValue, newValue }) => {
    if (key === ROWS && signInOf(oldValue) !== signInOf(newValue)) {
      location.reload();
    }
  });
}
