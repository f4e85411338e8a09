/**
 * A likelier key claims this far into its neighbour for each factor of e between their odds.
 * For taps spread by σ on keys a pitch p apart the best line moves by σ²/p: 11.5² / 42 is about 3 pt.
 */
const POINTS_PER_NAT = 3.2;
/** No claim is deeper, however sure the model is. */
export const DEEPEST_CLAIM = 11;
/** How far a letter claims into a key whose stray tap is costly. */
export const CLAIM_ON_COSTLY = 9;

/** How far into a key of chance `theirs` a neighbour of chance `mine` takes touches. Negative when it gives way. */
export function claimByOdds(mine: number, theirs: number): number {
  return Math.max(-DEEPEST_CLAIM, Math.min(DEEPEST_CLAIM, POINTS_PER_NAT * Math.log(mine / theirs))) || 0;
}
