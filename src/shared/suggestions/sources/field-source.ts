import { startsSentence } from '@/shared/text/sentences';
import { capitalize, plain, startsWithCapital, wordEnd, wordStart } from '@/shared/text/words';
import type { Candidate, Query, SuggestionSource } from '../types';

/** A word that has been used once is about as likely as a fairly common one. */
const USED_WORD = 8;
/** Unless nothing vouches for it: then it may well be a typo. */
const DOUBTFUL_WORD = 11;
const SHORTEST = 4;
const LONGEST = 40;
const MOST_WORDS = 3;
const MOST_MATCHES = 40;

/** Words already in the field, nearest the cursor first. Nothing is kept between queries. */
export class FieldSource implements SuggestionSource {
  constructor(private readonly isKnown: (word: string) => boolean) {}

  suggest({ word, before, after }: Query): Candidate[] {
    if (!word) return [];
    const text = `${after.slice(wordEnd(after))}\n${before}`;
    const found = new Map<string, Candidate>();
    for (const start of new Set([word, word.toLowerCase(), capitalize(word.toLowerCase()), word.toUpperCase()])) {
      let at = text.length;
      for (let matches = 0; at > 0 && matches < MOST_MATCHES && found.size < MOST_WORDS; matches++) {
        at = text.lastIndexOf(start, at - 1);
        if (at < 0 || wordStart(text, at) < at) continue;
        const used = text.slice(at, wordEnd(text, at));
        if (used.length < SHORTEST || used.length > LONGEST || found.has(plain(used))) continue;
        const isName = startsWithCapital(used) && !startsSentence(text.slice(Math.max(0, at - 16), at));
        const cost = isName || this.isKnown(used) ? USED_WORD : DOUBTFUL_WORD;
        found.set(plain(used), { text: used, source: 'completion', cost });
      }
    }
    return [...found.values()];
  }
}
