import type { Sentence } from './corpus';

/** How much a sentence from each source counts, by its likeness to everyday messages. Any other file counts in full. */
const SOURCE_WEIGHTS: Record<string, number> = {
  tatoeba: 0.8,
  edina: 0.4,
  ubuntu_irc: 0.45,
  goemotions: 0.7,
  common_voice: 0.5,
  multiwoz: 0.35,
  persuasion: 0.7,
  taskmaster: 0.5,
  banking77: 0.7,
  multidogo: 0.6,
  casino: 0.8,
};

/** A word is a source's quirk when it is this many times commoner there than in the others. */
const QUIRK_RATIO = 8;
/** Sightings that the other sources are given for any word, so that a rare word is not taken for a quirk. */
const BENEFIT_OF_DOUBT = 6;
/** A source smaller than this says too little about rates to be compared. */
const FEWEST_WORDS = 20_000;
/** Messages are mostly between "I" and "you". A sentence about others counts for this much. */
const IMPERSONAL_WEIGHT = 0.6;
const PERSONAL = /^(?:i|me|my|we|us|our|you|your|please|thanks|let's)(?:'|$)/i;

/** Tatoeba's stock characters. They are so many that even a plausible rate would put them on the rail. */
const STOCK_NAME = /^(?:Tom|Mary|Ziri|Rima|Sami|Layla|Yanni|Skura|Mennad|Fadil)(?:'|$)/;
const STOCK_WEIGHT = 0.0005;

interface Tally {
  words: number;
  counts: Map<string, number>;
}

function tallies(sentences: readonly Sentence[]): Map<string, Tally> {
  const bySource = new Map<string, Tally>();
  for (const { tokens, source } of sentences) {
    const tally = bySource.get(source) ?? { words: 0, counts: new Map() };
    bySource.set(source, tally);
    tally.words += tokens.length;
    for (const token of tokens) {
      const word = token.toLowerCase();
      tally.counts.set(word, (tally.counts.get(word) ?? 0) + 1);
    }
  }
  return new Map([...bySource].filter(([, { words }]) => words >= FEWEST_WORDS));
}

/** For a source's quirks ("Tom", "ubuntu", "firewood"), the weight that brings each down to a plausible rate. */
function quirks(own: Tally, others: Tally[]): Map<string, number> {
  const weights = new Map<string, number>();
  const otherWords = others.reduce((sum, { words }) => sum + words, 0);
  for (const [word, count] of others.length > 0 ? own.counts : []) {
    // The mean of square roots, so that a second source with the same quirk does not excuse it.
    const rootRate = others.reduce((sum, { counts, words }) => sum + Math.sqrt((counts.get(word) ?? 0) * words), 0);
    const usualRate = (rootRate / otherWords) ** 2 + BENEFIT_OF_DOUBT / otherWords;
    const weight = (QUIRK_RATIO * usualRate * own.words) / count;
    if (weight < 1) weights.set(word, weight);
  }
  return weights;
}

/** A weight in (0, 1] for each sentence. */
export function sentenceWeights(sentences: readonly Sentence[]): Float32Array {
  const bySource = tallies(sentences);
  const all = [...bySource.values()];
  const quirksBySource = new Map(
    [...bySource].map(([source, own]) => [
      source,
      quirks(
        own,
        all.filter((tally) => tally !== own),
      ),
    ]),
  );
  return Float32Array.from(sentences, ({ tokens, source }) => {
    if (source === 'tatoeba' && tokens.some((token) => STOCK_NAME.test(token))) return STOCK_WEIGHT;
    const sourceQuirks = quirksBySource.get(source);
    const oddest = tokens.reduce((least, token) => Math.min(least, sourceQuirks?.get(token.toLowerCase()) ?? 1), 1);
    const voice = tokens.some((token) => PERSONAL.test(token)) ? 1 : IMPERSONAL_WEIGHT;
    return (SOURCE_WEIGHTS[source] ?? 1) * oddest * voice;
  });
}
