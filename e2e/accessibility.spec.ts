import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './fixtures';
import { testEachState } from './states';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, a, input, textarea, select, [role=link], [role=switch], [role=radio], [role=checkbox]';

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

function findSmallControls(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => control.offsetWidth < minSize || control.offsetHeight < minSize)
          .map((control) => control.outerHTML),
      MIN_TARGET_SIZE,
    );
}

test.describe('has no serious axe violation and no control under 44 pt', () => {
  testEachState(async (page) => {
    expect(await findSeriousViolations(page)).toEqual([]);
    expect(await findSmallControls(page)).toEqual([]);
  });
});
