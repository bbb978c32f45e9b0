// The fixtures are frozen: docs/storage.md has the rule for changing a format.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeServices } from '../dev/fakes';
import { restoreBackup } from './support/backup';
import { launchStores } from './support/launchStores';
import { readPhoneData } from './support/phoneData';

const readFixture = (fileName) => readFileSync(path.join(__dirname, 'fixtures', fileName));
const readJsonFixture = (fileName) => JSON.parse(readFixture(fileName).toString());

describe('storage format 1', () => {
  const { values, photos } = readJsonFixture('storage-format-1.json');

  async function launchFixture() {
    const services = createFakeServices();
    for (const [key, value] of Object.entries(values))
      await services.keyValueStore.set(key, JSON.stringify(value));
    for (const [name, base64] of Object.entries(photos))
      await services.photos.writeBytes(name, Buffer.from(base64, 'base64'));
    const app = await launchStores(services);
    await app.stores.shops.load();
    return app;
  }

  it('opens with every record, track, photo and setting', async () => {
    const expected = readJsonFixture('storage-format-1.expected.json');
    expect(await readPhoneData(await launchFixture())).toMatchObject(expected);
  });

  it('opens with its drafts and its shop cache', async () => {
    const { bikes, checks, shops } = (await launchFixture()).stores;
    expect(bikes.drafts.getState().records).toMatchObject([values['bikeDraft/fixture-draft']]);
    expect(checks.draft.getState()).toMatchObject(values.checkDraft);
    expect(shops.getState()).toMatchObject({
      cache: { shops: values['shops/chunks/1/0'] },
      lastMunicipality: values['shops/place'],
    });
  });

  it('has no value that is reported as damaged', async () => {
    const app = await launchFixture();
    await readPhoneData(app);
    expect(app.stores.dialogs.getState().requests).toEqual([]);
  });
});

describe('backup format 1', () => {
  it('restores with every record, track, photo and setting', async () => {
    const app = await launchStores();
    await restoreBackup(app, readFixture('backup-format-1.chirin'));
    const expected = readJsonFixture('backup-format-1.expected.json');
    expect(await readPhoneData(app)).toMatchObject(expected);
  });
});
