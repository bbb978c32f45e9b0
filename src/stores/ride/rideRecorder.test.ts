import { loadSampleRides } from '../../../dev/samples/rides';
import { launchStores } from '../../../tests/support/launchStores';
import { createFixes, simulateRide } from '../../../tests/support/simulateRide';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startRide(conditions) {
  const app = await launchStores();
  await app.stores.rideRecorder.start();
  if (conditions) await simulateRide(app, conditions);
  return app;
}

async function stopRide({ stores }) {
  await stores.rideRecorder.stop();
  return getLastRide({ stores });
}

function getLastRide({ stores }) {
  return stores.rideHistory.getState().rides[0];
}

async function waitWithoutFixes({ services }, durationMs) {
  services.clock.advance(durationMs);
  await jest.advanceTimersByTimeAsync(1000);
}

function killAndRelaunch(app) {
  jest.clearAllTimers();
  return app.relaunch();
}

describe('totals', () => {
  it('exclude the time and the distance of a pause', async () => {
    const app = await startRide({ speedKmh: 18, durationSec: 60 });
    await app.stores.rideRecorder.pause();
    await simulateRide(app, { speedKmh: 15, durationSec: 119 });
    app.services.clock.advance(1000);
    await app.stores.rideRecorder.resume();
    await simulateRide(app, { speedKmh: 18, durationSec: 60 });

    expect(await stopRide(app)).toMatchObject({
      durationSec: 120,
      distanceM: expect.closeTo(600, -1),
      kcal: 12,
    });
  });

  it('are the same for a batch in reverse order', async () => {
    const app = await startRide();
    const fixes = createFixes(app.services, { speedKmh: 18, durationSec: 40 });
    app.services.clock.advance(40_000);

    await app.stores.rideRecorder.handleFixes(fixes.reverse());

    expect((await stopRide(app)).distanceM).toBeCloseTo(200, 0);
  });

  it('keep the reference speed and UTC offset of the recording', async () => {
    const app = await startRide({ speedKmh: 18, durationSec: 10 });
    await app.stores.settings.update({ refSpeedKmh: 30 });
    app.services.clock.setUtcOffsetMinutes(0);

    expect(await stopRide(app)).toMatchObject({ refSpeedKmh: 20, utcOffsetMinutes: 540 });
  });
});

describe('cues', () => {
  it('beep once for 10 s at 25 km/h with no screen mounted', async () => {
    const app = await startRide({ speedKmh: 25, durationSec: 10 });

    expect(app.services.audio.playedCues).toEqual(['overspeed']);
  });

  it('follow the sound and vibration settings', async () => {
    const app = await startRide();
    await app.stores.settings.update({ soundOn: false, vibrateOn: false });

    await simulateRide(app, { speedKmh: 25, durationSec: 10 });

    expect([...app.services.audio.playedCues, ...app.services.vibration.playedCues]).toEqual([]);
  });

  it('still vibrate when the sound fails', async () => {
    const app = await startRide();
    app.services.audio.isFailing = true;

    await simulateRide(app, { speedKmh: 25, durationSec: 10 });

    expect(app.services.vibration.playedCues).toEqual(['overspeed']);
  });

  it('stay silent for late fixes, whose event is still logged', async () => {
    const app = await startRide();
    const fixes = createFixes(app.services, { speedKmh: 25, durationSec: 10 });
    app.services.clock.advance(20_000);

    await app.stores.rideRecorder.handleFixes(fixes);

    expect(app.services.audio.playedCues).toEqual([]);
    expect((await stopRide(app)).overspeedEvents).toHaveLength(1);
  });

  it('report a lost GPS once', async () => {
    const app = await startRide({ speedKmh: 15, durationSec: 10 });

    await waitWithoutFixes(app, 15_000);
    await waitWithoutFixes(app, 15_000);

    expect(app.services.audio.playedCues).toEqual(['gpsLost']);
  });
});

