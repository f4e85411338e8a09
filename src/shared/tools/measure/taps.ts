import type { InspectedKey, Pair } from '@/shared/native/bundle/inspect';
import type { LayoutMode } from '@/shared/settings/settings';
import type { Typist } from '../drive/typist';
import { NO_CAPITALS, share, slotOf } from './figures';

/** A person who looks late sees the rail only after this many letters. */
const LATE = 3;

interface Run {
  taps: number;
  foreseen: number;
  /** The keys tapped on the letters board. */
  path: InspectedKey[];
  corner: Pair;
}

/** A typist who never slips, and who takes a word from the rail once `firstLook` of its letters are typed. */
function typeLines(typist: Typist, lines: string[][], layoutMode: LayoutMode, firstLook: number): Run {
  const path: InspectedKey[] = [];
  let foreseen = 0;
  typist.taps = 0;
  const press = (name: string): void => {
    const key = typist.reach(name);
    if (name !== "'") path.push(key);
    typist.tapAt(key.center);
  };
  for (const words of lines) {
    typist.open({ settings: { layoutMode }, field: NO_CAPITALS });
    for (const word of words) {
      let typed = 0;
      while (typed < word.length && (typed < firstLook || slotOf(typist, word) < 0)) press(word[typed++]);
      press(typed < word.length ? typist.pickKey(slotOf(typist, word)) : 'space');
      if (typed === 0) foreseen++;
    }
  }
  return { taps: typist.taps, foreseen, path, corner: typist.host.keys.panel };
}

const between = (a: Pair, b: Pair): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

/** Of the one-thumb board over Standard: distance from the corner, and distance moved. */
function againstStandard(ours: Run, standard: Run): { reach: number; travel: number } {
  const ratio = (length: (run: Run, i: number) => number): number => {
    const total = (run: Run): number => run.path.reduce((sum, _, i) => sum + length(run, i), 0);
    return Number((total(ours) / total(standard)).toFixed(3));
  };
  return {
    reach: ratio(({ path, corner }, i) => between(path[i].center, corner)),
    travel: ratio(({ path }, i) => between(path[i].center, path[Math.max(0, i - 1)].center)),
  };
}

export function measureTaps(typist: Typist, lines: string[][]): object {
  const words = lines.flat();
  const characters = words.reduce((sum, word) => sum + word.length + 1, 0);
  const run = (layoutMode: LayoutMode, firstLook: number): Run => typeLines(typist, lines, layoutMode, firstLook);
  const attentive = run('oneThumb', 0);
  return {
    words: words.length,
    tapsSaved: share(characters - attentive.taps, characters),
    tapsSavedLookingLate: share(characters - run('oneThumb', LATE).taps, characters),
    nextWordOffered: share(attentive.foreseen, words.length),
    lettersOnly: againstStandard(run('oneThumb', Infinity), run('standard', Infinity)),
    withSuggestions: againstStandard(attentive, run('standard', 0)),
  };
}
