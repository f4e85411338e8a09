import { fold, startsWithCapital } from '@/shared/text/words';
import { lowerBound } from '../model/search';
import type { Candidate, LexiconEntry, Query, SuggestionSource } from '../types';

/** A replacement's whole shortcut was typed, which is no accident. */
const REPLACEMENT = 0;
/** One of a few contacts, after a capital and without one. Each further contact with the same start makes it less. */
const CAPITALIZED_CONTACT = 8;
const CONTACT = 9.5;
const MOST_CONTACTS = 3;
const AFTER_EVERY_LETTER = '\uffff';

/** Contacts and text replacements from the system. Sorted once, so a query is a binary search. */
export class LexiconSource implements SuggestionSource {
  private replacements = new Map<string, string>();
  private contacts = new Map<string, string>();
  private contactKeys: string[] = [];

  set(entries: readonly LexiconEntry[]): void {
    this.replacements = new Map();
    this.contacts = new Map();
    for (const { input, text } of entries) {
      const key = fold(input);
      if (text) (text === input || fold(text) === key ? this.contacts : this.replacements).set(key, text);
    }
    this.contactKeys = [...this.contacts.keys()].sort();
  }

  suggest({ word }: Query): Candidate[] {
    if (!word) return [];
    const key = fold(word);
    const first = lowerBound(this.contactKeys, key);
    const end = lowerBound(this.contactKeys, key + AFTER_EVERY_LETTER, first);
    const cost = (startsWithCapital(word) ? CAPITALIZED_CONTACT : CONTACT) + Math.log(end - first) / 2;
    const contacts = this.contactKeys
      .slice(first, Math.min(end, first + MOST_CONTACTS))
      .map((name): Candidate => ({ text: this.contacts.get(name)!, source: 'lexicon', cost }));
    const replacement = this.replacements.get(key);
    return replacement ? [{ text: replacement, source: 'lexicon', cost: REPLACEMENT }, ...contacts] : contacts;
  }
}
