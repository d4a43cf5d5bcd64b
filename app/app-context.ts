import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { countTrialDaysLeft, getAccessState, type AccessState } from '@/lib/billing/access';
import type { Course } from '@/lib/data/schemas/course';
import type { DraftActions } from '@/lib/data/stores/calculation-store';
import type { Stores, StoresByName, StoreStates } from '@/lib/data/stores/open-stores';
import type { Services } from '@/lib/services';

export type AppContextValue = { services: Services; stores: Stores };

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('useAppContext requires an AppContext provider');
  return value;
}

/** Subscribes to the selected part of one store. */
export function useAppStore<Name extends keyof StoreStates, T>(
  name: Name,
  selector: (state: StoreStates[Name]) => T,
): T {
  const stores: StoresByName = useAppContext().stores;
  const store: StoreApi<StoreStates[Name]> = stores[name];
  return useStore(store, selector);
}

export function useDraftActions(): DraftActions {
  return useAppStore('calculation', (state) => state.actions);
}

/** Undefined if no course is chosen, or if the chosen course has been deleted. */
export function useSelectedCourse(): Course | undefined {
  const courseId = useAppStore('calculation', (state) => state.draft.courseId);
  return useAppStore('courses', (state) => state.courses.find((course) => course.id === courseId));
}

export type Access = { accessState: AccessState; trialDaysLeft: number };

export function useAccess(): Access {
  const entitlement = useAppStore('entitlement', (state) => state.entitlement);
  const accessState = useAppStore('clock', (state) => getAccessState(entitlement, state.currentTime));
  const trialDaysLeft = useAppStore('clock', (state) => countTrialDaysLeft(entitlement, state.currentTime));
  return { accessState, trialDaysLeft };
}
