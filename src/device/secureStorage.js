import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// The token is readable for a notification action on a locked phone, and excluded from backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain survives an uninstall, and AsyncStorage does not. Without a marker there,
// reinstalling would restore the session but not its app lock.
function getMarkerKey(key) {
  return `${key}.isStored`;
}

export const secureStorage = {
  /** Resolves to null for a value that an earlier installation stored. */
  async getItem(key) {
    const marker = await AsyncStorage.getItem(getMarkerKey(key));
    return marker ? SecureStore.getItemAsync(key, OPTIONS) : null;
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },

  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
