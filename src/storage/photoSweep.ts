import { difference } from 'es-toolkit/array';

import { photoNameSchema } from '@/logic/photo';
import type { Photos } from '@/services/photos';

import { DAMAGED_KEY_PREFIX, type Database } from './database';

const PHOTO_OWNER_KEY_PREFIXES = ['bike/', 'bikeDraft/', 'incident/'];

/**
 * Deletes every photo outside `referencedNames`. It deletes none while a record that can own photos
 * is quarantined, because the damage may have removed their names from its raw value.
 */
export async function removeOrphanedPhotos(
  database: Database,
  photos: Photos,
  referencedNames: readonly string[],
): Promise<void> {
  const damagedKeys = await database.listKeys(DAMAGED_KEY_PREFIX);
  const hasDamagedOwner = PHOTO_OWNER_KEY_PREFIXES.some((prefix) =>
    damagedKeys.some((key) => key.startsWith(DAMAGED_KEY_PREFIX + prefix)),
  );
  if (hasDamagedOwner) return;

  const storedNames = (await photos.list())
    .map(({ name }) => name)
    .filter((name) => photoNameSchema.safeParse(name).success);
  await photos.remove(difference(storedNames, referencedNames));
}
