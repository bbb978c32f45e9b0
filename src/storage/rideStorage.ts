import { type Ride, rideSchema, type TrackPoint } from '@/logic/ride';

import { DAMAGED_KEY_PREFIX, type Database } from './database';
import { completeRemoval, removeAtomically } from './pendingRemoval';
import { createRecordStorage } from './recordStorage';
import { decodeTrack, encodedTrackSchema, encodeTrack } from './trackCodec';

export const RIDE_KEY_PREFIX = 'ride/';
export const TRACK_KEY_PREFIX = 'track/';

/** Keeps a track's value under 1 MB. At one point per 5 s, this is 69 hours of recording. */
const MAX_TRACK_POINT_COUNT = 50_000;

export type RideStorage = {
  /** Reads no track. */
  loadAll(): Promise<Ride[]>;
  /** Returns null when the track is missing or damaged. */
  loadTrack(rideId: string): Promise<TrackPoint[] | null>;
  save(ride: Ride, track: readonly TrackPoint[]): Promise<void>;
  /** Removes all of the rides with their tracks, or none. */
  remove(rideIds: readonly string[]): Promise<void>;
  /** Removes tracks left by a save that ended before its ride was written. */
  removeOrphanedTracks(): Promise<void>;
};

/** Returns the keys of the rides, then of their tracks, so that no ride outlives its track. */
export function listRideKeys(rideIds: readonly string[]): string[] {
  return [RIDE_KEY_PREFIX, TRACK_KEY_PREFIX].flatMap((prefix) => rideIds.map((id) => prefix + id));
}

function extractIds(keys: readonly string[], keyPrefix: string): string[] {
  return keys
    .filter((key) => key.startsWith(keyPrefix))
    .map((key) => key.slice(keyPrefix.length).split('/')[0] ?? '');
}

function limitPointCount(track: readonly TrackPoint[]): readonly TrackPoint[] {
  const stride = Math.ceil(track.length / MAX_TRACK_POINT_COUNT);
  return stride > 1 ? track.filter((_, index) => index % stride === 0) : track;
}

export function createRideStorage(database: Database): RideStorage {
  const records = createRecordStorage(database, RIDE_KEY_PREFIX, rideSchema);

  return {
    loadAll: records.loadAll,
    async loadTrack(rideId) {
      const track = await database.read(TRACK_KEY_PREFIX + rideId, encodedTrackSchema);
      return track && decodeTrack(track);
    },
    async save(ride, track) {
      // A failed removal can still list this ride, if the rider went on to continue it.
      await completeRemoval(database);
      await database.write(TRACK_KEY_PREFIX + ride.id, encodeTrack(limitPointCount(track)));
      await records.save(ride);
    },
    remove: (rideIds) => removeAtomically(database, listRideKeys(rideIds)),
    async removeOrphanedTracks() {
      const keys = await database.listKeys('');
      // The track of a damaged ride stays, like the ride's raw value.
      const rideIds = new Set([
        ...extractIds(keys, RIDE_KEY_PREFIX),
        ...extractIds(keys, DAMAGED_KEY_PREFIX + RIDE_KEY_PREFIX),
      ]);
      const orphanIds = extractIds(keys, TRACK_KEY_PREFIX).filter((id) => !rideIds.has(id));
      if (orphanIds.length > 0) await database.remove(orphanIds.map((id) => TRACK_KEY_PREFIX + id));
    },
  };
}
