import { createTextPattern, type PreviewPage } from '../../browser/previewPage';
import type { Scenes } from '../scene';

async function openWithoutConfig({ page, open }: PreviewPage, href: string): Promise<void> {
  await page.evaluate(() => {
    preview.services.config.videoBaseUrl = null;
    preview.services.config.insuranceApplicationUrl = null;
  });
  await open(href);
}

async function openOffline({ page, open }: PreviewPage, href: string): Promise<void> {
  await page.evaluate(() => preview.services.network.setOnline(false));
  await open(href);
}

async function playFrom({ page, open }: PreviewPage, timeSec: number): Promise<void> {
  await open('/insurance/liability');
  await page.waitForFunction(() => document.querySelector('video')?.currentTime);
  await page.locator('video').evaluate((video: HTMLVideoElement, seekTimeSec) => {
    video.currentTime = seekTimeSec;
  }, timeSec);
}

export const scenes: Scenes = {
  list: ({ open }) => open('/insurance'),
  async listEnd({ open, scrollToText, t }) {
    await open('/insurance');
    await scrollToText(t('safety.notes.videos'));
  },
  listOffline: (app) => openOffline(app, '/insurance'),
  listUnconfigured: (app) => openWithoutConfig(app, '/insurance'),
  async applyOffline(app) {
    await openOffline(app, '/insurance');
    await app.press(app.t('insurance.apply'));
  },
  async loading({ page, open }) {
    // The request is never answered.
    await page.route('**/*.mp4', () => {});
    await open('/insurance/liability');
  },
  async playing(app) {
    await playFrom(app, 19);
    await app.page
      .getByText(createTextPattern(app.t('insurance.loading')))
      .waitFor({ state: 'hidden' });
  },
  async ended(app) {
    await playFrom(app, 35.5);
    await app.waitForText(app.t('insurance.ended.title'));
  },
  videoOffline: (app) => openOffline(app, '/insurance/ts-mark'),
  transcriptOnly: (app) => openWithoutConfig(app, '/insurance/existing-cover'),
  async alarmOn({ page, open }) {
    await open('/insurance/liability');
    await page.evaluate(() => preview.stores.alarm.setState({ status: 'sounding' }));
  },
};
