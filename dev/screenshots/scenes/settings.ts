import type { Scenes } from '../scene';

export const scenes: Scenes = {
  top: ({ open }) => open('/settings'),
  async outOfRange({ page, open, t }) {
    await open('/settings');
    await page.getByLabel(t('settings.weight')).fill('２５０');
  },
  async bottom({ page, open, t }) {
    await page.evaluate(() => preview.samples.loadAll());
    await open('/settings');
    await page.getByText(t('settings.aboutApp')).scrollIntoViewIfNeeded();
  },
  async deleteAllDialog({ page, open, press, t }) {
    await page.evaluate(() => preview.samples.loadRides(12));
    await open('/settings');
    await press(t('settings.deleteRides.action'));
  },
};
