import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

const KEY_PREFIX = 'store.';
const PRIVATE_KEY_PREFIX = `${KEY_PREFIX}private.`;

interface PersistedStoreOptions<State> {
  name: string;
  /** Raise it, and add `migrate`, when a released shape of the state changes. */
  version: number;
  migrate?: (storedState: unknown, storedVersion: number) => unknown;
  /** Stored state that fails it gives way to `initialState`. Use `.catch` to salvage fields. */
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
  /** Signing out resets a private store. */
  isPrivate?: boolean;
}

// A copy of AsyncStorage in memory lets a lazily imported store hydrate before its first render.
const storedValues = new Map<string, string>();
const stores = new Map<string, { rehydrate: () => unknown; reset: () => void }>();

const storage: StateStorage = {
  getItem: (key) => storedValues.get(key) ?? null,
  setItem: (key, value) => {
    storedValues.set(key, value);
    return AsyncStorage.setItem(key, value);
  },
  removeItem: (key) => {
    storedValues.delete(key);
    return AsyncStorage.removeItem(key);
  },
};

/** Creates a versioned store of plain data. Its actions are functions that call `setState`. */
export function createPersistedStore<State extends object>({
  name,
  version,
  migrate,
  schema,
  initialState,
  isPrivate = false,
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const key = `${isPrivate ? PRIVATE_KEY_PREFIX : KEY_PREFIX}${name}`;
  const store = create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name: key,
      version,
      migrate,
      storage: createJSONStorage(() => storage),
      merge: (storedState) => schema.safeParse(storedState).data ?? initialState,
    })
  );
  stores.set(key, {
    rehydrate: () => store.persist.rehydrate(),
    reset: () => store.setState(initialState, true),
  });
  return store;
}

/** Loads every store from disk. The root layout awaits it before it renders a screen. */
export async function hydrateStores(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  storedValues.clear();
  for (const [key, value] of await AsyncStorage.multiGet(keys)) {
    if (value !== null) storedValues.set(key, value);
  }
  for (const store of stores.values()) store.rehydrate();
}

export async function clearPrivateStores(): Promise<void> {
  const keys = [...storedValues.keys()].filter((key) => key.startsWith(PRIVATE_KEY_PREFIX));
  for (const key of keys) {
    stores.get(key)?.reset();
    await storage.removeItem(key);
  }
}
