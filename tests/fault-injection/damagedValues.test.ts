import { exportBackup, restoreBackup } from '../support/backup';
import { launchFullPhone, readPhoneData } from '../support/phoneData';

const KEYS = [
  'formatVersion',
  'settings',
  'ride/sample-ride-1',
  'track/sample-ride-1',
  'bike/sample-commuter',
  'check/sample-check-1',
  'quizResult/sample-quiz-0',
  'incident/sample-accident',
];

/** Truncates the value of `key` on a full phone, relaunches, and reads every record. */
async function launchWithDamagedValue(key) {
  const intactApp = await launchFullPhone();
  const { keyValueStore } = intactApp.services;
  const intactData = await readPhoneData(intactApp);
  const backup = await exportBackup(intactApp);
  const intactValues = new Map(keyValueStore.values);
  const rawValue = intactValues.get(key).slice(0, -1).slice(0, 40);
  await keyValueStore.set(key, rawValue);

  const app = await intactApp.relaunch();
  const data = await readPhoneData(app);
  return { app, data, rawValue, intactValues, intactData, backup };
}

describe.each(KEYS)('a damaged %s', (key) => {
  it('does not stop the launch', async () => {
    const { app } = await launchWithDamagedValue(key);
    expect(app.stores.launch.getState().status).toBe('ready');
  });

  it('is reported to the rider', async () => {
    const { app } = await launchWithDamagedValue(key);
    expect(app.stores.dialogs.getState().requests).toMatchObject([
      { title: 'Some data couldn’t be read' },
    ]);
  });

  it('keeps its raw value', async () => {
    const { app, rawValue } = await launchWithDamagedValue(key);
    const { keyValueStore, clock } = app.services;
    expect(keyValueStore.values.get(`damaged/${key}/${clock.now()}`)).toBe(rawValue);
  });

  it('takes no other value or photo with it', async () => {
    const { app, data, intactValues, intactData } = await launchWithDamagedValue(key);
    intactValues.delete(key);
    expect(Object.fromEntries(app.services.keyValueStore.values)).toMatchObject(
      Object.fromEntries(intactValues),
    );
    expect(data.photos).toEqual(intactData.photos);
  });

  it('comes back from a backup', async () => {
    const { app, backup, intactData } = await launchWithDamagedValue(key);
    await restoreBackup(app, backup);
    expect(await readPhoneData(app)).toEqual(intactData);
  });
});
