import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { createPhotoName, photoNameSchema } from '@/logic/photo';
import type { Photos } from '@/services/photos';

import { downscalePhoto } from './downscalePhoto';

function openPhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

function getPhotoFile(name: string): File {
  return new File(openPhotoDirectory(), photoNameSchema.parse(name));
}

/** Holds the `fieldId` of the latest request, because a pending result does not name its field. */
function getRequestFile(): File {
  return new File(Paths.cache, 'photo-request.txt');
}

async function storePickedPhotos({ assets }: ImagePicker.ImagePickerResult): Promise<string[]> {
  const names: string[] = [];
  // One at a time, so that only one full-size bitmap is in memory.
  for (const { uri } of assets ?? []) {
    const base64 = await downscalePhoto(uri);
    const name = createPhotoName();
    getPhotoFile(name).write(base64, { encoding: 'base64' });
    names.push(name);
  }
  return names;
}

export function createDevicePhotos(): Photos {
  return {
    async pick({ source, maxCount, fieldId }) {
      // The system's library picker needs no permission.
      if (source === 'camera') {
        const { granted } = await ImagePicker.requestCameraPermissionsAsync();
        if (!granted) return { status: 'denied' };
      }
      getRequestFile().write(fieldId);
      const result =
        source === 'camera'
          ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
          : await ImagePicker.launchImageLibraryAsync({
              mediaTypes: 'images',
              allowsMultipleSelection: maxCount > 1,
              selectionLimit: maxCount,
            });
      return { status: 'completed', names: await storePickedPhotos(result) };
    },
    async recoverPendingResult(fieldId) {
      const requestFile = getRequestFile();
      if (!requestFile.exists || (await requestFile.text()) !== fieldId) return [];
      const result = await ImagePicker.getPendingResultAsync();
      if (!result) return [];
      if ('code' in result) throw new Error(`The pending photo request failed: ${result.code}`);
      return storePickedPhotos(result);
    },
    getUri: (name) => getPhotoFile(name).uri,
    readBase64: async (name) => getPhotoFile(name).base64(),
    readBytes: async (name) => getPhotoFile(name).bytes(),
    async writeBytes(name, bytes) {
      const photoFile = getPhotoFile(name);
      // The move is a rename, so a kill cannot leave a partial file under the photo's name.
      const temporaryFile = new File(Paths.cache, name);
      temporaryFile.write(bytes);
      await temporaryFile.move(photoFile, { overwrite: true });
    },
    list: async () =>
      openPhotoDirectory()
        .list()
        .map(({ name, size }) => ({ name, byteCount: size ?? 0 })),
    async remove(names) {
      for (const file of names.map(getPhotoFile)) {
        if (file.exists) file.delete();
      }
    },
  };
}
