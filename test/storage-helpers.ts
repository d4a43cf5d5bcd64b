import AsyncStorage from '@react-native-async-storage/async-storage';

import { serializeStoredData } from './builders';

const { getItem, setItem } = AsyncStorage;

export function seedStorage(dataByKey) {
  return AsyncStorage.multiSet(serializeStoredData(dataByKey));
}

/** Waits for pending writes, and bypasses any injected failure. */
export async function readStoredText(key) {
  await jest.advanceTimersByTimeAsync(0);
  return getItem(key);
}

export async function readStoredValue(key) {
  return JSON.parse(await readStoredText(key))?.data;
}

/** Makes `method` reject for `failingKey` until `restoreStorage` is called or the test ends. */
export function failStorageCalls(method, failingKey) {
  const original = AsyncStorage[method];
  AsyncStorage[method] = (key, ...args) =>
    key === failingKey ? Promise.reject(new Error(`${method} failed for "${key}"`)) : original(key, ...args);
}

export function restoreStorage() {
  Object.assign(AsyncStorage, { getItem, setItem });
}

afterEach(restoreStorage);
