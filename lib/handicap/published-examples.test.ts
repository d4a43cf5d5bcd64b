// Worked examples from the governing bodies, which docs/calculation.md credits.
// Where a source gives only Course Handicaps, they are entered as indexes on a neutral tee.
import { buildInput } from '@/test/calculations';

import { calculateHandicaps } from '.';

function calculateField(field, options) {
  return calculateHandicaps(buildInput(options)).competitors.map((competitor) => competitor[field]);
}

describe('Rules of Handicapping, clarification of Rule 6.2a', () => {
  const options = {
    format: 'fourballStroke',
    indexes: [8.6, 10.3],
    tees: [{ courseRating: 71, slope: 125, par: 71 }],
  };

  it('gives PH 8 and 10 from unrounded Course Handicaps', () => {
    expect(calculateField('ph', options)).toEqual([8, 10]);
  });

  it('gives PH 9 and 9 from rounded Course Handicaps', () => {
    expect(calculateField('ph', { ...options, roundCh: true })).toEqual([9, 9]);
  });
});

describe('Rules of Handicapping, Appendix C', () => {
  it.each([
    ['singlesStroke', [10, 18, 27, 39], 'ph', [10, 17, 26, 37]],
    ['singlesMatch', [10, 18], 'matchStrokes', [0, 8]],
    ['fourballMatch', [10, 18, 27, 39], 'matchStrokes', [0, 7, 15, 26]],
    ['fourballStroke', [-4, 16, 7, 26], 'ph', [-3, 14, 6, 22]],
    ['fourballMatch', [-4, 16, 7, 26], 'matchStrokes', [0, 18, 10, 27]],
  ])('%s for %j gives %s %j', (format, indexes, field, expected) => {
    expect(calculateField(field, { format, indexes })).toEqual(expected);
  });

  it.each([
    [
      [10, 18, 27, 39],
      [0, 19],
    ],
    [
      [-4, 16, 7, 26],
      [0, 11],
    ],
  ])('a foursomes match for %j gives strokes %j', (indexes, expected) => {
    expect(calculateField('matchStrokes', { format: 'foursomes', scoring: 'match', indexes })).toEqual(
      expected,
    );
  });
});

describe('USGA guidance', () => {
  const tees = [{ courseRating: 72.3, slope: 135, par: 72 }];

  it('gives a 9-hole Course Handicap of 4.011 for index 8.7', () => {
    const input = buildInput({
      holes: 9,
      indexes: [8.7],
      tees: [{ courseRating: 35.3, slope: 121, par: 36 }],
    });

    expect(calculateHandicaps(input).players[0].ch).toBeCloseTo(4.0115, 4);
  });

  it('gives a Course Handicap of 12 for index 10.4 on Slope 125 without (CR − Par)', () => {
    const input = buildInput({
      indexes: [10.4],
      tees: [{ slope: 125 }],
      chFormula: 'withoutCrPar',
      roundCh: true,
    });

    expect(calculateHandicaps(input).players[0].ch).toBe(12);
  });

  it('gives 0, 15, 14 and 18 strokes in a four-ball match', () => {
    expect(
      calculateField('matchStrokes', { format: 'fourballMatch', tees, indexes: [-1.2, 12.6, 11.4, 15.2] }),
    ).toEqual([0, 15, 14, 18]);
  });

  it('gives 3 strokes in a foursomes match', () => {
    expect(
      calculateField('matchStrokes', {
        format: 'foursomes',
        scoring: 'match',
        tees,
        indexes: [8.4, 12.6, 11.4, 15.2],
      }),
    ).toEqual([0, 3]);
  });

  it('gives a four-player scramble PH 14', () => {
    expect(calculateField('ph', { format: 'scramble4', tees, indexes: [8.4, 12.6, 23.4, 31.2] })).toEqual([
      14,
    ]);
  });
});

describe('Southern California Golf Association', () => {
  it.each([
    [73.9, 72.1, 2],
    [73.5, 70.5, 3],
  ])('adjusts Course Rating %d against %d by %i', (higher, lower, expected) => {
    const tees = [{ courseRating: higher }, { courseRating: lower }];

    expect(
      calculateField('adjustment', { indexes: [0, 0], tees, teeIndexes: [0, 1], chFormula: 'withoutCrPar' }),
    ).toEqual([expected, 0]);
  });
});
