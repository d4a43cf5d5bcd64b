import {
  buildBuiltinCourse,
  buildCourse,
  buildDraft,
  buildRecentPlayers,
  buildStoredRound,
  DAY_MS,
  MOOR_PARK,
} from '../../test/builders';

export function getTimestampDaysAgo(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

export function buildEntitlement(trialAgeDays, unlocked = false) {
  const timestamp = getTimestampDaysAgo(trialAgeDays);
  return { trialStart: timestamp, unlocked, lastVerified: timestamp };
}

export const SAVED_COURSES = [
  'carnoustie-championship',
  'ganton',
  'lahinch-castle',
  'moor-park-high',
  'ormeau',
].map(buildBuiltinCourse);

export const MIXED_PLAYERS = [
  ['Alex', '18.4', 'Yellow'],
  ['Morgan', '21.6', 'Red (W)'],
  ['Robin', '-1.2', 'Yellow'],
  ['Kim', '14.3', 'Red (W)'],
  ['Jo', '12.9', 'Yellow'],
  ['Chris', '24.7', 'Yellow'],
];

export const MIXED_GREENSOMES = buildStoredRound({
  mode: 'mixed',
  format: 'greensomes',
  teamSize: 2,
  players: MIXED_PLAYERS,
});

const LONG_TEE_NAMES = ['Championship Yellow Winter Mat', 'Women’s Medal Red Winter Green'];

const LONG_COURSE = buildCourse({
  name: 'The Royal and Ancient Wolverhampton Moor (Championship West)',
  tees: [MOOR_PARK.tees[2], MOOR_PARK.tees[4]].map((tee, index) => ({ ...tee, name: LONG_TEE_NAMES[index] })),
});

const LONG_PLAYERS = [
  ['Wilhelmina Montgomery-Woodward', '54.0', 'Red (W)'],
  ['Maximilian Featherstonehaugh W', '-10.0', 'Yellow'],
  ['Bartholomew Cholmondeley-Warne', '36.8', 'Yellow'],
  ['Anna-Margaretha Wolstenholme M', '28.8', 'Red (W)'],
];

/** Every name has the maximum length. */
export function buildLongNameData(draftOverrides) {
  return {
    courses: [LONG_COURSE],
    recentPlayers: buildRecentPlayers(LONG_PLAYERS, getTimestampDaysAgo(120)),
    lastSession: buildDraft({ courseId: LONG_COURSE.id, players: LONG_PLAYERS, ...draftOverrides }),
  };
}
