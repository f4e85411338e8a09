import { UNKNOWN } from '@/shared/suggestions/model/format';
import { capitalize, fold, plain } from '@/shared/text/words';
import type { Sentence } from './corpus';
import type { Spelling } from './spelling';

export interface Word {
  form: string;
  /** The folded letters, by which words are sorted. */
  key: string;
  blocked: boolean;
  /** Sightings that the spelling list stands in for. */
  credit: number;
  count: number;
}

interface Usage {
  count: number;
  /** Counts by form, away from a sentence's start, where capitals say something. */
  forms: Map<string, number>;
}

/** Names, possessives and abbreviations need this weighted count; ordinary words need none. */
const FEWEST_SIGHTINGS = 1.2;
/** Short ones need more, since any two or three letters are an abbreviation of something. */
const FEWEST_SHORT_SIGHTINGS = 15;
/** "May" is kept beside "may" when it has this share of their uses. */
const SECOND_FORM_SHARE = 0.15;
const SECOND_FORM_SIGHTINGS = 8;

function usages(sentences: readonly Sentence[], weights: Float32Array): Map<string, Usage> {
  const byWord = new Map<string, Usage>();
  sentences.forEach(({ tokens }, s) =>
    tokens.forEach((token, i) => {
      const word = token.toLowerCase();
      const usage = byWord.get(word) ?? { count: 0, forms: new Map() };
      byWord.set(word, usage);
      usage.count += weights[s];
      if (i > 0) usage.forms.set(token, (usage.forms.get(token) ?? 0) + weights[s]);
    }),
  );
  return byWord;
}

/** A word's accepted forms, commonest first: one, or two where both are in real use. */
function formsOf(word: string, listed: string[], { forms }: Usage, spelling: Spelling): string[] {
  const uses = (form: string): number => (forms.get(form) ?? 0) + (spelling.ordinary.get(form) ?? 0);
  const accepted = [...new Set([word, ...listed, capitalize(word), ...forms.keys()])].filter(spelling.accepts);
  const [first, second] = accepted.sort((a, b) => uses(b) - uses(a));
  if (!second) return accepted;
  const isCommon = uses(second) >= Math.max(SECOND_FORM_SIGHTINGS, SECOND_FORM_SHARE * (uses(first) + uses(second)));
  if (isCommon) return [first, second];
  // A few sightings in titles must not give an ordinary word a capital.
  return spelling.ordinary.has(word) && uses(first) < SECOND_FORM_SIGHTINGS ? [word] : [first];
}

/** The vocabulary in id order: the text's words that are spelt right, the spelling list's, and the blocked ones. */
export function chooseWords(sentences: readonly Sentence[], weights: Float32Array, spelling: Spelling): Word[] {
  const byWord = usages(sentences, weights);
  const listed = new Map<string, string[]>();
  for (const form of spelling.ordinary.keys()) listed.set(plain(form), [...(listed.get(plain(form)) ?? []), form]);

  const words: Word[] = [];
  for (const word of new Set([...byWord.keys(), ...listed.keys(), ...spelling.blocked])) {
    const key = fold(word);
    if (!/^[a-z]+(?:'[a-z]+)*$/.test(key)) continue;
    const usage = byWord.get(word) ?? { count: 0, forms: new Map() };
    const blocked = spelling.blocked.has(key);
    const fewest = key.length <= 3 ? FEWEST_SHORT_SIGHTINGS : FEWEST_SIGHTINGS;
    if (!blocked && !listed.has(word) && usage.count < fewest) continue;
    const forms = blocked ? [word] : formsOf(word, listed.get(word) ?? [], usage, spelling);
    forms.forEach((form, rank) =>
      words.push({ form, key, blocked, credit: spelling.ordinary.get(form) ?? 0, count: usage.count / (rank + 1) }),
    );
  }
  // Ids are 16 bits. Blocked words must all stay; of the rest, the rarest and then the longest go.
  const worth = (word: Word): number => (word.blocked ? Number.MAX_VALUE : word.count + word.credit);
  return words
    .sort((a, b) => worth(b) - worth(a) || a.key.length - b.key.length)
    .slice(0, UNKNOWN)
    .sort((a, b) => (a.key === b.key ? b.count - a.count : a.key < b.key ? -1 : 1));
}
