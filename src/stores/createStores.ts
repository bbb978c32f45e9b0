import { once } from 'es-toolkit/function';
import type { i18n as I18n } from 'i18next';

import { createI18n } from '@/i18n/createI18n';
import { resolveSystemLanguage } from '@/logic/language';
import type { Services } from '@/services';
import { createDatabase } from '@/storage/database';
import { migrateDatabase } from '@/storage/migrations';
import { completeRemoval } from '@/storage/pendingRemoval';

import { type AlarmStore, createAlarmStore } from './alarmStore';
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
};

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
  const bikes = createBikeStore(context);
  const incidents = createIncidentStore(context);
  const checks = createCheckStore(context);
  const shops = createShopStore(context);
  const quiz = createQuizStore(context);

  bikes.subscribe(({ records }) => incidents.syncBikes(records));

  const launch = createLaunchStore(async () => {
    await migrateDatabase(database);
    await completeRemoval(database);
    // Settings load first, because they select the language of any later message.
    await settings.load();
    await Promise.all([
      locationAccess.refresh(),
      rideHistory.load().then(rideCompletion.load),
      bikes.load(),
      incidents.load(),
      checks.load(),
      quiz.load(),
    ]);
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
  };
}
