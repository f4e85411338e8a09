import type { Point } from '@/shared/suggestions/types';
import type { Board, Key } from '../layout/board';
import { isLetter } from '../layout/key-defs';
import { distanceTo, polar } from '../layout/region';
import { CLAIM_ON_COSTLY, claimByOdds, DEEPEST_CLAIM, pastMidline } from './claims';

/** The chance that a letter, space or suggestion is wanted next. Undefined when the model cannot say. */
export type ChanceOf = (key: Key) => number | undefined;

/** Within this of its centre a key always gives itself, so that any string can be typed. */
const ANCHOR = 10;
/** Further than this from every key, a touch is a palm on the empty part of a wide panel. */
const WIDEST_GAP = 48;
/** A stray pick replaces the word, which is worse than a stray letter, so a shortcut's odds count for less. */
const STRAY_PICK = 8;

/** Punctuation is rarer than the letters and shortcuts around it. */
const CLAIM_ON_MARK = 8;
/** However likely its word, a shortcut takes only the very edge of a letter. */
const PICK_ON_LETTER = 3;

const types = ({ def }: Key): boolean => isLetter(def) || def.kind === 'space';
const picks = ({ def }: Key): boolean => def.slot !== undefined;

const isModelled = (key: Key): boolean => types(key) || picks(key);
const away = ({ center }: Key, { x, y }: Point): number => Math.hypot(x - center.x, y - center.y);

/** By how many points a neighbour that is `distance` from the touch wins it from the touched key. */
function lead(neighbour: Key, touched: Key, point: Point, distance: number, chanceOf: ChanceOf): number {
  if (!isModelled(neighbour)) return 0;
  if (!isModelled(touched))
    return chanceOf(neighbour) === 0 ? 0 : (touched.def.kind === 'char' ? CLAIM_ON_MARK : CLAIM_ON_COSTLY) - distance;
  const [mine, theirs] = [chanceOf(neighbour), chanceOf(touched)];
  if (mine === undefined || theirs === undefined) return 0;
  const claim = claimByOdds(picks(neighbour) ? mine / STRAY_PICK : mine, picks(touched) ? theirs / STRAY_PICK : theirs);
  if (picks(neighbour) && types(touched)) return Math.min(claim, PICK_ON_LETTER) - distance;
  // A thumb aims at a letter's centre, but anywhere along a wide key.
  const bothLetters = isLetter(neighbour.def) && isLetter(touched.def);
  return claim - (bothLetters ? pastMidline(away(neighbour, point), away(touched, point)) : distance);
}

/** The key that a touch was most likely meant for. */
export function resolveTouch(board: Board, point: Point, chanceOf: ChanceOf): Key | undefined {
  const spot = polar(board.spotOf(point));
  const distances = board.keys.map(({ region }) => distanceTo(region, spot));
  const nearest = Math.min(...distances);
  if (!(nearest <= WIDEST_GAP)) return undefined;
  const touched = board.keys[distances.indexOf(nearest)];
  if (away(touched, point) <= ANCHOR + 1e-6) return touched;

  let winner = touched;
  let best = 0;
  board.keys.forEach((key, i) => {
    const distance = distances[i] - nearest;
    if (key === touched || distance >= DEEPEST_CLAIM) return;
    const margin = lead(key, touched, point, distance, chanceOf);
    if (margin > best) [winner, best] = [key, margin];
  });
  return winner;
}
