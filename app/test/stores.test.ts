import { createPhone } from './fakePhone';
import { launchAdapters } from './helpers';

describe('storage', () => {
  test('stores a change in one transaction, before its removals, and keeps it through a restart', async () => {
    const phone = createPhone();
    const { storage } = launchAdapters(phone);
    await storage.write({ old: '1' });
    phone.calls = [];
    await storage.write({ old: null, state: '2', event: '' });

    expect(
      phone.calls
        .map(call => call.name)
        .filter(name => name.includes('Storage')),
    ).toEqual(['RNAsyncStorage.setValues', 'RNAsyncStorage.removeValues']);
    expect(await launchAdapters(phone).storage.readAll()).toEqual({
      state: '2',
      event: '',
    });
  });

  test('reads and removes more rows than SQLite takes at once', async () => {
    const phone = createPhone();
    const keys = Array.from({ length: 5000 }, (_, index) => `queue/${index}`);
    keys.forEach(key => phone.storage.rows.set(key, key));
    const { storage } = launchAdapters(phone);

    expect(await storage.readAll()).toEqual(
      Object.fromEntries(phone.storage.rows),
    );
    await storage.write(Object.fromEntries(keys.map(key => [key, null])));
    expect(phone.storage.rows.size).toBe(0);
  });

  test('rejects a read that comes back short', async () => {
    const phone = createPhone();
    phone.storage.module.getKeys = async () => ['unreadable'];

    await expect(launchAdapters(phone).storage.readAll()).rejects.toThrow(
      'fewer values',
    );
  });
});

describe('secrets', () => {
  test('can be read on a locked phone, stay on that phone, and clear completely', async () => {
    const phone = createPhone();
    const { secrets } = launchAdapters(phone);
    await secrets.write('first');
    await secrets.write('second');

    expect(await secrets.read()).toBe('second');
    expect(phone.keychain.items.get('tokens')).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
    await secrets.clear();
    expect(await secrets.read()).toBeNull();
  });

  test('survive a write that is cut off after its delete', async () => {
    const phone = createPhone();
    const { secrets } = launchAdapters(phone);
    await secrets.write('first');
    phone.keychain.diesAtNextAdd = true;

    await expect(secrets.write('second')).rejects.toThrow();
    expect(await secrets.read()).toBe('first');
  });

  test('a keychain that is still locked rejects, and does not read as empty', async () => {
    const phone = createPhone();
    phone.keychain.isLocked = true;

    await expect(launchAdapters(phone).secrets.read()).rejects.toThrow();
  });
});

test('ids are time-ordered UUIDs even though Hermes has no crypto', () => {
  const { crypto } = globalThis;
  Object.defineProperty(globalThis, 'crypto', {
    value: undefined,
    writable: true,
  });
  const phone = createPhone();
  const { newId } = launchAdapters(phone);
  Object.assign(globalThis, { RN$Bridgeless: true });
  const id = newId();
  Object.assign(globalThis, { RN$Bridgeless: undefined, crypto });

  expect(id).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-7[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
  expect(phone.called('getRandomBase64')).toHaveLength(1);
});
