import * as indexedDb from 'idb-keyval';
import { Platform } from 'react-native';

import { createDeviceKeyValueStore } from '@/device/keyValueStore';

import { createFakeKeyValueStore, type FakeKeyValueStore } from '../fakes/keyValueStore';
import type { KeyValueStore } from '@/services/keyValueStore';

/** AsyncStorage uses localStorage in a browser, which holds only about 5 MB. */
const indexedDbStore: KeyValueStore = {
  getAllKeys: () => indexedDb.keys<string>(),
  getMany: async (keys) =>
    (await indexedDb.getMany<string | undefined>([...keys])).map((value) => value ?? null),
  set: (key, value) => indexedDb.set(key, value),
  removeMany: (keys) => indexedDb.delMany([...keys]),
};

/** The fake store, with its limits and faults, mirrored to storage that survives a reload. */
export function createPreviewKeyValueStore(): FakeKeyValueStore {
  const durableStore = Platform.OS === 'web' ? indexedDbStore : createDeviceKeyValueStore();
  const store = createFakeKeyValueStore();
  const memory: KeyValueStore = { ...store };

  async function loadDurableValues(): Promise<void> {
    const keys = await durableStore.getAllKeys();
    const values = await durableStore.getMany(keys);
    await Promise.all(keys.map((key, index) => memory.set(key, values[index] ?? '')));
  }
  const loading = loadDurableValues();

  return Object.assign<FakeKeyValueStore, KeyValueStore>(store, {
    getAllKeys: () => loading.then(memory.getAllKeys),
    getMany: (keys) => loading.then(() => memory.getMany(keys)),
    set: (key, value) => memory.set(key, value).then(() => durableStore.set(key, value)),
    removeMany: (keys) => memory.removeMany(keys).then(() => durableStore.removeMany(keys)),
  });
}
