import { type Bike, bikeSchema } from '@/logic/bike';
import { type BikeDraft, bikeDraftSchema } from '@/logic/bikeForm';

import type { Database } from './database';
import { createRecordStorage, type RecordStorage } from './recordStorage';

export function createBikeStorage(database: Database): RecordStorage<Bike> {
  return createRecordStorage(database, 'bike/', bikeSchema);
}

export function createBikeDraftStorage(database: Database): RecordStorage<BikeDraft> {
  return createRecordStorage(database, 'bikeDraft/', bikeDraftSchema);
}
