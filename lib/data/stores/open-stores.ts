import type { StoreApi } from 'zustand';

import { createStorage, STORAGE_KEYS, type StorageKey, type StorageStatus } from '@/lib/data/storage';
import { readStoredData, type StoredData } from '@/lib/data/stored-data';
import type { Services } from '@/lib/services';

import { createCalculationStore, type CalculationState } from './calculation-store';
import { createClockStore, type ClockState } from './clock-store';
import { createCoursesStore, type CoursesState } from './courses-store';
import { createEntitlementStore, type EntitlementState } from './entitlement-store';
import { createRecentPlayersStore, type RecentPlayersState } from './recent-players-store';
import { createSettingsStore, type SettingsState } from './settings-store';

export type StoreStates = {
  courses: CoursesState;
  settings: SettingsState;
  calculation: CalculationState;
  entitlement: EntitlementState;
  recentPlayers: RecentPlayersState;
  clock: ClockState;
  storageStatus: StorageStatus;
};

export type StoresByName = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

export type Stores = StoresByName & {
  /** Clears the storage status and writes every key from memory, including keys that were unreadable. */
  overwriteStorage: () => Promise<void>;
};

/** Reads all stored data, then creates the stores and persists each later change. Never rejects. */
export async function openStores(services: Services): Promise<Stores> {
  const storage = createStorage();
  const data = await readStoredData(storage, services.getCurrentTime());

  const courses = createCoursesStore(data.courses, storage);
  const settings = createSettingsStore(data.settings);
  const calculation = createCalculationStore(data.lastSession, services);
  const entitlement = createEntitlementStore(data.entitlement, services);
  const recentPlayers = createRecentPlayersStore(data.recentPlayers, services);

  const valueGetters: { [Key in StorageKey]: () => StoredData[Key] } = {
    courses: () => courses.getState().courses,
    settings: () => settings.getState().settings,
    lastSession: () => calculation.getState().draft,
    entitlement: () => entitlement.getState().entitlement,
    recentPlayers: () => recentPlayers.getState().recentPlayers,
  };
  const persistKey = (key: StorageKey): Promise<void> => storage.writeInBackground(key, valueGetters[key]());

  // The courses store awaits its own writes.
  settings.subscribe(() => persistKey('settings'));
  calculation.subscribe(() => persistKey('lastSession'));
  entitlement.subscribe(() => persistKey('entitlement'));
  recentPlayers.subscribe(() => persistKey('recentPlayers'));

  // Records the trial start on the first launch.
  persistKey('entitlement');

  async function overwriteStorage(): Promise<void> {
    storage.status.setState({ unreadableKeys: [], corruptKeys: [] });
    await Promise.all(STORAGE_KEYS.map(persistKey));
  }

  const clock = createClockStore(services);
  return {
    courses,
    settings,
    calculation,
    entitlement,
    recentPlayers,
    clock,
    storageStatus: storage.status,
    overwriteStorage,
  };
}
