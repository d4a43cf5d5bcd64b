import { screen } from '@testing-library/react-native';

import { getResultTexts, launchApp, openTab, pressButton, pressControl } from '../app-driver';
import { buildPlayers, buildStoredRound, FOUR_BALL_MATCH } from '../builders';

async function openResults(draftOverrides) {
  const app = await launchApp(buildStoredRound(draftOverrides));
  await pressButton('Calculate');
  return app;
}

it('shows the last group’s results one tap after launch', async () => {
  await openResults(FOUR_BALL_MATCH);

  expect(getResultTexts('Alex')).toEqual(['Alex', 'Index 18.4 · CH 22.37', '20', '13']);
});

it('reads a row as one sentence', async () => {
  await openResults(FOUR_BALL_MATCH);

  expect(
    screen.getByLabelText(
      'Alex has Playing Handicap 20 and receives 13 strokes, from index 18.4, Course Handicap 22.37.',
    ),
  ).toBeOnTheScreen();
});

it('follows a setting that changes while the results are open', async () => {
  await openResults(FOUR_BALL_MATCH);
  await openTab('Settings');
  await pressControl('switch', /^Round before the allowance/);

  await openTab('Single');

  expect(getResultTexts('Sam')).toEqual(['Sam', 'Index 6.2 · CH 7 rounded', '6', '0']);
});

it('returns to the calculator when its tee is deleted', async () => {
  await openResults();
  await openTab('Courses');
  await pressButton(/^Moor Park/);
  await pressButton('Delete Tee 3');
  await pressButton('Save');

  await openTab('Single');

  expect(screen.getByText('Choose tee to calculate')).toBeOnTheScreen();
});

it('notes that everyone is on the same tee in Mixed', async () => {
  await openResults({ mode: 'mixed', players: buildPlayers(1) });

  expect(screen.getByText(/Everyone is on the same tee/)).toBeOnTheScreen();
});

it('notes that Stableford has no adjustment', async () => {
  await openResults({ mode: 'mixed', scoring: 'stableford', players: buildPlayers(2) });

  expect(screen.getByText(/no adjustment in Stableford/)).toBeOnTheScreen();
});

it('reports a rejected share', async () => {
  const { services } = await openResults();
  services.shareText.mockRejectedValue(new Error('No share target'));

  await pressButton('Share results');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be shared/);
});

it('opens the breakdown of a row, with the result of the other rounding', async () => {
  await openResults(FOUR_BALL_MATCH);

  await pressButton(/^Sam has/);

  expect(screen.getByLabelText('Allowance 6.72. 90% of 7.47')).toBeOnTheScreen();
  expect(screen.getByText('Does the club’s board say 6?')).toBeOnTheScreen();
});

describe('the stroke table', () => {
  it('draws a dot for each match stroke', async () => {
    await openResults(FOUR_BALL_MATCH);

    expect(screen.getAllByTestId('stroke-dot')).toHaveLength(13 + 7 + 20);
  });

  it('draws a ring for each stroke given back', async () => {
    await openResults({ players: [['Robin', '-2.4']] });

    expect(screen.getAllByTestId('stroke-ring')).toHaveLength(3);
  });

  it('is a sentence for a tee without stroke indexes', async () => {
    await openResults({ sharedTeeId: 'Blue', players: [['Sam', '3.5']] });

    expect(screen.getByText('One stroke on the 7 lowest stroke indexes')).toBeOnTheScreen();
  });

  it('is omitted from the results of five players', async () => {
    await openResults({ players: buildPlayers(5) });

    expect(screen.queryByText('Where the strokes fall')).toBeNull();
  });

  it('is shown in a breakdown', async () => {
    await openResults(FOUR_BALL_MATCH);

    await pressButton(/^Jo has/);

    expect(screen.getAllByTestId('stroke-dot')).toHaveLength(7);
  });
});
