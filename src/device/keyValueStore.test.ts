import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceKeyValueStore } from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () => ({
  multiGet: jest.fn(),
  multiRemove: jest.fn(),
}));

const store = createDeviceKeyValueStore();

it('returns values in the order of the requested keys', async () => {
  AsyncStorage.multiGet.mockResolvedValue([
    ['b', '2'],
    ['a', '1'],
  ]);

  expect(await store.getMany(['a', 'missing', 'b'])).toEqual(['1', null, '2']);
});

it('rejects a failed read', async () => {
  AsyncStorage.multiGet.mockRejectedValue(new Error('Failed to read storage file'));

  await expect(store.getMany(['a'])).rejects.toThrow('Failed to read');
});

it('makes no native call to remove no keys', async () => {
  await store.removeMany([]);

  expect(AsyncStorage.multiRemove).not.toHaveBeenCalled();
});
