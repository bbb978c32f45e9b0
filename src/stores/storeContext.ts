import type { i18n } from 'i18next';

import type { Services } from '@/services';
import type { Database } from '@/storage/database';

import type { RunWrite } from './writeQueue';

/** What every store is built from. */
export type StoreContext = {
  services: Services;
  database: Database;
  i18n: i18n;
  runWrite: RunWrite;
};
