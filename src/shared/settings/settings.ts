export const HANDS = ['right', 'left'] as const;
export const LAYOUT_MODES = ['oneThumb', 'standard'] as const;

export type Hand = (typeof HANDS)[number];
export type LayoutMode = (typeof LAYOUT_MODES)[number];

export interface KeyboardSettings {
  layoutMode: LayoutMode;
  hand: Hand;
  learningColors: boolean;
  keySound: boolean;
  schemaVersion: 1;
}

export type SettingsChange = Partial<Omit<KeyboardSettings, 'schemaVersion'>>;

/** The settings that keys on the keyboard change. */
export const KEY_SETTINGS = ['layoutMode', 'hand'] as const;
export type KeySetting = (typeof KEY_SETTINGS)[number];
export type KeySettingsChange = Partial<Pick<KeyboardSettings, KeySetting>>;

export const DEFAULT_SETTINGS: KeyboardSettings = {
  layoutMode: 'oneThumb',
  hand: 'right',
  learningColors: false,
  keySound: false,
  schemaVersion: 1,
};
