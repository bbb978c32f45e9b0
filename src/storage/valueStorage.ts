import type { z } from 'zod';

import type { Database } from './database';

/** One value under one key. */
export type ValueStorage<T> = {
  load(): Promise<T | null>;
  save(value: T): Promise<void>;
  remove(): Promise<void>;
};

export function createValueStorage<T>(
  database: Database,
  key: string,
  schema: z.ZodType<T>,
): ValueStorage<T> {
  return {
    load: () => database.read(key, schema),
    save: (value) => database.write(key, value),
    remove: () => database.remove([key]),
  };
}
