import { startsSentence } from '@/shared/text/sentences';
import { WORD_PATTERN } from '@/shared/text/words';
import type { TextSource } from '../text/read-text';

export const NUMBER_TOKEN = '0';
export const COMMA_TOKEN = ',';

export interface Sentence {
  /** Words as written, and the two tokens above. */
  tokens: string[];
  source: string;
}

const TOKEN = new RegExp(`(${WORD_PATTERN})|\\d[\\p{L}\\d]*(?:[.,:]\\d+)*|,`, 'gu');
/** Enough text before a word to tell a full stop from an abbreviation. */
const LOOK_BACK = 16;

/** Splits text by the keyboard's own rule for where a sentence starts. */
export function sentencesOf(sources: readonly TextSource[]): Sentence[] {
  const sentences: Sentence[] = [];
  // One copy of each spelling, in place of millions of slices.
  const spellings = new Map<string, string>();
  for (const { name, lines } of sources) {
    for (const line of lines) {
      let tokens: string[] | null = null;
      let lastEnd = 0;
      for (const { 0: text, 1: word, index } of line.matchAll(TOKEN)) {
        const opens = index - lastEnd > 1 && startsSentence(line.slice(Math.max(0, lastEnd - LOOK_BACK), index));
        if (!tokens || opens) sentences.push({ tokens: (tokens = []), source: name });
        if (word && !spellings.has(word)) spellings.set(word, word.normalize().replaceAll('’', "'"));
        tokens.push(word ? spellings.get(word)! : text === COMMA_TOKEN ? text : NUMBER_TOKEN);
        lastEnd = index + text.length;
      }
    }
  }
  return sentences;
}
