import type { KeyDef } from './key-defs';
import type { Box, Region, Spot } from './region';

/** A key's place, measured from the thumb corner. */
export interface Placement {
  def: KeyDef;
  region: Region;
  /** Where its label sits. */
  middle: Spot;
  /** An upright rectangle on the key, with the label in it. */
  inside: Box;
  /** A letter's row, from 0. */
  row?: number;
}

export function placeBox(def: KeyDef, box: Box, row?: number): Placement {
  return { def, region: box, inside: box, middle: { u: (box.near + box.far) / 2, v: (box.low + box.high) / 2 }, row };
}
