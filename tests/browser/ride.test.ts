import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { setUpPreview } from './setUpPreview';

describe('a first ride', { concurrency: 2 }, () => {
  const openPage = setUpPreview();

  for (const language of ['en', 'ja']) {
    it(`goes from the notice through a warning to a summary that survives a reload (${language})`, async (context) => {
      const { page, t, open, press, waitForText, errors } = await openPage(context, language);
      await open('/');

      await press(t('ride.start'));
      await waitForText(t('ride.slowDown'));
      await page.getByRole('button', { name: t('ride.stop'), exact: true }).click();
      await press(t('ride.stopDialog.confirm'));
      await page.waitForURL('**/rides/*');
      await page.reload();
      await page.getByRole('button', { name: t('common.back') }).waitFor();

      const rides = await page.evaluate(() => preview.stores.rideHistory.getState().rides);
      assert.deepEqual(
        rides.map((ride) => ride.overspeedEvents.length),
        [1],
      );
      assert.deepEqual(errors, []);
    });
  }
});
