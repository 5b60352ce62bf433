import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Secrets } from '../types';

/** On iOS a write deletes the item and then adds it. The spare outlives a kill in between. */
const SERVICES = ['tokens', 'tokens-spare'];

export const secrets: Secrets = {
  async read() {
    for (const service of SERVICES) {
      const saved = await getGenericPassword({ service });
      if (saved) {
        return saved.password;
      }
    }
    return null;
  },

  async write(secret) {
    for (const service of SERVICES) {
      // Crossings are sent from a locked phone, so neither choice needs the user.
      const saved = await setGenericPassword(service, secret, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) {
        throw new Error('The keychain did not store the tokens');
      }
    }
  },

  async clear() {
    await Promise.all(
      SERVICES.map(service => resetGenericPassword({ service })),
    );
  },
};
