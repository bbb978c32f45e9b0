import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async menu({ open }) {
    await open('/learn');
  },
  async openIncident({ page, open }) {
    await page.evaluate(() => preview.samples.loadIncidents());
    await open('/learn');
  },
};
