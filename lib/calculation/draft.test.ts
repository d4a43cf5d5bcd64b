import { buildDraft, FOUR_BALL, FOUR_BALL_MATCH } from '@/test/builders';

import { changeFormat } from './draft';
import { getSides } from './player-rows';

const listNamesBySide = (draft) => getSides(draft).map((side) => side.map((row) => row.name));

it('regroups players in order and pads the last team', () => {
  expect(listNamesBySide(changeFormat(buildDraft(), 'scramble3'))).toEqual([
    ['Alex', 'Sam', 'Jo'],
    ['Chris', '', ''],
  ]);
});

it('removes the blank rows that the new format does not need', () => {
  expect(listNamesBySide(changeFormat(changeFormat(buildDraft(), 'scramble3'), 'scramble4'))).toEqual([
    ['Alex', 'Sam', 'Jo', 'Chris'],
  ]);
});

it('keeps typed players that exceed the size of the new format', () => {
  expect(changeFormat(buildDraft(), 'singlesMatch').players).toHaveLength(4);
});

it('keeps the teams when their size is unchanged', () => {
  const draft = buildDraft({ ...FOUR_BALL_MATCH, players: [['', ''], ...FOUR_BALL.slice(1)] });

  expect(listNamesBySide(changeFormat(draft, 'foursomes'))).toEqual([
    ['', 'Sam'],
    ['Jo', 'Chris'],
  ]);
});

it.each([
  ['foursomes', 'match'],
  ['fourballStroke', 'medal'],
])('changes a match to %s with scoring %s', (format, expected) => {
  expect(changeFormat(buildDraft(FOUR_BALL_MATCH), format).scoring).toBe(expected);
});
