import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async notice({ press, t }) {
    await press(t('safety.understand'), 'checkbox');
  },
  async safetyNotes({ press, t }) {
    await press(t('safety.moreNotes'));
  },
  async notFound({ open }) {
    await open('/unknown');
  },
  async writeFailed({ page, open, waitForText, t }) {
    await open('/');
    await page.evaluate(() => {
      preview.services.keyValueStore.isFull = true;
      void preview.stores.settings.update({ weightKg: 70 });
    });
    await waitForText(t('common.writeFailed.title'));
  },
  async launchFailed({ page }) {
    await page.evaluate(() => preview.stores.launch.setState({ status: 'failed' }));
  },
  async newerFormat({ page }) {
    await page.evaluate(() => preview.stores.launch.setState({ status: 'newerFormat' }));
  },
};
