import type { BestWords } from './best-words';
import { BLOCK_BITS, GROUP_BITS, type Sections, STEPS_PER_NAT } from './format';
import { damaged } from './model-file';
import { lowerBound } from './search';

/** The words listed after one length of context, and what it costs to fall back to that length. */
interface Level {
  start: number;
  end: number;
  backoff: number;
}

/** What the model knows after some words, longest context first. The last level lists every word. */
export type Context = readonly Level[];

const BLOCK = 1 << BLOCK_BITS;
const GROUP = 1 << GROUP_BITS;
const PROBABILITY = Float64Array.from({ length: 256 }, (_, steps) => Math.exp(-steps / STEPS_PER_NAT));

/** Word probabilities after a context. Sums over blocks of entries let a search skip most of a long list. */
export class Ngrams {
  constructor(private readonly sections: Sections) {}

  /** `tokens` are the words before, nearest first. */
  context(tokens: readonly number[]): Context {
    const { contextWord, contextFirstChild, contextFirstEntry, contextBackoff, entryWord } = this.sections;
    const path = [0];
    for (const token of tokens) {
      const parent = path[0];
      if (parent + 1 >= contextFirstChild.length) break;
      const end = contextFirstChild[parent + 1];
      const child = lowerBound(contextWord, token, contextFirstChild[parent], end);
      if (child >= end || contextWord[child] !== token) break;
      path.unshift(child);
    }
    let backoff = 0;
    return path.map((id) => {
      const level = { start: contextFirstEntry[id], end: contextFirstEntry[id + 1], backoff };
      if (!(level.start <= level.end && level.end <= entryWord.length && level.end - level.start <= 0xffff)) {
        throw damaged();
      }
      backoff += contextBackoff[id] / STEPS_PER_NAT;
      return level;
    });
  }

  /** Offers `best` the words with ids in `[low, high)`, each at its own cost plus `extra`. */
  collect(context: Context, low: number, high: number, extra: number, best: BestWords): void {
    const { entryWord, entryCost, blockCost, groupCost } = this.sections;
    for (let depth = 0; depth < context.length && low < high; depth++) {
      const level = context[depth];
      const base = level.backoff + extra;
      let limit = (best.limit - base) * STEPS_PER_NAT;
      if (limit <= 0) return;
      const end = level.end;
      for (let i = this.seek(level, low); i < end && entryWord[i] < high;) {
        if (groupCost[i >> GROUP_BITS] >= limit) i = (i | (GROUP - 1)) + 1;
        else if (blockCost[i >> BLOCK_BITS] >= limit) i = (i | (BLOCK - 1)) + 1;
        else {
          for (const stop = Math.min(end, (i | (BLOCK - 1)) + 1); i < stop; i++) {
            if (entryCost[i] >= limit || entryWord[i] >= high) continue;
            best.offer(entryWord[i], base + entryCost[i] / STEPS_PER_NAT, extra);
            limit = (best.limit - base) * STEPS_PER_NAT;
          }
        }
      }
    }
  }

  /** The chance that the next word's id is in `[low, high)`. A word listed at two levels counts twice, which is near enough. */
  probability(context: Context, low: number, high: number): number {
    const { entryCost, blockCost, groupCost } = this.sections;
    let total = 0;
    for (const level of context) {
      const end = this.seek(level, high);
      let sum = 0;
      for (let i = this.seek(level, low); i < end;) {
        if (i % BLOCK !== 0 || i + BLOCK > end) {
          sum += PROBABILITY[entryCost[i++]];
        } else if (i % GROUP !== 0 || i + GROUP > end) {
          sum += PROBABILITY[blockCost[i >> BLOCK_BITS]];
          i += BLOCK;
        } else {
          sum += PROBABILITY[groupCost[i >> GROUP_BITS]];
          i += GROUP;
        }
      }
      total += sum * Math.exp(-level.backoff);
    }
    return total;
  }

  private seek({ start, end }: Level, word: number): number {
    // The empty context comes first and lists every word, so there an id is its own index.
    return start === 0 ? Math.min(word, end) : lowerBound(this.sections.entryWord, word, start, end);
  }
}
