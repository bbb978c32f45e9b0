import fc from 'fast-check';

import { rideSchema } from '../ride';
import { computeKcal } from './calories';
import { getReadout } from './readout';
import {
  addFix,
  continueRecording,
  pauseRecording,
  resumeRecording,
  startRecording,
  takeSnapshot,
} from './recording';

const START_MS = Date.parse('2027-01-11T00:00:00Z');
const METRES_PER_DEGREE = 111_195.08;

function createRecording() {
  return startRecording(
    { id: 'ride', utcOffsetMinutes: 540, refSpeedKmh: 20, weightKg: 60 },
    START_MS,
  );
}

function createFix({ sec, northM, speedKmh = null, accuracyM = 5 }) {
  return {
    timestampMs: START_MS + sec * 1000,
    lat: 35 + northM / METRES_PER_DEGREE,
    lon: 139,
    accuracyM,
    speedMps: speedKmh === null ? null : speedKmh / 3.6,
  };
}

/** Returns one sample a second, moving at each of `speedsKmh` in turn. */
function createSamples(speedsKmh, overrides = {}) {
  let northM = 0;
  return speedsKmh.map((speedKmh, sec) => {
    if (sec > 0) northM += speedKmh / 3.6;
    return { sec, northM, speedKmh, ...overrides };
  });
}

const repeatSpeed = (speedKmh, count) => Array(count).fill(speedKmh);

function toRide({ summary, log }) {
  return { ...summary, overspeedEvents: log.events };
}

function recordRide(samples) {
  const fixes = samples.map(createFix);
  const recording = fixes.reduce(
    (state, fix) => addFix(state, fix, fix.timestampMs),
    createRecording(),
  );
  return toRide(takeSnapshot(recording, 'none', fixes.at(-1).timestampMs));
}

describe('distance', () => {
  const steadySamples = createSamples(repeatSpeed(18, 61));

  it('is zero for drift at a standstill', () => {
    const samples = repeatSpeed(0, 600).map((speedKmh, sec) => ({
      sec,
      speedKmh,
      northM: 8 * Math.sin(sec / 5),
    }));

    expect(recordRide(samples).distanceM).toBe(0);
  });

  it('ignores a single jump', () => {
    expect(
      recordRide(steadySamples.with(30, { ...steadySamples[30], northM: 50_000 })).distanceM,
    ).toBe(300);
  });

  it('restarts after a wrong first fix', () => {
    expect(
      recordRide(steadySamples.with(0, { ...steadySamples[0], northM: -2000 })).distanceM,
    ).toBe(290);
  });

  it.each([31, 0, -1, null])('bridges fixes with accuracy %s', (accuracyM) => {
    const samples = steadySamples.map((sample) =>
      sample.sec > 10 && sample.sec < 50 ? { ...sample, northM: 0, accuracyM } : sample,
    );

    expect(recordRide(samples).distanceM).toBe(300);
  });

  it('ignores a cached fix from before Start', () => {
    expect(recordRide([{ sec: -600, northM: -800 }, ...steadySamples]).distanceM).toBe(300);
  });

  it('ignores a fix that repeats a timestamp', () => {
    expect(
      recordRide(steadySamples.flatMap((sample) => [sample, { ...sample, northM: 0 }])).distanceM,
    ).toBe(300);
  });
});

describe('time', () => {
  it('goes on when the clock is set back', () => {
    const samples = createSamples(repeatSpeed(18, 121)).map((sample) =>
      sample.sec > 60 ? { ...sample, sec: sample.sec - 3600 } : sample,
    );

    expect(recordRide(samples)).toMatchObject({ durationSec: 120, distanceM: 600 });
  });

  it.each([-300, 300])('follows fixes that are %s s off the clock of the phone', (skewSec) => {
    const recording = createSamples(repeatSpeed(18, 63)).reduce(
      (state, sample) =>
        addFix(
          state,
          createFix({ ...sample, sec: sample.sec + skewSec }),
          START_MS + sample.sec * 1000,
        ),
      createRecording(),
    );

    expect(takeSnapshot(recording, 'none', START_MS + 62_000).summary.distanceM).toBe(300);
  });
});

describe('speed', () => {
  it.each([null, 0, -3.6])('is derived from positions when the phone reports %s', (speedKmh) => {
    expect(recordRide(createSamples(repeatSpeed(25, 10), { speedKmh })).maxKmh).toBe(25);
  });

  it('has a maximum that ignores a spike in the first fix', () => {
    expect(recordRide(createSamples([55, ...repeatSpeed(15, 10)])).maxKmh).toBe(15);
  });
});

