import { noop } from 'es-toolkit/function';

import { RECORD_KINDS, type RecordKind } from '@/logic/backup';
import type { RestorePlan } from '@/logic/restorePlan';
import { settingsSchema } from '@/logic/settings';
import type { Photos } from '@/services/photos';

import { createBikeStorage } from '../bikeStorage';
import { createCheckStorage } from '../checkStorage';
import type { Database } from '../database';
import { createIncidentStorage } from '../incidentStorage';
import { completeRemoval, scheduleRemoval } from '../pendingRemoval';
import { createQuizStorage } from '../quizStorage';
import { listRideKeys, RIDE_KEY_PREFIX, TRACK_KEY_PREFIX } from '../rideStorage';
import { createSettingsStorage } from '../settingsStorage';
import { type ReportProgress, runSteps } from './entries';
import type { Backup } from './readBackup';

/** Holds the backup's settings until the commit, because a rollback can only remove keys. */
const STAGED_SETTINGS_KEY = 'stagedSettings';

type NewValue = { key: string; load(): Promise<unknown> };

type Options = {
  database: Database;
  photos: Photos;
  plan: RestorePlan;
  reportProgress: ReportProgress;
};

function listNewValues(database: Database, backup: Backup, plan: RestorePlan): NewValue[] {
  const { additions, settings } = plan;
  const keyGetters: Record<RecordKind, (id: string) => string> = {
    rides: (id) => RIDE_KEY_PREFIX + id,
    bikes: createBikeStorage(database).getKey,
    checks: createCheckStorage(database).getKey,
    quizResults: createQuizStorage(database).getKey,
    incidents: createIncidentStorage(database).getKey,
  };
  return [
    ...additions.trackIds.map((id) => ({
      key: TRACK_KEY_PREFIX + id,
      load: () => backup.readTrack(id),
    })),
    ...RECORD_KINDS.flatMap((kind) =>
      additions[kind].map((record) => ({
        key: keyGetters[kind](record.id),
        load: async () => record,
      })),
    ),
    ...(settings ? [{ key: STAGED_SETTINGS_KEY, load: async () => settings }] : []),
  ];
}

/**
 * Writes all of `plan` or none of it. The new keys are first scheduled for removal, so that a
 * launch after a kill rolls them back. Replacing that list with the evictions is the commit.
 * No removal may be pending beforehand, and `completePendingChanges` must follow.
 */
export async function commitRestore(backup: Backup, options: Options): Promise<void> {
  const { database, photos, plan, reportProgress } = options;
  // The track and the photos of a quarantined record are still stored, and must survive a rollback.
  const trackKeys = new Set(await database.listKeys(TRACK_KEY_PREFIX));
  const photoSizes = new Map((await photos.list()).map(({ name, byteCount }) => [name, byteCount]));
  const newValues = listNewValues(database, backup, plan).filter(({ key }) => !trackKeys.has(key));
  const newKeys = newValues.map(({ key }) => key);
  const evictedKeys = listRideKeys(plan.evictedRides.map(({ id }) => id));
  const writtenPhotoNames: string[] = [];

  async function writePhoto(name: string): Promise<void> {
    const bytes = await backup.readPhoto(name);
    if (photoSizes.get(name) === bytes.length) return;
    writtenPhotoNames.push(name);
    await photos.writeBytes(name, bytes);
  }

  async function rollBack(): Promise<void> {
    await completeRemoval(database);
    await photos.remove(writtenPhotoNames);
  }

  await scheduleRemoval(database, newKeys);
  try {
    await runSteps(
      [
        ...plan.additions.photoNames.map((name) => () => writePhoto(name)),
        ...newValues.map((value) => async () => database.write(value.key, await value.load())),
      ],
      reportProgress,
    );
    await scheduleRemoval(database, evictedKeys);
  } catch (error) {
    // If the rollback fails too, the next launch completes it and sweeps the photos.
    await rollBack().catch(noop);
    throw error;
  }
}

/** Completes an interrupted removal, rollback or committed restore, if any. Idempotent. */
export async function completePendingChanges(database: Database): Promise<void> {
  // A rollback includes the staged settings, so any that remain after this are committed.
  await completeRemoval(database);
  const settings = await database.read(STAGED_SETTINGS_KEY, settingsSchema);
  if (!settings) return;
  await createSettingsStorage(database).save(settings);
  await database.remove([STAGED_SETTINGS_KEY]);
}
