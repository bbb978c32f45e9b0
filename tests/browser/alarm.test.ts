import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { setUpPreview } from './setUpPreview';

/** Stores in `playedMedia` the last audio element that was asked to play. */
const RECORD_MEDIA_SCRIPT = `
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    globalThis.playedMedia = this;
    return play.call(this);
  };
  undefined;
`;

describe('sound in the preview', () => {
  const openPage = setUpPreview();

  async function openAlarm(testContext) {
    const app = await openPage(testContext, 'en');
    await app.page.evaluate(RECORD_MEDIA_SCRIPT);
    await app.open('/alarm');
    return app;
  }

  it('loops the siren until it is stopped from another screen', async (testContext) => {
    const { page, press, errors } = await openAlarm(testContext);

    await press('Sound alarm');
    await page.waitForFunction(() => globalThis.playedMedia?.currentTime > 1);
    assert.equal(await page.evaluate(() => playedMedia.loop), true);
    await press('Back');
    await press('Stop alarm');

    assert.equal(await page.evaluate(() => playedMedia.paused), true);
    assert.deepEqual(errors, []);
  });

  it('plays the overspeed beep to its end', async (testContext) => {
    const { page } = await openAlarm(testContext);

    await page.evaluate(() => preview.services.audio.playCue('overspeed'));

    await page.waitForFunction(() => playedMedia.ended);
  });
});
