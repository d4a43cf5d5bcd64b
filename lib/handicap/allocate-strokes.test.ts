import { allocateStrokes } from '.';

const ODD_INDEXES = [7, 3, 15, 5, 9, 11, 13, 1, 17];

it.each([
  ['allocates to the lowest stroke indexes first', 3, [0, 1, 0, 1, 0, 0, 0, 1, 0]],
  ['wraps round after every hole has a stroke', 11, [1, 2, 1, 1, 1, 1, 1, 2, 1]],
  ['gives strokes back from the highest stroke index', -2, [0, 0, -1, 0, 0, 0, 0, 0, -1]],
  ['wraps round when giving strokes back', -10, [-1, -1, -1, -1, -1, -1, -1, -1, -2]],
  ['allocates nothing for 0', 0, [0, 0, 0, 0, 0, 0, 0, 0, 0]],
])('%s', (_, strokeCount, expected) => {
  expect(allocateStrokes(strokeCount, ODD_INDEXES)).toEqual(expected);
});
