import { buildDraft, buildSettings, buildStoredRound, FOUR_BALL_MATCH } from '../../test/builders';
import { buildLongNameData, MIXED_GREENSOMES, MIXED_PLAYERS, SAVED_COURSES } from './data';
import { scrollToText, tapButton } from './steps';

const MATCH = buildStoredRound(FOUR_BALL_MATCH);
const MIXED_SINGLES = { mode: 'mixed', players: MIXED_PLAYERS.slice(0, 3) };
const NINE_HOLES = {
  courses: SAVED_COURSES,
  settings: buildSettings({ roundCh: true }),
  lastSession: buildDraft({
    courseId: 'Ormeau',
    sharedTeeId: 'White',
    players: [
      ['Alex', '12.5'],
      ['', '-4.2'],
    ],
  }),
};
const SCORING_TEE_MATCH = {
  ...buildStoredRound({
    mode: 'mixed',
    format: 'foursomes',
    scoring: 'match',
    teamSize: 2,
    players: MIXED_PLAYERS.slice(0, 4),
  }),
  settings: buildSettings({ teamMethod: 'adjustCh', matchMethod: 'chDifference' }),
};

/** Each state starts with a tap on Calculate. */
export const RESULT_STATES = [
  { name: 'results-match', data: MATCH, expectedText: 'Index 18.4 · CH 22.37' },
  { name: 'results-stroke-table', data: MATCH, steps: [scrollToText('Share')], expectedText: 'Share' },
  { name: 'results-teams', data: MIXED_GREENSOMES, expectedText: '24, and +1 for mixed tees' },
  {
    name: 'results-scramble',
    data: buildStoredRound({ format: 'scramble4', teamSize: 4 }),
    expectedText: 'Team PH',
  },
  { name: 'results-mixed', data: buildStoredRound(MIXED_SINGLES), expectedText: 'plus 1' },
  {
    name: 'results-two-cards',
    data: buildStoredRound(MIXED_SINGLES),
    steps: [scrollToText('Share')],
    expectedText: 'A ring is a stroke given back.',
  },
  {
    name: 'results-stableford',
    data: buildStoredRound({ ...MIXED_SINGLES, scoring: 'stableford' }),
    expectedText: /no adjustment in Stableford/,
  },
  {
    name: 'results-same-tee',
    data: buildStoredRound({ mode: 'mixed', players: MIXED_PLAYERS.slice(4) }),
    expectedText: /Everyone is on the same tee/,
  },
  { name: 'results-nine-holes', data: NINE_HOLES, expectedText: 'Index 12.5 · Half 6.3 · CH 5 rounded' },
  { name: 'results-scoring-tee', data: SCORING_TEE_MATCH, expectedText: 'Handicaps are moved to this tee' },
  {
    name: 'results-long-names',
    data: buildLongNameData({ mode: 'mixed', ...FOUR_BALL_MATCH }),
    expectedText: 'Strokes',
  },
  {
    name: 'results-long-names-table',
    data: buildLongNameData({ mode: 'mixed', ...FOUR_BALL_MATCH }),
    steps: [scrollToText('Share')],
    expectedText: 'Share',
  },
  {
    name: 'results-long-names-teams',
    data: buildLongNameData({ mode: 'mixed', format: 'greensomes', teamSize: 2 }),
    expectedText: 'Team PH',
  },
  {
    name: 'breakdown',
    data: MATCH,
    steps: [tapButton(/^Sam has/)],
    expectedText: /Does the club’s board say 6/,
  },
  {
    name: 'breakdown-team',
    data: MIXED_GREENSOMES,
    steps: [tapButton(/^Team B has/)],
    expectedText: 'Shares added up',
  },
  {
    name: 'breakdown-team-match',
    data: SCORING_TEE_MATCH,
    steps: [tapButton(/^Team A has/), scrollToText('Strokes received')],
    expectedText: 'Difference before rounding',
  },
  {
    name: 'breakdown-nine-holes',
    data: NINE_HOLES,
    steps: [tapButton(/^Player 2 has/)],
    expectedText: 'Half index for 9 holes',
  },
  {
    name: 'breakdown-long-names',
    data: buildLongNameData({ mode: 'mixed' }),
    steps: [tapButton(/^Maximilian/)],
    expectedText: 'Mixed-tee adjustment',
  },
].map(({ steps = [], ...state }) => ({ ...state, steps: [tapButton('Calculate'), ...steps] }));
