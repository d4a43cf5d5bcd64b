import { screen } from '@testing-library/react-native';

import { fillField, getResultTexts, launchApp, openTab, pressButton } from '../app-driver';
import {
  buildRecentPlayers,
  buildStoredRound,
  DAY_MS,
  FOUR_BALL,
  FOUR_BALL_MATCH,
  START_TIME,
  START_TIMESTAMP,
} from '../builders';
import { readStoredValue } from '../storage-helpers';

const OLD_TIMESTAMP = new Date(START_TIME - 45 * DAY_MS).toISOString();
const BLANK_ROWS = Array(4).fill(['', '']);

it('takes five taps from empty rows to the results of four recent players', async () => {
  await launchApp({
    ...buildStoredRound({ ...FOUR_BALL_MATCH, players: BLANK_ROWS }),
    recentPlayers: buildRecentPlayers(FOUR_BALL),
  });

  for (const name of ['Add Alex, 18.4', 'Add Sam, 6.2', 'Add Jo, 12.9', 'Add Chris, 24.7', 'Calculate'])
    await pressButton(name);

  expect(FOUR_BALL.map(([name]) => getResultTexts(name).at(-1))).toEqual(['13', '0', '7', '20']);
});

it('restores the tee last used on this course', async () => {
  await launchApp({
    ...buildStoredRound({ mode: 'mixed', players: BLANK_ROWS }),
    recentPlayers: buildRecentPlayers([['Kim', '14.3', 'Red (W)']]),
  });

  await pressButton(/^Add Kim/);
  await pressButton('Calculate');

  expect(getResultTexts('Kim')).toContain('Red (W) · adj 0');
});

it('shows the age of an old index on its chip', async () => {
  await launchApp({
    ...buildStoredRound(),
    recentPlayers: buildRecentPlayers([['Kim', '14.3']], OLD_TIMESTAMP),
  });

  expect(screen.getByRole('button', { name: /^Add Kim/ })).toHaveTextContent(/45 days old/);
});

describe('a restored row with an old index', () => {
  beforeEach(() =>
    launchApp(buildStoredRound({ players: [['Alex', '18.4']], indexEditedAt: OLD_TIMESTAMP })),
  );

  it('shows its age', () => {
    expect(screen.getByText('Index 45 days old')).toBeOnTheScreen();
  });

  it('keeps its date through Calculate', async () => {
    await pressButton('Calculate');

    expect(await readStoredValue('recentPlayers')).toEqual([
      { name: 'Alex', handicapIndex: 18.4, indexEditedAt: OLD_TIMESTAMP, teeId: 'Yellow' },
    ]);
  });

  it('takes the current date when the index is edited', async () => {
    await fillField('Player 1 Handicap Index', '18.1');

    await pressButton('Calculate');

    expect(await readStoredValue('recentPlayers')).toMatchObject([
      { handicapIndex: 18.1, indexEditedAt: START_TIMESTAMP },
    ]);
  });
});

describe('Settings', () => {
  beforeEach(async () => {
    await launchApp({ recentPlayers: buildRecentPlayers(FOUR_BALL.slice(0, 2)) });
    await openTab('Settings');
    await pressButton(/^Recent players/);
  });

  it('deletes one recent player', async () => {
    await pressButton('Delete Alex');

    expect(await readStoredValue('recentPlayers')).toMatchObject([{ name: 'Sam' }]);
  });

  it('deletes all recent players', async () => {
    await pressButton('Delete all');

    expect(await readStoredValue('recentPlayers')).toEqual([]);
  });
});
