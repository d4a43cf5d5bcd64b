import { getTeamName } from './labels';

it.each([
  [0, 'Team A'],
  [25, 'Team Z'],
  [26, 'Team AA'],
  [99, 'Team CV'],
])('names team index %i %j', (teamIndex, expected) => {
  expect(getTeamName(teamIndex)).toBe(expected);
});
