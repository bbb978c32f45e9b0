// Usage: npm run generate:videos. Requires Chromium, ffmpeg, and the fonts Inter and Noto Sans CJK JP.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

import { range } from 'es-toolkit/math';
import { createElement } from 'react';

import {
  CAPTION_DURATION_SEC,
  getVideoFileName,
  INSURANCE_VIDEOS,
  type InsuranceVideo,
} from '@/data/insuranceVideos';
import { type Language, LANGUAGES } from '@/logic/language';

import { ANIMATION_PERIOD_SEC } from './artwork/animation';
import { type Canvas, runWithCanvas } from './artwork/canvas';
import { Poster, POSTER_SIZE, Slide, SLIDE_SIZE } from './artwork/Slide';

const VIDEO_DIRECTORY = 'media';
const POSTER_DIRECTORY = 'assets/images/posters';
const FRAME_RATE = 24;

// H.264 Main 3.1 in 4:2:0 plays on every supported phone. There is no audio track.
const FFMPEG_ARGUMENTS = [
  `-loglevel error -y -f image2pipe -framerate ${FRAME_RATE} -i -`,
  '-vf scale=out_color_matrix=bt709:out_range=tv,format=yuv420p',
  '-colorspace bt709 -color_primaries bt709 -color_trc bt709',
  '-c:v libx264 -profile:v main -level 3.1 -tune animation -crf 27 -movflags +faststart',
].flatMap((options) => options.split(' '));

async function seekAnimations({ page }: Canvas, timeSec: number): Promise<void> {
  await page.evaluate((timeMs) => {
    for (const animation of document.getAnimations()) {
      animation.pause();
      animation.currentTime = timeMs;
    }
  }, timeSec * 1000);
}

async function capturePeriod(canvas: Canvas, startSec: number): Promise<Buffer[]> {
  const frames: Buffer[] = [];
  for (const frameIndex of range(ANIMATION_PERIOD_SEC * FRAME_RATE)) {
    await seekAnimations(canvas, startSec + frameIndex / FRAME_RATE);
    frames.push(await canvas.page.screenshot({ type: 'jpeg', quality: 97 }));
  }
  return frames;
}

/** Captures only the entrance and one loop of the drawn slide; the loop repeats to fill its time. */
async function captureSlide(canvas: Canvas): Promise<Buffer[]> {
  const entranceFrames = await capturePeriod(canvas, 0);
  const loopFrames = await capturePeriod(canvas, ANIMATION_PERIOD_SEC);
  const loopCount = CAPTION_DURATION_SEC / ANIMATION_PERIOD_SEC - 1;
  return [...entranceFrames, ...range(loopCount).flatMap(() => loopFrames)];
}

async function writeVideo(
  canvas: Canvas,
  video: InsuranceVideo,
  language: Language,
): Promise<void> {
  const frames: Buffer[] = [];
  for (const caption of video.captions) {
    await canvas.draw(createElement(Slide, { video, caption, language }), SLIDE_SIZE);
    frames.push(...(await captureSlide(canvas)));
  }
  const outputPath = `${VIDEO_DIRECTORY}/${getVideoFileName(video, language)}`;
  execFileSync('ffmpeg', [...FFMPEG_ARGUMENTS, outputPath], { input: Buffer.concat(frames) });
  console.log(`Wrote ${outputPath}`);
}

async function writePoster(canvas: Canvas, video: InsuranceVideo): Promise<void> {
  await canvas.draw(createElement(Poster, { video }), POSTER_SIZE);
  await seekAnimations(canvas, ANIMATION_PERIOD_SEC);
  await canvas.page.screenshot({ path: `${POSTER_DIRECTORY}/${video.id}.png` });
}

void runWithCanvas(async (canvas) => {
  mkdirSync(VIDEO_DIRECTORY, { recursive: true });
  for (const video of INSURANCE_VIDEOS) {
    await writePoster(canvas, video);
    for (const language of LANGUAGES) await writeVideo(canvas, video, language);
  }
});
