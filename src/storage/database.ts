import type { z } from 'zod';

import type { Clock } from '@/services/clock';
import type { KeyValueStore } from '@/services/keyValueStore';

export const DAMAGED_KEY_PREFIX = 'damaged/';

/** Schema-validated JSON values over a key-value store. Every method rejects on an I/O failure. */
export type Database = {
  listKeys(prefix: string): Promise<string[]>;
  /** Returns null when the value is missing or damaged. */
  read<T>(key: string, schema: z.ZodType<T>): Promise<T | null>;
  /** Returns the valid values of `keys`, in order. */
  readMany<T>(keys: readonly string[], schema: z.ZodType<T>): Promise<T[]>;
  write(key: string, value: unknown): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
};

type Options = {
  keyValueStore: KeyValueStore;
  clock: Clock;
  /** Called with the original key of each value that failed validation. */
  onDamagedValue(key: string): void;
};

function parseValue<T>(rawValue: string, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.parse(JSON.parse(rawValue));
  } catch {
    return undefined;
  }
}

export function createDatabase({ keyValueStore, clock, onDamagedValue }: Options): Database {
  /** Moves `rawValue` to a key that no later write replaces. */
  async function quarantineValue(key: string, rawValue: string): Promise<void> {
    await keyValueStore.set(`${DAMAGED_KEY_PREFIX}${key}/${clock.now()}`, rawValue);
    await keyValueStore.removeMany([key]);
    onDamagedValue(key);
  }

  async function readMany<T>(keys: readonly string[], schema: z.ZodType<T>): Promise<T[]> {
    const rawValues = await keyValueStore.getMany(keys);
    const values: T[] = [];
    for (const [index, key] of keys.entries()) {
      const rawValue = rawValues[index];
      if (typeof rawValue !== 'string') continue;
      const value = parseValue(rawValue, schema);
      if (value === undefined) await quarantineValue(key, rawValue);
      else values.push(value);
    }
    return values;
  }

  return {
    listKeys: async (prefix) =>
      (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix)),
    read: async (key, schema) => (await readMany([key], schema))[0] ?? null,
    readMany,
    write: (key, value) => keyValueStore.set(key, JSON.stringify(value)),
    remove: (keys) => keyValueStore.removeMany(keys),
  };
}
