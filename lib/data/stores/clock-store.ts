import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/lib/services';

/** Components read the time from this store, because rendering must be pure. */
export type ClockState = { currentTime: number; refreshTime: () => void };

export function createClockStore({ getCurrentTime }: Services): StoreApi<ClockState> {
  return createStore<ClockState>((set) => ({
    currentTime: getCurrentTime(),
    refreshTime: () => set({ currentTime: getCurrentTime() }),
  }));
}
