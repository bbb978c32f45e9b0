import { buildSync } from 'esbuild';
import { chromium, type Page } from 'playwright-core';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { findChromium } from '../../browser/previewSession';

/** A Chromium page that rasterises SVG artwork, which may refer to `#mascot-<pose>`. */
export type Canvas = {
  page: Page;
  /** Replaces the page's content with `artwork`, scaled to `size` in pixels. */
  draw(artwork: ReactElement, size: { width: number; height: number }): Promise<void>;
};

const PAGE_HTML = '<style>body { margin: 0 } main > svg { display: block }</style><main></main>';

/** The mascot is a React Native component, so it renders through react-native-web. */
function bundleMascotSprites(): string {
  const { outputFiles } = buildSync({
    entryPoints: ['dev/generators/artwork/mascotSprites.tsx'],
    bundle: true,
    write: false,
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
    define: { global: 'globalThis' },
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Calls `render` with a new canvas, and closes Chromium when it settles. */
export async function runWithCanvas(render: (canvas: Canvas) => Promise<void>): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await page.setContent(PAGE_HTML);
    await page.addScriptTag({ content: bundleMascotSprites() });
    await render({
      page,
      async draw(artwork, size) {
        await page.setViewportSize(size);
        await page.locator('main').evaluate((main, markup) => {
          main.innerHTML = markup;
        }, renderToStaticMarkup(artwork));
      },
    });
  } finally {
    await browser.close();
  }
}
