import type { Typist } from '../drive/typist';
import { NO_CAPITALS, share, slotOf } from './figures';

/** Each line is a misspelling and the word that was meant. */
export function measureTypos(typist: Typist, lines: string[][]): object {
  const pairs = lines.filter((words) => words.length === 2);
  if (pairs.length === 0) throw new Error('No line holds a misspelling and then the word that was meant.');
  const offered = pairs.filter(([typo, intended]) => {
    typist.open({ field: NO_CAPITALS });
    typist.type(typo);
    return slotOf(typist, intended) >= 0;
  });
  return {
    typos: pairs.length,
    skipped: lines.length - pairs.length,
    intendedOffered: share(offered.length, pairs.length),
  };
}
