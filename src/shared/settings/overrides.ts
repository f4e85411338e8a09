import * as v from 'valibot';
import { parseStored, Revision, type SettingsRecord } from './record';
import {
  HANDS,
  KEY_SETTINGS,
  type KeySetting,
  type KeySettingsChange,
  LAYOUT_MODES,
  type KeyboardSettings,
} from './settings';

/** The keyboard's own changes, which it cannot write to the shared record, each with the revision that it was made over. */
export type Overrides = { [Name in KeySetting]?: { value: KeyboardSettings[Name]; over: number } };

const StoredOverrides = v.object({
  layoutMode: v.optional(v.object({ value: v.picklist(LAYOUT_MODES), over: Revision })),
  hand: v.optional(v.object({ value: v.picklist(HANDS), over: Revision })),
});

export function parseOverrides(text: string | null): Overrides {
  return parseStored(StoredOverrides, text) ?? {};
}

export function withOverride(
  overrides: Overrides,
  change: KeySettingsChange,
  { revisions }: SettingsRecord,
): Overrides {
  const changed = KEY_SETTINGS.filter((name) => change[name] !== undefined);
  return {
    ...overrides,
    ...Object.fromEntries(changed.map((name) => [name, { value: change[name], over: revisions[name] }])),
  };
}

/** The one rule for which change wins: the keyboard's, unless the app has made a choice since. */
export function inForce(record: SettingsRecord, overrides: Overrides): SettingsRecord {
  const current = KEY_SETTINGS.filter((name) => overrides[name]?.over === record.revisions[name]);
  return { ...record, ...Object.fromEntries(current.map((name) => [name, overrides[name]!.value])) };
}
