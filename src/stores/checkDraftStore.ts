import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CheckDraft, type CheckResult, createCheckDraft } from '@/logic/check';
import { createCheckDraftStorage } from '@/storage/checkStorage';

import type { StoreContext } from './storeContext';

/** The check in progress. State changes only after its write succeeds. */
export type CheckDraftStore = StoreApi<CheckDraft> & {
  /** Removes a stored draft whose ID is in `savedIds`: the process ended partway through a save. */
  load(savedIds: readonly string[]): Promise<void>;
  selectBike(bikeId: string): Promise<boolean>;
  updateResult(itemId: number, changes: Partial<Omit<CheckResult, 'itemId'>>): Promise<boolean>;
  /** Clears the answers and notes, and keeps the chosen bike. */
  clearResults(): Promise<boolean>;
  /** Removes the stored draft, and starts one with a new ID. */
  reset(): Promise<boolean>;
};

export function createCheckDraftStore({ database, runWrite }: StoreContext): CheckDraftStore {
  const storage = createCheckDraftStorage(database);
  const store = createStore<CheckDraft>(createCheckDraft);

  function updateDraft(change: (draft: CheckDraft) => CheckDraft): Promise<boolean> {
    return runWrite(async () => {
      const draft = change(store.getState());
      await storage.save(draft);
      store.setState(draft);
    });
  }

  async function removeDraft(): Promise<void> {
    await storage.remove();
    store.setState(createCheckDraft());
  }

  return {
    ...store,
    async load(savedIds) {
      const draft = (await storage.load()) ?? createCheckDraft();
      if (savedIds.includes(draft.id)) await removeDraft();
      else store.setState(draft);
    },
    selectBike: (bikeId) => updateDraft((draft) => ({ ...draft, bikeId })),
    updateResult: (itemId, changes) =>
      updateDraft((draft) => ({
        ...draft,
        results: draft.results.map((result) =>
          result.itemId === itemId ? { ...result, ...changes } : result,
        ),
      })),
    clearResults: () => updateDraft(({ bikeId }) => ({ ...createCheckDraft(), bikeId })),
    reset: () => runWrite(removeDraft),
  };
}
