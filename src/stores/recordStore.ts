import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Identified, RecordStorage } from '@/storage/recordStorage';

import type { RunWrite } from './writeQueue';

export type RecordState<T> = { records: T[] };

/** State changes only after its write succeeds. Writes resolve as `RunWrite` does. */
export type RecordStore<T extends Identified> = StoreApi<RecordState<T>> & {
  load(): Promise<void>;
  /** Adds `record`, or replaces the record with the same ID. */
  save(record: T): Promise<boolean>;
  /** Applies `change` to the latest version of the record, if it still exists. */
  update(id: string, change: (record: T) => T): Promise<boolean>;
  remove(id: string): Promise<boolean>;
};

export function createRecordStore<T extends Identified>(
  runWrite: RunWrite,
  storage: RecordStorage<T>,
  compareRecords: (first: T, second: T) => number,
): RecordStore<T> {
  const store = createStore<RecordState<T>>(() => ({ records: [] }));

  function getOtherRecords(id: string): T[] {
    return store.getState().records.filter((record) => record.id !== id);
  }

  async function writeRecord(record: T): Promise<void> {
    await storage.save(record);
    store.setState({ records: [...getOtherRecords(record.id), record].sort(compareRecords) });
  }

  return {
    ...store,
    async load() {
      store.setState({ records: (await storage.loadAll()).sort(compareRecords) });
    },
    save: (record) => runWrite(() => writeRecord(record)),
    update: (id, change) =>
      runWrite(async () => {
        const record = store.getState().records.find((candidate) => candidate.id === id);
        if (record) await writeRecord(change(record));
      }),
    remove: (id) =>
      runWrite(async () => {
        await storage.remove(id);
        store.setState({ records: getOtherRecords(id) });
      }),
  };
}
