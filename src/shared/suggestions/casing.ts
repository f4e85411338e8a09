import { capitalize, startsWithCapital } from '@/shared/text/words';

/** What shift, or the start of a sentence, asks of a suggestion. */
export type Casing = 'usual' | 'capital' | 'upper';

function isShouted(typed: string): boolean {
  return typed === typed.toUpperCase() && /\p{Lu}.*\p{Lu}/u.test(typed);
}

/** Capitals are added to follow what was typed, and never taken from names or "I". */
export function applyCase(word: string, typed: string, casing: Casing): string {
  const text = typed.includes('’') ? word.replaceAll("'", '’') : word;
  if (casing === 'upper' || isShouted(typed)) return text.toUpperCase();
  // "iPhone" stays as it is, even at the start of a sentence.
  const wantsCapital = (casing === 'capital' || startsWithCapital(typed)) && !startsWithCapital(text.slice(1));
  return wantsCapital ? capitalize(text) : text;
}
