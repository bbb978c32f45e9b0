// Usage: npm run screenshots -- [--skip-build] [--language ja|en] [NAME_PREFIX...]
import { parseArgs } from 'node:util';

import { LANGUAGES } from '@/logic/language';

import { PHONE_VIEWPORT, type PreviewPage, SMALL_PHONE_VIEWPORT } from '../browser/previewPage';
import { buildPreview, startPreviewSession } from '../browser/previewSession';
import { loadScenes, type Scene } from './scene';

const LAYOUT_DELAY_MS = 250;

async function captureScene(app: PreviewPage, name: string, scene: Scene): Promise<void> {
  await scene(app);
  for (const viewport of [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT]) {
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
  for (const [name, scene] of scenes) {
    await Promise.all(
      languages.map(async (language) => {
        const app = await session.openPage(language);
        await captureScene(app, name, scene).catch((error: unknown) => {
          console.error(`${name} (${language}) failed: ${String(error)}`);
          process.exitCode = 1;
        });
        await app.close();
      }),
    );
  }
  await session.close();
  console.log(`Captured ${scenes.length} scenes in screenshots/`);
}

void main();
