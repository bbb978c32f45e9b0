import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { AxeBuilder } from '@axe-core/playwright';

import { loadScenes } from '../../dev/screenshots/scene';
import { setUpPreview } from './setUpPreview';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  'button, input, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

function findSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map((element) => `small target: ${element.ariaLabel ?? element.textContent}`),
      MIN_TARGET_SIZE,
    );
}

describe(
  'every scene is free of axe violations, small targets and console errors',
  { concurrency: 2 },
  async () => {
    const openPage = setUpPreview();

    for (const [name, scene] of await loadScenes()) {
      it(name, async (context) => {
        const app = await openPage(context, 'en');
        await scene(app);

        const faults = [
          ...(await findSeriousViolations(app.page)),
          ...(await findSmallTargets(app.page)),
          ...app.errors,
        ];
        assert.deepEqual(faults, []);
      });
    }
  },
);
