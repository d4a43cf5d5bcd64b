import { createStore, type StoreApi } from 'zustand';

import { mergeRecentPlayers } from '@/lib/calculation/recent-players';
import type { ValidPlayer } from '@/lib/calculation/validate-draft';
import type { RecentPlayer } from '@/lib/data/schemas/recent-player';
import type { Services } from '@/lib/services';
import { formatTimestamp } from '@/lib/time';

export type RecentPlayersState = {
  /** Most recently used first. */
  recentPlayers: RecentPlayer[];
  recordPlayers: (players: ValidPlayer[]) => void;
  deletePlayer: (name: string) => void;
  deleteAllPlayers: () => void;
};

export function createRecentPlayersStore(
  initialPlayers: RecentPlayer[],
  { getCurrentTime }: Services,
): StoreApi<RecentPlayersState> {
  return createStore<RecentPlayersState>((set, get) => ({
    recentPlayers: initialPlayers,
    recordPlayers: (players) =>
      set({
        recentPlayers: mergeRecentPlayers(get().recentPlayers, players, formatTimestamp(getCurrentTime())),
      }),
    deletePlayer: (name) =>
      set({ recentPlayers: get().recentPlayers.filter((player) => player.name !== name) }),
    deleteAllPlayers: () => set({ recentPlayers: [] }),
  }));
}
