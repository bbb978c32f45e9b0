import type { Fix } from '@/logic/geo';
import { getReadout, type Readout } from '@/logic/recording/readout';
import {
  addFix,
  EMPTY_LOG,
  pauseRecording,
  type Recording,
  resumeRecording,
  takeSnapshot,
} from '@/logic/recording/recording';
import { getRideTimeMs } from '@/logic/recording/timeline';
import { getTimeoutReason, isSpeedCurrent } from '@/logic/recording/timeouts';
import type { InterruptReason } from '@/logic/ride';
import { SECOND_MS } from '@/logic/time';
import type { Cue } from '@/services/audio';
import type { Clock } from '@/services/clock';
import type { ActiveRideStorage, Checkpoint } from '@/storage/activeRideStorage';

/** One second under the 5 s limit on lost data, which allows for the time between fixes. */
const CHECKPOINT_INTERVAL_MS = 4 * SECOND_MS;
/** The log moves to a chunk at this many entries, so that a checkpoint's size stays bounded. */
const CHUNK_ENTRY_COUNT = 24;

/** The mutable state of one ride in progress. Callers must not overlap its async calls. */
export type RideSession = {
  addFixes(fixes: readonly Fix[]): void;
  pause(): void;
  resume(): void;
  isPaused(): boolean;
  getReadout(): Readout;
  getTimeoutReason(): InterruptReason | null;
  /** Returns the cue that is due, once for each overspeed event and each loss of GPS. */
  takeDueCue(): Cue | null;
  createCheckpoint(interruptReason: InterruptReason): Checkpoint;
  isCheckpointDue(): boolean;
  /** Stores the ride as interrupted by the end of the process. */
  saveCheckpoint(): Promise<void>;
};

export function createRideSession(
  initialRecording: Recording,
  storage: ActiveRideStorage,
  clock: Clock,
): RideSession {
  let recording = initialRecording;
  let chunkCount = 0;
  let lastCheckpointMs = -Infinity;
  let cuedEventTimestamp: string | null = null;
  let isGpsLossCued = false;

  function createCheckpoint(interruptReason: InterruptReason): Checkpoint {
    return {
      ...takeSnapshot(recording, interruptReason, clock.now()),
      chunkCount,
      isPaused: !recording.segment,
    };
  }

  function takeDueCue(): Cue | null {
    if (!recording.segment) return null;
    const { gpsStatus, isOverspeed } = getReadout(recording, clock.now());

    const wasGpsLossCued = isGpsLossCued;
    isGpsLossCued = gpsStatus === 'lost';
    if (isGpsLossCued) return wasGpsLossCued ? null : 'gpsLost';

    const eventTimestamp = recording.segment.overspeed.openEvent?.at ?? null;
    if (
      !isOverspeed ||
      eventTimestamp === cuedEventTimestamp ||
      !isSpeedCurrent(recording, clock.now())
    )
      return null;
    cuedEventTimestamp = eventTimestamp;
    return 'overspeed';
  }

  async function saveCheckpoint(): Promise<void> {
    const checkpointMs = getRideTimeMs(recording.timeline, clock.now());
    const { log } = recording;
    if (log.points.length + log.events.length >= CHUNK_ENTRY_COUNT) {
      await storage.saveChunk(chunkCount, log);
      chunkCount += 1;
      recording = { ...recording, log: EMPTY_LOG };
    }
    await storage.saveCheckpoint(createCheckpoint('background'));
    // After a failure the checkpoint stays due, so the next fix retries it.
    lastCheckpointMs = checkpointMs;
  }

  return {
    addFixes(fixes) {
      const sortedFixes = [...fixes].sort(
        (first, second) => first.timestampMs - second.timestampMs,
      );
      for (const fix of sortedFixes) recording = addFix(recording, fix, clock.now());
    },
    pause: () => void (recording = pauseRecording(recording, clock.now())),
    resume: () => void (recording = resumeRecording(recording, clock.now())),
    isPaused: () => !recording.segment,
    getReadout: () => getReadout(recording, clock.now()),
    getTimeoutReason: () => getTimeoutReason(recording, clock.now()),
    takeDueCue,
    createCheckpoint,
    isCheckpointDue: () =>
      getRideTimeMs(recording.timeline, clock.now()) - lastCheckpointMs >= CHECKPOINT_INTERVAL_MS,
    saveCheckpoint,
  };
}
