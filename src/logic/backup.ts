import { uniq } from 'es-toolkit/array';

import { type Bike, getBikePhotoNames } from './bike';
import type { CheckSession } from './check';
import { getIncidentPhotoNames, type Incident } from './incident';
import type { QuizResult } from './quiz';
import type { Ride } from './ride';
import type { Settings } from './settings';

export const MAX_BACKUP_BYTES = 500_000_000;

export const RECORD_KINDS = ['rides', 'bikes', 'checks', 'quizResults', 'incidents'] as const;
export const ITEM_KINDS = [
  'rides',
  'tracks',
  'bikes',
  'checks',
  'quizResults',
  'incidents',
  'photos',
] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];
export type ItemKind = (typeof ITEM_KINDS)[number];
export type ItemCounts = Record<ItemKind, number>;

export type Records = {
  rides: Ride[];
  bikes: Bike[];
  checks: CheckSession[];
  quizResults: QuizResult[];
  incidents: Incident[];
};

/** The records, and the names of the tracks and photos, whose contents are too large to hold. */
export type Items = Records & { trackIds: string[]; photoNames: string[] };

/** What a phone or a backup holds. */
export type Inventory = Items & { settings: Settings };

export type BackupDefect = 'foreign' | 'newer' | 'truncated' | 'damaged' | 'oversized';

/** The file is unusable, as opposed to unreadable because of an I/O failure. */
export class BackupError extends Error {
  readonly defect: BackupDefect;

  constructor(defect: BackupDefect, message: string) {
    super(message);
    this.defect = defect;
  }
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES)
    throw new BackupError('oversized', `byteCount ${byteCount} exceeds ${MAX_BACKUP_BYTES}`);
}

export function getBackupFileName(calendarDate: string): string {
  return `chirin-backup-${calendarDate}.chirin`;
}

export function getReferencedPhotoNames({
  bikes,
  incidents,
}: Pick<Records, 'bikes' | 'incidents'>): string[] {
  return uniq([...bikes.flatMap(getBikePhotoNames), ...incidents.flatMap(getIncidentPhotoNames)]);
}

export function countItems(items: Items): ItemCounts {
  return {
    rides: items.rides.length,
    tracks: items.trackIds.length,
    bikes: items.bikes.length,
    checks: items.checks.length,
    quizResults: items.quizResults.length,
    incidents: items.incidents.length,
    photos: items.photoNames.length,
  };
}
