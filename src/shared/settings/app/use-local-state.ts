import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { create } from 'zustand';
import { parseStored } from '../record';

const KEY = 'app-state';

const StoredState = v.object({
  setupCompleted: v.boolean(),
  lastPracticeIndex: v.pipe(v.number(), v.safeInteger()),
  /** When the app last heard the keyboard, as an ISO date. */
  lastSeenAt: v.nullable(v.string()),
});

/** What the app remembers for itself. The keyboard never reads it. */
export type AppLocalState = v.InferOutput<typeof StoredState>;

export const useLocalState = create<AppLocalState>(() => ({
  setupCompleted: false,
  lastPracticeIndex: -1,
  lastSeenAt: null,
}));

// None of this is a choice of the user's, so when storage fails the app goes on with it in memory.
export async function loadLocalState(): Promise<void> {
  const text = await AsyncStorage.getItem(KEY).catch(() => null);
  useLocalState.setState(parseStored(StoredState, text) ?? {});
}

export function changeLocalState(change: Partial<AppLocalState>): void {
  useLocalState.setState(change);
  AsyncStorage.setItem(KEY, JSON.stringify(useLocalState.getState())).catch(() => undefined);
}
