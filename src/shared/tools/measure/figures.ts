import { plain } from '@/shared/text/words';
import type { Typist } from '../drive/typist';

export const NO_CAPITALS = { autocapitalization: 'none' } as const;

export function share(part: number, whole: number, per: number = 100): number {
  return Math.round((10 * per * part) / whole) / 10;
}

/** The slot that shows the word in any case, or −1. */
export function slotOf({ host }: Typist, word: string): number {
  return host.state.suggestions.findIndex((shown) => shown !== null && plain(shown) === word);
}
