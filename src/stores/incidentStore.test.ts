import { DAY_MS, HOUR_MS } from '@/logic/time';

import { commuter, sampleAccident } from '../../tests/support/incidents';
import { launchStores } from '../../tests/support/launchStores';

const getRecords = (stores) => stores.incidents.getState().records;

describe('resumeOrCreate', () => {
  test.each([
    ['accident', HOUR_MS - 1, 1],
    ['accident', HOUR_MS, 2],
    ['theft', 7 * DAY_MS - 1, 1],
    ['theft', 7 * DAY_MS, 2],
  ])('a second %s call after %i ms leaves %i incidents', async (kind, delayMs, expectedCount) => {
    const { services, stores } = await launchStores();
    stores.incidents.resumeOrCreate(kind, []);
    services.clock.advance(delayMs);
    stores.incidents.resumeOrCreate(kind, []);
    expect(getRecords(stores)).toHaveLength(expectedCount);
  });

  test.each([
    [{}, 1],
    [{ stepsDone: [1] }, 0],
    [{ notes: 'Green signal' }, 0],
  ])(
    'after the changes %j, resuming an accident requests %i fixes',
    async (changes, expectedCount) => {
      const { services, stores } = await launchStores();
      stores.incidents.update(stores.incidents.create('accident', []), changes);
      const fixSpy = jest.spyOn(services.location, 'getCurrentFix');
      stores.incidents.resumeOrCreate('accident', []);
      expect(fixSpy).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('does not resume a closed incident', async () => {
    const { stores } = await launchStores();
    const closedIncident = stores.incidents.create('theft', []);
    stores.incidents.update(closedIncident, { closed: true });
    expect(stores.incidents.resumeOrCreate('theft', []).id).not.toBe(closedIncident.id);
  });

  test('does not resume an incident of the other kind', async () => {
    const { stores } = await launchStores();
    stores.incidents.create('theft', []);
    expect(stores.incidents.resumeOrCreate('accident', []).kind).toBe('accident');
  });
});

describe('writes', () => {
  test('a burst of updates is coalesced into one write of the last version', async () => {
    const { services, stores, relaunch } = await launchStores();
    await stores.incidents.save(sampleAccident);
    const setSpy = jest.spyOn(services.keyValueStore, 'set');
    for (const notes of ['a', 'ab', 'abc']) stores.incidents.update(sampleAccident, { notes });
    await stores.incidents.flush();
    expect(setSpy).toHaveBeenCalledTimes(1);
    expect(getRecords((await relaunch()).stores)[0].notes).toBe('abc');
  });

  test('an update made during a write is written too', async () => {
    const { services, stores, relaunch } = await launchStores();
    const { set } = services.keyValueStore;
    jest.spyOn(services.keyValueStore, 'set').mockImplementationOnce((key, value) => {
      stores.incidents.update(sampleAccident, { notes: 'later' });
      return set(key, value);
    });
    await stores.incidents.save(sampleAccident);
    await stores.incidents.flush();
    expect(getRecords((await relaunch()).stores)[0].notes).toBe('later');
  });

  test('load keeps an incident whose write failed', async () => {
    const { services, stores } = await launchStores();
    services.keyValueStore.isFull = true;
    await stores.incidents.save(sampleAccident);
    await stores.incidents.load();
    expect(getRecords(stores)).toEqual([sampleAccident]);
  });

  test('an update does not restore a removed incident', async () => {
    const { stores } = await launchStores();
    await stores.incidents.save(sampleAccident);
    await stores.incidents.remove(sampleAccident);
    stores.incidents.update(sampleAccident, { notes: 'late' });
    expect(getRecords(stores)).toEqual([]);
  });
});

describe('locate', () => {
  test('keeps the recorded position when no fix arrives', async () => {
    const { services, stores } = await launchStores();
    await stores.incidents.save(sampleAccident);
    services.location.position = null;
    await stores.incidents.locate(sampleAccident);
    expect(getRecords(stores)[0].position).toEqual(sampleAccident.position);
  });

  test.each([null, 0, -1])('stores the accuracy %p as unknown', async (accuracyM) => {
    const { services, stores } = await launchStores();
    await stores.incidents.save(sampleAccident);
    services.location.position.accuracyM = accuracyM;
    await stores.incidents.locate(sampleAccident);
    expect(getRecords(stores)[0].position.accuracyM).toBeNull();
  });
});

describe('bike snapshot', () => {
  test.each([
    [false, 'NEW123'],
    [true, 'B4K123456'],
  ])('with closed = %p, the frame number after an edit is %s', async (closed, expectedFrameNo) => {
    const { stores } = await launchStores();
    await stores.incidents.save({ ...sampleAccident, closed });
    await stores.bikes.save({ ...commuter, frameNo: 'NEW123' });
    expect(getRecords(stores)[0].bike.frameNo).toBe(expectedFrameNo);
  });
});

describe('photo files', () => {
  const incident = { ...sampleAccident, photoNames: ['scene.jpg'] };

  async function launchWithPhoto() {
    const app = await launchStores();
    await app.services.photos.writeBytes('scene.jpg', Uint8Array.of(1));
    await app.stores.incidents.save(incident);
    return app;
  }

  test('are deleted with their incident', async () => {
    const { services, stores } = await launchWithPhoto();
    await stores.incidents.remove(incident);
    expect(services.photos.files.size).toBe(0);
  });

  test('are deleted by removePhoto', async () => {
    const { services, stores } = await launchWithPhoto();
    await stores.incidents.removePhoto(incident.id, 'scene.jpg');
    expect(services.photos.files.size).toBe(0);
  });

  test('are kept while the stored incident still references them', async () => {
    const { services, stores } = await launchWithPhoto();
    services.keyValueStore.isFull = true;
    await stores.incidents.removePhoto(incident.id, 'scene.jpg');
    expect(services.photos.files.size).toBe(1);
  });
});
