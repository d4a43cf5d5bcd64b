import * as fc from 'fast-check';

import { createInputArbitrary } from '@/test/calculations';

import { calculateHandicaps, FORMAT_IDS, FORMATS } from '.';

function calculateResultsById(input) {
  return Object.fromEntries(
    calculateHandicaps(input).players.map(({ steps, ...result }) => [result.playerId, result]),
  );
}

describe.each(FORMAT_IDS)('%s', (format) => {
  const assertProperty = (checkInput) => fc.assert(fc.property(createInputArbitrary(format), checkInput));

  it('gives the same results for players in reverse order', () => {
    assertProperty((input) => {
      expect(calculateResultsById({ ...input, players: [...input.players].reverse() })).toEqual(
        calculateResultsById(input),
      );
    });
  });

  it('never lowers the PH for a higher index', () => {
    assertProperty((input) => {
      const [first, ...others] = input.players;
      const raised = { ...first, handicapIndex: Math.round(first.handicapIndex * 10 + 1) / 10 };

      expect(
        calculateResultsById({ ...input, players: [raised, ...others] })[first.id].ph,
      ).toBeGreaterThanOrEqual(calculateResultsById(input)[first.id].ph);
    });
  });

  it('makes no adjustment when every player is on one tee', () => {
    assertProperty((input) => {
      const players = input.players.map((player) => ({ ...player, teeId: 'tee-1' }));

      expect(
        calculateHandicaps({ ...input, players }).players.filter((player) => player.adjustment !== 0),
      ).toEqual([]);
    });
  });

  it('never returns negative zero', () => {
    assertProperty((input) => {
      const values = calculateHandicaps(input).players.flatMap((player) =>
        Object.values({ ...player, ...player.steps }),
      );

      expect(values.filter((value) => Object.is(value, -0))).toEqual([]);
    });
  });
});

it.each(FORMAT_IDS.filter((format) => FORMATS[format].scoring.includes('match')))(
  'gives the lowest side 0 strokes in a %s match',
  (format) => {
    fc.assert(
      fc.property(createInputArbitrary(format), (input) => {
        const { players } = calculateHandicaps({ ...input, scoring: 'match' });

        expect(Math.min(...players.map((player) => player.matchStrokes))).toBe(0);
      }),
    );
  },
);
