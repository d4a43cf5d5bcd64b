import { screen } from '@testing-library/react-native';

import {
  fillField,
  getFieldValues,
  getResultTexts,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '../app-driver';
import { buildPlayers, buildStoredRound, FOUR_BALL, FOUR_BALL_MATCH } from '../builders';

const NAME_FIELDS = /^Player \d+ name$/;

const buildListText = (count) =>
  buildPlayers(count)
    .map((player) => player.join('\t'))
    .join('\n');

async function pasteList(text, draftOverrides) {
  const app = await launchApp(
    buildStoredRound({
      players: [
        ['', ''],
        ['', ''],
      ],
      ...draftOverrides,
    }),
  );
  await pressButton('Paste a list');
  await fillField('List of players', text);
  return app;
}

it.each([
  [24, 12],
  [200, 100],
])(
  'turns %i players on two tees into %i greensomes teams in the shared text',
  async (playerCount, teamCount) => {
    const { services } = await pasteList(buildListText(playerCount), {
      mode: 'mixed',
      format: 'greensomes',
      teamSize: 2,
    });
    await pressButton(`Add ${playerCount} players`);
    await pressButton('Calculate');

    await pressButton('Share results');

    expect(
      services.shareText.mock.calls[0][0].match(/^Team [A-Z]+: PH \d+ \(includes \+1 for mixed tees\)$/gm),
    ).toHaveLength(teamCount);
  },
);

it('lists a bad line with its number and cause', async () => {
  await pasteList('Alex 18.4\n\nSam-6.2');

  expect(screen.getByText(/^Line 3: The dash could be a sign/)).toBeOnTheScreen();
});

it('adds the good lines of a list that has a bad one', async () => {
  await pasteList('Saturday medal\nAlex 18.4\nSam 6,2');

  await pressButton('Add 2 players');

  expect(getFieldValues(NAME_FIELDS)).toEqual(['Alex', 'Sam']);
});

it('omits a row that is switched off', async () => {
  await pasteList('Spring Cup 3\nAlex 18.4');
  await pressControl('checkbox', 'Spring Cup, 3.0');

  await pressButton('Add 1 player');

  expect(getFieldValues(NAME_FIELDS)).toEqual(['Alex', '']);
});

describe('a pasted "Red" on a course that also has "Red (W)"', () => {
  beforeEach(() => pasteList('Kim 14.3 red\nMorgan 21.6 Red', { mode: 'mixed' }));

  it('disables Add until its one question is answered', () => {
    expect(screen.getByText('Which tee is “Red”?')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add 2 players' })).toBeDisabled();
  });

  it('applies the answer to every such line', async () => {
    await pressControl('radio', 'Red (W) · Women');
    await pressButton('Add 2 players');

    await pressButton('Calculate');

    expect(screen.getAllByText('Red (W) · adj 0')).toHaveLength(2);
  });
});

it('continues in Mixed when a list pasted in Single names other tees', async () => {
  await pasteList('Alex 18.4 Yellow\nKim 14.3 Red (W)');
  await pressButton('Add 2 players');

  await pressButton('Calculate');

  expect(getResultTexts('Kim')).toContain('Red (W) · adj +1');
});

it('applies one chosen tee to the players listed without one', async () => {
  await pasteList('Alex 18.4', { mode: 'mixed' });
  await selectOption('Tee', 'White · Men');
  await pressButton('Add 1 player');

  await pressButton('Calculate');

  expect(getResultTexts('Alex')).toContain('White · adj 0');
});

it('appends to the current players by default', async () => {
  await pasteList('Kim 14.3', { players: FOUR_BALL });

  await pressButton('Add 1 player');

  expect(getFieldValues(NAME_FIELDS)).toEqual(['Alex', 'Sam', 'Jo', 'Chris', 'Kim']);
});

it('replaces the current players on request', async () => {
  await pasteList('Kim 14.3', { players: FOUR_BALL });
  await pressControl('switch', /^Replace current players/);

  await pressButton('Add 1 player');

  expect(getFieldValues(NAME_FIELDS)).toEqual(['Kim', '']);
});

it.each([
  ['A calculation can have up to 200 players.', buildListText(201), {}],
  ['This match takes only 4 players.', buildListText(5), FOUR_BALL_MATCH],
  ['A list can have up to 20,000 characters.', 'x'.repeat(20_001), {}],
])('says %j and keeps the text', async (message, text, draftOverrides) => {
  await pasteList(text, draftOverrides);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(getFieldValues('List of players')).toEqual([text]);
});

it('keeps the text when leaving is not confirmed', async () => {
  const { services } = await pasteList('Alex 18.4');
  services.requestConfirmation.mockResolvedValue(false);

  await pressButton('Back');

  expect(getFieldValues('List of players')).toEqual(['Alex 18.4']);
});

it('keeps the results of a pasted list open across a tab change', async () => {
  await pasteList('Alex 18.4');
  await pressButton('Add 1 player');
  await pressButton('Calculate');
  await openTab('Settings');

  await openTab('Single');

  expect(getResultTexts('Alex')).toContain('21');
});
