import * as fc from 'fast-check';

import { FORMAT_IDS } from '@/lib/handicap';
import { buildTestReport, convertToReport, createInputArbitrary } from '@/test/calculations';

import { buildStrokeCards, describeStrokeHoles } from './stroke-cards';

const THREE_TEES = {
  mode: 'mixed',
  players: [
    ['Alex', '18.4', 'Yellow'],
    ['Kim', '14.3', 'Red (W)'],
    ['Sam', '6.2', 'White'],
  ],
};

it('builds one card for each different set of stroke indexes', () => {
  expect(buildStrokeCards(buildTestReport(THREE_TEES).rows)).toMatchObject([
    { teeNames: ['Yellow', 'White'], rows: [{ name: 'Alex' }, { name: 'Sam' }] },
    { teeNames: ['Red (W)'], rows: [{ name: 'Kim' }] },
  ]);
});

it('uses the scoring tee’s card for a shared-ball team', () => {
  const report = buildTestReport({ ...THREE_TEES, format: 'scramble3', teamSize: 3, scoringTeeId: 'White' });

  expect(buildStrokeCards(report.rows)).toMatchObject([{ teeNames: ['White'], rows: [{ name: 'Team A' }] }]);
});

it.each([
  [1, 'One stroke on the lowest stroke index'],
  [7, 'One stroke on the 7 lowest stroke indexes'],
  [18, 'One stroke on every hole'],
  [38, 'Two strokes on every hole, and one more on the 2 lowest stroke indexes'],
  [-2, 'Gives one stroke back on the 2 highest stroke indexes'],
])('describes %i strokes without stroke indexes as %j', (strokeCount, expected) => {
  expect(describeStrokeHoles({ strokeCount, cardTee: {} }, 18)).toBe(expected);
});

it.each(FORMAT_IDS)('allocates strokes that add up to the total in %s', (format) => {
  fc.assert(
    fc.property(createInputArbitrary(format), (input) => {
      const { rows } = convertToReport(input);
      const totals = buildStrokeCards(rows).flatMap((card) =>
        card.rows.map((row) => [row.id, row.strokesByHole.reduce((sum, count) => sum + count)]),
      );

      expect(new Map(totals)).toEqual(
        new Map(rows.map((row) => [row.id, input.scoring === 'match' ? row.matchStrokes : row.ph])),
      );
    }),
  );
});
