import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { chooseSamplePhoto } from '../../dev/browser/samplePhotos';
import { setUpPreview } from './setUpPreview';

describe('My Bike', () => {
  const openPage = setUpPreview();

  test('a bike and its downscaled photo survive a reload', async (testContext) => {
    const app = await openPage(testContext, 'en');
    const { page, open, press, waitForText } = app;
    await open('/bikes');
    await press('Add your bike');
    await page.getByLabel('Nickname').fill('Commuter');
    await page.getByLabel('Frame no.').fill('ｂ４ｋ-123 456');
    await chooseSamplePhoto(app, 'Library: Registration slip', 'slip');
    await waitForText('1 / 2');
    await press('Save');
    await waitForText('Add another bike');

    await page.reload();
    await press('Police card: Commuter');
    await waitForText('B4K123456');
    await press('View photo 1: Registration slip');
    const photo = page.getByRole('img', { name: 'Photo' });
    const width = await photo.evaluate((image) => image.decode().then(() => image.naturalWidth));

    assert.equal(width, 1600);
    assert.deepEqual(app.errors, []);
  });
});
