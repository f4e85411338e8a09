import type { ArcPlan } from './arc-plan';

/**
 * The one-thumb board, as `npm run optimise` found it: see `docs/layout.md`.
 * People learn this order, so it is frozen.
 */
// prettier-ignore
export const LETTER_PLAN: ArcPlan = [
  { inner: 0, outer: 57.57, keys: [['.', 90]] },
  { inner: 57.57, outer: 100.96, keys: [['space', 51.55], ['backspace', 38.45]] },
  { inner: 100.96, outer: 142.52, keys: [['s', 22.5], ['e', 22.5], ['t', 22.5], ['h', 22.5]] },
  { inner: 142.52, outer: 183.84, keys: [['d', 16.04], ['i', 16.04], ['r', 16.04], ['a', 16.04], ['shortcut0', 25.85]] },
  { inner: 183.84, outer: 224.89, keys: [['y', 12.46], ['l', 12.46], ['n', 12.46], ['o', 12.46], ['c', 12.46], ['w', 12.46], ['shortcut1', 15.21]] },
  { inner: 224.89, outer: 265.79, keys: [['z', 10.2], ['k', 10.2], ['g', 10.2], ['f', 10.2], ['u', 10.2], ['m', 10.2], ['p', 10.2], ['shortcut2', 18.57]] },
  { inner: 265.79, outer: 307.94, keys: [['return', 8.7], ['q', 8.65], ['x', 8.65], ['shift', 8.69], ['v', 8.65], ['b', 8.65], ['j', 8.65], ['numbers', 8.81], [',', 10.4], ['?', 10.15]] },
];
