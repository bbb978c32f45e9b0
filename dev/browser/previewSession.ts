import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { chromium } from 'playwright-core';
import which from 'which';

import type { Language } from '@/logic/language';

import { startServer } from '../server/startServer';
import { openPreviewPage, type PreviewPage } from './previewPage';

const PREVIEW_DIRECTORY = path.resolve('dist/preview');
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export type PreviewSession = {
  /** Opens a fresh install, with the browser's language set to `language`. */
  openPage(language: Language): Promise<PreviewPage>;
  close(): Promise<void>;
};

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH');
  return executablePath;
}

/** Exports the dev entry for the web, to the directory that `startPreviewSession` serves. */
export function buildPreview(): void {
  const exportArguments = ['--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY];
  execFileSync('npx', ['expo', 'export', ...exportArguments, 'dev'], {
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function startPreviewSession(): Promise<PreviewSession> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-quic'],
  });
  const server = await startServer({ previewDirectory: PREVIEW_DIRECTORY });
  return {
    openPage: (language) => openPreviewPage(browser, server.url, language),
    async close() {
      await browser.close();
      await server.close();
    },
  };
}
