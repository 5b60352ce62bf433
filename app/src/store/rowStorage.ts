import type { Storage } from '../device/types';

type Fields = Record<string, unknown>;

const rowKey = (slice: string, field: string) => `${slice}/${field}`;

/**
 * A redux-persist engine that keeps each top-level field of a slice in a row of its own.
 * redux-persist would write slices one by one and swallow failures; here it only stages
 * them, and `commit` stores all that changed in one atomic write.
 */
export function createRowStorage(storage: Storage) {
  const staged = new Map<string, Fields>();
  let stored = new Map<string, unknown>();

  return {
    engine: {
      getItem: async (slice: string) => staged.get(slice),
      setItem: async (slice: string, fields: Fields) => {
        staged.set(slice, { ...fields });
      },
      removeItem: async (slice: string) => {
        staged.delete(slice);
      },
    },

    async load() {
      const rows = Object.entries(await storage.readAll());
      stored = new Map(rows.map(([key, json]) => [key, JSON.parse(json)]));
      for (const [key, value] of stored) {
        const [slice = '', field = ''] = key.split('/');
        staged.set(slice, { ...staged.get(slice), [field]: value });
      }
    },

    async commit() {
      const wanted = new Map<string, unknown>();
      for (const [slice, fields] of staged) {
        for (const [field, value] of Object.entries(fields)) {
          wanted.set(rowKey(slice, field), value);
        }
      }
      const changes: Record<string, string | null> = {};
      for (const key of new Set([...stored.keys(), ...wanted.keys()])) {
        if (wanted.get(key) !== stored.get(key)) {
          changes[key] = wanted.has(key)
            ? JSON.stringify(wanted.get(key))
            : null;
        }
      }
      if (Object.keys(changes).length > 0) {
        // A write that fails may have landed in part, so these rows are unknown until it ends.
        Object.keys(changes).forEach(key => stored.set(key, Symbol('unknown')));
        await storage.write(changes);
        stored = wanted;
      }
    },
  };
}
