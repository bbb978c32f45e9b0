import type { Scenes } from '../scene';

export const scenes: Scenes = {
  top: ({ open }) => open('/settings'),
  async outOfRange({ page, open, t }) {
    await open('/settings');
    await page.getByLabel(t('settings.weight')).fill('２５０');
  },
  async bottom({ page, open, scrollToText, t }) {
    await page.evaluate(() => preview.samples.loadAll());
    await open('/settings');
    await scrollToText(t('settings.sections.data'));
  },
  async deleteAllDialog({ page, open, press, t }) {
    await page.evaluate(() => preview.samples.loadRides(12));
    await open('/settings');
    await press(t('settings.deleteRides.action'));
  },
};
