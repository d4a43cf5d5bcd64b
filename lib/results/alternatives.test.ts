import { buildCourse, FOUR_BALL_MATCH, NEUTRAL_TEE } from '@/test/builders';
import { buildTestReport } from '@/test/calculations';

import { findAlternatives } from './alternatives';

function listExplanations(options, rowIndex = 0) {
  const report = buildTestReport(options);
  return findAlternatives(report.rows[rowIndex], report).map((alternative) => alternative.explanation);
}

it('gives the PH under the other choice of roundCh', () => {
  expect(listExplanations(FOUR_BALL_MATCH, 1)).toEqual([
    expect.stringContaining('Rounding the Course Handicap first gives a Playing Handicap of 6.'),
  ]);
});

it('gives the PH under the other choice of roundNineHalf', () => {
  const course = buildCourse({ holes: 9, tees: [{ ...NEUTRAL_TEE, courseRating: 36, par: 36 }] });
  const options = {
    course,
    sharedTeeId: null,
    players: [['Alex', '12.9']],
    settings: { allowances: { singlesStroke: [100] } },
  };

  expect(listExplanations(options)).toEqual([
    expect.stringContaining('Leaving the 9-hole index unrounded gives a Playing Handicap of 6.'),
  ]);
});

it('gives the strokes under the other matchMethod', () => {
  const players = ['16', '9', '2', '19'].map((indexText) => ['', indexText]);
  const options = {
    ...FOUR_BALL_MATCH,
    course: buildCourse({ tees: [NEUTRAL_TEE] }),
    sharedTeeId: null,
    players,
  };

  expect(listExplanations(options)).toEqual([
    expect.stringContaining('Taking the allowance of the difference gives 13 strokes.'),
  ]);
});

it('returns nothing when no setting changes the result', () => {
  expect(listExplanations({ players: [['Alex', '18.4']] })).toEqual([]);
});
