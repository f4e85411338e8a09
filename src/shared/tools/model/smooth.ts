import type { Word } from './choose-words';
import type { Counts, NgramTable } from './count-ngrams';

export interface SmoothedTable extends NgramTable {
  /** Of each n-gram's last word, after its history. */
  probability: Float32Array;
  /** For each history: the share of probability that it leaves to the next shorter one. */
  backoff: Float32Array;
}

/** What modified Kneser-Ney takes from counts of one, two, and more. */
const DISCOUNTS = [0.85, 1.25, 1.6];
/** Keeps a word that was never seen possible. */
const LEAST_COUNT = 0.02;

function discount({ zero, one, two }: Counts, i: number): number {
  const more = Math.max(0, 1 - zero[i] - one[i] - two[i]);
  return DISCOUNTS[0] * one[i] + DISCOUNTS[1] * two[i] + DISCOUNTS[2] * more;
}

function smoothWords(table: NgramTable, words: readonly Word[]): SmoothedTable {
  const counts = table.counts.mean.map((count, id) => (id < words.length ? count + words[id].credit + LEAST_COUNT : 0));
  const total = counts.reduce((sum, count) => sum + count, 0);
  return { ...table, probability: counts.map((count) => count / total), backoff: new Float32Array(1) };
}

function smoothLonger(table: NgramTable, shorter: SmoothedTable): SmoothedTable {
  const { history, suffix, counts } = table;
  const totals = new Float64Array(shorter.size);
  const taken = new Float64Array(shorter.size);
  history.forEach((h, i) => {
    totals[h] += counts.mean[i];
    taken[h] += discount(counts, i);
  });
  const backoff = Float32Array.from(totals, (total, h) => (total > 0 ? taken[h] / total : 1));
  const probability = Float32Array.from(history, (h, i) => {
    const own = totals[h] > 0 ? Math.max(0, counts.mean[i] - discount(counts, i)) / totals[h] : 0;
    return own + backoff[h] * shorter.probability[suffix[i]];
  });
  return { ...table, probability, backoff };
}

/** Interpolated Kneser-Ney probabilities. */
export function smooth([first, ...longer]: readonly NgramTable[], words: readonly Word[]): SmoothedTable[] {
  const tables = [smoothWords(first, words)];
  for (const table of longer) tables.push(smoothLonger(table, tables[tables.length - 1]));
  return tables;
}
