import { readdirSync, statSync } from 'node:fs';

import { sumBy } from 'es-toolkit/math';

import { LANGUAGES } from '@/logic/language';

import { getVideoFileName, getVideoUrl, INSURANCE_VIDEOS } from './insuranceVideos';

const fileNames = INSURANCE_VIDEOS.flatMap((video) =>
  LANGUAGES.map((language) => getVideoFileName(video, language)),
);

it('has a file in media/ for each video in each language', () => {
  expect(readdirSync('media')).toEqual(expect.arrayContaining(fileNames));
});

it('keeps the files under 6 MB in all', () => {
  expect(sumBy(fileNames, (name) => statSync(`media/${name}`).size)).toBeLessThan(6_000_000);
});

it.each(['https://videos.example/v1', 'https://videos.example/v1/'])(
  'joins the base URL %s to the file name with one slash',
  (baseUrl) => {
    expect(getVideoUrl(baseUrl, INSURANCE_VIDEOS[0], 'ja')).toBe(
      'https://videos.example/v1/liability.ja.mp4',
    );
  },
);
