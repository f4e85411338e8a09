import type { ArcPlan } from './arc-plan';

/**
 * The one-thumb board, as `npm run optimise` found it: see `docs/layout.md`.
 * People learn this order, so it is frozen once the first release is done.
 */
// prettier-ignore
export const LETTER_PLAN: ArcPlan = [
  { inner: 0, outer: 57.57, keys: [['numbers', 90]] },
  { inner: 57.57, outer: 103.21, keys: [['space', 51.53], ['backspace', 38.47]] },
  { inner: 103.21, outer: 144.75, keys: [['s', 22.5], ['a', 22.5], ['t', 22.5], ['h', 22.5]] },
  { inner: 144.75, outer: 186.03, keys: [['d', 15.92], ['e', 15.92], ['n', 15.92], ['i', 15.92], ['shortcut0', 26.33]] },
  { inner: 186.03, outer: 227.7, keys: [['y', 12.32], ['l', 12.32], ['r', 12.32], ['o', 12.32], ['c', 12.32], ['w', 12.32], ['shortcut1', 16.06]] },
  { inner: 227.7, outer: 270, keys: [['z', 10.36], ['p', 10.36], ['g', 10.36], ['u', 10.36], ['m', 10.36], ['f', 10.36], ['.', 14.58], ['shortcut2', 13.29]] },
  { inner: 270, outer: 313.1, keys: [['return', 8.53], ['q', 8.51], ['x', 8.51], ['v', 8.51], ['b', 8.51], ['k', 8.51], ['j', 8.51], ['shift', 8.72], [',', 11.94], ['?', 9.75]] },
];
