import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { setUpPreview } from './setUpPreview';

describe('bike check', () => {
  const openPage = setUpPreview();

  it('leads from a faulty brake to Shops', async (testContext) => {
    const { page, open, press, waitForText, errors } = await openPage(testContext, 'en');
    await open('/check');
    await press('Start the check');
    await press('Needs repair', 'radio');
    await page.getByRole('heading', { name: 'Tyres' }).waitFor();
    await press('Back');
    await press('Save check');
    await waitForText('Check result');
    await waitForText('Don’t ride it to the shop');
    await press('Find a certified shop');

    await page.getByRole('tab', { name: 'Shops', selected: true }).waitFor();
    assert.deepEqual(errors, []);
  });
});
