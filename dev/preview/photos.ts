import * as ImagePicker from 'expo-image-picker';
import * as indexedDb from 'idb-keyval';
import { Platform } from 'react-native';

import { downscalePhoto } from '@/device/downscalePhoto';
import { createDevicePhotos } from '@/device/photos';
import { createPhotoName } from '@/logic/photo';
import type { Photos } from '@/services/photos';

import { createFakePhotos, type FakePhotos } from '../fakes/photos';

/** Picks with the browser's file chooser, and mirrors the fake's files to IndexedDB. */
function createBrowserPhotos(): FakePhotos {
  const durableStore = indexedDb.createStore('chirin-photos', 'photos');
  const photos = createFakePhotos();
  const memory: Photos = { ...photos };
  const loading = indexedDb.entries<string, Uint8Array>(durableStore).then((entries) => {
    for (const [name, bytes] of entries) photos.files.set(name, bytes);
  });

  async function storePhoto({ uri }: ImagePicker.ImagePickerAsset): Promise<string> {
    const binaryString = atob(await downscalePhoto(uri));
    const bytes = Uint8Array.from(binaryString, (character) => character.charCodeAt(0));
    const name = createPhotoName();
    await photos.writeBytes(name, bytes);
    return name;
  }

  return Object.assign<FakePhotos, Partial<Photos>>(photos, {
    async pick({ source, maxCount }) {
      if (source === 'camera' && photos.isCameraDenied) return { status: 'denied' };
      const { assets } = await ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: source === 'library' && maxCount > 1,
      });
      return { status: 'completed', names: await Promise.all((assets ?? []).map(storePhoto)) };
    },
    list: () => loading.then(memory.list),
    writeBytes: (name, bytes) =>
      memory.writeBytes(name, bytes).then(() => indexedDb.set(name, bytes, durableStore)),
    remove: (names) => memory.remove(names).then(() => indexedDb.delMany([...names], durableStore)),
  });
}

export function createPreviewPhotos(): FakePhotos {
  if (Platform.OS === 'web') return createBrowserPhotos();
  return { ...createFakePhotos(), ...createDevicePhotos() };
}
