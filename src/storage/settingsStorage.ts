import { type Settings, settingsSchema } from '@/logic/settings';

import type { Database } from './database';
import { createValueStorage, type ValueStorage } from './valueStorage';

export function createSettingsStorage(database: Database): ValueStorage<Settings> {
  return createValueStorage(database, 'settings', settingsSchema);
}
