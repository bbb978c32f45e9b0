import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { setUpPreview } from './setUpPreview';

async function getPinCenter(page, name) {
  const box = await page.getByRole('button', { name: `Pin: ${name}` }).boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

describe('Shops', () => {
  const openPage = setUpPreview();

  async function openShops(context, mode) {
    const app = await openPage(context, 'en');
    await app.page.evaluate((value) => void (preview.services.shopRegistry.mode = value), mode);
    await app.open('/shops');
    return app;
  }

  it('leads from a pin to a call', async (context) => {
    const { page, press } = await openShops(context, 'fixed');

    await press('Pin: Sample Green Wheel');
    await press('Call Sample Green Wheel');

    const openedUrls = await page.evaluate(() => preview.services.links.openedUrls);
    assert.deepEqual(openedUrls, ['tel:0300000001']);
  });

  it('moves the pins when the map is dragged', async (context) => {
    const { page } = await openShops(context, 'fixed');
    const before = await getPinCenter(page, 'Sample Green Wheel');

    await page.mouse.move(60, 160);
    await page.mouse.down();
    await page.mouse.move(160, 160, { steps: 10 });
    await page.mouse.up();

    const after = await getPinCenter(page, 'Sample Green Wheel');
    assert.ok(after.x - before.x > 50, `the pin moved from x=${before.x} to x=${after.x}`);
  });

  // Chromium uses the same XMLHttpRequest adapter of axios as a phone does; Node does not.
  for (const mode of ['timeout', 'oversized', 'serverError']) {
    it(`reports the registry mode ${mode}`, async (context) => {
      const { waitForText, t } = await openShops(context, mode);

      await waitForText(t(`shops.noShops.reasons.${mode}`));
    });
  }
});
