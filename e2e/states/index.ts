import { expect } from '@playwright/test';

import { getControl, getText, launchApp, test } from '../fixtures';
import { CALCULATOR_STATES } from './calculator';
import { COURSE_STATES } from './courses';
import { FAILURE_STATES } from './failures';
import { PAYWALL_STATES } from './paywall';
import { RESULT_STATES } from './results';
import { SETTINGS_STATES } from './settings';

const STATES = [
  ...CALCULATOR_STATES,
  ...RESULT_STATES,
  ...COURSE_STATES,
  ...SETTINGS_STATES,
  ...PAYWALL_STATES,
  ...FAILURE_STATES,
];
const ANIMATION_DURATION_MS = 500;

function hideDevBar() {
  const sheet = new CSSStyleSheet();
  sheet.insertRule('[data-testid="dev-bar"] { display: none !important; }');
  document.adoptedStyleSheets = [sheet];
}

/** Declares one test for every screen state. Each opens its state, then calls `checkState(page, name)`. */
export function testEachState(checkState) {
  for (const { name, data, controls, steps = [], expectedText, expectedError = null } of STATES) {
    test.describe(() => {
      test.use({ expectedError });
      test(name, async ({ page }) => {
        await page.addInitScript(hideDevBar);
        await launchApp(page, { data, controls });
        await getControl(page, 'tab', 'Settings').waitFor();
        for (const runStep of steps) await runStep(page);
        await expect(getText(page, expectedText)).toBeVisible();
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await checkState(page, name);
      });
    });
  }
}
