import type { z } from 'zod';

import type { Database } from './database';

export type Identified = { id: string };

/** A collection with one key per record, so that a damaged record takes no other with it. */
export type RecordStorage<T extends Identified> = {
  getKey(id: string): string;
  loadAll(): Promise<T[]>;
  save(record: T): Promise<void>;
  remove(id: string): Promise<void>;
};

export function createRecordStorage<T extends Identified>(
  database: Database,
  keyPrefix: `${string}/`,
  schema: z.ZodType<T>,
): RecordStorage<T> {
  const getKey = (id: string): string => keyPrefix + id;
  return {
    getKey,
    loadAll: async () => database.readMany(await database.listKeys(keyPrefix), schema),
    save: (record) => database.write(getKey(record.id), record),
    remove: (id) => database.remove([getKey(id)]),
  };
}
