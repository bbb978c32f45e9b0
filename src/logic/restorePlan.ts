import { difference, differenceBy, intersection } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { countItems, getReferencedPhotoNames, type Inventory, type Items } from './backup';
import { compareRides, MAX_RIDE_COUNT, type Ride } from './ride';
import { DEFAULT_SETTINGS, type Settings } from './settings';

/** The only two ways in which a restore can change what is already on the phone. */
export type RestoreChoices = { shouldReplaceSettings: boolean; shouldEvictRides: boolean };

export type RestorePlan = {
  /** Nothing here has the ID or the name of anything on the phone. */
  additions: Items;
  /** Null when the phone's settings stay. */
  settings: Settings | null;
  /** The phone's rides that newer ones from the backup displace at the cap. */
  evictedRides: Ride[];
  /** The number of the backup's rides that the cap leaves out. */
  skippedRideCount: number;
};

const getId = ({ id }: { id: string }): string => id;

/** Returns the settings that `backup` would set, or null if they equal the phone's. */
function getChangedSettings(phone: Settings, backup: Settings): Settings | null {
  const settings = { ...backup, noticeAccepted: phone.noticeAccepted || backup.noticeAccepted };
  return isEqual(settings, phone) ? null : settings;
}

/** Returns choices that overwrite and remove nothing that the rider has set or recorded. */
export function getDefaultChoices({ settings }: Inventory): RestoreChoices {
  return {
    shouldReplaceSettings: isEqual({ ...settings, noticeAccepted: false }, DEFAULT_SETTINGS),
    shouldEvictRides: false,
  };
}

function selectKeptRides(phoneRides: Ride[], newRides: Ride[], shouldEvictRides: boolean): Ride[] {
  if (shouldEvictRides)
    return [...phoneRides, ...newRides].sort(compareRides).slice(0, MAX_RIDE_COUNT);
  const freeCount = Math.max(0, MAX_RIDE_COUNT - phoneRides.length);
  return [...phoneRides, ...[...newRides].sort(compareRides).slice(0, freeCount)];
}

/**
 * Merges by ID, and the phone's version of a record wins. A record on the phone whose track or
 * photo is missing gets it from the backup.
 */
export function planRestore(
  phone: Inventory,
  backup: Inventory,
  choices: RestoreChoices,
): RestorePlan {
  const newRides = differenceBy(backup.rides, phone.rides, getId);
  const keptRides = selectKeptRides(phone.rides, newRides, choices.shouldEvictRides);
  const rides = intersection(newRides, keptRides);
  const bikes = differenceBy(backup.bikes, phone.bikes, getId);
  const incidents = differenceBy(backup.incidents, phone.incidents, getId);
  const requiredPhotoNames = getReferencedPhotoNames({
    bikes: [...phone.bikes, ...bikes],
    incidents: [...phone.incidents, ...incidents],
  });

  return {
    additions: {
      rides,
      bikes,
      incidents,
      checks: differenceBy(backup.checks, phone.checks, getId),
      quizResults: differenceBy(backup.quizResults, phone.quizResults, getId),
      trackIds: intersection(difference(backup.trackIds, phone.trackIds), keptRides.map(getId)),
      photoNames: intersection(difference(backup.photoNames, phone.photoNames), requiredPhotoNames),
    },
    settings: choices.shouldReplaceSettings
      ? getChangedSettings(phone.settings, backup.settings)
      : null,
    evictedRides: difference(phone.rides, keptRides),
    skippedRideCount: newRides.length - rides.length,
  };
}

export function isPlanEmpty({ additions, settings }: RestorePlan): boolean {
  return !settings && Object.values(countItems(additions)).every((count) => count === 0);
}
