import { expect } from '@playwright/test';

import { buildPlayers, buildStoredRound, FOUR_BALL, MOOR_PARK } from '../test/builders';
import {
  fillField,
  getControl,
  getText,
  launchApp,
  openTab,
  pressButton,
  selectOption,
  startDrag,
  swipeLeft,
  test,
} from './fixtures';

test.describe('a new user’s four-ball at Moor Park', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page);
    await pressButton(page, 'Add from list');
    await pressButton(page, /^Moor Park \(High\)/);
    await pressButton(page, 'Save');
    await selectOption(page, 'Tee', 'Yellow · Men');
    await selectOption(page, 'Format', 'Four-ball match play');
    for (const [index, [name, indexText]] of FOUR_BALL.entries()) {
      await fillField(page, `Player ${index + 1} name`, name);
      await getControl(page, 'textbox', `Player ${index + 1} Handicap Index`).pressSequentially(indexText);
    }
  });

  test('is shared with its strokes', async ({ page }) => {
    await pressButton(page, 'Calculate');

    await pressButton(page, 'Share');

    await expect(page.getByRole('dialog')).toContainText('Alex (18.4): PH 20, receives 13 strokes');
  });

  test('gives its results after a restart', async ({ page }) => {
    await page.reload();

    await pressButton(page, 'Calculate');

    await expect(page.getByRole('button', { name: /has Playing Handicap/ })).toHaveText(
      [/^Alex.*\s20\s+13\s/s, /^Sam.*\s7\s+0\s/s, /^Jo.*\s14\s+7\s/s, /^Chris.*\s27\s+20\s/s],
      { useInnerText: true },
    );
  });
});

test('typing +2 key by key shows −2.0', async ({ page }) => {
  await launchApp(page, { data: buildStoredRound({ players: [['', '']] }) });
  const field = getControl(page, 'textbox', 'Player 1 Handicap Index');

  await field.pressSequentially('+2');
  await field.blur();

  await expect(field).toHaveValue('−2.0');
});

test('Calculate scrolls to an invalid row far down the list', async ({ page }) => {
  await launchApp(page, { data: buildStoredRound({ players: [...buildPlayers(59), ['Alex', '']] }) });

  await pressButton(page, 'Calculate');

  await expect(getControl(page, 'textbox', 'Player 60 Handicap Index')).toBeInViewport();
});

test('a swipe and a confirmation delete a course', async ({ page }) => {
  await launchApp(page, { data: { courses: [MOOR_PARK] } });
  await openTab(page, 'Courses');

  await swipeLeft(page, getControl(page, 'button', /^Moor Park/));
  await pressButton(page, 'Delete Moor Park (High)');
  await pressButton(page, 'Delete');

  await expect(getText(page, 'No courses yet')).toBeVisible();
});

test('dragging a tee by its handle reorders it', async ({ page }) => {
  await launchApp(page, { data: { courses: [MOOR_PARK] } });
  await openTab(page, 'Courses');
  await pressButton(page, /^Moor Park/);

  await startDrag(page, getControl(page, 'button', 'Reorder Tee 2'), { deltaY: -230, holdMs: 1000 });
  await page.mouse.up();

  await expect(getControl(page, 'textbox', 'Tee 1 name')).toHaveValue('White');
});

test('24 pasted players become 12 greensomes teams', async ({ page }) => {
  await launchApp(page, { data: buildStoredRound({ mode: 'mixed', format: 'greensomes', players: [] }) });
  await pressButton(page, 'Paste a list');
  await fillField(page, 'List of players', buildPlayers(24).join('\n'));
  await pressButton(page, 'Add 24 players');
  await pressButton(page, 'Calculate');

  await pressButton(page, 'Share results');

  await expect(page.getByRole('dialog')).toContainText(/Team L: PH \d+.*Golfer 24/s);
});

test('the dev controls lead to the Paywall, where a purchase continues to the results', async ({ page }) => {
  await launchApp(page);
  for (const control of ['Reset with sample data', 'Advance the clock 8 days']) {
    await pressButton(page, 'Dev controls');
    await pressButton(page, control);
  }
  await pressButton(page, 'Calculate');

  await pressButton(page, 'Buy · £3.99');

  await expect(getText(page, 'Index 18.4 · CH 22.37')).toBeVisible();
});
