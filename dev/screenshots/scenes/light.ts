import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async reminder({ open, waitForText, t }) {
    await open('/light');
    await waitForText(t('safety.warnings.headlamp.title'));
  },
  async flashing({ page, open, press, t }) {
    await open('/light');
    // Holds the first dark phase by making the flash interval fire only once.
    await page.evaluate('globalThis.setInterval = globalThis.setTimeout; undefined');
    await press(t('light.modes.flashing'), 'radio');
    await page.getByRole('alert').waitFor({ state: 'detached' });
  },
};
