import type { Bike } from '@/logic/bike';
import { createBikeStorage } from '@/storage/bikeStorage';

import { createRecordStore, type RecordStore } from './recordStore';
import type { StoreContext } from './storeContext';

export type BikeStore = RecordStore<Bike>;

export function createBikeStore({ database, runWrite }: StoreContext): BikeStore {
  return createRecordStore(
    runWrite,
    createBikeStorage(database),
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}
