import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../services/key-value-storage.ts';

function buildMarkerKey(key: string): string {
  return `keychain:${key}`;
}

/**
 * The iOS keychain outlives the app. An entry therefore counts only with its marker in `preferences`, which a
 * reinstall removes.
 */
export function createKeychainStorage(preferences: KeyValueStorage): KeyValueStorage {
  return {
    async findValue(key) {
      if ((await preferences.findValue(buildMarkerKey(key))) === undefined) {
        await resetGenericPassword({ service: key });
        return undefined;
      }
      const credentials = await getGenericPassword({ service: key });
      return credentials === false ? undefined : credentials.password;
    },
    async setValue(key, value) {
      const result = await setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) {
        throw new Error(`The keychain did not store key=${key}`);
      }
      await preferences.setValue(buildMarkerKey(key), 'stored');
    },
    async deleteValue(key) {
      await resetGenericPassword({ service: key });
    },
  };
}
