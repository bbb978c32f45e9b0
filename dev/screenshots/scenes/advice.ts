import type { PreviewPage } from '../../browser/previewPage';
import type { Scenes } from '../scene';

async function openHomeWithChecks(app: PreviewPage, removedIds: string[]): Promise<void> {
  await app.page.evaluate(async (ids) => {
    await preview.samples.loadChecks();
    for (const id of ids) await preview.stores.checks.remove(id);
  }, removedIds);
  await app.open('/');
}

export const scenes: Scenes = {
  async incident({ page, open }) {
    await page.evaluate(() => void preview.stores.incidents.create('accident', []));
    await open('/');
  },
  async unsafeFault(app) {
    await openHomeWithChecks(app, ['sample-check-1', 'sample-check-2']);
  },
  fault: (app) => openHomeWithChecks(app, []),
  async insurance({ page, open }) {
    await page.evaluate(() => preview.samples.loadBikes());
    await open('/');
  },
  firstCheck: ({ open }) => open('/'),
  overdueCheck: (app) => openHomeWithChecks(app, ['sample-check-1']),
  async tip(app) {
    await openHomeWithChecks(app, []);
    await app.page.evaluate(() => preview.stores.checks.markRepaired('sample-check-1'));
  },
};
