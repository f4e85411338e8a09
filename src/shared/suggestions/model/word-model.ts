import { isDigitAt, startsSentence } from '@/shared/text/sentences';
import { fold, isLetterAt, wordStart } from '@/shared/text/words';
import {
  ALPHABET,
  APOSTROPHE,
  COMMA,
  letterCostIndex,
  MOST_CONTEXT,
  NUMBER,
  SENTENCE_START,
  STEPS_PER_NAT,
  UNKNOWN,
} from './format';
import { ModelFile } from './model-file';
import { type Context, Ngrams } from './ngrams';
import { type Prefix, Vocabulary } from './vocabulary';

/** Enough text to hold the words that the model looks at. */
export const CONTEXT_UNITS = 96;
/** The share of words, names mostly, that the model does not know. */
const UNKNOWN_WORD_RATE = 0.03;
/** A word is seldom followed by anything but a space, but a space is seldom the first thing typed. */
const SPACE_BEFORE_WORD = 0.02;

/** Reads the model in place. Any method may throw if the file is damaged; none can hang. */
export class WordModel {
  readonly file: ModelFile;
  readonly vocabulary: Vocabulary;
  readonly ngrams: Ngrams;
  private last?: { before: string; context: Context };

  constructor(bytes: Uint8Array) {
    this.file = new ModelFile(bytes);
    this.vocabulary = new Vocabulary(this.file.sections);
    this.ngrams = new Ngrams(this.file.sections);
  }

  /** Remembered, since it is the same for every letter of a word. */
  contextAfter(text: string): Context {
    const before = text.slice(-CONTEXT_UNITS);
    if (this.last?.before !== before) this.last = { before, context: this.ngrams.context(this.tokensBefore(before)) };
    return this.last.context;
  }

  forget(): void {
    this.last = undefined;
  }

  /** The chance that the next word starts with `word` and then `next`, a letter or a space. */
  chanceOfNext(before: string, word: string, next: string): number {
    if (next === ' ' && !word) return SPACE_BEFORE_WORD;
    const { vocabulary, ngrams } = this;
    const context = this.contextAfter(before);
    const letters = fold(word);
    const chance = (prefix: Prefix | null, end: number | undefined = prefix?.end): number =>
      prefix ? ngrams.probability(context, vocabulary.firstWord[prefix.node], end!) : 0;
    const unknown = UNKNOWN_WORD_RATE * this.chanceOfSpelling(letters + next);
    if (next !== ' ')
      return unknown + chance(vocabulary.find(letters + next)) + chance(vocabulary.find(`${letters}'${next}`));
    const whole = vocabulary.find(letters);
    return unknown + (whole ? chance(whole, vocabulary.wholeEnd(whole)) : 0);
  }

  private chanceOfSpelling(letters: string): number {
    let [second, last, steps] = [APOSTROPHE, APOSTROPHE, 0];
    for (const character of letters) {
      const letter = Math.max(APOSTROPHE, ALPHABET.indexOf(character));
      steps += this.file.sections.letterCost[letterCostIndex(second, last, letter)];
      second = last;
      last = letter;
    }
    return Math.exp(-steps / STEPS_PER_NAT);
  }

  /** Nearest first. A comma counts only straight before the cursor, as it did in training. */
  private tokensBefore(before: string): number[] {
    const tokens = before.trimEnd().endsWith(',') ? [COMMA] : [];
    let rest = before;
    while (tokens.length < MOST_CONTEXT) {
      if (startsSentence(rest)) return [...tokens, SENTENCE_START];
      let end = rest.length;
      while (end > 0 && !isLetterAt(rest, end - 1) && !isDigitAt(rest, end - 1)) end--;
      const start = wordStart(rest, end);
      const word = rest.slice(start, end);
      rest = rest.slice(0, start);
      if (isDigitAt(rest, start - 1)) {
        tokens.push(NUMBER);
        rest = rest.replace(/\d[\d.,:]*$/, '');
      } else {
        tokens.push(this.vocabulary.idOf(word, !startsSentence(rest)) ?? UNKNOWN);
      }
    }
    return tokens;
  }
}
