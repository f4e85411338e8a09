const OPENER = /(?:^|\s)["'“‘([{«¿¡*_]*$|[([{“‘]$/;
/** These tie what follows to what came before, as in "well-", "and/", "@" and "$". */
const JOINER = /[-/\\@#_=+~&$€£¥–—<^|`]$/;
/** A straight quote closes when no word follows it. */
const CLOSER = /^(?:[.,?!:;)\]}”’»…]|["'](?![\p{L}\p{N}]))/u;
const WORD_THEN_SPACE = /[\p{L}\p{M}\p{N}][)\]"'”’%]* $/u;
const LOOK = 8;

/** What has to come between this text and a new word: nothing, a space, or null where no new word is likely. */
export function gapBeforeWord(before: string): '' | ' ' | null {
  const end = before.slice(-LOOK);
  if (OPENER.test(end)) return '';
  return JOINER.test(end) ? null : ' ';
}

export function startsWithCloser(after: string): boolean {
  return CLOSER.test(after.slice(0, LOOK));
}

export function endsWithWordAndSpace(before: string): boolean {
  return WORD_THEN_SPACE.test(before.slice(-LOOK));
}

/** Straight after a pick these go in front of its space. A colon or semicolon may start a smiley, so they do not. */
export function hugsWord(character: string): boolean {
  return '.,?!)'.includes(character);
}
