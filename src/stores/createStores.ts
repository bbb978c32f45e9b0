import { noop, once } from 'es-toolkit/function';
import type { i18n as I18n } from 'i18next';

import { createI18n } from '@/i18n/createI18n';
import { resolveSystemLanguage } from '@/logic/language';
import type { Services } from '@/services';
import { createDatabase } from '@/storage/database';
import { migrateDatabase } from '@/storage/migrations';

import { type AlarmStore, createAlarmStore } from './alarmStore';
import { createExportStore, type ExportStore } from './backup/exportStore';
import { createPhoneData } from './backup/phoneData';
import { createRestoreStore, type RestoreStore } from './backup/restoreStore';
import { type BikeStore, createBikeStore } from './bikeStore';
import { type CheckStore, createCheckStore } from './checkStore';
import { createDialogStore, type DialogStore } from './dialogStore';
import { createIncidentStore, type IncidentStore } from './incidentStore';
import { createLaunchStore, type LaunchStore } from './launchStore';
import { createLocationAccessStore, type LocationAccessStore } from './locationAccessStore';
import { createQuizStore, type QuizStore } from './quizStore';
import { createRideCompletionStore, type RideCompletionStore } from './ride/rideCompletionStore';
import { createRideRecorder, type RideRecorder } from './ride/rideRecorder';
import { createRideHistoryStore, type RideHistoryStore } from './rideHistoryStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createShopStore, type ShopStore } from './shopStore';
import { createStorageUsageStore, type StorageUsageStore } from './storageUsageStore';
import type { StoreContext } from './storeContext';
import { createWriteQueue } from './writeQueue';

export type Stores = {
  i18n: I18n;
  launch: LaunchStore;
  dialogs: DialogStore;
  settings: SettingsStore;
  locationAccess: LocationAccessStore;
  rideHistory: RideHistoryStore;
  rideCompletion: RideCompletionStore;
  rideRecorder: RideRecorder;
  alarm: AlarmStore;
  bikes: BikeStore;
  incidents: IncidentStore;
  checks: CheckStore;
  shops: ShopStore;
  quiz: QuizStore;
  backupExport: ExportStore;
  backupRestore: RestoreStore;
  storageUsage: StorageUsageStore;
};

/** Syncs on a save and not on a load, because a restored bike can be older than an incident's copy. */
function withIncidentSync(bikes: BikeStore, incidents: IncidentStore): BikeStore {
  return {
    ...bikes,
    async save(bike) {
      const isSaved = await bikes.save(bike);
      if (isSaved) incidents.syncBike(bike);
      return isSaved;
    },
  };
}

/** Builds the app's state outside React, so that the location task can run with no screen. */
export function createStores(services: Services): Stores {
  const i18n = createI18n(resolveSystemLanguage(services.locale.getLanguageCodes()));
  const dialogs = createDialogStore();
  const database = createDatabase({
    keyValueStore: services.keyValueStore,
    clock: services.clock,
    onDamagedValue: once(() => {
      void dialogs.inform({
        title: i18n.t('common.damagedData.title'),
        message: i18n.t('common.damagedData.message'),
      });
    }),
  });
  const runWrite = createWriteQueue(dialogs, i18n);
  const context: StoreContext = { services, database, i18n, runWrite };

  const settings = createSettingsStore(context);
  const locationAccess = createLocationAccessStore(context);
  const rideHistory = createRideHistoryStore(context);
  const rideCompletion = createRideCompletionStore(context, rideHistory);
  const rideRecorder = createRideRecorder(context, {
    settings,
    locationAccess,
    rideHistory,
    rideCompletion,
  });
  const alarm = createAlarmStore(context);
  const incidents = createIncidentStore(context);
  const bikes = withIncidentSync(createBikeStore(context), incidents);
  const checks = createCheckStore(context);
  const shops = createShopStore(context);
  const quiz = createQuizStore(context);
  const phoneData = createPhoneData(context, {
    settings,
    rideHistory,
    bikes,
    incidents,
    checks,
    quiz,
  });
  const backupExport = createExportStore(context, phoneData);
  const backupRestore = createRestoreStore(context, { phoneData, rideRecorder, rideCompletion });
  const storageUsage = createStorageUsageStore(context);

  const launch = createLaunchStore(async () => {
    await migrateDatabase(database);
    await Promise.all([locationAccess.refresh(), phoneData.load().then(rideCompletion.load)]);
    // The next launch retries a failed sweep.
    await phoneData.removeOrphanedPhotos().catch(noop);
  });

  return {
    i18n,
    launch,
    dialogs,
    settings,
    locationAccess,
    rideHistory,
    rideCompletion,
    rideRecorder,
    alarm,
    bikes,
    incidents,
    checks,
    shops,
    quiz,
    backupExport,
    backupRestore,
    storageUsage,
  };
}
