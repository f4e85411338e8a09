import type { ArcPlan } from '@/shared/keyboard/layout/arc-plan';
import { seededRandom } from '../random';
import { neighbour, planOf, randomDesign } from './design';
import { effortMeasure, placeKeys } from './effort';
import { breaches } from './rules';
import type { TapCounts } from './tap-counts';

export interface Found {
  plan: ArcPlan;
  effort: number;
}

const HOT = 0.004;
const COLD = 0.00002;
/** Effort per point of breach. It starts low, so that the search can pass through boards that break the rules. */
const LENIENT = 0.001;
const STRICT = 0.1;

/** Simulated annealing. The same seed gives the same board, or none if no board on its way kept the rules. */
export function search(counts: TapCounts, seed: number, steps: number): Found | undefined {
  const random = seededRandom(seed);
  const effortOf = effortMeasure(counts);
  let current = { design: randomDesign(random), effort: Infinity, breach: 0 };
  let best: Found | undefined;
  for (let step = 0; step < steps; step++) {
    const temperature = HOT * (COLD / HOT) ** (step / steps);
    const strictness = LENIENT * (STRICT / LENIENT) ** (step / steps);
    const design = neighbour(current.design, random);
    const plan = planOf(design);
    const sectors = placeKeys(plan);
    const [effort, breach] = [effortOf(sectors), breaches(sectors)];
    if (breach === 0 && effort < (best?.effort ?? Infinity)) best = { plan, effort };
    const worseBy = effort - current.effort + strictness * (breach - current.breach);
    if (random.uniform() < Math.exp(-worseBy / temperature)) current = { design, effort, breach };
  }
  return best;
}
