import { MAX_RECENT_PLAYER_COUNT } from '@/constants/limits';
import { groupItems } from '@/lib/collections';
import type { RecentPlayer } from '@/lib/data/schemas/recent-player';
import { getNameKey } from '@/lib/parsing/names';
import { countElapsedDays } from '@/lib/time';

import type { ValidPlayer } from './validate-draft';

const MAX_CURRENT_INDEX_AGE_DAYS = 30;

/**
 * Puts the named `players` first, replacing earlier records of the same name. A scratch event, where every
 * index is 0, changes nothing, because it would overwrite the players' real indexes.
 */
export function mergeRecentPlayers(
  recentPlayers: RecentPlayer[],
  players: ValidPlayer[],
  currentTimestamp: string,
): RecentPlayer[] {
  if (players.every((player) => player.handicapIndex === 0)) return recentPlayers;

  const namedPlayers = players
    .filter(({ row }) => row.name.trim() !== '')
    .map(({ row, name, handicapIndex, tee }) => ({
      name,
      handicapIndex,
      indexEditedAt: row.indexEditedAt ?? currentTimestamp,
      teeId: tee.id,
    }));
  const recordsByName = groupItems([...namedPlayers, ...recentPlayers], (player) => getNameKey(player.name));
  return [...recordsByName.values()].map(([newest]) => newest).slice(0, MAX_RECENT_PLAYER_COUNT);
}

/** Returns null for an index that is at most 30 days old. */
export function describeIndexAge(indexEditedAt: string | null, currentTime: number): string | null {
  const dayCount = indexEditedAt === null ? 0 : countElapsedDays(indexEditedAt, currentTime);
  return dayCount > MAX_CURRENT_INDEX_AGE_DAYS ? `${dayCount} days old` : null;
}
