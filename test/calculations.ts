import * as fc from 'fast-check';

import { validateDraft } from '@/lib/calculation/validate-draft';
import { FORMATS } from '@/lib/handicap';
import { buildReport } from '@/lib/results/report';

import { buildCourse, buildDraft, buildSettings, MOOR_PARK, NEUTRAL_TEE } from './builders';

/** Input for `calculateHandicaps`. `teeIndexes` gives each player's tee, and players fill teams in order. */
export function buildInput({
  indexes,
  tees = [NEUTRAL_TEE],
  teeIndexes = [],
  format = 'singlesStroke',
  scoring = FORMATS[format].scoring[0],
  holes = 18,
  scoringTeeId = null,
  ...settings
}) {
  const { teamSize } = FORMATS[format];
  return {
    holes,
    format,
    scoring,
    scoringTeeId,
    tees: tees.map((tee, index) => ({ ...NEUTRAL_TEE, ...tee, id: `tee-${index}` })),
    players: indexes.map((handicapIndex, index) => ({
      id: `player-${index}`,
      handicapIndex,
      teeId: `tee-${teeIndexes[index] ?? 0}`,
      teamId: teamSize && `team-${Math.floor(index / teamSize)}`,
    })),
    settings: buildSettings(settings),
  };
}

export function buildTestReport({ course = MOOR_PARK, settings = {}, ...draftOverrides } = {}) {
  const { calculation } = validateDraft(buildDraft(draftOverrides), course);
  return buildReport(calculation, buildSettings(settings));
}

/** Types `input` into a draft, and builds the report that the screens show for it. */
export function convertToReport({ holes, tees, format, players, ...rest }) {
  return buildTestReport({
    ...rest,
    course: buildCourse({ holes, tees: tees.map((tee) => ({ ...tee, name: tee.id })) }),
    mode: 'mixed',
    format,
    teamSize: FORMATS[format].teamSize,
    players: players.map(({ handicapIndex, teeId }) => ['', String(handicapIndex), teeId]),
  });
}

function createTenthsArbitrary(min, max) {
  return fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
}

function createTeeArbitrary(holes) {
  const allStrokeIndexes = Array.from({ length: 18 }, (_, index) => index + 1);
  return fc.record({
    courseRating: holes === 9 ? createTenthsArbitrary(25, 42.5) : createTenthsArbitrary(50, 85),
    // Slope 113 makes exact halves frequent.
    slope: fc.oneof(fc.constant(113), fc.integer({ min: 55, max: 155 })),
    par: holes === 9 ? fc.integer({ min: 27, max: 40 }) : fc.integer({ min: 54, max: 80 }),
    strokeIndexes: fc.shuffledSubarray(allStrokeIndexes, { minLength: holes, maxLength: holes }),
  });
}

/** Generates any valid input for `format`, over every scoring method and setting. */
export function createInputArbitrary(format) {
  const { teamSize, scoring, allowance } = FORMATS[format];
  const playerCount = 2 * (teamSize ?? 1);
  const perPlayer = { minLength: playerCount, maxLength: playerCount };
  const percents = fc.tuple(...allowance.map(() => fc.integer({ min: 0, max: 100 })));

  return fc
    .constantFrom(9, 18)
    .chain((holes) =>
      fc.record({
        holes: fc.constant(holes),
        scoring: fc.constantFrom(...scoring),
        tees: fc.array(createTeeArbitrary(holes), { minLength: 3, maxLength: 3 }),
        teeIndexes: fc.oneof(fc.constant([]), fc.array(fc.nat(2), perPlayer), fc.array(fc.nat(1), perPlayer)),
        scoringTeeId: fc.constantFrom(null, 'tee-0', 'tee-1'),
        indexes: fc.array(createTenthsArbitrary(-10, 54), perPlayer),
        chFormula: fc.constantFrom('withCrPar', 'withoutCrPar'),
        roundCh: fc.boolean(),
        roundNineHalf: fc.boolean(),
        teamMethod: fc.constantFrom('average', 'adjustCh'),
        matchMethod: fc.constantFrom('phDifference', 'chDifference'),
        allowances: fc.record({ [format]: percents }, { requiredKeys: [] }),
      }),
    )
    .map((values) => buildInput({ ...values, format }));
}