describe('overspeed', () => {
  const getEvents = (speedsKmh, overrides = {}) =>
    recordRide(createSamples(speedsKmh, overrides)).overspeedEvents;

  it('needs 3 s above the reference speed', () => {
    expect([getEvents(repeatSpeed(25, 3)).length, getEvents(repeatSpeed(25, 4)).length]).toEqual([
      0, 1,
    ]);
  });

  it('does not fire at exactly the reference speed', () => {
    expect(getEvents(repeatSpeed(20, 30))).toEqual([]);
  });

  it('stays disarmed within 2 km/h of the reference speed', () => {
    expect(getEvents([25, 18.5, 25].flatMap((speedKmh) => repeatSpeed(speedKmh, 6)))).toHaveLength(
      1,
    );
  });

  it('re-arms 2 km/h below the reference speed', () => {
    expect(getEvents([25, 18, 25].flatMap((speedKmh) => repeatSpeed(speedKmh, 6)))).toHaveLength(2);
  });

  it('raises its peak until it re-arms', () => {
    expect(getEvents([22, 19, 31].flatMap((speedKmh) => repeatSpeed(speedKmh, 6)))).toMatchObject([
      { peakKmh: 31 },
    ]);
  });

  it('is suspect while the GPS is weak', () => {
    expect(getEvents(repeatSpeed(25, 6), { accuracyM: 40 })).toMatchObject([{ suspect: true }]);
  });

  it('restarts its hold after a 15 s gap', () => {
    const samples = createSamples(repeatSpeed(25, 20)).filter(({ sec }) => sec < 3 || sec >= 17);

    expect(recordRide(samples).overspeedEvents).toEqual([]);
  });
});

it.each([
  [15.94, 240],
  [15.96, 360],
  [19.04, 360],
  [19.06, 480],
])('an hour at %s km/h and 60 kg burns %s kcal', (avgKmh, expectedKcal) => {
  expect(computeKcal(avgKmh * 1000, 3600, 60)).toBe(expectedKcal);
});

describe('any sequence of fixes, pauses and restarts', () => {
  const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
  const stepArbitrary = fc.record({
    action: fc.oneof(
      { weight: 8, arbitrary: fc.constant('fix') },
      { weight: 1, arbitrary: fc.constantFrom('pause', 'resume', 'resume', 'restart') },
    ),
    elapsedMs: fc.oneof(
      { weight: 9, arbitrary: fc.integer({ min: 0, max: 5000 }) },
      { weight: 1, arbitrary: fc.integer({ min: -4e6, max: 4e6 }) },
    ),
    movedM: fc.oneof(
      { weight: 9, arbitrary: fc.integer({ min: -5, max: 30 }) },
      { weight: 1, arbitrary: createNumberArbitrary(-5000, 5000) },
    ),
    speedKmh: fc.option(createNumberArbitrary(-4, 90)),
    accuracyM: fc.option(fc.integer({ min: -1, max: 40 })),
  });

  function restartRecording(recording, clockMs) {
    const snapshot = takeSnapshot(recording, 'background', clockMs);
    return continueRecording(toRide(snapshot), snapshot.log.points, 60, clockMs);
  }

  function runSteps(steps) {
    let [recording, clockMs, northM] = [createRecording(), START_MS, 0];
    return steps.map((step) => {
      clockMs += step.elapsedMs;
      northM += step.movedM;
      const fix = { ...createFix({ ...step, sec: 0, northM }), timestampMs: clockMs };
      const actions = {
        fix: (state) => addFix(state, fix, clockMs),
        pause: pauseRecording,
        resume: resumeRecording,
        restart: restartRecording,
      };
      recording = actions[step.action](recording, clockMs);
      return {
        ride: toRide(takeSnapshot(recording, 'none', clockMs)),
        readout: getReadout(recording, clockMs),
      };
    });
  }

  function assertForAllSteps(check) {
    fc.assert(
      fc.property(fc.array(stepArbitrary, { size: 'large' }), (steps) => check(runSteps(steps))),
      { seed: 20270111, numRuns: 200 },
    );
  }

  it('gives a valid ride with finite, non-negative totals', () => {
    assertForAllSteps((results) => {
      expect(results.flatMap(({ ride }) => rideSchema.safeParse(ride).error?.issues ?? [])).toEqual(
        [],
      );
    });
  });

  it('never lowers the distance by more than its rounding', () => {
    assertForAllSteps((results) => {
      const changesM = results
        .slice(1)
        .map(({ readout }, index) => readout.distanceM - results[index].readout.distanceM);
      expect(Math.min(0, ...changesM)).toBeGreaterThanOrEqual(-0.05);
    });
  });
});
