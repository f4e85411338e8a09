import type { Point } from '@/shared/suggestions/types';
import type { Board, Key } from '../layout/board';
import { isLetter } from '../layout/key-defs';
import { distanceTo, polar } from '../layout/region';
import { CLAIM_ON_COSTLY, claimByOdds, DEEPEST_CLAIM } from './claims';

/** The chance that a letter, space or suggestion is wanted next. Undefined when the model cannot say. */
export type ChanceOf = (key: Key) => number | undefined;

/** Within this of its centre a key always gives itself, so that any string can be typed. */
const ANCHOR = 10;
/** Further than this from every key, a touch is a palm on the empty part of a wide panel. */
const WIDEST_GAP = 48;
/** A stray pick replaces the word, which is worse than a stray letter, so a shortcut's odds count for less. */
const STRAY_PICK = 6;

const types = ({ def }: Key): boolean => isLetter(def) || def.kind === 'space';
const picks = ({ def }: Key): boolean => def.slot !== undefined;

/** How far into the touched key a neighbour takes touches. */
function claim(neighbour: Key, touched: Key, chanceOf: ChanceOf): number {
  const isModelled = (key: Key): boolean => types(key) || picks(key);
  if (!isModelled(neighbour) || (picks(neighbour) && types(touched))) return 0;
  if (!isModelled(touched)) return types(neighbour) && touched.def.kind !== 'char' ? CLAIM_ON_COSTLY : 0;
  const [mine, theirs] = [chanceOf(neighbour), chanceOf(touched)];
  if (mine === undefined || theirs === undefined) return 0;
  return claimByOdds(types(neighbour) && picks(touched) ? mine * STRAY_PICK : mine, theirs);
}

/** The key that a touch was most likely meant for. */
export function resolveTouch(board: Board, point: Point, chanceOf: ChanceOf): Key | undefined {
  const spot = polar(board.spotOf(point));
  const distances = board.keys.map(({ region }) => distanceTo(region, spot));
  const nearest = Math.min(...distances);
  if (!(nearest <= WIDEST_GAP)) return undefined;
  const touched = board.keys[distances.indexOf(nearest)];
  if (Math.hypot(point.x - touched.center.x, point.y - touched.center.y) <= ANCHOR + 1e-6) return touched;

  let winner = touched;
  let lead = 0;
  board.keys.forEach((key, i) => {
    const distance = distances[i] - nearest;
    if (key === touched || distance >= DEEPEST_CLAIM) return;
    const margin = claim(key, touched, chanceOf) - distance;
    if (margin > lead) [winner, lead] = [key, margin];
  });
  return winner;
}
