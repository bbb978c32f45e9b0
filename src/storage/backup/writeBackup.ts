import { type Inventory, RECORD_KINDS } from '@/logic/backup';
import type { BackupWriter } from '@/services/backupFiles';
import type { Photos } from '@/services/photos';

import type { Database } from '../database';
import { TRACK_KEY_PREFIX } from '../rideStorage';
import { encodedTrackSchema } from '../trackCodec';
import { startContainer } from './container';
import { createJsonEntry, MANIFEST_ENTRY_NAME, type ReportProgress, runSteps } from './entries';

type Options = {
  database: Database;
  photos: Photos;
  inventory: Inventory;
  createdAt: string;
  reportProgress: ReportProgress;
};

/** Streams `inventory` with its tracks and photos to `writer`. Resolves to the size of the file. */
export async function writeBackup(writer: BackupWriter, options: Options): Promise<number> {
  const { database, photos, inventory, createdAt, reportProgress } = options;
  const { addEntry, finish } = await startContainer(writer);

  async function addTrack(rideId: string): Promise<void> {
    const track = await database.read(TRACK_KEY_PREFIX + rideId, encodedTrackSchema);
    if (track) await addEntry(createJsonEntry(`tracks/${rideId}`, track));
  }

  async function addPhoto(name: string): Promise<void> {
    await addEntry({ name: `photos/${name}`, data: await photos.readBytes(name) });
  }

  await addEntry(createJsonEntry(MANIFEST_ENTRY_NAME, { createdAt, settings: inventory.settings }));
  await runSteps(
    [
      ...RECORD_KINDS.flatMap((kind) =>
        inventory[kind].map(
          (record) => () => addEntry(createJsonEntry(`${kind}/${record.id}`, record)),
        ),
      ),
      ...inventory.trackIds.map((rideId) => () => addTrack(rideId)),
      ...inventory.photoNames.map((name) => () => addPhoto(name)),
    ],
    reportProgress,
  );
  return finish();
}
