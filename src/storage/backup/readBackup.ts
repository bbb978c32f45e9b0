import type { z } from 'zod';

import { BackupError, type Inventory, type Items } from '@/logic/backup';
import { bikeSchema } from '@/logic/bike';
import { checkSessionSchema } from '@/logic/check';
import { incidentSchema } from '@/logic/incident';
import { photoNameSchema } from '@/logic/photo';
import { quizResultSchema } from '@/logic/quiz';
import { idSchema } from '@/logic/record';
import { rideSchema } from '@/logic/ride';
import type { BackupReader } from '@/services/backupFiles';

import type { Identified } from '../recordStorage';
import { type EncodedTrack, encodedTrackSchema } from '../trackCodec';
import { type Entry, readEntries, readEntry } from './container';
import {
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  parseJsonEntry,
  type ReportProgress,
} from './entries';

/** A verified backup. Its tracks and photos stay in the file until they are requested. */
export type Backup = {
  createdAt: string;
  inventory: Inventory;
  readTrack(rideId: string): Promise<EncodedTrack>;
  readPhoto(name: string): Promise<Uint8Array>;
};

/** Validates `entry` and adds it to `items`. */
function addItem(items: Items, entry: Entry): void {
  const [kind] = entry.name.split('/');
  const itemName = entry.name.slice(`${kind}/`.length);

  function parseItemName(schema: z.ZodType<string>): string {
    if (schema.safeParse(itemName).success) return itemName;
    throw new BackupError('damaged', `Entry name ${entry.name} is invalid`);
  }

  function addRecord<T extends Identified>(records: T[], schema: z.ZodType<T>): void {
    const record = parseJsonEntry(entry, schema);
    if (record.id !== itemName)
      throw new BackupError('damaged', `Entry ${entry.name} holds the record ${record.id}`);
    records.push(record);
  }

  switch (kind) {
    case 'rides':
      return addRecord(items.rides, rideSchema);
    case 'bikes':
      return addRecord(items.bikes, bikeSchema);
    case 'checks':
      return addRecord(items.checks, checkSessionSchema);
    case 'quizResults':
      return addRecord(items.quizResults, quizResultSchema);
    case 'incidents':
      return addRecord(items.incidents, incidentSchema);
    case 'tracks':
      parseJsonEntry(entry, encodedTrackSchema);
      return void items.trackIds.push(parseItemName(idSchema));
    case 'photos':
      return void items.photoNames.push(parseItemName(photoNameSchema));
    default:
      throw new BackupError('damaged', `Entry ${entry.name} is of an unknown kind`);
  }
}

/** Verifies the whole file, and writes nothing. Rejects with a `BackupError` on any defect. */
export async function readBackup(
  reader: BackupReader,
  reportProgress: ReportProgress,
): Promise<Backup> {
  const offsetsByName = new Map<string, number>();
  const items: Items = {
    rides: [],
    bikes: [],
    checks: [],
    quizResults: [],
    incidents: [],
    trackIds: [],
    photoNames: [],
  };

  async function readNamedEntry(name: string): Promise<Entry> {
    const offset = offsetsByName.get(name);
    if (offset === undefined) throw new BackupError('damaged', `Entry ${name} is missing`);
    return readEntry(reader, offset);
  }

  await readEntries(reader, async (entry) => {
    if (offsetsByName.has(entry.name))
      throw new BackupError('damaged', `Entry ${entry.name} is duplicated`);
    offsetsByName.set(entry.name, entry.offset);
    if (entry.name !== MANIFEST_ENTRY_NAME) addItem(items, entry);
    await reportProgress(entry.endOffset / reader.byteCount);
  });

  const manifest = parseJsonEntry(await readNamedEntry(MANIFEST_ENTRY_NAME), manifestSchema);
  return {
    createdAt: manifest.createdAt,
    inventory: { ...items, settings: manifest.settings },
    readTrack: async (rideId) =>
      parseJsonEntry(await readNamedEntry(`tracks/${rideId}`), encodedTrackSchema),
    readPhoto: async (name) => (await readNamedEntry(`photos/${name}`)).data,
  };
}
