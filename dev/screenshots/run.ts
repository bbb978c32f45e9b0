// Usage: npm run screenshots -- [--skip-build] [--language ja|en] [NAME_PREFIX...]
import { parseArgs } from 'node:util';

import { forEachAsync } from 'es-toolkit/array';

import { LANGUAGES } from '@/logic/language';

import { PHONE_VIEWPORT, type PreviewPage, SMALL_PHONE_VIEWPORT } from '../browser/previewPage';
import { buildPreview, startPreviewSession } from '../browser/previewSession';
import { loadScenes, type Scene } from './scene';

const LAYOUT_DELAY_MS = 300;
const CONCURRENT_PAGE_COUNT = 4;

/** Each size has the status bar and home indicator of an iPhone with that screen. */
const PHONES = [
  { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } },
  { viewport: SMALL_PHONE_VIEWPORT, insets: { top: 20, bottom: 0 } },
];

async function captureScene(app: PreviewPage, name: string, scene: Scene): Promise<void> {
  await scene(app);
  const devTools = await app.page.context().newCDPSession(app.page);
  for (const { viewport, insets } of PHONES) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await app.page.setViewportSize(viewport);
    await app.page.waitForTimeout(LAYOUT_DELAY_MS);
    await app.page.screenshot({
      path: `screenshots/${name}.${app.language}.${viewport.width}.png`,
    });
  }
  if (app.errors.length > 0) throw new Error(app.errors.join('\n'));
}

async function main(): Promise<void> {
  const { values, positionals: prefixes } = parseArgs({
    allowPositionals: true,
    options: { 'skip-build': { type: 'boolean' }, language: { type: 'string' } },
  });
  const languages = LANGUAGES.filter((language) => language === (values.language ?? language));
  const scenes = (await loadScenes()).filter(
    ([name]) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
  );

  if (!values['skip-build']) buildPreview();
  const session = await startPreviewSession();
  const jobs = scenes.flatMap(([name, scene]) =>
    languages.map((language) => ({ name, scene, language })),
  );
  await forEachAsync(
    jobs,
    async ({ name, scene, language }) => {
      const app = await session.openPage(language);
      await captureScene(app, name, scene).catch((error: unknown) => {
        console.error(`${name} (${language}) failed: ${String(error)}`);
        process.exitCode = 1;
      });
      await app.close();
    },
    { concurrency: CONCURRENT_PAGE_COUNT },
  );
  await session.close();
  console.log(`Captured ${scenes.length} scenes in screenshots/`);
}

void main();
