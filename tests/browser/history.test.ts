import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';

import { openHistory, swipeLastRide } from '../../dev/screenshots/scenes/history';
import { setUpPreview } from './setUpPreview';

describe('History', () => {
  const openPage = setUpPreview();

  test('a ride is swiped left and deleted', async (testContext) => {
    const app = await openPage(testContext, 'en');
    await openHistory(app, 1);

    await swipeLastRide(app);
    await app.page.getByText('Delete', { exact: true }).click();
    await app.press('Delete');

    await app.waitForText('No rides yet — tap Start.');
    assert.deepEqual(app.errors, []);
  });

  test('a ride is opened and shared as GPX', async (testContext) => {
    const app = await openPage(testContext, 'en');
    await openHistory(app, 1);

    await app.press('km, 30:00');
    const [download] = await Promise.all([
      app.page.waitForEvent('download'),
      app.press('Share as GPX'),
    ]);

    assert.match(await readFile(await download.path(), 'utf8'), /<gpx version="1.1"/);
    assert.deepEqual(app.errors, []);
  });
});
