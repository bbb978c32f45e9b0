import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { getVideoDurationSec, INSURANCE_VIDEOS } from '@/data/insuranceVideos';
import { LANGUAGES } from '@/logic/language';

import { setUpPreview } from './setUpPreview';

/** Resolves once the video has advanced by half a second and has decoded frames. */
function waitForPlayback(page) {
  return page.waitForFunction(() => {
    const video = document.querySelector('video');
    return video?.currentTime > 0.5 && video.getVideoPlaybackQuality().totalVideoFrames > 0;
  });
}

describe('insurance videos', () => {
  const openPage = setUpPreview();

  for (const language of LANGUAGES) {
    it(`plays each video in ${language}, and each is as long as its captions`, async (context) => {
      const { page, open, press } = await openPage(context, language);

      for (const video of INSURANCE_VIDEOS) {
        await open('/insurance');
        await press(video.title[language]);
        await waitForPlayback(page);

        const durationSec = await page.locator('video').evaluate(({ duration }) => duration);
        assert.equal(durationSec, getVideoDurationSec(video));
      }
    });
  }

  it('plays again after the end', async (context) => {
    const { page, open, press } = await openPage(context, 'en');
    await open('/insurance/liability');
    await waitForPlayback(page);
    await page.locator('video').evaluate((video) => (video.currentTime = video.duration - 0.5));

    await press('Watch again');

    await waitForPlayback(page);
  });

  it('plays on Retry after a load error', async (context) => {
    const { page, open, press, waitForText } = await openPage(context, 'en');
    await page.route('**/*.mp4', (route) => route.abort());
    await open('/insurance/liability');
    await waitForText('Needs a connection');
    await page.unrouteAll();

    await press('Retry');

    await waitForPlayback(page);
  });

  it('stops on leaving the screen', async (context) => {
    const { page, open, press } = await openPage(context, 'en');
    await open('/insurance/liability');
    await waitForPlayback(page);
    const videoHandle = await page.locator('video').elementHandle();

    await press('Back');

    await page.waitForFunction((video) => video.paused, videoHandle);
  });

  it('opens the sample application page', async (context) => {
    const { page, open, press } = await openPage(context, 'en');
    await open('/insurance');
    const popupPromise = page.context().waitForEvent('page');

    await press('Apply for cyclist insurance');

    await (await popupPromise).getByRole('heading', { name: 'Sample application page' }).waitFor();
  });
});
