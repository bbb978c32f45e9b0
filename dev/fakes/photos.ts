import { createPhotoName } from '@/logic/photo';
import type { Photos } from '@/services/photos';

export type FakePhotos = Photos & {
  files: Map<string, Uint8Array>;
  /** While true, the camera's permission is refused. */
  isCameraDenied: boolean;
  /** While true, `pick`, `writeBytes` and `remove` reject. */
  isFailing: boolean;
  /** The number of photos that the rider selects; 0 cancels the picker. */
  selectionCount: number;
  /** While true, `pick` never settles and leaves a pending result, as if Android ended the app. */
  isInterrupted: boolean;
};

/** The start and end markers of a JPEG file. */
const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export function createFakePhotos(): FakePhotos {
  let pendingFieldId: string | null = null;

  async function storeSelection(): Promise<string[]> {
    const names = Array.from({ length: photos.selectionCount }, createPhotoName);
    await Promise.all(names.map((name) => photos.writeBytes(name, EMPTY_JPEG)));
    return names;
  }

  const photos: FakePhotos = {
    files: new Map(),
    isCameraDenied: false,
    isFailing: false,
    selectionCount: 1,
    isInterrupted: false,
    async pick({ source, fieldId }) {
      if (source === 'camera' && photos.isCameraDenied) return { status: 'denied' };
      if (!photos.isInterrupted) return { status: 'completed', names: await storeSelection() };
      pendingFieldId = fieldId;
      return new Promise(() => {});
    },
    async recoverPendingResult(fieldId) {
      if (fieldId !== pendingFieldId) return [];
      pendingFieldId = null;
      return storeSelection();
    },
    getUri: (name) =>
      `data:image/jpeg;base64,${encodeBase64(photos.files.get(name) ?? EMPTY_JPEG)}`,
    readBase64: async (name) => encodeBase64(await photos.readBytes(name)),
    async readBytes(name) {
      const bytes = photos.files.get(name);
      if (!bytes) throw new Error(`Photo ${name} does not exist`);
      return bytes;
    },
    async writeBytes(name, bytes) {
      if (photos.isFailing) throw new Error(`Could not write photo ${name}`);
      photos.files.set(name, bytes);
    },
    list: async () => [...photos.files].map(([name, bytes]) => ({ name, byteCount: bytes.length })),
    async remove(names) {
      if (photos.isFailing) throw new Error(`Could not remove photos ${names.join(', ')}`);
      for (const name of names) photos.files.delete(name);
    },
  };
  return photos;
}
