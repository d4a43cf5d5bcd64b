import { buildPlayers, buildRecentPlayers, DAY_MS, START_TIME, START_TIMESTAMP } from '@/test/builders';
import { buildTestReport } from '@/test/calculations';

import { describeIndexAge, mergeRecentPlayers } from './recent-players';

function mergePlayers(recentPlayers, players) {
  return mergeRecentPlayers(
    buildRecentPlayers(recentPlayers),
    buildTestReport({ players }).calculation.players,
    START_TIMESTAMP,
  );
}

it('replaces the record of the same name, ignoring case', () => {
  expect(mergePlayers([['alex', '20']], [['Alex ', '18.4']])).toMatchObject([
    { name: 'Alex', handicapIndex: 18.4, teeId: 'Yellow' },
  ]);
});

it('omits a player without a name', () => {
  expect(mergePlayers([], [['', '18.4']])).toEqual([]);
});

it('records nothing from a scratch event', () => {
  expect(
    mergePlayers(
      [['Alex', '18.4']],
      [
        ['Alex', '0'],
        ['Sam', '0'],
      ],
    ),
  ).toMatchObject([{ name: 'Alex', handicapIndex: 18.4 }]);
});

it('drops the least recently used player beyond 300', () => {
  expect(mergePlayers(buildPlayers(300), [['Alex', '18.4']]).slice(299)).toMatchObject([
    { name: 'Golfer 299' },
  ]);
});

it.each([
  [30, null],
  [31, '31 days old'],
])('describes an index of age %i days as %j', (dayCount, expected) => {
  expect(describeIndexAge(START_TIMESTAMP, START_TIME + dayCount * DAY_MS)).toBe(expected);
});
