import { z } from 'zod';

import { createFakeClock } from '../../dev/fakes/clock';
import { createFakeKeyValueStore } from '../../dev/fakes/keyValueStore';
import { createDatabase } from './database';
import { migrateDatabase, NewerFormatError } from './migrations';

function setUp(values) {
  const keyValueStore = createFakeKeyValueStore();
  for (const [key, value] of Object.entries(values)) keyValueStore.values.set(key, value);
  const onDamagedValue = jest.fn();
  const database = createDatabase({ keyValueStore, clock: createFakeClock(), onDamagedValue });
  return { database, keyValueStore, onDamagedValue };
}

describe.each([
  ['malformed JSON', '{"a":'],
  ['a value of the wrong type', '"text"'],
])('reading %s', (_, rawValue) => {
  it('returns the other values', async () => {
    const { database } = setUp({ a: '1', b: rawValue, c: '3' });

    expect(await database.readMany(['a', 'b', 'c'], z.number())).toEqual([1, 3]);
  });

  it('keeps the raw value through a later write', async () => {
    const { database, keyValueStore } = setUp({ b: rawValue });

    await database.read('b', z.number());
    await database.write('b', 2);

    expect([...keyValueStore.values.values()]).toEqual([rawValue, '2']);
  });

  it('reports the key', async () => {
    const { database, onDamagedValue } = setUp({ b: rawValue });

    await database.read('b', z.number());

    expect(onDamagedValue).toHaveBeenCalledWith('b');
  });
});

it('rejects a failed read instead of returning null', async () => {
  const { database, keyValueStore } = setUp({ a: '1' });
  keyValueStore.isLocked = true;

  await expect(database.read('a', z.number())).rejects.toThrow('locked');
});

describe('migrateDatabase', () => {
  it('stores the current version on a fresh install', async () => {
    const { database, keyValueStore } = setUp({});

    await migrateDatabase(database);

    expect(keyValueStore.values.get('formatVersion')).toBe('1');
  });

  it('runs only the migrations after the stored version', async () => {
    const { database } = setUp({ formatVersion: '2' });
    const migrations = [jest.fn(), jest.fn(), jest.fn()];

    await migrateDatabase(database, migrations);

    expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([0, 1, 1]);
  });

  it('stays at the last completed version when a migration fails', async () => {
    const { database, keyValueStore } = setUp({ formatVersion: '1' });
    const migrations = [jest.fn(), jest.fn().mockRejectedValue(new Error('disk full'))];

    await expect(migrateDatabase(database, migrations)).rejects.toThrow('disk full');

    expect(keyValueStore.values.get('formatVersion')).toBe('2');
  });

  it('rejects a newer version', async () => {
    const { database } = setUp({ formatVersion: '2' });

    await expect(migrateDatabase(database)).rejects.toThrow(NewerFormatError);
  });
});
