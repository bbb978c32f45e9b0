import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import type { StorageKind, StorageUsage } from '@/logic/storageUsage';
import type { Services } from '@/services';

/** Bounds the memory and the time that one read takes. */
const KEYS_PER_READ = 25;

/** Keyed by the part of a storage key before its first slash. */
const KINDS_BY_KEY_ROOT: Record<string, StorageKind> = {
  ride: 'rides',
  track: 'rides',
  activeRide: 'rides',
  bike: 'records',
  check: 'records',
  quizResult: 'records',
  incident: 'records',
  shops: 'shops',
};

const encoder = new TextEncoder();

/** Counts the UTF-8 bytes of every key and value, and the sizes of the photo files. */
export async function measureStorageUsage({
  keyValueStore,
  photos,
}: Pick<Services, 'keyValueStore' | 'photos'>): Promise<StorageUsage> {
  const photoByteCount = sumBy(await photos.list(), ({ byteCount }) => byteCount);
  const usage: StorageUsage = { rides: 0, photos: photoByteCount, records: 0, shops: 0, other: 0 };

  for (const keys of chunk(await keyValueStore.getAllKeys(), KEYS_PER_READ)) {
    const values = await keyValueStore.getMany(keys);
    for (const [index, key] of keys.entries()) {
      const [keyRoot = ''] = key.split('/');
      const byteCount = encoder.encode(key + (values[index] ?? '')).length;
      usage[KINDS_BY_KEY_ROOT[keyRoot] ?? 'other'] += byteCount;
    }
  }
  return usage;
}
