import { intersection } from 'es-toolkit/array';

import { getReferencedPhotoNames, type Inventory } from '@/logic/backup';
import { getIncidentPhotoNames } from '@/logic/incident';
import { completePendingChanges } from '@/storage/backup/restoreBackup';
import { removeOrphanedPhotos } from '@/storage/photoSweep';
import { TRACK_KEY_PREFIX } from '@/storage/rideStorage';

import type { BikeStore } from '../bikeStore';
import type { CheckStore } from '../checkStore';
import type { IncidentStore } from '../incidentStore';
import type { QuizStore } from '../quizStore';
import type { RideHistoryStore } from '../rideHistoryStore';
import type { SettingsStore } from '../settingsStore';
import type { StoreContext } from '../storeContext';

/** The rider's data across all of its stores. Methods reject on an I/O failure. */
export type PhoneData = {
  /** Completes any interrupted change, then loads every store. */
  load(): Promise<void>;
  /** Lists only the tracks and photos that exist and that a record references. */
  getInventory(): Promise<Inventory>;
  /** Must not run while a photo is being added, because no record references it yet. */
  removeOrphanedPhotos(): Promise<void>;
};

type Dependencies = {
  settings: SettingsStore;
  rideHistory: RideHistoryStore;
  bikes: BikeStore;
  incidents: IncidentStore;
  checks: CheckStore;
  quiz: QuizStore;
};

export function createPhoneData(
  { services, database }: StoreContext,
  { settings, rideHistory, bikes, incidents, checks, quiz }: Dependencies,
): PhoneData {
  return {
    async load() {
      await completePendingChanges(database);
      // Settings load first, because they select the language of any later message.
      await settings.load();
      await Promise.all([rideHistory, bikes, incidents, checks, quiz].map((store) => store.load()));
    },
    async getInventory() {
      const trackKeys = new Set(await database.listKeys(TRACK_KEY_PREFIX));
      const storedPhotoNames = (await services.photos.list()).map(({ name }) => name);
      const records = {
        rides: rideHistory.getState().rides,
        bikes: bikes.getState().records,
        checks: checks.getState().records,
        quizResults: quiz.getState().records,
        incidents: incidents.getState().records,
      };
      return {
        ...records,
        settings: settings.getState(),
        trackIds: records.rides
          .map(({ id }) => id)
          .filter((id) => trackKeys.has(TRACK_KEY_PREFIX + id)),
        photoNames: intersection(getReferencedPhotoNames(records), storedPhotoNames),
      };
    },
    removeOrphanedPhotos: () =>
      removeOrphanedPhotos(database, services.photos, [
        ...bikes.getPhotoNames(),
        ...incidents.getState().records.flatMap(getIncidentPhotoNames),
      ]),
  };
}
