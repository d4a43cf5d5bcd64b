// Plain stored records for the Jest and the Playwright tests. It imports no app code, so Node can load it.
import builtinCourses from '../assets/builtin-courses.json';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const START_TIME = Date.parse('2027-01-09T09:00:00.000Z');
export const START_TIMESTAMP = new Date(START_TIME).toISOString();

export const WHITE_TEE = { name: 'White', category: 'men', courseRating: 71.2, slope: 128, par: 72 };
export const RED_TEE = { name: 'Red', category: 'women', courseRating: 73.5, slope: 130, par: 74 };
/** On this tee the Course Handicap equals the Handicap Index. */
export const NEUTRAL_TEE = { name: 'White', category: 'men', courseRating: 72, slope: 113, par: 72 };

/** The course's id is its name, and each tee's id is the tee's name. */
export function buildCourse({ name = 'Test Links', tees = [WHITE_TEE], ...overrides } = {}) {
  return {
    id: name,
    name,
    holes: 18,
    source: 'user',
    builtinKey: null,
    createdAt: START_TIMESTAMP,
    updatedAt: START_TIMESTAMP,
    tees: tees.map((tee, order) => ({ id: tee.name, courseId: name, order, ...tee })),
    ...overrides,
  };
}

export function buildBuiltinCourse(key) {
  const { name, holes, tees } = builtinCourses.find((course) => course.key === key);
  return buildCourse({ name, holes, tees, source: 'builtin', builtinKey: key });
}

/** Cycles through the built-in courses, with a number after each name. */
export function buildCourses(count) {
  return Array.from({ length: count }, (_, index) => {
    const { name, holes, tees } = builtinCourses[index % builtinCourses.length];
    return buildCourse({ name: `${name} ${index + 1}`, holes, tees });
  });
}

export const MOOR_PARK = buildBuiltinCourse('moor-park-high');

export const FOUR_BALL = [
  ['Alex', '18.4'],
  ['Sam', '6.2'],
  ['Jo', '12.9'],
  ['Chris', '24.7'],
];

/** Returns `count` players who alternate between two of Moor Park's tees. */
export function buildPlayers(count) {
  return Array.from({ length: count }, (_, index) => [
    `Golfer ${index + 1}`,
    (((index * 37 + 52) % 360) / 10).toFixed(1),
    index % 2 === 0 ? 'Yellow' : 'Red (W)',
  ]);
}

/** Each player is [name, index text, tee id]. With `teamSize`, they fill teams in order. */
export function buildDraft({
  players = FOUR_BALL,
  teamSize = null,
  indexEditedAt = null,
  ...overrides
} = {}) {
  return {
    mode: 'single',
    courseId: MOOR_PARK.id,
    format: 'singlesStroke',
    scoring: 'medal',
    sharedTeeId: 'Yellow',
    scoringTeeId: null,
    players: players.map(([name, handicapIndexText, teeId = null], index) => ({
      id: `player-${index}`,
      name,
      handicapIndexText,
      indexEditedAt,
      teeId,
      teamId: teamSize && `team-${Math.floor(index / teamSize)}`,
    })),
    ...overrides,
  };
}

export const FOUR_BALL_MATCH = { format: 'fourballMatch', scoring: 'match', teamSize: 2 };

export function buildSettings(overrides = {}) {
  return {
    chFormula: 'withCrPar',
    roundCh: false,
    roundNineHalf: true,
    teamMethod: 'average',
    matchMethod: 'phDifference',
    allowances: {},
    ...overrides,
  };
}

export function buildRecentPlayers(players, indexEditedAt = START_TIMESTAMP) {
  return players.map(([name, indexText, teeId = null]) => ({
    name,
    handicapIndex: Number(indexText),
    indexEditedAt,
    teeId,
  }));
}

/** Stored data with Moor Park (High) saved and selected. */
export function buildStoredRound(draftOverrides = {}) {
  return { courses: [MOOR_PARK], lastSession: buildDraft(draftOverrides) };
}

/** Returns the [key, text] pairs that storage holds for `dataByKey`. */
export function serializeStoredData(dataByKey) {
  return Object.entries(dataByKey).map(([key, data]) => [key, JSON.stringify({ version: 1, data })]);
}
