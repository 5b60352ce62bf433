import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Storage } from '../types';

/** SQLite on Android 11 and older takes at most 999 keys in one statement. */
const KEYS_PER_STATEMENT = 900;

// A named database is SQLite on both platforms. The default one is plain files on iOS.
const database = createAsyncStorage('state');

function batches(keys: string[]): string[][] {
  return Array.from(
    { length: Math.ceil(keys.length / KEYS_PER_STATEMENT) },
    (_, index) =>
      keys.slice(index * KEYS_PER_STATEMENT, (index + 1) * KEYS_PER_STATEMENT),
  );
}

const hasValue = (entry: [string, string | null]): entry is [string, string] =>
  entry[1] !== null;

export const storage: Storage = {
  async readAll() {
    const keys = await database.getAllKeys();
    const parts = await Promise.all(batches(keys).map(database.getMany));
    const entries = parts
      .flatMap(part => Object.entries(part))
      .filter(hasValue);
    if (entries.length < keys.length) {
      throw new Error('Storage answered with fewer values than it holds');
    }
    return Object.fromEntries(entries);
  },

  async write(changes) {
    const values = Object.entries(changes).filter(hasValue);
    if (values.length > 0) {
      // One call is one transaction.
      await database.setMany(Object.fromEntries(values));
    }

    const removed = Object.keys(changes).filter(key => changes[key] === null);
    for (const batch of batches(removed)) {
      await database.removeMany(batch);
    }
  },
};
