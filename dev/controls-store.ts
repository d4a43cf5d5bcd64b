import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import type { FakeStoreState } from './billing.fake';

const CONTROLS_KEY = 'devControls';

export type Controls = FakeStoreState & { isOffline: boolean; clockOffsetDays: number };

export const controlsStore = createStore<Controls>(() => ({
  outcome: 'succeed',
  isOwned: false,
  delayMs: 600,
  isOffline: false,
  clockOffsetDays: 0,
}));

controlsStore.subscribe((controls) => AsyncStorage.setItem(CONTROLS_KEY, JSON.stringify(controls)));

/** Restores the controls, so that the fake store and the clock agree with the app's stored data after a reload. */
export async function loadControls(): Promise<void> {
  const text = await AsyncStorage.getItem(CONTROLS_KEY);
  if (text !== null) controlsStore.setState(JSON.parse(text));
}
