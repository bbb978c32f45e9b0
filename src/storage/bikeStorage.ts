import { type Bike, bikeSchema } from '@/logic/bike';

import type { Database } from './database';
import { createRecordStorage, type RecordStorage } from './recordStorage';

export function createBikeStorage(database: Database): RecordStorage<Bike> {
  return createRecordStorage(database, 'bike/', bikeSchema);
}
