import { evaluate } from '../expression/evaluate';
import type { Model } from '../expression/model';
import { METHODS } from '../solver/method-table';
import type { Solution } from '../solver/solution';
import { rowAtOrBefore } from '../solver/trajectory';
import type { Off } from '../solver/verdict';

/** What can be read along a solution: its variables, and after them its formulas. */
export function quantitiesOf({ variables, formulas }: Model): string[] {
  return [...variables, ...formulas.map(({ name }) => name)];
}

export function quantitiesAt({ model, spec: { parameters }, at }: Solution, x: number): number[] {
  const y = at(x);
  return [...y, ...model.formulas.map(({ tree }) => evaluate(tree, { x, y, parameters }))];
}

/** The nearest x that the solution covers. One that is a point's but for rounding becomes that point's. */
export function onSolution({ points: { x: xs } }: Solution, x: number): number {
  const row = rowAtOrBefore(xs, x);
  const [from, to] = [xs[row], xs[row + 1]];
  const share = (x - from) / (to - from);
  return !(share > 1e-9) ? from : share > 1 - 1e-9 ? to : x;
}

/** An adaptive method's interpolant is part of its answer; a fixed-step method answers only at its points. */
export function isInterpolated({ spec, points: { x: xs } }: Solution, x: number): boolean {
  return METHODS[spec.method].control === 'step' && xs[rowAtOrBefore(xs, x)] !== x;
}

/** The stretch's first x is still good, and its last is not. */
export function isOffAt(off: Off | null | undefined, x: number): boolean {
  return !!off && x !== off.from && x >= Math.min(off.from, off.to) && x <= Math.max(off.from, off.to);
}
