import {
  buildPlayers,
  buildRecentPlayers,
  buildStoredRound,
  FOUR_BALL,
  FOUR_BALL_MATCH,
} from '../../test/builders';
import {
  buildEntitlement,
  buildLongNameData,
  getTimestampDaysAgo,
  MIXED_GREENSOMES,
  MIXED_PLAYERS,
} from './data';
import { scrollToText, tapButton, tapControl, typeText } from './steps';

const BLANK_ROWS = [
  ['', ''],
  ['', ''],
];
const MESSY_LIST =
  'Mixed greensomes\n1. Alex 18.4 yellow\n2. Morgan 21,6 red\n3. Robin +1.2 Yellow\n4. Kim-14.3\n5. Jo (12.9)';

export const CALCULATOR_STATES = [
  { name: 'first-launch', expectedText: 'Add from list' },
  {
    name: 'single',
    data: {
      ...buildStoredRound({ players: [...FOUR_BALL.slice(0, 2), ['', '-2']] }),
      recentPlayers: buildRecentPlayers([...MIXED_PLAYERS].reverse(), getTimestampDaysAgo(7)),
      entitlement: buildEntitlement(2),
    },
    expectedText: 'Trial · 5 days left',
  },
  {
    name: 'single-choose-tee',
    data: buildStoredRound({ sharedTeeId: null, players: BLANK_ROWS }),
    expectedText: 'Choose tee to calculate',
  },
  {
    name: 'single-deleted-course',
    data: buildStoredRound({ courseId: 'deleted' }),
    expectedText: 'Choose course to calculate',
  },
  {
    name: 'single-short-team',
    data: buildStoredRound({ ...FOUR_BALL_MATCH, players: FOUR_BALL.slice(0, 3) }),
    steps: [tapButton('Calculate')],
    expectedText: 'Team B needs 2 players.',
  },
  {
    name: 'single-index-errors',
    data: buildStoredRound({
      players: [
        ['Alex', ''],
        ['Sam', '184'],
      ],
    }),
    steps: [tapButton('Calculate')],
    expectedText: 'Enter an index',
  },
  {
    name: 'single-old-indexes',
    data: {
      ...buildStoredRound({ players: FOUR_BALL.slice(0, 2), indexEditedAt: getTimestampDaysAgo(45) }),
      recentPlayers: buildRecentPlayers(FOUR_BALL, getTimestampDaysAgo(45)),
    },
    steps: [scrollToText('Recent players')],
    expectedText: 'Index 45 days old',
  },
  {
    name: 'single-long-names',
    data: buildLongNameData({ format: 'scramble4', teamSize: 4 }),
    expectedText: 'Team A',
  },
  {
    name: 'mixed',
    data: MIXED_GREENSOMES,
    controls: { isOwned: true },
    expectedText: 'Sets the card, not the handicaps',
  },
  {
    name: 'mixed-choose-tee',
    data: buildStoredRound({
      mode: 'mixed',
      players: [MIXED_PLAYERS[0], ['Sam', '6.2', 'deleted'], ['', '']],
    }),
    steps: [scrollToText('Add player')],
    expectedText: 'Choose tee for Sam to calculate',
  },
  {
    name: 'mixed-row-menu',
    data: MIXED_GREENSOMES,
    steps: [tapButton('Player 1 options')],
    expectedText: 'Swap with Robin',
  },
  {
    name: 'mixed-long-names',
    data: buildLongNameData({ mode: 'mixed', format: 'foursomes', teamSize: 2 }),
    steps: [scrollToText('Team B')],
    expectedText: 'Team B',
  },
  {
    name: 'paste-empty',
    data: buildStoredRound(),
    steps: [tapButton('Paste a list')],
    expectedText: 'One player a line',
  },
  {
    name: 'paste-questions',
    data: buildStoredRound(),
    steps: [tapButton('Paste a list'), typeText('List of players', MESSY_LIST)],
    expectedText: 'Which tee is “Red”?',
  },
  {
    name: 'paste-errors',
    data: buildStoredRound({ mode: 'mixed', players: BLANK_ROWS }),
    steps: [
      tapButton('Paste a list'),
      typeText('List of players', MESSY_LIST),
      tapControl('radio', 'Red (W) · Women'),
      tapControl('checkbox', 'Jo, 12.9'),
    ],
    expectedText: 'Add 3 players',
  },
  {
    name: 'paste-too-many',
    data: buildStoredRound({ mode: 'mixed', players: BLANK_ROWS }),
    steps: [
      tapButton('Paste a list'),
      typeText(
        'List of players',
        buildPlayers(201)
          .map((player) => player.join(', '))
          .join('\n'),
      ),
    ],
    expectedText: 'A calculation can have up to 200 players.',
  },
];
