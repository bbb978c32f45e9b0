import { BIKE_PARTS, type CheckStatus } from '@/logic/check';

import type { PreviewPage } from '../../browser/previewPage';
import type { Scene, Scenes } from '../scene';

const ALL_OK: CheckStatus[] = BIKE_PARTS.map(() => 'ok');

/** Opens the checklist with the first items answered as `statuses`. */
async function openChecklist({ page, open }: PreviewPage, statuses: CheckStatus[]): Promise<void> {
  await open('/check');
  await page.evaluate(async (answers) => {
    for (const [index, status] of answers.entries()) {
      await preview.stores.checks.draft.updateResult(index + 1, { status });
    }
  }, statuses);
}

async function openWithSamples({ page, open }: PreviewPage, href: string): Promise<void> {
  await page.evaluate(async () => {
    await preview.samples.loadBikes();
    await preview.samples.loadChecks();
  });
  await open(href);
}

async function saveCheck(app: PreviewPage, statuses: CheckStatus[]): Promise<void> {
  await openChecklist(app, statuses);
  await app.press(app.t('check.save'));
  await app.waitForText(app.t('check.saved.title'));
}

const itemScenes = BIKE_PARTS.map((part, index): [string, Scene] => [
  `item-${part}`,
  ({ open }) => open(`/checks/item/${index + 1}`),
]);

export const scenes: Scenes = {
  ...Object.fromEntries(itemScenes),
  list: ({ open }) => open('/check'),
  listWithBikes: (app) => openWithSamples(app, '/check'),
  listInProgress: (app) => openChecklist(app, ['ok', 'ok', 'repair', 'ok']),
  listComplete: (app) => openChecklist(app, ALL_OK),
  async listDiscard(app) {
    await openChecklist(app, ['ok']);
    await app.press(app.t('check.discard.action'));
  },
  chooseBike: (app) => openWithSamples(app, '/checks/bike'),
  async answeredItem(app) {
    await openChecklist(app, ['ok', 'ok', 'repair']);
    await app.open('/checks/item/3');
    await app.page.getByLabel(app.t('check.item.note')).fill('Sample note: the rear wheel wobbles');
  },
  savedOk: (app) => saveCheck(app, ALL_OK),
  savedPartial: (app) => saveCheck(app, ['ok', 'ok']),
  savedUnsafe: (app) => saveCheck(app, ['repair', 'ok', 'ok', 'ok', 'repair']),
  savedRepair: (app) => openWithSamples(app, '/checks/sample-check-1'),
  savedRepaired: (app) => openWithSamples(app, '/checks/sample-check-3'),
  async savedMarkRepaired(app) {
    await openWithSamples(app, '/checks/sample-check-1');
    await app.press(app.t('check.repair.markRepaired'));
  },
  async savedDelete(app) {
    await openWithSamples(app, '/checks/sample-check-2');
    await app.press(app.t('check.saved.delete'));
  },
  history: (app) => openWithSamples(app, '/checks'),
  historyEmpty: ({ open }) => open('/checks'),
};
