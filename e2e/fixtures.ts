import { test as baseTest, expect } from '@playwright/test';

import { serializeStoredData } from '../test/builders';

/** Fails a test on any console error, uncaught exception or request to another origin. */
export const test = baseTest.extend({
  expectedError: [null, { option: true }],
  page: async ({ page, baseURL, expectedError }, runTest) => {
    const failures = [];
    page.on('console', (message) => message.type() === 'error' && failures.push(message.text()));
    page.on('pageerror', (error) => failures.push(error.message));
    await page.context().route(
      (url) => url.origin !== baseURL,
      (route) => {
        failures.push(`External request to ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(page);

    expect(failures.filter((failure) => !expectedError || !failure.includes(expectedError))).toEqual([]);
  },
});

/** Opens the preview. `data` and `controls` are stored before the first load only, so a reload is a relaunch. */
export async function launchApp(page, { data = {}, controls = {} } = {}) {
  const entries = [
    ...serializeStoredData(data),
    ['devControls', JSON.stringify({ delayMs: 0, ...controls })],
  ];
  await page.addInitScript((storedEntries) => {
    if (localStorage.length === 0) storedEntries.forEach(([key, text]) => localStorage.setItem(key, text));
  }, entries);
  await page.goto('/');
}

export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).last();
}

export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function pressButton(page, name) {
  return getControl(page, 'button', name).click();
}

export function openTab(page, name) {
  return getControl(page, 'tab', name).click();
}

export function fillField(page, name, text) {
  return getControl(page, 'textbox', name).fill(text);
}

export function selectOption(page, name, label) {
  return getControl(page, 'combobox', name).selectOption({ label });
}

/** Presses the mouse on `locator` and moves it. The caller releases it. */
export async function startDrag(page, locator, { deltaX = 0, deltaY = 0, holdMs = 0 }) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 20 });
}

export async function swipeLeft(page, locator) {
  await startDrag(page, locator, { deltaX: -130 });
  await page.mouse.up();
}

/** Makes `method` of localStorage throw for `key`. Pass it to `page.evaluate` or `page.addInitScript`. */
export function failStorageCalls([method, key]) {
  const original = Storage.prototype[method];
  Storage.prototype[method] = function (...args) {
    if (args[0] === key) throw new Error(`${method} failed for "${key}"`);
    return original.apply(this, args);
  };
}
