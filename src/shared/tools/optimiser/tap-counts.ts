import { claimByOdds } from '@/shared/keyboard/touch/claims';
import { Rail } from '@/shared/suggestions/rail';
import type { Suggester } from '@/shared/suggestions/suggester';
import type { Query } from '@/shared/suggestions/types';
import { startsSentence } from '@/shared/text/sentences';
import { plain, startsWithCapital } from '@/shared/text/words';

export const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
export const SHORTCUTS = ['shortcut0', 'shortcut1', 'shortcut2'];
export const MARKS = ['.', ',', '?'];
export const CONTROLS = ['space', 'backspace', 'shift', 'numbers', 'return', ...MARKS];
/** A key's place in this list is its index in every table of counts. */
export const KEYS = [...LETTERS, ...SHORTCUTS, ...CONTROLS];

const BACKSPACE_SHARE = 1 / 20;
const BACKSPACE = KEYS.indexOf('backspace');

export interface TapCounts {
  /** The share of taps that go from one key to another, at `from * KEYS.length + to`, without and with the shortcuts. */
  byLetters: Float64Array;
  byShortcuts: Float64Array;
  /** For two letters: how far the model lets the second claim into the first when the first is meant. One per sample. */
  claims: number[][];
}

/** Shares that sum to 1, with one tap in twenty a detour to backspace and back. */
function withBackspace(taps: number[]): Float64Array {
  const shares = new Float64Array(KEYS.length ** 2);
  const each = 1 / taps.length;
  taps.forEach((key, i) => {
    shares[(taps[i - 1] ?? key) * KEYS.length + key] += each * (1 - 2 * BACKSPACE_SHARE);
    shares[key * KEYS.length + BACKSPACE] += each * BACKSPACE_SHARE;
    shares[BACKSPACE * KEYS.length + key] += each * BACKSPACE_SHARE;
  });
  return shares;
}

/** Types the lines twice: letter by letter, and taking each word from the rail as soon as it shows. */
export function countTaps(lines: readonly string[], suggester: Suggester): TapCounts {
  const rail = new Rail(suggester);
  const byLetters: string[] = [];
  const byShortcuts: string[] = [];
  const claims: number[][] = Array.from({ length: LETTERS.length ** 2 }, () => []);
  // There is no board yet, so there are no corrections by where the keys are.
  const centers = LETTERS.map((_, i) => ({ x: i * 1000, y: 0 }));

  const noteClaims = (query: Query, meant: number): void => {
    const chances = LETTERS.map((letter) => suggester.chanceOfNext(query, letter) ?? 1);
    chances.forEach((chance, other) =>
      claims[meant * LETTERS.length + other].push(claimByOdds(chance, chances[meant])),
    );
  };

  for (const line of lines) {
    for (const { 1: written, 2: mark, index } of line.matchAll(/(?:([a-z]+(?:['’][a-z]+)*)|\d+)([.,?!]?)/gi)) {
      const before = line.slice(0, index);
      const word = plain(written ?? '');
      const keysFor = (letters: string): string[] =>
        [...letters].map((letter) => (letter === "'" ? 'numbers' : letter));
      const markKeys = mark ? [MARKS.includes(mark) ? mark : 'numbers'] : [];
      const shift = word && startsWithCapital(written) && !startsSentence(before) ? ['shift'] : [];
      let picked: string[] | undefined;
      for (let typed = 0; typed < word.length; typed++) {
        const query = { word: word.slice(0, typed), before, after: '', taps: [], centers, corrects: false };
        if (word[typed] !== "'") noteClaims(query, LETTERS.indexOf(word[typed]));
        if (picked) continue;
        rail.show(query, 'usual');
        const slot = rail.slots.findIndex((shown) => shown && plain(shown.text) === word);
        if (slot >= 0) picked = [...keysFor(query.word), SHORTCUTS[slot], ...markKeys];
      }
      const typedOut = [...shift, ...(word ? keysFor(word) : ['numbers']), ...markKeys, 'space'];
      byLetters.push(...typedOut);
      byShortcuts.push(...(picked ?? typedOut));
    }
    // About every other message ends with return; the rest are sent by the app's own button.
    if (line.length % 2) [byLetters, byShortcuts].forEach((taps) => taps.push('return'));
  }
  if (byLetters.length === 0) throw new Error('The text holds no words.');
  const indexes = (taps: string[]): number[] => taps.map((name) => KEYS.indexOf(name));
  return { byLetters: withBackspace(indexes(byLetters)), byShortcuts: withBackspace(indexes(byShortcuts)), claims };
}
