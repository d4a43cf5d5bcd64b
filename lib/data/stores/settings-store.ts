import { createStore, type StoreApi } from 'zustand';

import { isAllowanceChanged, type FormatId, type Settings } from '@/lib/handicap';

export type SettingsState = {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => void;
  /** Stores an override only if `allowance` differs from the recommended one. */
  setAllowance: (format: FormatId, allowance: readonly number[]) => void;
};

export function createSettingsStore(initialSettings: Settings): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => ({
    settings: initialSettings,

    updateSettings: (changes) => set({ settings: { ...get().settings, ...changes } }),

    setAllowance(format, allowance) {
      const allowances = { ...get().settings.allowances, [format]: allowance };
      if (!isAllowanceChanged(format, allowances)) delete allowances[format];
      get().updateSettings({ allowances });
    },
  }));
}
