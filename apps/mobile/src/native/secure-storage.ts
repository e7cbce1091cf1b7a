import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from '../services/device';

const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** The iOS keychain outlives an uninstall and files do not, so a file marks each current value. */
function getMarkerFile(key: string): File {
  return new File(Paths.document, `${key}.marker`);
}

export const nativeSecureStorage: SecureStorage = {
  async getItem(key) {
    if (!getMarkerFile(key).exists) return null;
    // Android cannot decrypt a value after its keystore entry is lost.
    return SecureStore.getItemAsync(key, OPTIONS).catch(() => null);
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    getMarkerFile(key).create({ overwrite: true });
  },

  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
