import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/services/keyValueStore';

export function createDeviceKeyValueStore(): KeyValueStore {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    async getMany(keys) {
      if (keys.length === 0) return [];
      const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
      return keys.map((key) => valuesByKey.get(key) ?? null);
    },
    set: (key, value) => AsyncStorage.setItem(key, value),
    async removeMany(keys) {
      // Android rejects an empty key list.
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
