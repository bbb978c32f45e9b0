import {
  type CheckDraft,
  checkDraftSchema,
  type CheckSession,
  checkSessionSchema,
} from '@/logic/check';

import type { Database } from './database';
import { createRecordStorage, type RecordStorage } from './recordStorage';
import { createValueStorage, type ValueStorage } from './valueStorage';

export function createCheckStorage(database: Database): RecordStorage<CheckSession> {
  return createRecordStorage(database, 'check/', checkSessionSchema);
}

export function createCheckDraftStorage(database: Database): ValueStorage<CheckDraft> {
  return createValueStorage(database, 'checkDraft', checkDraftSchema);
}
