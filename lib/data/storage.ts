import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';

import { createTaskQueue } from '@/lib/async';

const FORMAT_VERSION = 1;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.unknown() }),
);

export const STORAGE_KEYS = ['courses', 'settings', 'entitlement', 'lastSession', 'recentPlayers'] as const;
export type StorageKey = (typeof STORAGE_KEYS)[number];

export type StorageStatus = {
  /** Keys whose read rejected, or that a newer release wrote. While there are any, no key is written. */
  unreadableKeys: StorageKey[];
  /** Keys that held invalid data, of which the valid part was recovered. */
  corruptKeys: StorageKey[];
  /** Keys whose last background write rejected. */
  unsavedKeys: StorageKey[];
};

export type Storage = {
  status: StoreApi<StorageStatus>;
  /**
   * Never rejects. `recover` receives data that fails `schema`, or undefined when there is none, and returns
   * its valid part over the defaults. Every key must be read before any key is written.
   */
  readValue: <T>(
    key: StorageKey,
    schema: v.GenericSchema<unknown, T>,
    recover: (data: unknown) => T,
  ) => Promise<T>;
  /** Rejects when the write fails. Resolves without writing while any key is unreadable. */
  writeValue: (key: StorageKey, data: unknown) => Promise<void>;
  /** Never rejects. Reports a failure in `unsavedKeys`. */
  writeInBackground: (key: StorageKey, data: unknown) => Promise<void>;
};

export function createStorage(): Storage {
  const status = createStore<StorageStatus>(() => ({ unreadableKeys: [], corruptKeys: [], unsavedKeys: [] }));
  const pendingBackups = new Map<StorageKey, string>();
  const enqueueTask = createTaskQueue();

  function setKeyListed(listName: keyof StorageStatus, key: StorageKey, isListed: boolean): void {
    const keys = status.getState()[listName];
    if (keys.includes(key) === isListed) return;
    status.setState({ [listName]: isListed ? [...keys, key] : keys.filter((other) => other !== key) });
  }

  async function readText(key: StorageKey): Promise<string | null> {
    try {
      return await AsyncStorage.getItem(key);
    } catch {
      // No retry: on iOS a second read returns null, and any later write makes the loss permanent.
      setKeyListed('unreadableKeys', key, true);
      return null;
    }
  }

  const readValue: Storage['readValue'] = async (key, schema, recover) => {
    const text = await readText(key);
    if (text === null) return recover(undefined);

    const envelope = v.safeParse(envelopeSchema, text);
    if (envelope.success && envelope.output.version > FORMAT_VERSION) {
      setKeyListed('unreadableKeys', key, true);
      return recover(undefined);
    }

    const data = envelope.success ? envelope.output.data : undefined;
    const result = v.safeParse(schema, data, { abortEarly: true });
    if (result.success) return result.output;

    pendingBackups.set(key, text);
    setKeyListed('corruptKeys', key, true);
    return recover(data);
  };

  const writeValue: Storage['writeValue'] = (key, data) =>
    enqueueTask(async () => {
      if (status.getState().unreadableKeys.length > 0) return;

      const corruptText = pendingBackups.get(key);
      if (corruptText !== undefined) {
        await AsyncStorage.setItem(`${key}.corrupt`, corruptText);
        pendingBackups.delete(key);
      }
      await AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));
    });

  const writeInBackground: Storage['writeInBackground'] = (key, data) =>
    writeValue(key, data).then(
      () => setKeyListed('unsavedKeys', key, false),
      () => setKeyListed('unsavedKeys', key, true),
    );

  return { status, readValue, writeValue, writeInBackground };
}
