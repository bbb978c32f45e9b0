import { type Incident, incidentSchema } from '@/logic/incident';

import type { Database } from './database';
import { createRecordStorage, type RecordStorage } from './recordStorage';

export function createIncidentStorage(database: Database): RecordStorage<Incident> {
  return createRecordStorage(database, 'incident/', incidentSchema);
}
