import { range } from 'es-toolkit/math';

import { MAX_RIDE_COUNT } from '@/logic/ride';

import { exportBackup, pickBackup, restoreBackup } from '../../../tests/support/backup';
import { launchStores } from '../../../tests/support/launchStores';
import { addRides, launchFullPhone, readPhoneData } from '../../../tests/support/phoneData';

const getRideIds = ({ stores }) => stores.rideHistory.getState().rides.map(({ id }) => id);
const toRideIds = (indexes) => indexes.map((index) => `sample-ride-${index}`);

async function launchWithRides(indexes) {
  const app = await launchStores();
  await addRides(app, indexes);
  return app;
}

describe('onto an empty phone', () => {
  it('brings back every record, track, photo and setting of a full phone', async () => {
    const oldPhone = await launchFullPhone();
    await addRides(oldPhone, range(MAX_RIDE_COUNT));
    const newPhone = await launchStores();

    await restoreBackup(newPhone, await exportBackup(oldPhone));

    expect(await readPhoneData(newPhone)).toEqual(await readPhoneData(oldPhone));
  });

  it('changes nothing before the rider confirms the preview', async () => {
    const app = await launchStores();
    await pickBackup(app, await exportBackup(await launchFullPhone()));
    expect([...app.services.keyValueStore.values.keys()]).toEqual(['formatVersion']);
  });

  it('adds nothing the second time', async () => {
    const backup = await exportBackup(await launchFullPhone());
    const app = await launchStores();
    await restoreBackup(app, backup);
    const expected = new Map(app.services.keyValueStore.values);

    await restoreBackup(app, backup);

    expect(app.services.keyValueStore.values).toEqual(expected);
  });

  it('rolls back at once when a write fails', async () => {
    const app = await launchStores();
    const { keyValueStore, photos } = app.services;
    const { set } = keyValueStore;
    keyValueStore.set = (key, value) =>
      key.startsWith('incident/') ? Promise.reject(new Error('Disk full')) : set(key, value);

    await restoreBackup(app, await exportBackup(await launchFullPhone()));

    expect([...keyValueStore.values.keys(), ...photos.files.keys()]).toEqual(['formatVersion']);
  });
});

describe('onto a phone with data', () => {
  it('merges the rides of both', async () => {
    const app = await launchWithRides([0, 1]);
    await restoreBackup(app, await exportBackup(await launchWithRides([1, 2])));
    expect(getRideIds(app)).toEqual(toRideIds([0, 1, 2]));
  });

  it('keeps the phone’s version of a record', async () => {
    const app = await launchFullPhone();
    const backup = await exportBackup(app);
    const [bike] = app.stores.bikes.getState().records;
    await app.stores.bikes.save({ ...bike, frameNo: 'EDITED1', photoNames: [] });
    const expected = await readPhoneData(app);

    await restoreBackup(app, backup);

    expect(await readPhoneData(app)).toEqual(expected);
  });

  it('keeps an incident’s copy of a bike that is newer than the restored bike', async () => {
    const app = await launchFullPhone();
    const backup = await exportBackup(app);
    const [bike] = app.stores.bikes.getState().records;
    await app.stores.bikes.save({ ...bike, frameNo: 'EDITED1' });
    await app.stores.bikes.remove(bike.id);

    await restoreBackup(app, backup);

    expect(app.stores.incidents.getState().records[0].bike.frameNo).toBe('EDITED1');
  });

  it('brings back a record’s missing photo', async () => {
    const app = await launchFullPhone();
    const backup = await exportBackup(app);
    app.services.photos.files.delete('slip.jpg');

    await restoreBackup(app, backup);

    expect(app.services.photos.files.has('slip.jpg')).toBe(true);
  });

  it.each([
    ['keeps the rider’s settings by default', {}, 55],
    ['replaces the rider’s settings on request', { shouldReplaceSettings: true }, 72],
  ])('%s', async (_description, choices, expectedWeightKg) => {
    const app = await launchStores();
    await app.stores.settings.update({ weightKg: 55 });
    await restoreBackup(app, await exportBackup(await launchFullPhone()), choices);
    expect(app.stores.settings.getState().weightKg).toBe(expectedWeightKg);
  });
});

describe('at the ride cap', () => {
  const PHONE_INDEXES = range(3, MAX_RIDE_COUNT + 2);

  it('adds only the newest rides that fit by default', async () => {
    const app = await launchWithRides(PHONE_INDEXES);
    await restoreBackup(app, await exportBackup(await launchWithRides(range(3))));
    expect(getRideIds(app)).toEqual(toRideIds([0, ...PHONE_INDEXES]));
  });

  it('keeps the newest rides of both on request', async () => {
    const app = await launchWithRides(PHONE_INDEXES);
    const backup = await exportBackup(await launchWithRides(range(3)));
    await restoreBackup(app, backup, { shouldEvictRides: true });
    expect(getRideIds(app)).toEqual(toRideIds(range(MAX_RIDE_COUNT)));
  });
});

describe('during a ride', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.clearAllTimers());

  it('is refused while the ride is recorded', async () => {
    const app = await launchStores();
    await app.stores.rideRecorder.start();
    const state = await pickBackup(app, await exportBackup(app));
    expect(state).toEqual({ status: 'failed', failure: 'rideInProgress' });
  });

  it('is refused while the ride is unsaved', async () => {
    const app = await launchStores();
    await app.stores.rideRecorder.start();
    app.services.keyValueStore.isFull = true;
    await app.stores.rideRecorder.stop();
    const state = await pickBackup(app, await exportBackup(app));
    expect(state).toEqual({ status: 'failed', failure: 'rideInProgress' });
  });
});
