import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { keyboardLink } from '@/shared/native/keyboard-link';
import { DEFAULT_RECORD, type SettingsRecord } from '../record';
import type { SettingsChange } from '../settings';
import { SettingsStore } from '../settings-store';

const KEY = 'keyboard-settings';

const store = new SettingsStore(
  keyboardLink ?? { read: () => AsyncStorage.getItem(KEY), write: (text) => AsyncStorage.setItem(KEY, text) },
  Date.now,
);

interface SettingsState {
  /** Only ever what is stored, so a failed write leaves the previous value on show. */
  record: SettingsRecord;
  saving: number;
  saveFailed: boolean;
}

export const useSettings = create<SettingsState>(() => ({ record: DEFAULT_RECORD, saving: 0, saveFailed: false }));

async function track(work: Promise<SettingsRecord>): Promise<void> {
  useSettings.setState(({ saving }) => ({ saving: saving + 1 }));
  const outcome = await work.then(
    (record) => ({ record, saveFailed: false }),
    () => ({ saveFailed: true }),
  );
  useSettings.setState(({ saving }) => ({ ...outcome, saving: saving - 1 }));
}

export const loadSettings = (): Promise<void> => track(store.get());
export const changeSettings = (change: SettingsChange): Promise<void> => track(store.set(change));
export const resetSettings = (): Promise<void> => track(store.reset());
export const adoptAnnouncement = (name: string): Promise<void> => track(store.adopt(name));
