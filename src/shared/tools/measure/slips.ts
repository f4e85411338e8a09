import { plain } from '@/shared/text/words';
import type { Typist } from '../drive/typist';
import { unsteadyThumb } from '../drive/unsteady';
import { NO_CAPITALS, share, slotOf } from './figures';

/** An unsteady thumb, which always starts from correct text. Words with an apostrophe are left out. */
export function measureSlips(typist: Typist, lines: string[][]): object {
  const { host } = typist;
  const start = (before: string): void => typist.open({ field: { ...NO_CAPITALS, before } });
  start('');
  const thumb = unsteadyThumb(host.keys.panel);
  const aim = (name: string): void => typist.tapAt(thumb(centers.get(name)!));
  const centers = new Map(host.keys.keys.map(({ name, center }) => [name, center]));
  const tally = { letters: 0, wrong: 0, disruptive: 0, words: 0, missedEndings: 0, recoverable: 0 };

  const tryLetter = (before: string, letter: string): void => {
    start(before);
    aim(letter);
    const { before: now, board, shift, settings } = host.state;
    const typed = now.startsWith(before) ? now.slice(before.length) : '';
    const isOneCharacter = typed.length === 1 && typed !== '\n';
    tally.letters++;
    if (typed !== letter) tally.wrong++;
    if (!isOneCharacter || board !== 'letters' || shift !== 'off' || settings.hand !== 'right') tally.disruptive++;
  };
  const tryEnding = (context: string, word: string): void => {
    let typed = 0;
    for (start(context); typed < word.length && slotOf(typist, word) < 0;) start(context + word.slice(0, ++typed));
    aim(typed < word.length ? typist.pickKey(slotOf(typist, word)) : 'space');
    if (plain(host.field.before) !== `${context}${word} `) tally.missedEndings++;
  };

  for (const words of lines) {
    let context = '';
    for (const word of words) {
      if (!word.includes("'")) {
        [...word].forEach((letter, i) => tryLetter(context + word.slice(0, i), letter));
        tryEnding(context, word);
        start(context);
        [...word].forEach(aim);
        tally.words++;
        if (host.field.before === context + word || slotOf(typist, word) >= 0) tally.recoverable++;
      }
      context += `${word} `;
    }
  }
  return {
    letters: tally.letters,
    wrong: share(tally.wrong, tally.letters),
    disruptivePer1000: share(tally.disruptive, tally.letters, 1000),
    shortcutOrSpaceMissed: share(tally.missedEndings, tally.words),
    wordsRightOrOffered: share(tally.recoverable, tally.words),
  };
}
