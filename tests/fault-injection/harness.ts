import { getReferencedPhotoNames } from '@/logic/backup';
import { getBikePhotoNames } from '@/logic/bike';

import { launchStores } from '../support/launchStores';
import { readPhoneData } from '../support/phoneData';

const TRANSIENT_KEY_PATTERN = /^(pendingRemoval|stagedSettings|activeRide\/|damaged\/)/;

/** Makes record IDs and photo names the same in every run of a flow. */
function seedRandom() {
  let state = 1;
  jest.spyOn(Math, 'random').mockImplementation(() => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  });
}

/**
 * Calls `beforeWrite` before each durable change, which it prevents by throwing. A removal is one
 * change for each key, and a photo is two, so both can end half done. Returns an undo function.
 */
function interceptWrites({ keyValueStore, photos }, beforeWrite) {
  const { set, removeMany } = keyValueStore;
  const { writeBytes, remove } = photos;

  const removeEach = (removeAll) => async (names) => {
    for (const name of names) {
      beforeWrite(`remove ${name}`);
      await removeAll([name]);
    }
  };
  keyValueStore.removeMany = removeEach(removeMany);
  photos.remove = removeEach(remove);
  keyValueStore.set = async (key, value) => {
    beforeWrite(`set ${key}`);
    await set(key, value);
  };
  photos.writeBytes = async (name, bytes) => {
    beforeWrite(`start ${name}`);
    await writeBytes(name, bytes.slice(0, bytes.length / 2));
    beforeWrite(`finish ${name}`);
    await writeBytes(name, bytes);
  };

  return () => {
    Object.assign(keyValueStore, { set, removeMany });
    Object.assign(photos, { writeBytes, remove });
  };
}

/** Requires that launch recovered silently, and left nothing orphaned or half done. */
function expectConsistency({ services, stores }, data) {
  const keys = [...services.keyValueStore.values.keys()];
  const draftPhotoNames = stores.bikes.drafts
    .getState()
    .records.flatMap(({ values }) => getBikePhotoNames(values));

  expect(stores.launch.getState().status).toBe('ready');
  expect(stores.dialogs.getState().requests).toEqual([]);
  expect(keys.filter((key) => TRANSIENT_KEY_PATTERN.test(key))).toEqual([]);
  expect(new Set(keys.filter((key) => key.startsWith('track/')))).toEqual(
    new Set(data.rides.map(({ id }) => `track/${id}`)),
  );
  expect(new Set(Object.keys(data.photos))).toEqual(
    new Set([...getReferencedPhotoNames(data), ...draftPhotoNames]),
  );
}

/**
 * Runs `flow` on a new phone, ends the process and relaunches. From the write at `faultIndex`,
 * mode `kill` drops every write; `cancel` and `retry` fail that write alone, and name the rider's
 * answer to the failure.
 */
async function runFlow(flow, { mode, faultIndex }) {
  seedRandom();
  const app = await (flow.launch ?? launchStores)();
  await flow.prepare?.(app);

  const { dialogs } = app.stores;
  dialogs.subscribe(({ requests: [request] }) => {
    if (request) dialogs.answer(request, mode === 'retry');
  });
  const writes = [];
  let killTimeMs = null;
  const stopIntercepting = interceptWrites(app.services, (description) => {
    const writeIndex = writes.push(description) - 1;
    if (mode === 'kill' && writeIndex === faultIndex) killTimeMs = app.services.clock.now();
    if (killTimeMs !== null || writeIndex === faultIndex) throw new Error(`Fault: ${description}`);
  });
  await flow.run(app);
  if (mode === 'retry') await flow.retry?.(app);
  stopIntercepting();
  jest.clearAllTimers();

  const exitTimeMs = killTimeMs ?? app.services.clock.now();
  const relaunchedApp = await app.relaunch();
  const data = await readPhoneData(relaunchedApp);
  expectConsistency(relaunchedApp, data);
  return { writes, exitTimeMs, state: flow.readState ? await flow.readState(relaunchedApp) : data };
}

/**
 * Defines one test for each fault mode. Each injects its fault at every write of `flow` in turn.
 *
 * - `flow.launch` and `flow.prepare` set up the phone, without faults.
 * - `flow.run` is the flow, and `flow.writeCount` the number of its writes.
 * - `flow.retry` is the rider's retry where the app offers one outside the write-failure dialog.
 * - `flow.readState` returns the state to compare. The default is `readPhoneData`.
 * - `flow.verify` replaces the default requirement: the old state or the new one, and after a
 *   retry the new one.
 */
export function describeFaults(name, flow) {
  describe(name, () => {
    let oldState;
    let completeRun;

    beforeAll(async () => {
      jest.useFakeTimers();
      oldState = (await runFlow(flow, { mode: 'kill', faultIndex: 0 })).state;
      completeRun = await runFlow(flow, { mode: 'cancel', faultIndex: -1 });
    });
    afterAll(() => jest.restoreAllMocks());

    function verifyOldOrNew({ state, mode }) {
      const allowedStates = mode === 'retry' ? [completeRun.state] : [oldState, completeRun.state];
      expect(allowedStates).toContainEqual(state);
    }

    it(`has ${flow.writeCount} writes`, () => {
      expect(completeRun.writes).toHaveLength(flow.writeCount);
    });

    it.each([
      ['a kill', 'kill'],
      ['a failure that the rider accepts', 'cancel'],
      ['a failure that the rider retries', 'retry'],
    ])('survives %s at every write', async (_description, mode) => {
      for (const [faultIndex, write] of completeRun.writes.entries()) {
        try {
          const result = await runFlow(flow, { mode, faultIndex });
          (flow.verify ?? verifyOldOrNew)({ ...result, mode, newState: completeRun.state });
        } catch (error) {
          error.message = `Fault at write ${faultIndex} (${write}): ${error.message}`;
          throw error;
        }
      }
    });
  });
}
