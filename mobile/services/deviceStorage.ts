import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { DeviceStorage } from './Device';

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export const deviceStorage: DeviceStorage = {
  async read(prefix) {
    const entries = await AsyncStorage.multiGet(await keysUnder(prefix));
    return entries.flatMap(([key, value]) => (value === null ? [] : [[key, value] as const]));
  },
  write: (key, value) =>
    AsyncStorage.setItem(key, value).then(
      () => true,
      () => false,
    ),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  clear: async (prefix) => AsyncStorage.multiRemove(await keysUnder(prefix)),
  watch(listener) {
    if (Platform.OS !== 'web') return () => undefined;
    const hear = ({ key, newValue }: StorageEvent): void => {
      if (key) listener(key, newValue);
    };
    window.addEventListener('storage', hear);
    return () => window.removeEventListener('storage', hear);
  },
};
