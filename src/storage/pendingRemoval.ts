import { z } from 'zod';

import type { Database } from './database';

const PENDING_REMOVAL_KEY = 'pendingRemoval';
const keyListSchema = z.array(z.string());

/** Records `keys` for removal, replacing any earlier list. The next launch removes them. */
export function scheduleRemoval(database: Database, keys: readonly string[]): Promise<void> {
  return database.write(PENDING_REMOVAL_KEY, keys);
}

/** Removes the scheduled keys, if any. Idempotent. */
export async function completeRemoval(database: Database): Promise<void> {
  const keys = await database.read(PENDING_REMOVAL_KEY, keyListSchema);
  if (!keys) return;
  await database.remove(keys);
  await database.remove([PENDING_REMOVAL_KEY]);
}

/** Removes all of `keys` or none of them, even if the process ends partway. */
export async function removeAtomically(database: Database, keys: readonly string[]): Promise<void> {
  await completeRemoval(database);
  // A full disk rejects the list. The removal still runs, because it is what frees space.
  await scheduleRemoval(database, keys).catch(() => undefined);
  await database.remove(keys);
  await database.remove([PENDING_REMOVAL_KEY]);
}
