import { slopesOf, type Slopes } from '../codegen/slopes';
import type { Model } from '../expression/model';
import type { Tree } from '../expression/tree';
import { smallestStep } from '../solver/grid';
import { METHODS } from '../solver/method-table';
import type { Solution } from '../solver/solution';
import { rowAtOrBefore } from '../solver/trajectory';
import type { Off } from '../solver/verdict';

/** What can be read along a solution: its variables, and after them its formulas. */
export function quantitiesOf({ variables, formulas }: Model): string[] {
  return [...variables, ...formulas.map(({ name }) => name)];
}

const formulaTrees = new WeakMap<Model, Tree[]>();
const formulaCode = new WeakMap<Solution, Slopes>();

function formulasOf(run: Solution): Slopes {
  const { model, spec } = run;
  const trees = formulaTrees.get(model) ?? model.formulas.map(({ tree }) => tree);
  const code = formulaCode.get(run) ?? slopesOf(trees, spec.parameters);
  formulaTrees.set(model, trees);
  formulaCode.set(run, code);
  return code;
}

export function quantitiesAt(run: Solution, x: number, y = run.at(x)): number[] {
  const { length } = run.model.formulas;
  if (length === 0) return y;
  const values = new Float64Array(length);
  formulasOf(run)(x, Float64Array.from(y), values);
  return [...y, ...values];
}

/** The nearest x that the solution covers. One that is a point's but for rounding becomes that point's. */
export function onSolution({ spec, points: { x: xs } }: Solution, x: number): number {
  const row = rowAtOrBefore(xs, x);
  const [from, to] = [xs[row], xs[row + 1]];
  const share = (x - from) / (to - from);
  // Far from 0, the rounding of x0 + k·h is a larger share of a step.
  const isGrid = METHODS[spec.method].control === 'step';
  const slack = Math.max(1e-9, isGrid ? smallestStep(spec.x0, x) / 2 / spec.h : 0);
  return !(share > slack) ? from : share > 1 - slack ? to : x;
}

/** An adaptive method's interpolant is part of its answer; a fixed-step method answers only at its points. */
export function isInterpolated({ spec, points: { x: xs } }: Solution, x: number): boolean {
  return METHODS[spec.method].control === 'step' && xs[rowAtOrBefore(xs, x)] !== x;
}

/** The stretch's first x is still good. Its last is not, and nor is the step that leads on from there. */
export function isOffAt({ spec, points: { x: xs } }: Solution, off: Off | null, x: number): boolean {
  const direction = Math.sign(spec.xEnd - spec.x0);
  return !!off && direction * (x - off.from) > 0 && direction * (xs[rowAtOrBefore(xs, x)] - off.to) <= 0;
}

/** The next computed x above `x`, or with `way` −1 below it; null if there is none. */
export function pointBeside(xs: Float64Array, x: number, way: 1 | -1): number | null {
  const row = rowAtOrBefore(xs, x);
  const beyond = [xs[row - 1], xs[row], xs[row + 1]].filter((point) => way * (point - x) > 0);
  return beyond.length > 0 ? way * Math.min(...beyond.map((point) => way * point)) : null;
}
