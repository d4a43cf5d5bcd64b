import { formatNumber } from './numbers';

it.each([
  ['rounds a tie up where toFixed rounds it down', 1.005, '1.01'],
  ['rounds a negative tie toward positive infinity', -1.005, '−1.00'],
  ['prints no sign on a value that rounds to zero', -0.004, '0.00'],
])('%s', (_, value, expected) => {
  expect(formatNumber(value, 2)).toBe(expected);
});
