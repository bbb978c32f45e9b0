import { range } from 'es-toolkit/math';

import { MAX_RIDE_COUNT } from '@/logic/ride';
import { SECOND_MS } from '@/logic/time';

import { launchStores } from '../support/launchStores';
import { addRides } from '../support/phoneData';
import { simulateRide } from '../support/simulateRide';
import { describeFaults } from './harness';

const MAX_LOST_MS = 5 * SECOND_MS;
/** Long enough for the recorder to move part of the track to a chunk. */
const RIDE = { speedKmh: 15, durationSec: 130 };

async function recordRide(app) {
  await app.stores.rideRecorder.start();
  await simulateRide(app, RIDE);
}

const stopRide = ({ stores }) => stores.rideRecorder.stop();
const retrySave = ({ stores }) => stores.rideCompletion.retrySave();

describeFaults('ride checkpoints', {
  prepare: ({ stores }) => stores.rideRecorder.start(),
  run: (app) => simulateRide(app, RIDE),
  writeCount: 33,
  verify({ state, newState, exitTimeMs }) {
    const [ride] = state.rides;
    // The last point is the position at the checkpoint, which a later checkpoint replaces.
    const settledPoints = state.tracks[ride.id].slice(0, -1);

    expect(exitTimeMs - Date.parse(ride.endedAt)).toBeLessThanOrEqual(MAX_LOST_MS);
    expect(ride.distanceM).toBeCloseTo((ride.durationSec * RIDE.speedKmh) / 3.6, -1);
    expect(settledPoints).toEqual(newState.tracks[ride.id].slice(0, settledPoints.length));
  },
});

describeFaults('stopping a ride', {
  prepare: recordRide,
  run: stopRide,
  retry: retrySave,
  writeCount: 8,
});

describeFaults('stopping a ride at the cap, which evicts the oldest', {
  async prepare(app) {
    await addRides(app, range(MAX_RIDE_COUNT));
    await recordRide(app);
  },
  run: stopRide,
  retry: retrySave,
  writeCount: 12,
});

describeFaults('recovering an interrupted ride at launch', {
  prepare: recordRide,
  run: (app) => app.relaunch(),
  writeCount: 8,
});

describeFaults('deleting a ride', {
  prepare: (app) => addRides(app, range(3)),
  run: ({ stores }) => stores.rideHistory.remove('sample-ride-1'),
  writeCount: 4,
});

it('keeps a ride that is saved again after its deletion failed', async () => {
  const app = await launchStores();
  const { rideHistory, dialogs } = app.stores;
  await addRides(app, [0]);
  jest.spyOn(app.services.keyValueStore, 'removeMany').mockRejectedValueOnce(new Error('Fault'));
  dialogs.subscribe(({ requests: [request] }) => request && dialogs.answer(request, false));
  await rideHistory.remove('sample-ride-0');

  await addRides(app, [0]);

  expect((await app.relaunch()).stores.rideHistory.getState().rides).toHaveLength(1);
});

describeFaults('deleting all rides', {
  prepare: (app) => addRides(app, range(5)),
  run: ({ stores }) => stores.rideHistory.removeAll(),
  writeCount: 12,
});
