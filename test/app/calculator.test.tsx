import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, FlatList } from 'react-native';

import * as theme from '@/components/theme';

import {
  dispatchEvent,
  fillField,
  fillPlayers,
  getFieldValues,
  getResultTexts,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  selectOption,
} from '../app-driver';
import {
  buildBuiltinCourse,
  buildPlayers,
  buildStoredRound,
  FOUR_BALL,
  FOUR_BALL_MATCH,
  MOOR_PARK,
} from '../builders';

const NAME_FIELDS = /^Player \d+ name$/;
const INDEX_FIELDS = /^Player \d+ Handicap Index$/;
const FIRST_INDEX = 'Player 1 Handicap Index';

const getCalculateButton = () => screen.getByRole('button', { name: 'Calculate' });

it('takes a new user from the first screen to four-ball match strokes', async () => {
  await launchApp();
  await pressButton('Add from list');
  await fillField('Search by name or region', 'moor');
  await pressButton(/^Moor Park \(High\)/);
  await pressButton('Save');
  await selectOption('Tee', 'Yellow · Men');
  await selectOption('Format', 'Four-ball match play');
  await fillPlayers(FOUR_BALL);

  await pressButton('Calculate');

  expect(FOUR_BALL.map(([name]) => getResultTexts(name).slice(-2).join(' '))).toEqual([
    '20 13',
    '7 0',
    '14 7',
    '27 20',
  ]);
});

describe('a relaunch', () => {
  it('restores unfinished rows', async () => {
    const { services } = await launchApp(buildStoredRound());
    await fillField(FIRST_INDEX, '184');

    await relaunchApp(services);

    expect(getFieldValues(INDEX_FIELDS)).toEqual(['184', '6.2', '12.9', '24.7']);
  });

  it('opens the calculator that was last used', async () => {
    const { services } = await launchApp(buildStoredRound());
    await openTab('Mixed');

    await relaunchApp(services);

    expect(screen.getByText('Different tees')).toBeOnTheScreen();
  });
});

describe('the index field', () => {
  beforeEach(() =>
    launchApp(
      buildStoredRound({
        players: [
          ['Alex', ''],
          ['Sam', '-1.2'],
        ],
      }),
    ),
  );

  it('takes its sign from a Plus toggle that was set before typing', async () => {
    await pressControl('switch', 'Player 1 plus handicap');

    await fillField(FIRST_INDEX, '2');

    expect(getFieldValues(FIRST_INDEX)).toEqual(['−2.0']);
  });

  it.each(['+2', '-2'])('switches Plus on for %s', async (text) => {
    await fillField(FIRST_INDEX, text);

    expect(screen.getByRole('switch', { name: 'Player 1 plus handicap' })).toBeChecked();
  });

  it('drops the sign when Plus is switched off', async () => {
    await pressControl('switch', 'Player 2 plus handicap');

    expect(getFieldValues(INDEX_FIELDS)).toEqual(['', '1.2']);
  });

  it('names the valid range after it loses focus', async () => {
    await fillField(FIRST_INDEX, '18.45');

    expect(screen.getByRole('alert')).toHaveTextContent('Index −10.0 to 54.0, one decimal place');
  });

  it('shows "Enter an index" at the field and the button after Calculate', async () => {
    await pressButton('Calculate');

    expect(screen.getAllByText('Enter an index')).toHaveLength(2);
  });

  it('announces its error to the screen reader', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await pressButton('Calculate');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter an index');
  });

  it('is scrolled into view when Calculate rejects it', async () => {
    const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');

    await pressButton('Calculate');

    expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 0 }));
  });

  it('renders no other row on a keystroke', async () => {
    // Each render of a row, and of its index field, calls this hook once.
    const useLayoutMetrics = jest.spyOn(theme, 'useLayoutMetrics');

    await dispatchEvent(screen.getByLabelText(FIRST_INDEX), 'changeText', '1');

    expect(useLayoutMetrics).toHaveBeenCalledTimes(2);
  });
});

describe('tees', () => {
  it('asks for a tee after the course changes', async () => {
    await launchApp({ ...buildStoredRound(), courses: [buildBuiltinCourse('ganton'), MOOR_PARK] });

    await selectOption('Course', 'Ganton');

    expect(screen.getByText('Choose tee to calculate')).toBeOnTheScreen();
  });

  it('disables Calculate when a player’s tee is deleted', async () => {
    await launchApp(buildStoredRound({ mode: 'mixed', players: buildPlayers(2) }));
    await openTab('Courses');
    await pressButton(/^Moor Park/);
    await pressButton('Delete Tee 5');
    await pressButton('Save');

    await openTab('Mixed');

    expect(screen.getByText('Choose tee for Golfer 2 to calculate')).toBeOnTheScreen();
    expect(getCalculateButton()).toBeDisabled();
  });

  it('leaves the players’ own tees untouched in Single', async () => {
    await launchApp(buildStoredRound({ players: buildPlayers(2) }));
    await selectOption('Tee', 'Blue · Men');

    await openTab('Mixed');
    await pressButton('Calculate');

    expect(getResultTexts('Golfer 2')).toContain('Red (W) · adj +1');
  });
});

describe('teams', () => {
  beforeEach(() => launchApp(buildStoredRound(FOUR_BALL_MATCH)));

  async function selectMenuItem(playerNumber, name) {
    await pressButton(`Player ${playerNumber} options`);
    await pressButton(name);
  }

  it('swaps players between full teams', async () => {
    await selectMenuItem(1, 'Swap with Chris, Team B');

    expect(getFieldValues(NAME_FIELDS)).toEqual(['Chris', 'Sam', 'Jo', 'Alex']);
  });

  it('moves a player to a team with room', async () => {
    await selectMenuItem(4, 'Remove');

    await selectMenuItem(1, 'Move to Team B');

    expect(getFieldValues(NAME_FIELDS)).toEqual(['', 'Sam', 'Jo', 'Alex']);
  });

  it('offers no Add button for a full match', () => {
    expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
  });

  it('adds a row to a team with room', async () => {
    await selectMenuItem(1, 'Remove');

    await pressButton('Add player to Team A');

    expect(getFieldValues(NAME_FIELDS)).toEqual(['Sam', '', 'Jo', 'Chris']);
  });

  it('adds a whole team in stroke play', async () => {
    await selectOption('Format', 'Four-ball stroke play');

    await pressButton('Add team');

    expect(getFieldValues(NAME_FIELDS)).toEqual(['Alex', 'Sam', 'Jo', 'Chris', '', '']);
  });
});

it.each([
  [true, ['', '']],
  [false, ['Alex', 'Sam', 'Jo', 'Chris']],
])('answers Clear players with %s and leaves %j', async (isConfirmed, expected) => {
  const { services } = await launchApp(buildStoredRound());
  services.requestConfirmation.mockResolvedValue(isConfirmed);

  await pressButton('Clear players');

  expect(getFieldValues(NAME_FIELDS)).toEqual(expected);
});

it('names the limit when a 201st player is added', async () => {
  await launchApp(buildStoredRound({ players: buildPlayers(200) }));

  await pressButton('Add player');

  expect(screen.getByText('A calculation can have up to 200 players.')).toBeOnTheScreen();
});
