import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { chooseBackup, downloadBackup } from '../../dev/browser/backupDriver';
import { setUpPreview } from './setUpPreview';

function addSamples({ page }) {
  return page.evaluate(async () => {
    await preview.samples.loadAll();
    await preview.services.photos.writeBytes('sample.jpg', Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
    const [bike] = preview.stores.bikes.getState().records;
    await preview.stores.bikes.save({ ...bike, photoNames: ['sample.jpg'] });
    await preview.stores.settings.update({ weightKg: 72 });
  });
}

function readStoredData({ page }) {
  return page.evaluate(async () => {
    await preview.stores.launch.run();
    const { keyValueStore, photos } = preview.services;
    return {
      values: Object.fromEntries(
        [...keyValueStore.values].map(([key, value]) => [key, JSON.parse(value)]),
      ),
      photo: await photos.readBase64('sample.jpg'),
    };
  });
}

describe('moving to a new phone', () => {
  const openPage = setUpPreview();

  for (const language of ['en', 'ja']) {
    it(`restores a downloaded backup with every stored value equal (${language})`, async (context) => {
      const oldPhone = await openPage(context, language);
      await addSamples(oldPhone);
      await oldPhone.open('/settings/backup');
      const contents = await downloadBackup(oldPhone);

      const newPhone = await openPage(context, language);
      const { page, t, open, press, waitForText } = newPhone;
      await open('/settings/backup');
      await chooseBackup(newPhone, contents);
      await waitForText(t('backup.restore.contents'));
      await press(t('backup.restore.confirm'));
      await waitForText(t('backup.restore.restored'));
      await page.reload();
      await waitForText(t('backup.intro'));

      assert.deepEqual(await readStoredData(newPhone), await readStoredData(oldPhone));
      assert.deepEqual([...oldPhone.errors, ...newPhone.errors], []);
    });
  }
});
