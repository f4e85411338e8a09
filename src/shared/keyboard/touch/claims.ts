import { THUMB_SPREAD } from '@/shared/suggestions/types';

/** From one letter's centre to the next, roughly. */
export const KEY_PITCH = 42;
/** The best line between two keys moves this far, about 3 pt, for each factor of e between their odds. */
const POINTS_PER_NAT = THUMB_SPREAD ** 2 / KEY_PITCH;
/** No claim is deeper, however sure the model is. */
export const DEEPEST_CLAIM = 18;
/** How far a letter claims into a key whose stray tap is costly. */
export const CLAIM_ON_COSTLY = 9;

/** How far into a key of chance `theirs` a neighbour of chance `mine` takes touches. Negative when it gives way. */
export function claimByOdds(mine: number, theirs: number): number {
  return Math.max(-DEEPEST_CLAIM, Math.min(DEEPEST_CLAIM, POINTS_PER_NAT * Math.log(mine / theirs))) || 0;
}

/** How far a touch is past the line midway between two centres, from its distance to each. */
export function pastMidline(fromMine: number, fromTheirs: number): number {
  return (fromMine ** 2 - fromTheirs ** 2) / (2 * KEY_PITCH);
}
