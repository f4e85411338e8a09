import { fold } from '@/shared/text/words';

/** A line's words as the keys a to z and the apostrophe can type them. */
export function plainWords(line: string): string[] {
  return fold(line).match(/[a-z]+(?:'[a-z]+)*/g) ?? [];
}
