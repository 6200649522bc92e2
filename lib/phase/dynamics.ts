import { slopesOf } from '../codegen/slopes';
import { parameter, plus } from '../expression/build';
import type { Model } from '../expression/model';
import { rewrite } from '../expression/tree';
import type { Job } from '../job';
import { DEFAULT_METHOD } from '../solver/method-table';
import { integrate, type Solution } from '../solver/solution';

/** Equations without x, and the values of their constants. */
export type Dynamics = Pick<Solution, 'model' | 'spec'>;

export interface Leg {
  start: number[];
  /** How large the picture is in each variable. */
  sizes: number[];
  /** Negative for a leg that runs backwards. */
  time: number;
  maxPoints: number;
}

/** Passes are held against one another, each at a hundredth of the tolerance before. */
export const TOLERANCES = [1e-5, 1e-7, 1e-9, 1e-11, 1e-13];
export const [ROUGH] = TOLERANCES;

/** A variable is far from 0 if it is this many times as large as its picture. */
export const FAR = 8;

export function velocityAt({ model, spec }: Dynamics, point: readonly number[]): number[] {
  const velocity = new Float64Array(point.length);
  slopesOf(model.rightSides, spec.parameters)(0, Float64Array.from(point), velocity);
  return Array.from(velocity);
}

const knownShifts = new WeakMap<Model, Model>();

/** The model with its variables measured from an origin, which takes the parameters from `first` on. */
function shifted(model: Model, first: number): Model {
  const known = knownShifts.get(model) ?? {
    ...model,
    rightSides: rewrite(model.rightSides, (node) =>
      node.kind === 'variable' ? plus(node, parameter(first + node.index)) : node,
    ),
  };
  knownShifts.set(model, known);
  return known;
}

/**
 * One pass of Automatic along a leg. Its errors are shares of the variables, which would show in a small picture far
 * from 0, so there the variables are measured from the start.
 */
export function* solutionFrom(
  { model, spec }: Dynamics,
  { start, sizes, time, maxPoints }: Leg,
  tolerance: number,
): Job<Solution> {
  const options = { isDraft: true, tolerance };
  const leg = { ...spec, method: DEFAULT_METHOD, x0: 0, xEnd: time, y0: start, maxPoints };
  const origin = start.map((value, i) => (Math.abs(value) > FAR * sizes[i] ? value : 0));
  if (origin.every((value) => value === 0)) return yield* integrate(model, leg, options);

  const y0 = start.map((value, i) => value - origin[i]);
  const parameters = [...spec.parameters, ...origin];
  const near = yield* integrate(shifted(model, spec.parameters.length), { ...leg, y0, parameters }, options);
  const y = near.points.y.map((column, i) => column.map((value) => value + origin[i]));
  const at = (x: number): number[] => near.at(x).map((value, i) => value + origin[i]);
  return { ...near, model, spec: leg, points: { ...near.points, y }, at };
}
