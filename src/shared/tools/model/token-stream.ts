import { COMMA, MOST_CONTEXT, NUMBER, SENTENCE_START, UNKNOWN } from '@/shared/suggestions/model/format';
import type { Word } from './choose-words';
import { COMMA_TOKEN, NUMBER_TOKEN, type Sentence } from './corpus';

/** The text as ids, in runs that each begin with `SENTENCE_START`. A token that is only context has weight 0. */
export interface TokenStream {
  ids: Uint16Array;
  weights: Float32Array;
}

function idFinder(words: readonly Word[]): (token: string, isFirst: boolean) => number {
  const exact = new Map(words.map(({ form }, id) => [form, id]));
  const anyCase = new Map(words.map(({ form }, id): [string, number] => [form.toLowerCase(), id]).reverse());
  anyCase.set(NUMBER_TOKEN, NUMBER);
  // "dont" in the text teaches "don't".
  for (const [form, id] of [...anyCase]) {
    const bare = form.replace("'", '');
    if (!anyCase.has(bare)) anyCase.set(bare, id);
  }
  return (token, isFirst) => (isFirst ? undefined : exact.get(token)) ?? anyCase.get(token.toLowerCase()) ?? UNKNOWN;
}

/**
 * Many people leave commas out, so a sentence is learnt without them.
 * Each comma then adds a short run of its own, which teaches only the word after it.
 */
export function tokenStream(sentences: readonly Sentence[], weights: Float32Array, words: Word[]): TokenStream {
  const idOf = idFinder(words);
  const ids: number[] = [];
  const tokenWeights: number[] = [];
  const addRun = (run: number[], weight: number, firstCounted: number): void =>
    run.forEach((id, i) => {
      ids.push(id);
      tokenWeights.push(i >= firstCounted && id < UNKNOWN ? weight : 0);
    });

  sentences.forEach(({ tokens }, s) => {
    const run = [SENTENCE_START];
    tokens.forEach((token, i) => {
      if (token === COMMA_TOKEN) return;
      const id = idOf(token, i === 0);
      if (tokens[i - 1] === COMMA_TOKEN) {
        const afterComma = [SENTENCE_START, ...run.slice(1).slice(1 - MOST_CONTEXT), COMMA, id];
        addRun(afterComma, weights[s], afterComma.length - 1);
      }
      run.push(id);
    });
    addRun(run, weights[s], 1);
  });
  return { ids: Uint16Array.from(ids), weights: Float32Array.from(tokenWeights) };
}
