import { z } from 'zod';

import type { Database } from './database';

const FORMAT_VERSION_KEY = 'formatVersion';
const FIRST_FORMAT_VERSION = 1;

/** Must be idempotent: it runs again if the process ends before the new version is stored. */
export type Migration = (database: Database) => Promise<void>;

/** The migration at index n converts format version n + 1 to version n + 2. */
const MIGRATIONS: readonly Migration[] = [];

export class NewerFormatError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Stored format version ${storedVersion} exceeds supported version ${supportedVersion}`);
  }
}

/** Brings the stored data to the current format. Leaves data of a newer format untouched. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const currentVersion = FIRST_FORMAT_VERSION + migrations.length;
  const storedVersion = await database.read(FORMAT_VERSION_KEY, z.int().min(FIRST_FORMAT_VERSION));
  if (storedVersion === null) return database.write(FORMAT_VERSION_KEY, currentVersion);
  if (storedVersion > currentVersion) throw new NewerFormatError(storedVersion, currentVersion);

  let version = storedVersion;
  for (const migrate of migrations.slice(storedVersion - FIRST_FORMAT_VERSION)) {
    await migrate(database);
    version += 1;
    await database.write(FORMAT_VERSION_KEY, version);
  }
}
