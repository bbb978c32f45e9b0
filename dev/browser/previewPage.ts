import { escapeRegExp } from 'es-toolkit/string';
import type { TFunction } from 'i18next';
import type { Browser, Page } from 'playwright-core';

import { createI18n } from '@/i18n/createI18n';
import type { Language } from '@/logic/language';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const ACTION_TIMEOUT_MS = 30_000;

/** The preview in one browser tab. Inside `page.evaluate`, the global `preview` is the app. */
export type PreviewPage = {
  page: Page;
  language: Language;
  t: TFunction;
  /** Console errors and uncaught exceptions so far. */
  errors: string[];
  /** Accepts the safety notice and navigates to `href`. */
  open(href: string): Promise<void>;
  /** Presses the topmost visible control with `role` whose name contains `name`. */
  press(name: string, role?: Parameters<Page['getByRole']>[0]): Promise<void>;
  waitForText(text: string): Promise<void>;
  /** Scrolls the last element whose whole text is `text` to the top. */
  scrollToText(text: string): Promise<void>;
  close(): Promise<void>;
};

/** Matches `text` as a substring, whatever word joiners `AppText` has inserted. */
export function createTextPattern(text: string): RegExp {
  return new RegExp([...text].map(escapeRegExp).join('\u2060?').replace(/\s/g, '\\s+'), 'i');
}

export async function openPreviewPage(
  browser: Browser,
  url: string,
  language: Language,
): Promise<PreviewPage> {
  const context = await browser.newContext({
    locale: language,
    timezoneId: 'Asia/Tokyo',
    viewport: PHONE_VIEWPORT,
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    // Chromium logs each failed request, which the error states cause on purpose.
    const isRequestLog = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRequestLog) errors.push(message.text());
  });

  const { t } = createI18n(language);
  const waitForText = (text: string): Promise<void> =>
    page.getByText(createTextPattern(text)).filter({ visible: true }).first().waitFor();

  await page.addInitScript('globalThis.isPanelHidden = true');
  await page.goto(url);
  await waitForText(t('safety.headline'));

  return {
    page,
    language,
    t,
    errors,
    async open(href) {
      const consent = page.getByRole('checkbox', { name: t('safety.understand') });
      if (await consent.isVisible()) {
        await consent.click();
        await page.getByRole('button', { name: t('safety.continue') }).click();
        await page.getByRole('tablist').waitFor();
      }
      await page.evaluate((target) => preview.navigate(target), href);
    },
    press: (name, role = 'button') =>
      page
        .getByRole(role, { name: createTextPattern(name) })
        .last()
        .click(),
    waitForText,
    scrollToText: (text) =>
      page
        .getByText(new RegExp(`^${createTextPattern(text).source}$`))
        .last()
        .evaluate((element) => element.scrollIntoView()),
    close: () => context.close(),
  };
}
