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

function limitPointCount(track: readonly TrackPoint[]): readonly TrackPoint[] {
  const stride = Math.ceil(track.length / MAX_TRACK_POINT_COUNT);
  return stride > 1 ? track.filter((_, index) => index % stride === 0) : track;
}

export function createRideStorage(database: Database): RideStorage {
  const records = createRecordStorage(database, RIDE_KEY_PREFIX, rideSchema);

  async function listIds(keyPrefix: string): Promise<string[]> {
    const keys = await database.listKeys(keyPrefix);
    return keys.map((key) => key.slice(keyPrefix.length).split('/')[0] ?? '');
  }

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
    remove: (rideIds) =>
      removeAtomically(database, [
        ...rideIds.map(records.getKey),
        ...rideIds.map((id) => TRACK_KEY_PREFIX + id),
      ]),
    async removeOrphanedTracks() {
      // The track of a damaged ride stays, like the ride's raw value.
      const rideIds = new Set([
        ...(await listIds(RIDE_KEY_PREFIX)),
        ...(await listIds(DAMAGED_KEY_PREFIX + RIDE_KEY_PREFIX)),
      ]);
      const orphanIds = (await listIds(TRACK_KEY_PREFIX)).filter((id) => !rideIds.has(id));
      if (orphanIds.length > 0) await database.remove(orphanIds.map((id) => TRACK_KEY_PREFIX + id));
    },
  };
}
