import * as fc from 'fast-check';

import { parsePlayerList } from './player-list';

const TEE_NAMES = ['White', 'Yellow', 'Red', 'Red (W)', '54'];

it.each([
  'Player A 18.4',
  'Player A,18.4',
  'Player A;18,4',
  'Player A, 18,4',
  'Player A\t18.4\t\t',
  'Player A: 18.4',
  'Player A - 18.4',
  'Player A – 18.4',
  '1. Player A (18.4)',
  '1.Player A 18.4',
  '12) Player A [18.4]',
  '1\tPlayer A\t18.4',
  '1,Player A,18.4',
  '1 - Player A - 18.4',
  '09:30 Player A 18.4',
  '• Player A 18.4',
  '- Player A 18.4',
  '* Player A 18.4',
  '*Player A* 18.4',
  '| Player A | 18.4 |',
  ',Player A,18.4,',
  '"Player A","18,4"',
  'Player A (HI 18.4)',
  'Player A hcp: 18.4',
  'Player A 18.4 ✅',
  '\ufeffPlayer\u00a0A\u00a018.4\u200e',
  'Player A（１８．４）',
])('reads %j as Player A with index 18.4', (line) => {
  expect(parsePlayerList(line, TEE_NAMES)).toEqual({
    players: [{ name: 'Player A', handicapIndex: 18.4, teeName: null }],
    errors: [],
  });
});

it.each([
  'Player A -2.0',
  'Player A +2',
  'Player A,-2',
  'Player A (+2,0)',
  'Player A −2',
  'Player A + 2',
  'Player A plus 2',
  'Player A - +2',
  'Player A+2',
])('reads %j as a plus handicap', (line) => {
  expect(parsePlayerList(line, TEE_NAMES).players).toEqual([
    { name: 'Player A', handicapIndex: -2, teeName: null },
  ]);
});

it.each([
  ['12.4', ''],
  ['3. 12.4', ''],
  ['12.4 yellow', ''],
  ['Player 1 12.4', 'Player 1'],
  ['Player 1,12.4', 'Player 1'],
  ['P1 12.4', 'P1'],
  ['John 2\t12.4', 'John 2'],
  ['Anne-Marie O’Neill 12.4', 'Anne-Marie O’Neill'],
  ['Smith, John, 12.4', 'Smith, John'],
  ['John\tSmith\t12.4', 'John Smith'],
  ['Jack White 12.4', 'Jack White'],
  ['Ольга 12,4', 'Ольга'],
  ['田中12.4', '田中'],
  ['أحمد ١٢٫٤', 'أحمد'],
  ['<b>Al</b> 12.4', '<b>Al</b>'],
])('reads the name in %j as %j', (line, name) => {
  expect(parsePlayerList(line, TEE_NAMES).players).toMatchObject([{ name, handicapIndex: 12.4 }]);
});

it.each([
  ['Player A\t21.6\tred (w)', 'Red (W)'],
  ['Player A,21.6,RED', 'Red'],
  ['Player A 21,6 Red W', 'Red (W)'],
  ['Player A (21.6) - yellow tees', 'Yellow'],
  ['Player A 21.6 off the whites', 'White'],
  ['Player A 21.6 54', '54'],
])('reads the tee in %j as %j', (line, teeName) => {
  expect(parsePlayerList(line, TEE_NAMES).players).toEqual([
    { name: 'Player A', handicapIndex: 21.6, teeName },
  ]);
});

it.each([
  ['Player A-8.4', 'dash could be a sign'],
  ['- 8.4', 'dash could be a sign'],
  ['Player A 2+', 'sign before the index'],
  ['Player A 2.0 +', 'sign before the index'],
  ['Player A', 'No index'],
  ['Name, Index', 'No index'],
  ['Player A 184', 'Index −10.0 to 54.0'],
  ['Player A -18.4', 'Index −10.0 to 54.0'],
  ['Player A 9 Purple', '“Purple” isn’t a tee'],
  ['Team 1', 'not a player'],
  ['Group 2:', 'not a player'],
  ['Tee off 9.30', 'not a player'],
  ['Meet at 9:30', 'Not a player'],
  ['Player A 18.45', 'at most one decimal'],
  ['Player A 18.4 20', 'More than one number'],
  ['Player A 18 (20)', 'More than one number'],
  ['Player A 18, 4', 'More than one number'],
  ['Player A 12 18.4', 'More than one number'],
  ['Player A\t12\t18.4', 'More than one number'],
  ['Player A 18. 4', 'More than one number'],
  ['Entry £20', 'No clear index'],
  ['Allowance 50%', 'a percentage'],
  ['Foursomes 50 %', 'a percentage'],
  ['Winter League Week 4', 'not a player'],
  ['Guest 1,5,Yellow', 'More than one number'],
  ['Player A,Yellow,18.4', 'a name or a tee'],
  ['18.4 Player A', 'the name, the index, then the tee'],
  [`${'A'.repeat(31)} 9`, 'over 30 characters'],
])('rejects %j with a message that contains %j', (line, cause) => {
  expect(parsePlayerList(line, TEE_NAMES)).toEqual({
    players: [],
    errors: [{ lineNumber: 1, message: expect.stringContaining(cause) }],
  });
});

it.each(['\n', '\r\n', '\r', '\u2028'])(
  'counts blank lines in line numbers with line ending %j',
  (lineEnding) => {
    const text = ['Saturday', '', 'Alex 18.4', ',,,', 'Sam', 'Jo 12.9', ''].join(lineEnding);

    expect(parsePlayerList(text, TEE_NAMES)).toMatchObject({
      players: [{ name: 'Alex' }, { name: 'Jo' }],
      errors: [{ lineNumber: 1 }, { lineNumber: 5 }],
    });
  },
);

it('names the limit for text over 20,000 characters', () => {
  expect(parsePlayerList('x'.repeat(20_001), []).errors[0].message).toBe(
    'A list can have up to 20,000 characters.',
  );
});

it('never throws on arbitrary text and tee names', () => {
  const textArbitrary = fc.string({ unit: 'binary' });

  fc.assert(
    fc.property(textArbitrary, fc.array(textArbitrary), (text, teeNames) => {
      expect(() => parsePlayerList(text, teeNames)).not.toThrow();
    }),
    { numRuns: 1000 },
  );
});

it('reports every line that has a letter or a digit as a player or an error', () => {
  fc.assert(
    fc.property(fc.array(fc.stringMatching(/^[a-c\d \t,;.()+"*-]{0,12}$/)), (lines) => {
      const { players, errors } = parsePlayerList(lines.join('\n'), TEE_NAMES);

      expect(players.length + errors.length).toBe(lines.filter((line) => /\w/.test(line)).length);
    }),
    { numRuns: 1000 },
  );
});
