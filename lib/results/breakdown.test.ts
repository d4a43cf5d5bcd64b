import * as fc from 'fast-check';

import { FORMAT_IDS } from '@/lib/handicap';
import { buildCourse, FOUR_BALL_MATCH, WHITE_TEE } from '@/test/builders';
import { buildTestReport, convertToReport, createInputArbitrary } from '@/test/calculations';

import { buildBreakdown } from './breakdown';

const MIXED_PAIR = {
  mode: 'mixed',
  players: [
    ['Alex', '18.4', 'Yellow'],
    ['Morgan', '21.6', 'Red (W)'],
  ],
};

function listSteps(report, rowIndex) {
  return buildBreakdown(report.rows[rowIndex], report).flatMap((section) => section.steps);
}

function readValues(steps, ...labels) {
  return steps
    .filter((step) => labels.includes(step.label))
    .map((step) => Number(step.value.replace('−', '-')));
}

it('lists each step of a four-ball player with its real numbers', () => {
  const steps = listSteps(buildTestReport(FOUR_BALL_MATCH), 0);

  expect(steps.map(({ label, detail, value }) => [label, detail, value])).toEqual([
    ['Handicap Index', undefined, '18.4'],
    ['Slope', '18.4 × 138 ÷ 113', '22.47'],
    ['Course Rating − Par', '71.9 − 72', '−0.10'],
    ['Course Handicap', 'Not rounded', '22.37'],
    ['Allowance', '90% of 22.37', '20.13'],
    ['Playing Handicap', 'To the nearest stroke', '20'],
    ['Strokes received', '20 − 7, the lowest in the match', '13'],
  ]);
});

it('gives the reason for a mixed-tee adjustment', () => {
  expect(listSteps(buildTestReport(MIXED_PAIR), 1)).toContainEqual({
    label: 'Mixed-tee adjustment',
    detail: 'Par 73 against the lowest in play, 72',
    value: '+1',
  });
});

it('shows the share of each member of a team', () => {
  const steps = listSteps(buildTestReport({ ...MIXED_PAIR, format: 'greensomes', teamSize: 2 }), 0);

  expect(steps.filter((step) => step.label.startsWith('Share')).map((step) => step.detail)).toEqual([
    '60% of 22.37',
    '40% of 27.40',
    '13.42 + 10.96',
  ]);
});

it('says "just under" when a value prints as x.50 and rounds down', () => {
  const course = buildCourse({ tees: [{ ...WHITE_TEE, courseRating: 72, slope: 113 }] });
  const report = buildTestReport({ course, sharedTeeId: null, players: [['Alex', '12.1']] });

  expect(listSteps(report, 0).at(-1)).toMatchObject({
    detail: 'It’s just under 11.50, so it rounds down',
    value: '11',
  });
});

describe.each(FORMAT_IDS)('%s', (format) => {
  function assertForEachRow(checkRow) {
    fc.assert(
      fc.property(createInputArbitrary(format), (input) => {
        const report = convertToReport(input);
        report.rows.forEach((row, rowIndex) => checkRow(row, listSteps(report, rowIndex)));
      }),
    );
  }

  it('ends in the numbers on the results card', () => {
    assertForEachRow((row, steps) => {
      expect(readValues(steps, 'Playing Handicap', steps.at(-1).label)).toEqual(
        row.matchStrokes === null ? [row.ph] : [row.ph, row.matchStrokes],
      );
    });
  });

  it('prints shares that add up to the PH before the whole-stroke adjustment', () => {
    assertForEachRow((row, steps) => {
      const total = readValues(steps, 'Allowance', 'Share of the team’s handicap').reduce(
        (sum, value) => sum + value,
      );

      // Half a stroke for rounding the PH, and 0.005 for printing each of up to four shares.
      expect(Math.abs(total + row.adjustment - row.ph)).toBeLessThanOrEqual(0.5201);
    });
  });
});
