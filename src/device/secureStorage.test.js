import AsyncStorage from '@react-native-async-storage/async-storage';
import { setItemAsync } from 'expo-secure-store';
import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => keychain.set(key, value)),
  };
});

test('a secret is stored for this device only', async () => {
  await secureStorage.setItem('key', 'value');
  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 1 });
});

test('a stored secret is read back', async () => {
  await secureStorage.setItem('key', 'value');
  expect(await secureStorage.getItem('key')).toBe('value');
});

test('a secret from before a reinstall is not read', async () => {
  await secureStorage.setItem('key', 'value');
  await AsyncStorage.clear();
  expect(await secureStorage.getItem('key')).toBeNull();
});
