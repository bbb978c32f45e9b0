import { difference } from 'es-toolkit/array';
import type { StoreApi } from 'zustand/vanilla';

import { type Bike, getBikePhotoNames } from '@/logic/bike';
import type { BikeDraft } from '@/logic/bikeForm';
import { createBikeDraftStorage, createBikeStorage } from '@/storage/bikeStorage';

import { createRecordStore, type RecordState } from './recordStore';
import type { StoreContext } from './storeContext';

/** Writes resolve as `RunWrite` does. A photo file is deleted only after its last reference. */
export type BikeStore = StoreApi<RecordState<Bike>> & {
  /** Form input that outlives the process, one record per open form. */
  drafts: StoreApi<RecordState<BikeDraft>>;
  load(): Promise<void>;
  /** Adds or replaces `bike`, and deletes the photos that it no longer has. */
  save(bike: Bike): Promise<boolean>;
  /** Removes the bike `id` with its draft and its photos. */
  remove(id: string): Promise<boolean>;
  /** Returns the photo names that any bike or draft references. */
  getPhotoNames(): string[];
  /** Adds or replaces `draft`, and deletes the photos that only its previous version had. */
  saveDraft(draft: BikeDraft): Promise<boolean>;
  /** Removes the draft `id`, and deletes the photos that only it had. */
  removeDraft(id: string): Promise<boolean>;
};

export function createBikeStore({ services, database, runWrite }: StoreContext): BikeStore {
  const bikes = createRecordStore(
    runWrite,
    createBikeStorage(database),
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  const drafts = createRecordStore(runWrite, createBikeDraftStorage(database), (first, second) =>
    first.id.localeCompare(second.id),
  );

  function getPhotoNames(): string[] {
    const draftValues = drafts.getState().records.map((draft) => draft.values);
    return [...bikes.getState().records, ...draftValues].flatMap(getBikePhotoNames);
  }

  /** Runs `write`, then deletes the photos whose last reference it removed. */
  async function writeAndRemovePhotos(write: () => Promise<boolean>): Promise<boolean> {
    const previousNames = getPhotoNames();
    const isWritten = await write();
    // A file that cannot be deleted now is an orphan, which the next launch removes.
    await services.photos.remove(difference(previousNames, getPhotoNames())).catch(() => {});
    return isWritten;
  }

  return {
    ...bikes,
    drafts,
    getPhotoNames,
    async load() {
      await Promise.all([bikes.load(), drafts.load()]);
    },
    save: (bike) => writeAndRemovePhotos(() => bikes.save(bike)),
    remove: (id) => writeAndRemovePhotos(async () => (await drafts.remove(id)) && bikes.remove(id)),
    saveDraft: (draft) => writeAndRemovePhotos(() => drafts.save(draft)),
    removeDraft: (id) => writeAndRemovePhotos(() => drafts.remove(id)),
  };
}
