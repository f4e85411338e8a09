import type { Key } from '../layout/board';
import { iconAt } from './icons';
import { labelAt } from './labels';
import type { Palette } from './palette';
import type { KeyFace } from './scene-types';
import { frameOf } from './shapes';
import type { View } from './view';

const BADGE = 18;
const PADDING = 7;

/** A slot and its shortcut are level, share a number and a word, and light up together. */
export function suggestionFace(key: Key, { board, slots }: View, palette: Palette, isPressed: boolean): KeyFace {
  const word = slots[key.def.slot!]?.text;
  const number = String(key.def.slot! + 1);
  const isShortcut = key.def.kind === 'suggestShortcut';
  const name = `${isShortcut ? 'Shortcut' : 'Suggestion'} ${number}: ${word ?? 'empty'}`;
  const frame = frameOf(board, key);
  const { x, y } = key.center;
  const { scale } = board;

  if (isShortcut) {
    if (!word)
      return {
        fill: palette.empty,
        labels: [labelAt(number, key.center, BADGE, 15, palette.quietInk)],
        name,
        disabled: true,
      };
    const labels = [
      labelAt(number, { x, y: y - 7 * scale }, BADGE, 15 * scale, palette.onAccent, true),
      labelAt(word, { x, y: y + 8.5 * scale }, frame.width - 1.5 * PADDING, 11.5 * scale, palette.onAccent),
    ];
    return { fill: isPressed ? palette.pressedAccent : palette.accent, labels, name, disabled: false };
  }

  const face = { fill: !word ? palette.empty : isPressed ? palette.pressed : palette.slot, name, disabled: !word };
  if (board.side === 'both') {
    return { ...face, labels: word ? [labelAt(word, key.center, frame.width - 2 * PADDING, 17, palette.slotInk)] : [] };
  }
  // The number is at the straight end, and the word has the rest as far as the curve.
  const towardsThumb = board.side === 'right' ? 1 : -1;
  const end = board.pointOf({ u: key.region.far, v: 0 }).x;
  const badge = { x: end + towardsThumb * (PADDING + BADGE / 2), y };
  const room = 2 * Math.abs(x - end) - BADGE - 2 * PADDING;
  const middle = { x: badge.x + (towardsThumb * (BADGE + room + 2)) / 2, y };
  const numeral = labelAt(number, badge, BADGE, 12, word ? palette.onAccent : palette.quietInk, true);
  if (!word) return { ...face, labels: [numeral] };
  const icon = iconAt('dot', badge, palette.accent, { width: BADGE });
  return { ...face, icon, labels: [numeral, labelAt(word, middle, room, 18 * scale, palette.slotInk)] };
}
