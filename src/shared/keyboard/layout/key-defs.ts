import type { Slot } from '@/shared/suggestions/types';

export type BoardName = 'letters' | 'numbers' | 'symbols1' | 'symbols2';

export type KeyKind =
  | 'char'
  | 'shift'
  | 'backspace'
  | 'space'
  | 'return'
  | 'mode'
  | 'mirror'
  | 'layoutSwitch'
  | 'emoji'
  | 'globe'
  | 'suggestSlot'
  | 'suggestShortcut';

/** What a key is, wherever it sits. */
export interface KeyDef {
  /** A character key's id is its unshifted character. */
  id: string;
  label: string;
  output: string;
  kind: KeyKind;
  /** Set for the letters alone. */
  qwertyRow: 1 | 2 | 3 | null;
  slot?: Slot;
}

export interface LayoutDef<Key extends KeyDef> {
  id: string;
  keys: readonly Key[];
}

export const QWERTY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'] as const;

const NAMED: Record<string, Partial<KeyDef>> = {
  space: { kind: 'space', label: 'space', output: ' ' },
  return: { kind: 'return', output: '\n' },
  backspace: { kind: 'backspace' },
  shift: { kind: 'shift' },
  letters: { kind: 'mode', label: 'ABC' },
  numbers: { kind: 'mode', label: '123' },
  symbols: { kind: 'mode', label: '#+=' },
  nextPage: { kind: 'mode' },
  mirror: { kind: 'mirror' },
  layoutSwitch: { kind: 'layoutSwitch' },
  emoji: { kind: 'emoji' },
  globe: { kind: 'globe' },
  slot0: { kind: 'suggestSlot', slot: 0 },
  slot1: { kind: 'suggestSlot', slot: 1 },
  slot2: { kind: 'suggestSlot', slot: 2 },
  shortcut0: { kind: 'suggestShortcut', slot: 0 },
  shortcut1: { kind: 'suggestShortcut', slot: 1 },
  shortcut2: { kind: 'suggestShortcut', slot: 2 },
};

export function keyDef(id: string): KeyDef {
  if (id.length > 1) return { id, label: '', output: '', kind: 'char', qwertyRow: null, ...NAMED[id] };
  const row = QWERTY_ROWS.findIndex((letters) => letters.includes(id)) + 1;
  return { id, label: id, output: id, kind: 'char', qwertyRow: (row || null) as KeyDef['qwertyRow'] };
}

export function isLetter(key: KeyDef): boolean {
  return key.qwertyRow !== null;
}

/** Pairs that trade places on the left hand's board, so that they still read in order: 1 2 3, and ( ). */
const ORDERED_PAIRS = ['13', '46', '79', '()', '[]', '{}', '<>', '«»', '“”', '‘’'];

export function mirrorTwin(key: KeyDef): KeyDef {
  const pair = ORDERED_PAIRS.find((both) => both.includes(key.id));
  return pair ? keyDef(pair.replace(key.id, '')) : key;
}
