import { type ArcPlan, LEAST_KEY, LETTER_ROWS, RADIANS, type Ring } from '@/shared/keyboard/layout/arc-plan';
import type { Random } from '../random';
import { CONTROLS, LETTERS, SHORTCUTS } from './tap-counts';

/** What the search varies. A plan follows from it. */
export interface Design {
  /** The corner, a ring of controls that may be empty, and the five letter rows. Shortcuts are left out. */
  rings: string[][];
  /** Where the first letter row starts. */
  firstRadius: number;
  /** For each letter row, its depth beyond the least. */
  extraDepth: number[];
  /** A control's width as a multiple of a letter's in its row. */
  widths: Record<string, number>;
  /** The letter row of the first shortcut. The others are in the next two, all at the side edge, level with their slots. */
  shortcutRow: number;
}

const INNER_RINGS = 2;
const WIDEST = 2;
/** Covers the rounding of the table and the straight pieces that stand for arcs. */
const MARGIN = 0.15;
const CORNER_RADIUS = LEAST_KEY * Math.SQRT2 + 1;

/** The outer radius at which a turned square just fits in a ring. */
export function leastOuter(inner: number): number {
  return Math.hypot(inner + LEAST_KEY, LEAST_KEY / 2) + MARGIN;
}

export function leastSweep(inner: number): number {
  return (2 * Math.atan((LEAST_KEY / 2 + MARGIN / 2) / inner)) / RADIANS;
}

export function planOf({ rings, firstRadius, extraDepth, widths, shortcutRow }: Design): ArcPlan {
  const ring = (inner: number, outer: number, names: string[]): Ring => {
    const total = names.reduce((sum, name) => sum + (widths[name] ?? 1), 0);
    return { inner, outer, keys: names.map((name) => [name, (90 * (widths[name] ?? 1)) / total]) };
  };
  const [corner, controls, ...rows] = rings;
  const plan =
    controls.length > 0
      ? [ring(0, CORNER_RADIUS, corner), ring(CORNER_RADIUS, firstRadius, controls)]
      : [ring(0, firstRadius, corner)];
  rows.forEach((names, row) => {
    const inner = plan[plan.length - 1].outer;
    const shortcut = SHORTCUTS[row - shortcutRow];
    plan.push(ring(inner, leastOuter(inner) + extraDepth[row], shortcut ? [...names, shortcut] : names));
  });
  return plan;
}

export function randomDesign(random: Random): Design {
  const draw = (from: string[]): string => from.splice(random.below(from.length), 1)[0];
  const letters = [...LETTERS];
  const controls = [...CONTROLS];
  const rows = [4, 4, 5, 7, 6].map((size) => Array.from({ length: size }, () => draw(letters)));
  const rings = [[draw(controls)], Array.from({ length: random.below(3) }, () => draw(controls)), ...rows];
  rings[rings.length - 1].push(...controls);
  return {
    rings,
    firstRadius: 101,
    extraDepth: rows.map(() => 0),
    widths: Object.fromEntries([...CONTROLS, ...SHORTCUTS].map((name) => [name, SHORTCUTS.includes(name) ? 1.4 : 1])),
    shortcutRow: random.below(2),
  };
}

/** A copy with one small change. */
export function neighbour(design: Design, random: Random): Design {
  const rings = design.rings.map((names) => [...names]);
  const place = (): [string[], number] => {
    let index = random.below(LETTERS.length + CONTROLS.length);
    const names = rings.find(({ length }) => (index -= length) < 0)!;
    return [names, index + names.length];
  };
  const step = random.normal() * 10 ** -(random.uniform() * 1.5);
  const kind = random.uniform();
  if (kind < 0.55) {
    const [[a, i], [b, j]] = [place(), place()];
    [a[i], b[j]] = [b[j], a[i]];
  } else if (kind < 0.75) {
    const [from, i] = place();
    const to = rings[1 + random.below(rings.length - 1)];
    if (from !== rings[0]) to.splice(random.below(to.length + 1), 0, ...from.splice(i, 1));
  } else if (kind < 0.88) {
    const names = Object.keys(design.widths);
    const name = names[random.below(names.length)];
    return {
      ...design,
      widths: { ...design.widths, [name]: Math.max(0.7, Math.min(WIDEST, design.widths[name] + step / 3)) },
    };
  } else if (kind < 0.93) {
    return { ...design, firstRadius: Math.max(CORNER_RADIUS, design.firstRadius + 8 * step) };
  } else if (kind < 0.99) {
    const row = random.below(LETTER_ROWS);
    return {
      ...design,
      extraDepth: design.extraDepth.map((depth, i) => (i === row ? Math.max(0, depth + 2 * step) : depth)),
    };
  } else {
    return { ...design, shortcutRow: 1 - design.shortcutRow };
  }
  const lettersInside = rings.slice(0, INNER_RINGS).some((names) => names.some((name) => LETTERS.includes(name)));
  const rowWithoutLetters = rings.slice(INNER_RINGS).some((names) => !names.some((name) => LETTERS.includes(name)));
  return lettersInside || rowWithoutLetters ? design : { ...design, rings };
}
