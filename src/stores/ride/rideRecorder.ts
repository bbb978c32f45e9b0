import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Fix } from '@/logic/geo';
import { createId } from '@/logic/record';
import { EMPTY_READOUT, type Readout } from '@/logic/recording/readout';
import { continueRecording, type Recording, startRecording } from '@/logic/recording/recording';
import type { InterruptReason, Ride } from '@/logic/ride';
import { SECOND_MS } from '@/logic/time';
import { createActiveRideStorage } from '@/storage/activeRideStorage';

import type { LocationAccessStore } from '../locationAccessStore';
import type { RideHistoryStore } from '../rideHistoryStore';
import { createSerialQueue } from '../serialQueue';
import type { SettingsStore } from '../settingsStore';
import type { StoreContext } from '../storeContext';
import { playCue } from './playCue';
import type { RideCompletionStore } from './rideCompletionStore';
import { createRideSession, type RideSession } from './rideSession';

export type RecorderState = {
  status: 'idle' | 'starting' | 'recording' | 'paused';
  readout: Readout;
  /** True from the rider's "I've stopped" until Resume. */
  isRiderStopped: boolean;
  isCheckpointFailing: boolean;
  startFailure: 'heat' | 'tracking' | null;
};

/** Turns fixes into a saved ride. It works with no screen mounted, one operation at a time. */
export type RideRecorder = StoreApi<RecorderState> & {
  start(): Promise<void>;
  continueRide(ride: Ride): Promise<void>;
  /** Resolves once any cue has started and any checkpoint is written. */
  handleFixes(fixes: readonly Fix[]): Promise<void>;
  pause(options?: { isRiderStopped: boolean }): Promise<void>;
  resume(): Promise<void>;
  /** Resolves to the saved ride's ID, or to null if the save failed. */
  stop(): Promise<string | null>;
};

type Dependencies = {
  settings: SettingsStore;
  locationAccess: LocationAccessStore;
  rideHistory: RideHistoryStore;
  rideCompletion: RideCompletionStore;
};

const IDLE_STATE: RecorderState = {
  status: 'idle',
  readout: EMPTY_READOUT,
  isRiderStopped: false,
  isCheckpointFailing: false,
  startFailure: null,
};

export function isRideActive({ status }: RecorderState): boolean {
  return status === 'recording' || status === 'paused';
}

export function createRideRecorder(
  context: StoreContext,
  dependencies: Dependencies,
): RideRecorder {
  const { services, database, i18n } = context;
  const { settings, locationAccess, rideHistory, rideCompletion } = dependencies;
  const { clock, location, thermal } = services;
  const storage = createActiveRideStorage(database);
  const store = createStore<RecorderState>(() => IDLE_STATE);
  const enqueue = createSerialQueue();
  let activeSession: RideSession | null = null;
  let ticker: ReturnType<typeof setInterval> | undefined;

  function publishState(session: RideSession): void {
    store.setState({
      status: session.isPaused() ? 'paused' : 'recording',
      readout: session.getReadout(),
    });
  }

  async function saveCheckpoint(session: RideSession): Promise<void> {
    // After a failure the ride goes on in memory, and the next checkpoint includes everything.
    const isCheckpointFailing = await session.saveCheckpoint().then(
      () => false,
      () => true,
    );
    if (isCheckpointFailing !== store.getState().isCheckpointFailing)
      store.setState({ isCheckpointFailing });
  }

  async function endRide(session: RideSession, reason: InterruptReason): Promise<string | null> {
    clearInterval(ticker);
    activeSession = null;
    // Background sound and background execution both end with tracking, so tracking stops last.
    if (reason !== 'none') await playCue(services, settings.getState(), 'gpsLost');
    const rideId = await rideCompletion.saveRide(session.createCheckpoint(reason));
    await location.stopTracking();
    store.setState(IDLE_STATE);
    return rideId;
  }

  async function findInterruption(session: RideSession): Promise<InterruptReason | null> {
    if (thermal.getState() === 'critical') return 'heat';
    const isGpsLost = !session.isPaused() && session.getReadout().gpsStatus === 'lost';
    if (isGpsLost && (await locationAccess.refresh()) !== 'granted') return 'gps';
    return session.getTimeoutReason();
  }

  async function advanceRide(session: RideSession, fixes: readonly Fix[]): Promise<void> {
    session.addFixes(fixes);
    const reason = await findInterruption(session);
    if (reason) return void (await endRide(session, reason));

    publishState(session);
    const cue = session.takeDueCue();
    const isCheckpointDue = fixes.length > 0 && !session.isPaused() && session.isCheckpointDue();
    await Promise.all([
      cue && playCue(services, settings.getState(), cue),
      isCheckpointDue && saveCheckpoint(session),
    ]);
  }

  function handleFixes(fixes: readonly Fix[]): Promise<void> {
    return enqueue(async () => {
      // The OS can restore the task of a ride that launch has already saved as interrupted.
      if (!activeSession) return location.stopTracking();
      await advanceRide(activeSession, fixes);
    });
  }

  async function beginRide(createRecording: () => Promise<Recording>): Promise<void> {
    if (store.getState().status !== 'idle' || rideCompletion.getState().unsavedRide) return;
    if (thermal.getState() === 'critical') return store.setState({ startFailure: 'heat' });

    store.setState({ status: 'starting', startFailure: null });
    try {
      if ((await locationAccess.request()) !== 'granted') return store.setState(IDLE_STATE);
      await location.startTracking({
        title: i18n.t('ride.notification.title'),
        body: i18n.t('ride.notification.body'),
      });
      activeSession = createRideSession(await createRecording(), storage, clock);
    } catch {
      await location.stopTracking();
      return store.setState({ ...IDLE_STATE, startFailure: 'tracking' });
    }
    ticker = setInterval(() => void runOnSession((session) => advanceRide(session, [])), SECOND_MS);
    publishState(activeSession);
    await saveCheckpoint(activeSession);
  }

  function runOnSession<T>(operation: (session: RideSession) => Promise<T>): Promise<T | null> {
    return enqueue(async () => activeSession && operation(activeSession));
  }

  async function changeSession(
    change: (session: RideSession) => void,
    isRiderStopped: boolean,
  ): Promise<void> {
    await runOnSession((session) => {
      change(session);
      store.setState({ isRiderStopped });
      publishState(session);
      return saveCheckpoint(session);
    });
  }

  async function createNewRecording(): Promise<Recording> {
    const utcOffsetMinutes = clock.getUtcOffsetMinutes(clock.now());
    return startRecording(
      { ...settings.getState(), id: createId(), utcOffsetMinutes },
      clock.now(),
    );
  }

  async function reopenRecording(ride: Ride): Promise<Recording> {
    const track = (await rideHistory.loadTrack(ride.id)) ?? [];
    return continueRecording(ride, track, settings.getState().weightKg, clock.now());
  }

  return {
    ...store,
    start: () => enqueue(() => beginRide(createNewRecording)),
    continueRide: (ride) => enqueue(() => beginRide(() => reopenRecording(ride))),
    handleFixes,
    pause: (options) =>
      changeSession((session) => session.pause(), options?.isRiderStopped ?? false),
    resume: () => changeSession((session) => session.resume(), false),
    stop: () => runOnSession((session) => endRide(session, 'none')),
  };
}
