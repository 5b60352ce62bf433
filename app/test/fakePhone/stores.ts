const SQLITE_VARIABLE_LIMIT = 999;

/** RNAsyncStorage, over the oldest SQLite that Android ships. */
export function fakeStorage() {
  const rows = new Map<string, string>();
  function limited<Item>(items: Item[]) {
    if (items.length > SQLITE_VARIABLE_LIMIT) {
      throw new Error('too many SQL variables');
    }
    return items;
  }

  const module = {
    getKeys: async () => [...rows.keys()],
    getValues: async (_, keys: string[]) =>
      limited(keys).map(key => ({ key, value: rows.get(key) ?? null })),
    setValues: async (_, entries: { key: string; value: string }[]) =>
      limited(entries).forEach(({ key, value }) => rows.set(key, value)),
    removeValues: async (_, keys: string[]) =>
      limited(keys).forEach(key => rows.delete(key)),
  };
  return { module, rows };
}

/** RNKeychainManager, which deletes an item before it adds the new one. */
export function fakeKeychain() {
  const keychain = { items: new Map(), isLocked: false, diesAtNextAdd: false };

  const module = {
    async setGenericPasswordForOptions(options, username, password) {
      keychain.items.delete(options.service);
      if (keychain.diesAtNextAdd) {
        throw new Error('Killed');
      }
      keychain.items.set(options.service, { ...options, username, password });
      return { service: options.service };
    },
    async getGenericPasswordForOptions({ service }) {
      if (keychain.isLocked) {
        throw new Error('User interaction is not allowed.');
      }
      return keychain.items.get(service) ?? false;
    },
    resetGenericPasswordForOptions: async ({ service }) =>
      keychain.items.delete(service),
  };
  return Object.assign(keychain, { module });
}
