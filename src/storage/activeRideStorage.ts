import { z } from 'zod';

import { idSchema } from '@/logic/record';
import type { RideLog, RideSnapshot } from '@/logic/recording/recording';
import { overspeedEventSchema, type Ride, rideSchema, type TrackPoint } from '@/logic/ride';

import type { Database } from './database';
import { removeAtomically } from './pendingRemoval';
import { decodeTrack, encodedTrackSchema, encodeTrack } from './trackCodec';
import { createValueStorage, type ValueStorage } from './valueStorage';

const KEY_PREFIX = 'activeRide/';
const CHECKPOINT_KEY = `${KEY_PREFIX}checkpoint`;

const storedLogSchema = z.object({
  track: encodedTrackSchema,
  events: z.array(overspeedEventSchema),
});

const storedCheckpointSchema = z.object({
  summary: rideSchema.omit({ overspeedEvents: true }),
  log: storedLogSchema,
  chunkCount: z.int().nonnegative(),
  isPaused: z.boolean(),
});

type StoredLog = z.infer<typeof storedLogSchema>;

/** The ride as it stands if the process ends. Older log entries are in `chunkCount` chunks. */
export type Checkpoint = RideSnapshot & { chunkCount: number; isPaused: boolean };

export type ActiveRideStorage = {
  loadCheckpoint(): Promise<Checkpoint | null>;
  saveCheckpoint(checkpoint: Checkpoint): Promise<void>;
  saveChunk(chunkIndex: number, log: RideLog): Promise<void>;
  /** Joins `checkpoint` with its chunks. */
  loadRide(checkpoint: Checkpoint): Promise<{ ride: Ride; track: TrackPoint[] }>;
  clear(): Promise<void>;
};

function getChunkKey(chunkIndex: number): string {
  return `${KEY_PREFIX}chunk/${chunkIndex}`;
}

function encodeLog({ points, events }: RideLog): StoredLog {
  return { track: encodeTrack(points), events: [...events] };
}

function decodeLog({ track, events }: StoredLog): RideLog {
  return { points: decodeTrack(track), events };
}

export function createActiveRideStorage(database: Database): ActiveRideStorage {
  return {
    async loadCheckpoint() {
      const checkpoint = await database.read(CHECKPOINT_KEY, storedCheckpointSchema);
      return checkpoint && { ...checkpoint, log: decodeLog(checkpoint.log) };
    },
    saveCheckpoint: (checkpoint) =>
      database.write(CHECKPOINT_KEY, { ...checkpoint, log: encodeLog(checkpoint.log) }),
    saveChunk: (chunkIndex, log) => database.write(getChunkKey(chunkIndex), encodeLog(log)),
    async loadRide({ summary, log, chunkCount }) {
      const keys = Array.from({ length: chunkCount }, (_, chunkIndex) => getChunkKey(chunkIndex));
      const logs = [...(await database.readMany(keys, storedLogSchema)).map(decodeLog), log];
      return {
        ride: { ...summary, overspeedEvents: logs.flatMap(({ events }) => events) },
        track: logs.flatMap(({ points }) => points),
      };
    },
    clear: async () => removeAtomically(database, await database.listKeys(KEY_PREFIX)),
  };
}

/** Holds the ID of the interrupted ride whose notice the rider has not yet dismissed. */
export function createInterruptionStorage(database: Database): ValueStorage<string> {
  return createValueStorage(database, 'interruptedRideId', idSchema);
}