describe('an interruption', () => {
  it('by heat saves the ride with that reason', async () => {
    const app = await startRide({ speedKmh: 18, durationSec: 60 });
    app.services.thermal.state = 'critical';

    await waitWithoutFixes(app, 1000);

    expect(getLastRide(app)).toMatchObject({
      status: 'interrupted',
      interruptReason: 'heat',
      durationSec: 60,
    });
  });

  it.each(['disabled', 'denied'])(
    'by %s location ends the ride at its last fix',
    async (access) => {
      const app = await startRide({ speedKmh: 18, durationSec: 60 });
      app.services.location.access = access;

      await waitWithoutFixes(app, 15_000);

      expect(getLastRide(app)).toMatchObject({ interruptReason: 'gps', durationSec: 60 });
    },
  );

  it('follows 30 minutes without a fix', async () => {
    const app = await startRide({ speedKmh: 18, durationSec: 60 });

    await waitWithoutFixes(app, 30 * MINUTE_MS);

    expect(getLastRide(app)).toMatchObject({ interruptReason: 'gps', durationSec: 60 });
  });

  it('is detected by the next fix when timers were suspended', async () => {
    const app = await startRide({ speedKmh: 18, durationSec: 60 });
    app.services.clock.advance(31 * MINUTE_MS);

    await simulateRide(app, { speedKmh: 18, durationSec: 1 });

    expect(getLastRide(app)).toMatchObject({ interruptReason: 'gps', durationSec: 60 });
  });

  it('during a pause keeps the whole distance', async () => {
    const app = await startRide({ speedKmh: 18, durationSec: 60 });
    await app.stores.rideRecorder.pause();

    const relaunchedApp = await killAndRelaunch(app);

    expect(getLastRide(relaunchedApp)).toMatchObject({
      status: 'interrupted',
      distanceM: expect.closeTo(300, -1),
    });
  });

  it('stops the location task that the OS restores', async () => {
    const app = await startRide({ speedKmh: 18, durationSec: 10 });

    await killAndRelaunch(app);

    expect(app.services.location.isTracking).toBe(false);
  });

  it('can be continued as one ride with all its events', async () => {
    const app = await killAndRelaunch(await startRide({ speedKmh: 25, durationSec: 200 }));
    app.services.clock.advance(10 * MINUTE_MS);
    await app.stores.rideRecorder.continueRide(getLastRide(app));
    await simulateRide(app, { speedKmh: 25, durationSec: 100 });

    await stopRide(app);

    expect(app.stores.rideHistory.getState().rides).toMatchObject([
      { status: 'finished', durationSec: 300, overspeedEvents: [{ peakKmh: 25 }, { peakKmh: 25 }] },
    ]);
  });
});

describe('a pause of two hours', () => {
  let app;
  beforeEach(async () => {
    app = await startRide({ speedKmh: 18, durationSec: 60 });
    await app.stores.rideRecorder.pause();
  });

  it('finishes the ride and stops tracking', async () => {
    await waitWithoutFixes(app, 120 * MINUTE_MS);

    expect([getLastRide(app).status, app.services.location.isTracking]).toEqual([
      'finished',
      false,
    ]);
  });

  it('finishes the ride of a process that ended meanwhile', async () => {
    app.services.clock.advance(120 * MINUTE_MS);

    expect(getLastRide(await killAndRelaunch(app)).status).toBe('finished');
  });
});

describe('storage', () => {
  it('holds one track point per 5 s', async () => {
    const app = await startRide({ speedKmh: 18, durationSec: 600 });

    const track = await app.stores.rideHistory.loadTrack((await stopRide(app)).id);

    expect(
      new Set(track.slice(1).map((point, index) => point.timestampMs - track[index].timestampMs)),
    ).toEqual(new Set([5000]));
  });

  it('keeps the checkpoint small on a long ride', async () => {
    const app = await startRide({ speedKmh: 18, durationSec: 3600 });

    expect(app.services.keyValueStore.values.get('activeRide/checkpoint').length).toBeLessThan(
      1000,
    );
  });

  it('loses nothing when checkpoints fail for a while', async () => {
    const app = await startRide();
    app.services.keyValueStore.isFull = true;
    await simulateRide(app, { speedKmh: 18, durationSec: 300 });
    app.services.keyValueStore.isFull = false;

    const ride = await stopRide(app);

    expect(await app.stores.rideHistory.loadTrack(ride.id)).toHaveLength(61);
  });

  it('removes the oldest ride beyond 500', async () => {
    const app = await launchStores();
    await loadSampleRides(app, 500);
    const earlierRides = app.stores.rideHistory.getState().rides;
    await app.stores.rideRecorder.start();
    const ride = await stopRide(app);

    const { stores } = await app.relaunch();

    expect(stores.rideHistory.getState().rides).toEqual([ride, ...earlierRides.slice(0, 499)]);
  });

  it('deletes rides while the disk is full', async () => {
    const app = await startRide({ speedKmh: 18, durationSec: 10 });
    await stopRide(app);
    app.services.keyValueStore.isFull = true;

    await app.stores.rideHistory.removeAll();

    expect([...app.services.keyValueStore.values.keys()]).toEqual(['formatVersion']);
  });
});

it('starts one ride for a double tap on Start', async () => {
  const app = await launchStores();

  await Promise.all([app.stores.rideRecorder.start(), app.stores.rideRecorder.start()]);

  expect(jest.getTimerCount()).toBe(1);
});
