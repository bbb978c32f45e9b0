import type { Bike } from '@/logic/bike';
import { type CheckSession, compareChecks, countAnswers, createCheckSession } from '@/logic/check';
import { toTimestamp } from '@/logic/time';
import { createCheckStorage } from '@/storage/checkStorage';

import { type CheckDraftStore, createCheckDraftStore } from './checkDraftStore';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StoreContext } from './storeContext';

/** `records` holds the saved checks, newest first. */
export type CheckStore = RecordStore<CheckSession> & {
  draft: CheckDraftStore;
  /** Resolves to the saved check's ID, or to null if the draft has no answer or the write fails. */
  saveDraft(bike: Bike | null): Promise<string | null>;
  markRepaired(id: string): Promise<boolean>;
};

export function createCheckStore(context: StoreContext): CheckStore {
  const { services, database, runWrite } = context;
  const savedChecks = createRecordStore(runWrite, createCheckStorage(database), compareChecks);
  const draft = createCheckDraftStore(context);
  const getTimestamp = (): string => toTimestamp(services.clock.now());

  return {
    ...savedChecks,
    draft,
    async load() {
      await savedChecks.load();
      await draft.load(savedChecks.getState().records.map((check) => check.id));
    },
    async saveDraft(bike) {
      const check = createCheckSession(draft.getState(), bike, getTimestamp());
      if (countAnswers(check.results) === 0) return null;
      if (!(await savedChecks.save(check))) return null;
      await draft.reset();
      return check.id;
    },
    markRepaired: (id) =>
      savedChecks.update(id, (check) => ({ ...check, repairedAt: getTimestamp() })),
  };
}
