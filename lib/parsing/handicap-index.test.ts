import * as fc from 'fast-check';

import { parseHandicapIndex } from './handicap-index';

it.each([
  ['18.4', 18.4],
  ['18,4', 18.4],
  [' 18.4 ', 18.4],
  ['18.40', 18.4],
  ['١٨٫٤', 18.4],
  ['18', 18],
  ['18.', 18],
  ['.4', 0.4],
  ['0', 0],
  ['-0', 0],
  ['-2.0', -2],
  ['−2', -2],
  ['–2,0', -2],
  ['+2.0', -2],
  ['54.0', 54],
  ['+10', -10],
])('parses %j as %d', (text, expected) => {
  expect(parseHandicapIndex(text)).toBe(expected);
});

it.each(['', ' ', '-', '.', '18.45', '184', '54.1', '-10.1', '1e1', '12abc', '0x10', '--2', '1 8', '1,2.3'])(
  'rejects %j',
  (text) => {
    expect(parseHandicapIndex(text)).toBeNull();
  },
);

it('returns null or a value in range for arbitrary text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[-+\d.,]{0,5}$/)), (text) => {
      const value = parseHandicapIndex(text);

      expect(value === null || (value >= -10 && value <= 54)).toBe(true);
    }),
    { numRuns: 1000 },
  );
});
